"""The operator's command: `python -m offangle.moderation ACTION USER`. It reads only DATABASE_URL."""

import argparse
import asyncio
import sys
from typing import Any

from asyncpg import PostgresError
from pydantic import ValidationError
from sqlalchemy import func, or_, update
from sqlalchemy.exc import DBAPIError

from offangle.core.database import create_database_engine
from offangle.core.settings import DatabaseSettings
from offangle.users.models import Role, User

ACTION_COLUMNS: dict[str, dict[str, Any]] = {
    "grant-moderator": {"role": Role.MODERATOR},
    "revoke-moderator": {"role": Role.PLAYER},
    "lift-ban": {"is_banned": False},
}


async def run_action(settings: DatabaseSettings, action: str, handle_or_email: str) -> str:
    """Return a line that describes the updated user, or raise `LookupError`."""
    identifier = handle_or_email.strip().removeprefix("@").lower()
    engine = create_database_engine(settings)
    try:
        async with engine.begin() as connection:
            result = await connection.execute(
                update(User)
                .where(or_(User.email == identifier, func.lower(User.handle) == identifier))
                .values(ACTION_COLUMNS[action])
                .returning(User.handle, User.role, User.is_banned)
            )
            user = result.one_or_none()
    finally:
        await engine.dispose()
    if user is None:
        raise LookupError(f"no user has the handle or email address {handle_or_email!r}")
    return f"handle={user.handle} role={user.role} is_banned={user.is_banned}"


def main() -> None:
    parser = argparse.ArgumentParser(prog="python -m offangle.moderation", description="Change a user's role or ban.")
    parser.add_argument("action", choices=ACTION_COLUMNS)
    parser.add_argument("user", help="a handle or an email address")
    arguments = parser.parse_args()
    try:
        sys.stdout.write(asyncio.run(run_action(DatabaseSettings(), arguments.action, arguments.user)) + "\n")
    except LookupError as error:
        sys.exit(str(error))
    except ValidationError:
        sys.exit("DATABASE_URL is not set, or DATABASE_POOL_SIZE is invalid")
    except (OSError, PostgresError, DBAPIError) as error:
        sys.exit(f"cannot use the database at DATABASE_URL: {error}")


if __name__ == "__main__":
    main()
