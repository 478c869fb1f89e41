import time

from limits import parse_many
from limits.aio.storage import RedisStorage
from limits.aio.strategies import FixedWindowRateLimiter
from redis.asyncio import Redis

from offangle.core.errors import RateLimitedError
from offangle.core.settings import Settings
from offangle.core.signing import compute_digest


class RateLimit:
    """A named set of rates such as `"5/minute;20/day"`. `error_code` is what a refused client receives."""

    def __init__(self, name: str, rates: str, error_code: str = "rate_limited") -> None:
        self.name = name
        self.rates = parse_many(rates)
        self.error_code = error_code


class RateLimiter:
    def __init__(self, settings: Settings, redis: Redis) -> None:
        storage = RedisStorage(
            f"async+{settings.redis_url}",
            implementation="redispy",
            connection_pool=redis.connection_pool,  # type: ignore[arg-type]
        )
        self._limiter = FixedWindowRateLimiter(storage)
        self._secret_key = settings.secret_key

    async def consume_limit(self, limit: RateLimit, subject: object) -> None:
        """Count one use of `limit` by `subject` (a user id or an address), or raise `RateLimitedError`."""
        # Hashed, so that Redis holds no user id, email address or IP address.
        subject_digest = compute_digest(self._secret_key, "rate_limit", str(subject))
        for rate in limit.rates:
            if not await self._limiter.hit(rate, limit.name, subject_digest):
                window = await self._limiter.get_window_stats(rate, limit.name, subject_digest)
                detail = f"{limit.name} is limited to {rate}"
                raise RateLimitedError(limit.error_code, detail, window.reset_time - time.time())
