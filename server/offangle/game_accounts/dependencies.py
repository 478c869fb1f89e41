from typing import Annotated
from uuid import UUID

from fastapi import Depends

from offangle.auth.dependencies import CurrentUser
from offangle.core.dependencies import DatabaseSession
from offangle.game_accounts.models import GameAccount
from offangle.game_accounts.service import get_account


async def get_own_account(account_id: UUID, user: CurrentUser, session: DatabaseSession) -> GameAccount:
    return await get_account(session, user_id=user.id, account_id=account_id)


# The account in the route's `{account_id}`. Another user's account is a 404.
OwnAccount = Annotated[GameAccount, Depends(get_own_account)]
