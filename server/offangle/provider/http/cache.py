"""Caches a slowly changing record in the process and in Redis."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import datetime, timedelta
from typing import Generic, TypeVar

import structlog
from redis.asyncio import Redis

from offangle.core.clock import Clock
from offangle.provider.errors import ProviderError
from offangle.provider.record import Record

logger = structlog.get_logger()

MAX_AGE = timedelta(hours=6)
RETRY_INTERVAL = timedelta(minutes=1)
MIN_REFRESH_INTERVAL = timedelta(minutes=5)

RecordT = TypeVar("RecordT", bound=Record)


class CachedRecord(Generic[RecordT]):
    """While `fetch` runs or fails, the last copy is served. `fallback` is served if the first fetch fails."""

    def __init__(
        self, redis: Redis, clock: Clock, name: str, fallback: RecordT, fetch: Callable[[], Awaitable[RecordT]]
    ) -> None:
        self._redis = redis
        self._clock = clock
        self._document_key = f"provider:cache:{name}"
        self._expiry_key = f"provider:cache:{name}:expires_at"
        self._fetch = fetch
        self._fallback = fallback
        self._value = fallback
        self._expires_at: datetime | None = None
        self._fetch_started_at: datetime | None = None
        self._lock = asyncio.Lock()

    async def get_value(self) -> RecordT:
        if self._lock.locked() and self._value is not self._fallback:
            return self._value
        async with self._lock:
            if self._is_expired():
                await self._load_shared_copy()
            if self._is_expired():
                await self._fetch_copy()
            return self._value

    async def refresh_value(self) -> None:
        """Fetch a copy before the current one expires, unless this process started a fetch recently."""
        async with self._lock:
            if self._fetch_started_at is None or self._fetch_started_at + MIN_REFRESH_INTERVAL <= self._clock.now:
                await self._fetch_copy()

    def _is_expired(self) -> bool:
        return self._expires_at is None or self._expires_at <= self._clock.now

    async def _load_shared_copy(self) -> None:
        document, expires_at = await self._redis.mget(self._document_key, self._expiry_key)
        if document and expires_at:
            self._value = self._value.model_validate_json(document)
            self._expires_at = datetime.fromisoformat(expires_at)

    async def _fetch_copy(self) -> None:
        self._fetch_started_at = self._clock.now
        # Set first, so that a fetch that the caller cancels also delays the next attempt.
        self._expires_at = self._clock.now + RETRY_INTERVAL
        try:
            self._value = await self._fetch()
        except ProviderError as error:
            logger.warning("provider_content_not_fetched", key=self._document_key, error=repr(error))
            return
        self._expires_at = self._clock.now + MAX_AGE
        await self._redis.mset(
            {self._document_key: self._value.model_dump_json(), self._expiry_key: self._expires_at.isoformat()}
        )
