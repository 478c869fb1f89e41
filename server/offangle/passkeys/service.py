from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import delete, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from offangle.core.errors import ConflictError, NotFoundError
from offangle.passkeys.models import Passkey

MAX_PASSKEY_COUNT = 10

# An AAGUID identifies the password manager that holds a passkey.
NAMES_BY_AAGUID = {
    "fbfc3007-154e-4ecc-8c0b-6e020557d7bd": "Apple Passwords",
    "ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4": "Google Password Manager",
    "53414d53-554e-4700-0000-000000000000": "Samsung Pass",
    "bada5566-a7aa-401f-bd96-45619a55120d": "1Password",
    "d548826e-79b4-db40-a3d8-11116f7e8349": "Bitwarden",
}


def get_default_name(aaguid: str) -> str:
    return NAMES_BY_AAGUID.get(aaguid, "Passkey")


def require_free_slot(passkey_count: int) -> None:
    if passkey_count >= MAX_PASSKEY_COUNT:
        raise ConflictError("passkey_limit_reached", f"a user can have at most {MAX_PASSKEY_COUNT} passkeys")


async def list_passkeys(session: AsyncSession, user_id: UUID) -> Sequence[Passkey]:
    query = select(Passkey).filter_by(user_id=user_id).order_by(Passkey.created_at, Passkey.id)
    return (await session.scalars(query)).all()


async def rename_passkey(session: AsyncSession, *, user_id: UUID, passkey_id: UUID, name: str) -> Passkey:
    statement = update(Passkey).filter_by(id=passkey_id, user_id=user_id).values(name=name).returning(Passkey)
    passkey = await session.scalar(statement)
    if passkey is None:
        raise NotFoundError("passkey_not_found", f"the user has no passkey with passkey_id={passkey_id}")
    return passkey


async def delete_passkey(session: AsyncSession, *, user_id: UUID, passkey_id: UUID) -> None:
    """Idempotent, so that a retried request succeeds."""
    await session.execute(delete(Passkey).filter_by(id=passkey_id, user_id=user_id))
