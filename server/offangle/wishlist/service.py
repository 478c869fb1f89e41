from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, exists, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.errors import ConflictError
from offangle.game_accounts.models import GameAccount
from offangle.game_accounts.service import get_account
from offangle.provider.storefront import CatalogItem, Storefront
from offangle.store.history import get_appearances
from offangle.store.models import StoreSnapshot
from offangle.store.sections import list_sections
from offangle.users.models import User
from offangle.users.service import lock_user
from offangle.wishlist.models import WishlistEntry, WishlistSchedule
from offangle.wishlist.schemas import StoreItemRead

MAX_WISHLIST_SIZE = 200


async def list_entries(session: AsyncSession, user_id: UUID) -> Sequence[WishlistEntry]:
    query = (
        select(WishlistEntry)
        .where(WishlistEntry.user_id == user_id)
        .order_by(WishlistEntry.created_at.desc(), WishlistEntry.item_id)
    )
    return (await session.scalars(query)).all()


async def list_items(session: AsyncSession, user_id: UUID) -> list[CatalogItem]:
    return [CatalogItem.model_validate(entry.item) for entry in await list_entries(session, user_id)]


async def replace_item(session: AsyncSession, *, user_id: UUID, item: CatalogItem) -> None:
    await session.execute(
        update(WishlistEntry).filter_by(user_id=user_id, item_id=item.id).values(item=item.model_dump(mode="json"))
    )


async def attach_appearances(
    session: AsyncSession, items: Sequence[CatalogItem], *, user_id: UUID, account_id: UUID | None, now: datetime
) -> list[StoreItemRead]:
    appearances = {}
    if account_id:
        account = await get_account(session, user_id=user_id, account_id=account_id)
        appearances = await get_appearances(session, account.id, [item.id for item in items], now)
    return [StoreItemRead(item=item, appearance=appearances.get(item.id)) for item in items]


async def find_offered_item(session: AsyncSession, *, user_id: UUID, item_id: str) -> CatalogItem | None:
    """Look in the user's cached stores, which can offer an item that the catalog does not list yet."""
    query = (
        select(StoreSnapshot.storefront)
        .join(GameAccount)
        .where(GameAccount.user_id == user_id, StoreSnapshot.storefront.is_not(None))
    )
    for storefront in await session.scalars(query):
        for _, section in list_sections(Storefront.model_validate(storefront)):
            for offer in section.offers:
                if offer.item.id == item_id:
                    return offer.item
    return None


async def add_item(session: AsyncSession, *, user: User, item: CatalogItem, now: datetime) -> None:
    await lock_user(session, user)
    item_ids = set(await session.scalars(select(WishlistEntry.item_id).where(WishlistEntry.user_id == user.id)))
    if item.id in item_ids:
        return
    if len(item_ids) >= MAX_WISHLIST_SIZE:
        raise ConflictError("wishlist_full", f"the wishlist has reached item_limit={MAX_WISHLIST_SIZE}")
    session.add(WishlistEntry(user_id=user.id, item_id=item.id, item=item.model_dump(mode="json"), created_at=now))
    await session.execute(insert(WishlistSchedule).values(user_id=user.id, next_check_at=now).on_conflict_do_nothing())


async def remove_item(session: AsyncSession, *, user: User, item_id: str) -> None:
    await lock_user(session, user)
    await session.execute(delete(WishlistEntry).filter_by(user_id=user.id, item_id=item_id))
    has_entries = exists().where(WishlistEntry.user_id == user.id)
    await session.execute(delete(WishlistSchedule).where(WishlistSchedule.user_id == user.id, ~has_entries))
