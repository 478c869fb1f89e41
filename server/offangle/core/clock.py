from datetime import UTC, datetime
from typing import Protocol


class Clock(Protocol):
    @property
    def now(self) -> datetime: ...


class SystemClock:
    @property
    def now(self) -> datetime:
        return datetime.now(UTC)
