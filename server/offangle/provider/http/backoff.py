"""Shares a provider's `Retry-After` between all API and Celery processes."""

import math
from datetime import UTC, datetime
from email.utils import parsedate_to_datetime
from typing import NoReturn

from redis.asyncio import Redis

from offangle.core.clock import Clock
from offangle.provider.errors import RateLimitedError

DEFAULT_RETRY_AFTER_SECONDS = 10
MAX_RETRY_AFTER_SECONDS = 60 * 60
# A sorted set of hosts, each scored with the Unix time at which requests can resume.
BACKOFF_KEY = "provider:backoff"


def parse_retry_after(header: str | None, now: datetime) -> int:
    """Return the seconds to wait. The header holds seconds or an HTTP date, and can be missing."""
    try:
        if header and header.isdecimal():
            seconds = int(header)
        else:
            retry_at = parsedate_to_datetime(header or "")
            seconds = math.ceil((retry_at.replace(tzinfo=retry_at.tzinfo or UTC) - now).total_seconds())
    except ValueError:
        return DEFAULT_RETRY_AFTER_SECONDS
    return min(max(seconds, 1), MAX_RETRY_AFTER_SECONDS)


class Backoff:
    """Limits apply per key and region, and each region has its own host, so a backoff covers one host."""

    def __init__(self, redis: Redis, clock: Clock) -> None:
        self._redis = redis
        self._clock = clock

    async def check_host(self, host: str) -> None:
        resume_timestamp = await self._redis.zscore(BACKOFF_KEY, host) or 0
        remaining_seconds = resume_timestamp - self._clock.now.timestamp()
        if remaining_seconds > 0:
            raise RateLimitedError(math.ceil(remaining_seconds))

    async def suspend_host(self, host: str, retry_after_header: str | None) -> NoReturn:
        """Start a backoff, never shortening a running one, and raise `RateLimitedError`."""
        now = self._clock.now
        seconds = parse_retry_after(retry_after_header, now)
        await self._redis.zadd(BACKOFF_KEY, {host: now.timestamp() + seconds}, gt=True)
        raise RateLimitedError(seconds)
