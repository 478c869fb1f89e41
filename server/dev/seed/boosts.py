from datetime import timedelta

from offangle.billing.boost_models import Boost
from offangle.core.context import AppContext
from offangle.users.models import User

BOOST_AGES = {"smokebreak": timedelta(hours=1), "mossheal": timedelta(hours=3)}


async def seed_boosts(context: AppContext, players: dict[str, User]) -> None:
    async with context.create_session.begin() as session:
        for handle, age in BOOST_AGES.items():
            starts_at = context.now - age
            ends_at = starts_at + timedelta(hours=24)
            session.add(
                Boost(user_id=players[handle].id, starts_at=starts_at, ends_at=ends_at, chain_started_at=starts_at)
            )
