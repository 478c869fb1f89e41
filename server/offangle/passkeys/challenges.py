"""Single-use WebAuthn challenges. `user_id` is the registering user, or None for a sign-in."""

from datetime import timedelta
from uuid import UUID

from webauthn.helpers import generate_challenge, parse_client_data_json

from offangle.core.context import AppContext
from offangle.core.errors import InvalidInputError
from offangle.core.signing import compute_digest

CHALLENGE_LIFETIME = timedelta(minutes=5)


def build_challenge_key(context: AppContext, challenge: bytes, user_id: UUID | None) -> str:
    # The digest binds the challenge to its ceremony and user without putting the user id in Redis.
    digest = compute_digest(context.settings.secret_key, "passkey_challenge", f"{user_id}\n{challenge.hex()}")
    return f"passkey_challenge:{digest}"


async def create_challenge(context: AppContext, *, user_id: UUID | None) -> bytes:
    challenge = generate_challenge()
    await context.redis.set(build_challenge_key(context, challenge, user_id), "", ex=CHALLENGE_LIFETIME)
    return challenge


async def consume_challenge(context: AppContext, client_data_json: bytes, *, user_id: UUID | None) -> bytes:
    """Return the challenge in `client_data_json`. Of concurrent calls with the same challenge, one succeeds."""
    challenge = parse_client_data_json(client_data_json).challenge
    if not await context.redis.delete(build_challenge_key(context, challenge, user_id)):
        raise InvalidInputError("passkey_challenge_expired", "the challenge is unknown, expired or already used")
    return challenge
