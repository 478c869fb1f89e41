from offangle.core.rate_limits import RateLimit
from offangle.realtime.connection import Connection
from offangle.realtime.features import SocketFeature
from offangle.rooms.administration import open_room_transaction
from offangle.rooms.presence import renew_memberships, start_grace_period
from offangle.rooms.schemas import JoinEvent, LeaveEvent, MuteEvent, MuteFrame, RoomClosedEvent
from offangle.rooms.service import set_own_mute_state

MUTE_LIMIT = RateLimit("room_mutes", "120/minute")


async def handle_mute(connection: Connection, frame: MuteFrame) -> None:
    await connection.context.rate_limiter.consume_limit(MUTE_LIMIT, connection.user.id)
    async with open_room_transaction(connection.context) as transaction:
        await set_own_mute_state(transaction, user_id=connection.user.id, frame=frame)


SOCKET_FEATURE = SocketFeature(
    frame_handlers={MuteFrame: handle_mute},
    events=[JoinEvent, LeaveEvent, MuteEvent, RoomClosedEvent],
    on_connect=renew_memberships,
    on_heartbeat=renew_memberships,
    on_disconnect=start_grace_period,
)
