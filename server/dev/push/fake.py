from collections.abc import Collection, Sequence

from redis.asyncio import Redis

from offangle.notifications.interface import PushMessage

LOG_KEY = "dev:push:log"
MAX_LOG_LENGTH = 20


class SentPushMessage(PushMessage):
    token: str


class FakePushSender:
    """Logs messages in Redis, which the API and the Celery worker share. The /dev page passes them on to a device."""

    def __init__(self, redis: Redis) -> None:
        self._redis = redis

    async def send_message(self, device_tokens: Sequence[str], message: PushMessage) -> Collection[str]:
        entries = [SentPushMessage(**dict(message), token=token).model_dump_json() for token in device_tokens]
        pipeline = self._redis.pipeline()
        pipeline.lpush(LOG_KEY, *entries)
        pipeline.ltrim(LOG_KEY, 0, MAX_LOG_LENGTH - 1)
        await pipeline.execute()
        return []


async def list_sent_messages(redis: Redis) -> list[SentPushMessage]:
    """Return the log, newest first."""
    entries = await redis.lrange(LOG_KEY, 0, -1)  # type: ignore[misc]
    return [SentPushMessage.model_validate_json(entry) for entry in entries]
