from uuid import UUID

from fastapi import APIRouter

from offangle.auth.dependencies import CurrentUser
from offangle.core.dependencies import Context, DatabaseSession
from offangle.core.rate_limits import RateLimit
from offangle.game_accounts import consent, service
from offangle.game_accounts.schemas import (
    ConsentCreate,
    ConsentRead,
    GameAccountCreate,
    GameAccountListRead,
    GameAccountRead,
    PrimaryAccountWrite,
)
from offangle.game_accounts.serializers import build_account, build_account_list
from offangle.stats.tasks import request_sync

CONSENTS_PER_USER = RateLimit("consents_per_user", "30/hour")

router = APIRouter(prefix="/game-accounts", tags=["game accounts"])


@router.get("")
async def list_game_accounts(user: CurrentUser, session: DatabaseSession, context: Context) -> GameAccountListRead:
    return build_account_list(context, await service.list_accounts(session, user.id), user)


@router.post("/consents", status_code=201)
async def start_consent(
    body: ConsentCreate, user: CurrentUser, session: DatabaseSession, context: Context
) -> ConsentRead:
    consent.require_provider(context)
    await context.rate_limiter.consume_limit(CONSENTS_PER_USER, user.id)
    request, state = await consent.create_request(session, context, user=user, body=body)
    await session.commit()
    return ConsentRead(consent_url=await consent.get_consent_url(context, request=request, state=state))


@router.post("", status_code=201)
async def complete_consent(
    body: GameAccountCreate, user: CurrentUser, session: DatabaseSession, context: Context
) -> GameAccountRead:
    request = await consent.pop_request(session, context, body.state)
    await session.commit()
    result = await consent.exchange_code(context, user=user, request=request, code=body.code)
    account = await service.save_account(session, context, user=user, consent=result)
    await session.commit()
    await request_sync(context, account.id)
    return build_account(account, user, context.now)


@router.put("/primary")
async def set_primary_game_account(
    body: PrimaryAccountWrite, user: CurrentUser, session: DatabaseSession, context: Context
) -> GameAccountListRead:
    await service.set_primary_account(session, user=user, account_id=body.account_id, now=context.now)
    accounts = await service.list_accounts(session, user.id)
    await session.commit()
    return build_account_list(context, accounts, user)


@router.delete("/{account_id}", status_code=204)
async def delete_game_account(account_id: UUID, user: CurrentUser, session: DatabaseSession) -> None:
    await service.delete_account(session, user=user, account_id=account_id)
    await session.commit()
