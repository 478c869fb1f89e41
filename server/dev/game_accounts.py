"""Links accounts of the fake provider without its consent page, for the seed, the tests and the benchmarks."""

from typing import Any
from uuid import UUID

from fastapi import APIRouter

from dev.provider.accounts import AccountOptions
from dev.provider.fake import FakeGameProvider
from offangle.core.context import AppContext
from offangle.core.dependencies import Context, DatabaseSession
from offangle.game_accounts.models import GameAccount
from offangle.game_accounts.service import save_account
from offangle.stats.sync_runs import claim_run
from offangle.stats.tasks import sync_game_account
from offangle.users.models import User
from offangle.users.service import get_player

router = APIRouter()


async def sync_account_now(context: AppContext, account_id: UUID) -> None:
    """Run a sync in this process instead of the Celery worker."""
    async with context.create_session.begin() as session:
        run_id = await claim_run(session, account_id=account_id, now=context.now)
    if run_id:
        await sync_game_account(context, account_id, run_id)


async def link_fake_account(context: AppContext, user: User, *, is_synced: bool = True, **options: Any) -> GameAccount:
    """Link a new fake account to `user`, within the user's link limit. `options` are the fields of `AccountOptions`."""
    provider = context.services.game_provider
    if not isinstance(provider, FakeGameProvider):
        raise TypeError(f"services.game_provider must be a FakeGameProvider, not {type(provider).__name__}")
    consent = await provider.issue_tokens(provider.create_account(**options))
    async with context.create_session.begin() as session:
        account = await save_account(session, context, user=await get_player(session, user.id), consent=consent)
    if is_synced:
        await sync_account_now(context, account.id)
    return account


@router.post("/dev/players/{user_id}/game-accounts")
async def create_game_account(
    user_id: UUID, body: AccountOptions, session: DatabaseSession, context: Context, is_synced: bool = True
) -> dict[str, Any]:
    user = await get_player(session, user_id)
    await session.commit()
    account = await link_fake_account(context, user, is_synced=is_synced, **body.model_dump())
    return {"id": account.id, "player_id": account.player_id, "game_name": account.game_name, "tag": account.tag}
