from fastapi import APIRouter

from offangle.account_deletion import service
from offangle.auth.dependencies import SignedInUser
from offangle.core.dependencies import Context, DatabaseSession

router = APIRouter(tags=["account_deletion"])


@router.delete("/me", status_code=204)
async def delete_current_user(user: SignedInUser, session: DatabaseSession, context: Context) -> None:
    """Delete the account permanently. Purchases remain without a user."""
    # Returns the authentication query's connection, so that the request never holds two from the pool.
    await session.close()
    await service.delete_user(context, user.id)
