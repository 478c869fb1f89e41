from fastapi import APIRouter, Response
from fastapi_users.authentication.transport.bearer import BearerResponse

from offangle.auth import codes
from offangle.auth.dependencies import SessionStrategy, SessionToken, SignedInUser
from offangle.auth.schemas import SessionCreate, SignInCodeCreate
from offangle.auth.sessions import hash_token, session_backend
from offangle.core.dependencies import ClientAddress, Context, DatabaseSession
from offangle.core.errors import InvalidInputError
from offangle.core.rate_limits import RateLimit
from offangle.realtime.publishing import close_sockets
from offangle.users.service import get_or_create_user

CODES_PER_EMAIL = RateLimit("codes_per_email", "5/15 minutes;15/day")
# Mobile carriers put many players behind one IP address.
CODES_PER_CLIENT = RateLimit("codes_per_client", "60/hour")
SIGN_IN_ATTEMPTS_PER_CLIENT = RateLimit("sign_in_attempts_per_client", "60/minute")

router = APIRouter(tags=["auth"])


@router.post("/sign-in-codes", status_code=204)
async def create_sign_in_code(
    body: SignInCodeCreate, client_address: ClientAddress, session: DatabaseSession, context: Context
) -> None:
    await context.rate_limiter.consume_limit(CODES_PER_CLIENT, client_address)
    await context.rate_limiter.consume_limit(CODES_PER_EMAIL, body.email)
    code = await codes.create_code(session, context, email=body.email)
    await session.commit()
    await codes.send_code(context, email=body.email, code=code)


@router.post("/sessions", response_model=BearerResponse)
async def create_session(
    body: SessionCreate,
    client_address: ClientAddress,
    strategy: SessionStrategy,
    session: DatabaseSession,
    context: Context,
) -> Response:
    await context.rate_limiter.consume_limit(SIGN_IN_ATTEMPTS_PER_CLIENT, client_address)
    try:
        await codes.redeem_code(session, context, email=body.email, code=body.code)
    except InvalidInputError:
        await session.commit()
        raise
    response = await session_backend.login(strategy, await get_or_create_user(session, body.email))
    await session.commit()
    return response


@router.delete("/sessions/current", status_code=204)
async def delete_session(
    user: SignedInUser, token: SessionToken, strategy: SessionStrategy, session: DatabaseSession, context: Context
) -> None:
    await strategy.destroy_token(token, user)
    await session.commit()
    await close_sockets(context, user.id, hash_token(token))
