from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, Query

from offangle.auth.dependencies import CurrentUser
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.errors import NotFoundError
from offangle.core.pagination import DEFAULT_PAGE_SIZE, Cursor, Page, PageSize
from offangle.core.rate_limits import RateLimit
from offangle.core.schemas import Text
from offangle.provider.storefront import ItemType
from offangle.wishlist import catalog, service
from offangle.wishlist.schemas import StoreItemRead, WishlistRead

MAX_ITEM_ID_LENGTH = 100
MAX_QUERY_LENGTH = 100
WISHLIST_WRITES_PER_USER = RateLimit("wishlist_writes_per_user", "120/minute")

ItemId = Annotated[Text, Path(max_length=MAX_ITEM_ID_LENGTH)]

router = APIRouter(tags=["wishlist"])


@router.get("/store-items")
async def search_store_items(
    user: CurrentUser,
    session: DatabaseSession,
    context: Context,
    query: Annotated[Text, Query(max_length=MAX_QUERY_LENGTH)] = "",
    item_type: ItemType | None = None,
    account_id: UUID | None = None,
    cursor: Cursor = None,
    limit: PageSize = DEFAULT_PAGE_SIZE,
) -> Page[StoreItemRead]:
    """The item catalog by name. It is empty when the provider supplies none."""
    # Releases the connection for the duration of the provider call.
    await session.commit()
    items, next_cursor = catalog.search_items(
        await catalog.get_catalog(context), query=query, item_type=item_type, cursor=cursor, limit=limit
    )
    results = await service.attach_appearances(session, items, user_id=user.id, account_id=account_id, now=context.now)
    return Page(items=results, next_cursor=next_cursor)


@router.get("/wishlist")
async def get_wishlist(
    user: CurrentUser, session: DatabaseSession, context: Context, account_id: UUID | None = None
) -> WishlistRead:
    items = await service.list_items(session, user.id)
    results = await service.attach_appearances(session, items, user_id=user.id, account_id=account_id, now=context.now)
    return WishlistRead(items=results, item_limit=service.MAX_WISHLIST_SIZE)


@router.put("/wishlist/{item_id}", status_code=204)
async def add_wishlist_item(item_id: ItemId, user: CurrentUser, session: DatabaseSession, context: Context) -> None:
    await context.rate_limiter.consume_limit(WISHLIST_WRITES_PER_USER, user.id)
    item = await service.find_offered_item(session, user_id=user.id, item_id=item_id)
    await session.commit()
    item = item or (await catalog.get_catalog(context)).items_by_id.get(item_id)
    if item is None:
        raise NotFoundError(
            "store_item_not_found", f"item_id={item_id} is in neither the catalog nor the user's stores"
        )
    await service.add_item(session, user=user, item=item, now=context.now)
    await session.commit()


@router.delete("/wishlist/{item_id}", status_code=204)
async def remove_wishlist_item(item_id: ItemId, user: CurrentUser, session: DatabaseSession, context: Context) -> None:
    await context.rate_limiter.consume_limit(WISHLIST_WRITES_PER_USER, user.id)
    await service.remove_item(session, user=user, item_id=item_id)
    await session.commit()
