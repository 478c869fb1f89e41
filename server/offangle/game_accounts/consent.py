"""The OAuth 2 authorization code flow with `state` and PKCE."""

import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta

import structlog
from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.context import AppContext
from offangle.core.errors import ConflictError, InvalidInputError, UnavailableError
from offangle.core.signing import compute_digest
from offangle.game_accounts import service
from offangle.game_accounts.encryption import decrypt_secret, encrypt_secret
from offangle.game_accounts.entitlements import require_free_link_slot
from offangle.game_accounts.models import ConsentRequest
from offangle.game_accounts.schemas import ConsentCreate
from offangle.provider.accounts import ConsentResult
from offangle.provider.errors import ConsentRejectedError, ProviderError
from offangle.provider.interface import GameProvider
from offangle.users.models import User

CONSENT_LIFETIME = timedelta(minutes=15)
STATE_BYTES = 32
CODE_VERIFIER_BYTES = 64

logger = structlog.get_logger()


def require_provider(context: AppContext) -> GameProvider:
    if context.services.game_provider is None:
        raise UnavailableError("linking_unavailable", "no game data provider is configured")
    return context.services.game_provider


def compute_state_digest(context: AppContext, state: str) -> str:
    return compute_digest(context.settings.secret_key, "consent_state", state)


@contextmanager
def translate_provider_errors() -> Iterator[None]:
    try:
        yield
    except ConsentRejectedError as error:
        raise InvalidInputError("consent_rejected", "the provider refused the authorization code") from error
    except ProviderError as error:
        logger.warning("consent_failed", error=repr(error))
        raise UnavailableError("provider_unavailable", "the game data provider failed; retry later") from error


async def create_request(
    session: AsyncSession, context: AppContext, *, user: User, body: ConsentCreate
) -> tuple[ConsentRequest, str]:
    """Return the stored request and its `state`, of which only a digest is stored."""
    if body.redirect_uri not in context.settings.consent_redirect_uris:
        raise InvalidInputError("redirect_uri_not_allowed", "redirect_uri is not one of CONSENT_REDIRECT_URIS")
    expected_player_id = None
    if body.account_id:
        expected_player_id = (await service.get_account(session, user_id=user.id, account_id=body.account_id)).player_id
    else:
        require_free_link_slot(user, len(await service.list_accounts(session, user.id)), context.now)

    await session.execute(delete(ConsentRequest).where(ConsentRequest.expires_at <= context.now))
    state = secrets.token_urlsafe(STATE_BYTES)
    request = ConsentRequest(
        state_digest=compute_state_digest(context, state),
        user_id=user.id,
        encrypted_code_verifier=encrypt_secret(context.settings, secrets.token_urlsafe(CODE_VERIFIER_BYTES)),
        redirect_uri=body.redirect_uri,
        expected_player_id=expected_player_id,
        expires_at=context.now + CONSENT_LIFETIME,
    )
    session.add(request)
    return request, state


async def get_consent_url(context: AppContext, *, request: ConsentRequest, state: str) -> str:
    with translate_provider_errors():
        return await require_provider(context).start_consent(
            state=state,
            code_verifier=decrypt_secret(context.settings, request.encrypted_code_verifier),
            redirect_uri=request.redirect_uri,
            login_hint=request.expected_player_id,
        )


async def pop_request(session: AsyncSession, context: AppContext, state: str) -> ConsentRequest | None:
    """Delete and return the request of `state`, whoever presents it, so that a forwarded link is spent too."""
    statement = delete(ConsentRequest).where(ConsentRequest.state_digest == compute_state_digest(context, state))
    return (await session.scalars(statement.returning(ConsentRequest))).one_or_none()


async def exchange_code(context: AppContext, *, user: User, request: ConsentRequest | None, code: str) -> ConsentResult:
    if request is None or request.user_id != user.id or request.expires_at <= context.now:
        raise InvalidInputError("consent_state_invalid", "state is unknown, used, expired or another user's")
    with translate_provider_errors():
        consent = await require_provider(context).complete_consent(
            code=code,
            code_verifier=decrypt_secret(context.settings, request.encrypted_code_verifier),
            redirect_uri=request.redirect_uri,
        )
    if request.expected_player_id not in (None, consent.identity.player_id):
        raise ConflictError(
            "game_account_mismatch", "the player signed in to another account than the one to reconnect"
        )
    return consent
