from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from offangle.models import metadata


async def test_migrated_schema_matches_the_models(context):
    async with context.engine.connect() as connection:
        differences = await connection.run_sync(
            lambda sync_connection: compare_metadata(MigrationContext.configure(sync_connection), metadata)
        )

    assert differences == []
