"""Sends events to users' sockets on every API worker. Routes and jobs call these functions after they commit."""

from collections.abc import Iterable
from uuid import UUID

import structlog
from pydantic import BaseModel
from redis import RedisError

from offangle.core.context import AppContext
from offangle.realtime.schemas import Event

logger = structlog.get_logger()


class Envelope(BaseModel):
    """One Redis message, however many recipients it has."""

    # None addresses every socket.
    user_ids: list[str] | None
    # None closes the addressed sockets.
    event_json: str | None
    token_hash: str | None = None


def get_channel_name(context: AppContext) -> str:
    # Redis pub/sub ignores the database index, so deployments that share a server would otherwise share events.
    return f"socket_events:{context.redis.connection_pool.connection_kwargs.get('db', 0)}"


async def publish_envelope(context: AppContext, envelope: Envelope) -> None:
    """A Redis failure is logged, not raised, because the caller has committed and a `resync` follows the outage."""
    try:
        await context.redis.publish(get_channel_name(context), envelope.model_dump_json())
    except RedisError as error:
        logger.error("event_not_published", error=repr(error))


async def publish_event(context: AppContext, user_ids: Iterable[UUID | str], event: Event) -> None:
    """Send `event` to every open socket of `user_ids`. Users without a socket receive nothing."""
    if recipient_ids := list(set(map(str, user_ids))):
        await publish_envelope(context, Envelope(user_ids=recipient_ids, event_json=event.model_dump_json()))


async def close_sockets(context: AppContext, user_id: UUID, token_hash: str | None = None) -> None:
    """Make the sockets of `user_id` authenticate again, or only those of the session with `token_hash`."""
    await publish_envelope(context, Envelope(user_ids=[str(user_id)], event_json=None, token_hash=token_hash))
