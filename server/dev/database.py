"""Creates, migrates and empties the databases of development, tests and benchmarks."""

import asyncio
from pathlib import Path
from urllib.parse import unquote, urlsplit

import asyncpg
from alembic import command
from alembic.config import Config

from offangle.core.context import AppContext
from offangle.core.settings import DatabaseSettings
from offangle.models import metadata

ALEMBIC_CONFIG_PATH = Path(__file__).parents[1] / "alembic.ini"


def create_alembic_config(settings: DatabaseSettings) -> Config:
    return Config(ALEMBIC_CONFIG_PATH, attributes={"settings": settings})


async def prepare_database(settings: DatabaseSettings, *, recreate: bool) -> None:
    """Create the database if it is missing, or drop it first with `recreate`, and migrate it."""
    name = unquote(urlsplit(settings.database_url).path.removeprefix("/"))
    connection = await asyncpg.connect(settings.database_url, database="postgres", timeout=5)
    try:
        identifier = await connection.fetchval("SELECT quote_ident($1)", name)
        if recreate:
            await connection.execute(f"DROP DATABASE IF EXISTS {identifier} WITH (FORCE)")
        if not await connection.fetchval("SELECT true FROM pg_database WHERE datname = $1", name):
            await connection.execute(f"CREATE DATABASE {identifier}")
    finally:
        await connection.close()
    await asyncio.to_thread(command.upgrade, create_alembic_config(settings), "head")


async def delete_all_data(context: AppContext) -> None:
    async with context.engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            await connection.execute(table.delete())
    # A running Celery worker needs its `_kombu` queue bindings.
    keys = [key async for key in context.redis.scan_iter(count=1000) if not key.startswith("_kombu")]
    if keys:
        await context.redis.delete(*keys)
