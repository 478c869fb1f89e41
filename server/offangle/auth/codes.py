import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.auth.models import SignInCode
from offangle.core.context import AppContext
from offangle.core.errors import InvalidInputError
from offangle.core.mail import send_mail
from offangle.core.signing import compute_digest

CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5


def compute_code_digest(context: AppContext, email: str, code: str) -> str:
    # Keyed, because a plain hash of six digits is reversed by trying all of them.
    return compute_digest(context.settings.secret_key, "sign_in_code", f"{email}\n{code}")


async def create_code(session: AsyncSession, context: AppContext, *, email: str) -> str:
    """Store a new code for `email`, replacing any earlier one, and return it."""
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_digest": compute_code_digest(context, email, code),
        "attempt_count": 0,
        "expires_at": context.now + timedelta(minutes=CODE_LIFETIME_MINUTES),
    }
    await session.execute(
        insert(SignInCode).values(email=email, **values).on_conflict_do_update(index_elements=["email"], set_=values)
    )
    return code


async def send_code(context: AppContext, *, email: str, code: str) -> None:
    await send_mail(
        context.settings,
        recipient=email,
        subject=f"{code} is your Offangle code",
        body=(
            f"Your Offangle sign-in code is {code}.\n\n"
            f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes. Don't share it with anyone.\n"
            "If you didn't ask for it, you can ignore this email.\n"
        ),
    )


async def redeem_code(session: AsyncSession, context: AppContext, *, email: str, code: str) -> None:
    """Consume the code, or raise `InvalidInputError`. The caller commits in both cases, so a failed attempt counts."""
    stored_code = await session.get(SignInCode, email, with_for_update=True)
    if stored_code is None or stored_code.expires_at <= context.now:
        raise InvalidInputError("code_expired", "no unexpired, unused code exists for this email")
    if stored_code.attempt_count < MAX_ATTEMPT_COUNT:
        if hmac.compare_digest(stored_code.code_digest, compute_code_digest(context, email, code)):
            await session.delete(stored_code)
            return
        stored_code.attempt_count += 1
    if stored_code.attempt_count >= MAX_ATTEMPT_COUNT:
        raise InvalidInputError("code_attempts_exhausted", f"the code had {MAX_ATTEMPT_COUNT} failed attempts")
    raise InvalidInputError("code_incorrect", "code does not match the one sent to this email")
