"""Creates the development database if it is missing, migrates it and seeds it once."""

import argparse
import asyncio
import sys

import asyncpg

from dev.database import prepare_database
from dev.seed import seed_database
from dev.services import create_fake_services
from dev.settings import DevelopmentEnvironment, create_settings
from offangle.core.context import open_context
from offangle.core.errors import UnavailableError
from offangle.system.router import check_connections


async def prepare_environment(*, is_empty: bool) -> None:
    environment = DevelopmentEnvironment()
    settings = create_settings(environment)
    try:
        await prepare_database(settings, recreate=is_empty)
    except (OSError, ValueError, asyncpg.PostgresError) as error:
        sys.exit(f"Cannot use PostgreSQL at DATABASE_URL: {error}")
    async with open_context(settings, create_fake_services(environment)) as context:
        try:
            await check_connections(context)
        except UnavailableError as error:
            sys.exit(error.detail)
        if not is_empty:
            await seed_database(context)


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--empty", action="store_true", help="drop the database first and skip the seed")
    asyncio.run(prepare_environment(is_empty=parser.parse_args().empty))
