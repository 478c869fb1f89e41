import asyncio

import structlog
from redis import RedisError

from offangle.core.context import AppContext
from offangle.realtime.connection import Connection
from offangle.realtime.publishing import Envelope, get_channel_name
from offangle.realtime.schemas import CloseCode, ResyncEvent

MAX_SOCKETS_PER_USER = 8
REDIS_PING_INTERVAL_SECONDS = 10
RESUBSCRIBE_DELAY_SECONDS = 0.5
RESYNC_ENVELOPE = Envelope(user_ids=None, event_json=ResyncEvent().model_dump_json())

logger = structlog.get_logger()


class Hub:
    """The sockets of one API worker, and the single Redis subscription that feeds them."""

    def __init__(self, context: AppContext) -> None:
        self._context = context
        self._connections_by_user_id: dict[str, list[Connection]] = {}
        self.subscribed = asyncio.Event()

    def add_connection(self, connection: Connection) -> None:
        connections = self._connections_by_user_id.setdefault(str(connection.user.id), [])
        connections.append(connection)
        for oldest_connection in connections[:-MAX_SOCKETS_PER_USER]:
            oldest_connection.close(CloseCode.POLICY_VIOLATION)

    def remove_connection(self, connection: Connection) -> None:
        user_id = str(connection.user.id)
        self._connections_by_user_id[user_id].remove(connection)
        if not self._connections_by_user_id[user_id]:
            del self._connections_by_user_id[user_id]

    async def relay_events(self) -> None:
        while True:
            try:
                await self._read_subscription()
            except RedisError as error:
                logger.error("event_subscription_lost", error=repr(error))
            except Exception:
                logger.exception("event_subscription_failed")
            self.subscribed.clear()
            await asyncio.sleep(RESUBSCRIBE_DELAY_SECONDS)

    async def _read_subscription(self) -> None:
        channel_name = get_channel_name(self._context)
        async with self._context.redis.pubsub() as subscription:
            await subscription.subscribe(channel_name)
            is_awaiting_pong = False
            while True:
                message = await subscription.get_message(timeout=REDIS_PING_INTERVAL_SECONDS)
                if message is None:
                    if is_awaiting_pong:
                        raise RedisError(f"no reply to PING in {REDIS_PING_INTERVAL_SECONDS} seconds")
                    await subscription.ping()
                elif message["type"] == "message":
                    self._deliver(Envelope.model_validate_json(message["data"]))
                    # Buffered messages are read without yielding, so a burst would fill queues before any is written.
                    await asyncio.sleep(0)
                elif message["type"] == "subscribe":
                    # Until now this worker could neither receive nor publish, so sockets on every worker lost events.
                    await self._context.redis.publish(channel_name, RESYNC_ENVELOPE.model_dump_json())
                    self.subscribed.set()
                is_awaiting_pong = message is None

    def _deliver(self, envelope: Envelope) -> None:
        for user_id in self._connections_by_user_id if envelope.user_ids is None else envelope.user_ids:
            for connection in self._connections_by_user_id.get(user_id, ()):
                if envelope.event_json is not None:
                    connection.send_json(envelope.event_json)
                elif envelope.token_hash in (None, connection.token_hash):
                    connection.close(CloseCode.REAUTHENTICATE)
