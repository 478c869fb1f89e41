import asyncio

from alembic import context
from sqlalchemy import Connection

from offangle.core.database import create_database_engine
from offangle.core.settings import DatabaseSettings, exit_on_invalid_settings
from offangle.models import metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_migrate() -> None:
    with exit_on_invalid_settings():
        settings = context.config.attributes.get("settings") or DatabaseSettings()
    engine = create_database_engine(settings, statement_timeout_seconds=None)
    async with engine.connect() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


asyncio.run(connect_and_migrate())
