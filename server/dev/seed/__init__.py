from sqlalchemy import exists, select

from dev.seed.boosts import seed_boosts
from dev.seed.chats import seed_chats
from dev.seed.game_accounts import seed_game_accounts
from dev.seed.notifications import seed_notifications
from dev.seed.players import seed_players
from dev.seed.posts import seed_posts
from dev.seed.reports import seed_reports
from dev.seed.rooms import seed_rooms
from dev.seed.store import seed_store
from offangle.core.context import AppContext
from offangle.users.models import User


async def seed_database(context: AppContext) -> None:
    """Fill a database that has no users with a sample community."""
    async with context.create_session() as session:
        if await session.scalar(select(exists().select_from(User))):
            return
    players = await seed_players(context)
    await seed_game_accounts(context, players)
    await seed_posts(context, players)
    await seed_chats(context, players)
    await seed_store(context, players)
    await seed_boosts(context, players)
    await seed_notifications(context, players)
    await seed_reports(context, players)
    await seed_rooms(context, players)
