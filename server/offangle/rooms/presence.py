"""Memberships expire unless a socket of their user renews them, so a crashed API worker leaves no members behind."""

from datetime import timedelta

from sqlalchemy import Update, bindparam, func, update

from offangle.realtime.connection import Connection
from offangle.realtime.router import PING_INTERVAL_SECONDS
from offangle.rooms.models import RoomMember

GRACE_PERIOD = timedelta(seconds=60)
# A connection can drop just before its next heartbeat is due.
MEMBERSHIP_TTL = GRACE_PERIOD + timedelta(seconds=PING_INTERVAL_SECONDS)

NEW_EXPIRY = bindparam("new_expiry", type_=RoomMember.expires_at.type)
USER_MEMBERSHIPS = update(RoomMember).where(RoomMember.user_id == bindparam("member_id"))
RENEW_STATEMENT = USER_MEMBERSHIPS.values(expires_at=NEW_EXPIRY)
SHORTEN_STATEMENT = USER_MEMBERSHIPS.values(expires_at=func.least(RoomMember.expires_at, NEW_EXPIRY))


async def update_expiry(connection: Connection, statement: Update, ttl: timedelta) -> None:
    async with connection.context.engine.connect() as database:
        # One round trip, because every heartbeat of every socket runs it.
        await database.execution_options(isolation_level="AUTOCOMMIT")
        await database.execute(statement, {"member_id": connection.user.id, "new_expiry": connection.context.now + ttl})


async def renew_memberships(connection: Connection) -> None:
    await update_expiry(connection, RENEW_STATEMENT, MEMBERSHIP_TTL)


async def start_grace_period(connection: Connection) -> None:
    """The next heartbeat of the user's other device, if there is one, renews the memberships in time."""
    await update_expiry(connection, SHORTEN_STATEMENT, GRACE_PERIOD)
