from __future__ import annotations

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass, field
from datetime import datetime
from typing import TYPE_CHECKING

from redis.asyncio import Redis
from sqlalchemy.ext.asyncio import AsyncEngine, AsyncSession, async_sessionmaker

from offangle.core.clock import Clock, SystemClock
from offangle.core.database import create_database_engine
from offangle.core.jobs import JobQueue
from offangle.core.rate_limits import RateLimiter
from offangle.core.settings import Settings

if TYPE_CHECKING:
    from offangle.billing.interface import PurchaseVerifier
    from offangle.notifications.interface import PushSender
    from offangle.provider.interface import GameProvider
    from offangle.voice.interface import VoiceRelay

REDIS_TIMEOUT_SECONDS = 5


@dataclass
class Services:
    """The outside services that an entry point passes in. A feature whose service is None reports it unavailable."""

    job_queue: JobQueue
    clock: Clock = field(default_factory=SystemClock)
    game_provider: GameProvider | None = None
    push_sender: PushSender | None = None
    purchase_verifier: PurchaseVerifier | None = None
    voice_relay: VoiceRelay | None = None


@dataclass(frozen=True)
class AppContext:
    """What one API or Celery process shares between requests or jobs."""

    settings: Settings
    services: Services
    engine: AsyncEngine
    create_session: async_sessionmaker[AsyncSession]
    redis: Redis
    rate_limiter: RateLimiter

    @property
    def now(self) -> datetime:
        return self.services.clock.now


def create_redis(redis_url: str) -> Redis:
    return Redis.from_url(
        redis_url,
        decode_responses=True,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )


def create_context(settings: Settings, services: Services) -> AppContext:
    engine = create_database_engine(settings)
    redis = create_redis(settings.redis_url)
    create_session = async_sessionmaker(engine, expire_on_commit=False)
    return AppContext(settings, services, engine, create_session, redis, RateLimiter(settings, redis))


@asynccontextmanager
async def open_context(settings: Settings, services: Services) -> AsyncIterator[AppContext]:
    context = create_context(settings, services)
    try:
        yield context
    finally:
        await context.redis.aclose()
        await context.engine.dispose()
