from typing import Annotated

from fastapi import APIRouter, Query

from offangle.auth.dependencies import CurrentUser
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.pagination import Page
from offangle.duo_search import service
from offangle.duo_search.schemas import DuoListingWrite, ListedPlayerRead, PlayerCountRead, PlayerFilters, PlayerQuery
from offangle.users.schemas import CurrentUserRead
from offangle.users.serializers import build_current_user

router = APIRouter(tags=["duo_search"])


@router.get("/players")
async def list_players(
    query: Annotated[PlayerQuery, Query()], user: CurrentUser, session: DatabaseSession, context: Context
) -> Page[ListedPlayerRead]:
    if query.handle:
        return await service.search_players(session, viewer=user, query=query, prefix=query.handle, now=context.now)
    return await service.list_players(session, viewer=user, query=query, now=context.now)


@router.get("/players/count")
async def count_players(
    filters: Annotated[PlayerFilters, Query()], user: CurrentUser, session: DatabaseSession
) -> PlayerCountRead:
    return await service.count_players(session, viewer=user, filters=filters)


@router.put("/me/duo-listing")
async def save_duo_listing(
    body: DuoListingWrite, user: CurrentUser, session: DatabaseSession, context: Context
) -> CurrentUserRead:
    user.is_listed_in_duo_search = body.is_listed
    await session.commit()
    return build_current_user(user, context.now)
