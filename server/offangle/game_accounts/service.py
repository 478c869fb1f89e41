"""Changes to a user's set of accounts. Each takes the user's row lock first, which serializes them."""

from collections.abc import Sequence
from datetime import datetime
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.context import AppContext
from offangle.core.errors import ConflictError, NotFoundError
from offangle.game_accounts.encryption import encrypt_tokens
from offangle.game_accounts.entitlements import require_free_link_slot
from offangle.game_accounts.models import GameAccount, TokenStatus
from offangle.provider.accounts import ConsentResult
from offangle.users.models import User, is_pro_active
from offangle.users.service import lock_user


async def list_accounts(session: AsyncSession, user_id: UUID) -> Sequence[GameAccount]:
    query = select(GameAccount).where(GameAccount.user_id == user_id).order_by(GameAccount.linked_at, GameAccount.id)
    return (await session.scalars(query)).all()


async def get_account(session: AsyncSession, *, user_id: UUID, account_id: UUID) -> GameAccount:
    account = await session.get(GameAccount, account_id)
    if account is None or account.user_id != user_id:
        raise NotFoundError("game_account_not_found", f"the user has no game account with account_id={account_id}")
    return account


async def find_primary_account(session: AsyncSession, user_id: UUID) -> GameAccount | None:
    query = select(GameAccount).where(GameAccount.user_id == user_id, GameAccount.is_primary)
    return (await session.scalars(query)).one_or_none()


async def save_account(
    session: AsyncSession, context: AppContext, *, user: User, consent: ConsentResult
) -> GameAccount:
    """Link the account in `consent`, or renew its tokens if `user` has already linked it."""
    await lock_user(session, user)
    accounts = await list_accounts(session, user.id)
    account = next((account for account in accounts if account.player_id == consent.identity.player_id), None)
    if account is None:
        require_free_link_slot(user, len(accounts), context.now)
        for other_account in accounts:
            other_account.primary_confirmed_at = None
        account = GameAccount(user_id=user.id, is_primary=not accounts, linked_at=context.now)
        session.add(account)
    for column_name, value in (dict(consent.identity) | encrypt_tokens(context.settings, consent.tokens)).items():
        setattr(account, column_name, value)
    account.token_status = TokenStatus.VALID
    try:
        await session.flush()
    except IntegrityError as error:
        raise ConflictError("game_account_taken", "the game account is linked to another user") from error
    return account


async def set_primary_account(session: AsyncSession, *, user: User, account_id: UUID, now: datetime) -> None:
    await lock_user(session, user)
    account = await get_account(session, user_id=user.id, account_id=account_id)
    await session.execute(
        update(GameAccount).where(GameAccount.user_id == user.id).values(is_primary=False, primary_confirmed_at=None)
    )
    account.is_primary = True
    account.primary_confirmed_at = None if is_pro_active(user.pro_until, now) else now
    await copy_primary_tier(session, user.id)


async def delete_account(session: AsyncSession, *, user: User, account_id: UUID) -> None:
    """Unlink the account. The oldest remaining account replaces an unlinked primary."""
    await lock_user(session, user)
    account = await get_account(session, user_id=user.id, account_id=account_id)
    await session.delete(account)
    remaining_accounts = await list_accounts(session, user.id)
    if account.is_primary and remaining_accounts:
        remaining_accounts[0].is_primary = True
    await copy_primary_tier(session, user.id)


async def save_rank_tier(session: AsyncSession, *, account: GameAccount, rank_tier: int) -> None:
    await session.execute(select(User.id).where(User.id == account.user_id).with_for_update(key_share=True))
    await session.execute(update(GameAccount).where(GameAccount.id == account.id).values(rank_tier=rank_tier))
    await copy_primary_tier(session, account.user_id)


async def copy_primary_tier(session: AsyncSession, user_id: UUID) -> None:
    primary_tier = select(GameAccount.rank_tier).where(GameAccount.user_id == user_id, GameAccount.is_primary)
    await session.execute(
        update(User)
        .where(User.id == user_id)
        .values(rank_tier=func.coalesce(primary_tier.scalar_subquery(), 0))
        .execution_options(synchronize_session=False)
    )
