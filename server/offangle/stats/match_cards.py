from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from offangle.game_accounts.service import get_account
from offangle.stats.matches import get_match_detail
from offangle.stats.schemas import MatchCard, MatchShare


async def build_match_card(session: AsyncSession, *, user_id: UUID, share: MatchShare) -> MatchCard:
    """Return the user's own line in the match, or raise `NotFoundError` for a match of another user's account."""
    account = await get_account(session, user_id=user_id, account_id=share.account_id)
    return (await get_match_detail(session, account_id=account.id, match_id=share.match_id)).card
