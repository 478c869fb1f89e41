"""An SMTP server on loopback that keeps the newest messages in Redis instead of delivering them."""

import asyncio
import email
import email.policy
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from aiosmtpd.smtp import SMTP, Envelope, Session
from redis.asyncio import Redis

from dev.settings import DevelopmentEnvironment
from offangle.core.context import create_redis
from offangle.core.schemas import Schema

INBOX_KEY = "dev:mail"
MAX_MESSAGE_COUNT = 50


class ReceivedMail(Schema):
    recipient: str
    subject: str
    body: str


class InboxHandler:
    def __init__(self, redis: Redis) -> None:
        self._redis = redis

    async def handle_DATA(self, _server: SMTP, _session: Session, envelope: Envelope) -> str:  # noqa: N802
        message = email.message_from_bytes(envelope.original_content or b"", policy=email.policy.default)
        mail = ReceivedMail(recipient=envelope.rcpt_tos[0], subject=message["Subject"], body=message.get_content())
        await self._redis.lpush(INBOX_KEY, mail.model_dump_json())  # type: ignore[misc]
        await self._redis.ltrim(INBOX_KEY, 0, MAX_MESSAGE_COUNT - 1)  # type: ignore[misc]
        return "250 OK"


@asynccontextmanager
async def run_mail_inbox(redis: Redis, port: int) -> AsyncIterator[None]:
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(InboxHandler(redis), hostname="localhost", enable_SMTPUTF8=True), "127.0.0.1", port
    )
    async with server:
        yield


async def list_received_mail(redis: Redis) -> list[ReceivedMail]:
    """Return the inbox, newest first."""
    items = await redis.lrange(INBOX_KEY, 0, -1)  # type: ignore[misc]
    return [ReceivedMail.model_validate_json(item) for item in items]


async def main() -> None:
    environment = DevelopmentEnvironment()
    async with run_mail_inbox(create_redis(environment.redis_url), environment.smtp_port):
        await asyncio.Future()


if __name__ == "__main__":
    with suppress(KeyboardInterrupt):
        asyncio.run(main())
