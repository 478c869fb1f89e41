from uuid import UUID

from fastapi import APIRouter, Response
from fastapi_users.authentication.transport.bearer import BearerResponse

from offangle.auth.dependencies import SessionStrategy, SignedInUser
from offangle.auth.sessions import session_backend
from offangle.core.dependencies import ClientAddress, Context, DatabaseSession
from offangle.core.rate_limits import RateLimit
from offangle.passkeys import associations, ceremonies, service
from offangle.passkeys.schemas import CeremonyOptionsRead, CredentialWrite, PasskeyRead, PasskeyUpdate

REGISTRATIONS_PER_USER = RateLimit("passkey_registrations_per_user", "30/hour")
# A sign-in takes two requests, and mobile carriers put many players behind one IP address.
SIGN_IN_REQUESTS_PER_CLIENT = RateLimit("passkey_sign_in_requests_per_client", "120/minute")

router = APIRouter(tags=["passkeys"])
router.include_router(associations.router)


@router.get("/passkeys")
async def list_passkeys(user: SignedInUser, session: DatabaseSession) -> list[PasskeyRead]:
    return [PasskeyRead.model_validate(passkey) for passkey in await service.list_passkeys(session, user.id)]


@router.post("/passkey-registration-options")
async def create_passkey_registration_options(
    user: SignedInUser, session: DatabaseSession, context: Context
) -> CeremonyOptionsRead:
    await context.rate_limiter.consume_limit(REGISTRATIONS_PER_USER, user.id)
    return CeremonyOptionsRead(options=await ceremonies.create_registration_options(session, context, user=user))


@router.post("/passkeys", status_code=201)
async def create_passkey(
    body: CredentialWrite, user: SignedInUser, session: DatabaseSession, context: Context
) -> PasskeyRead:
    passkey = await ceremonies.register_passkey(session, context, user=user, credential_json=body.credential)
    await session.commit()
    return PasskeyRead.model_validate(passkey)


@router.patch("/passkeys/{passkey_id}")
async def rename_passkey(
    passkey_id: UUID, body: PasskeyUpdate, user: SignedInUser, session: DatabaseSession
) -> PasskeyRead:
    passkey = await service.rename_passkey(session, user_id=user.id, passkey_id=passkey_id, name=body.name)
    await session.commit()
    return PasskeyRead.model_validate(passkey)


@router.delete("/passkeys/{passkey_id}", status_code=204)
async def delete_passkey(passkey_id: UUID, user: SignedInUser, session: DatabaseSession) -> None:
    await service.delete_passkey(session, user_id=user.id, passkey_id=passkey_id)
    await session.commit()


@router.post("/passkey-sign-in-options")
async def create_passkey_sign_in_options(client_address: ClientAddress, context: Context) -> CeremonyOptionsRead:
    await context.rate_limiter.consume_limit(SIGN_IN_REQUESTS_PER_CLIENT, client_address)
    return CeremonyOptionsRead(options=await ceremonies.create_sign_in_options(context))


@router.post("/passkey-sessions", response_model=BearerResponse)
async def create_passkey_session(
    body: CredentialWrite,
    client_address: ClientAddress,
    strategy: SessionStrategy,
    session: DatabaseSession,
    context: Context,
) -> Response:
    await context.rate_limiter.consume_limit(SIGN_IN_REQUESTS_PER_CLIENT, client_address)
    user = await ceremonies.verify_assertion(session, context, credential_json=body.credential)
    response = await session_backend.login(strategy, user)
    await session.commit()
    return response
