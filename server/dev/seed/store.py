"""A week of store history and a wishlist for each test login that has a game account."""

from datetime import timedelta

from dev.provider.catalog import ITEM_CATALOG
from dev.provider.fake import FakeGameProvider
from dev.provider.storefronts import build_storefront
from dev.seed.players import TEST_LOGINS
from offangle.core.context import AppContext
from offangle.game_accounts.service import find_primary_account
from offangle.provider.parsers.storefront import parse_storefront
from offangle.store.history import record_appearances, record_rotations
from offangle.store.snapshots import lock_snapshot
from offangle.users.models import User
from offangle.users.service import get_player
from offangle.wishlist.service import add_item

HISTORY_DAY_COUNT = 7
WISHLIST_ITEM_IDS = ["rifle_ember", "knife_ember", "knife_glacier", "carbine_blossom"]


async def seed_store(context: AppContext, players: dict[str, User]) -> None:
    provider = context.services.game_provider
    assert isinstance(provider, FakeGameProvider), "services.game_provider must be a FakeGameProvider"
    for user_id in [player.id for player in players.values() if player.email in TEST_LOGINS]:
        async with context.create_session.begin() as session:
            user = await get_player(session, user_id)
            account = await find_primary_account(session, user.id)
            fake_account = await provider.find_account(account.player_id) if account else None
            if account is None or fake_account is None:
                continue
            await lock_snapshot(session, account, context.now)
            for age_days in range(HISTORY_DAY_COUNT, 0, -1):
                time = context.now - timedelta(days=age_days)
                storefront = parse_storefront(build_storefront(fake_account, time, 0, None), time, ITEM_CATALOG)
                await record_rotations(session, account.id, storefront, time)
                await record_appearances(session, account.id, storefront, time)
            for item_id in WISHLIST_ITEM_IDS:
                await add_item(session, user=user, item=ITEM_CATALOG.items_by_id[item_id], now=context.now)
