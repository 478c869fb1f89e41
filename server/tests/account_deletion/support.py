from pathlib import Path

from sqlalchemy import Text, cast, func, select

from offangle.models import metadata


async def delete_account(player):
    (await player.client.delete("/me")).raise_for_status()


async def dump_tables(context):
    """Return the text of all rows by table name. An empty table has an empty string."""
    async with context.engine.connect() as connection:
        return {
            table.name: await connection.scalar(select(func.string_agg(cast(table.table_valued(), Text), "\n"))) or ""
            for table in metadata.sorted_tables
        }


async def dump_redis(context):
    redis = context.redis
    readers = {
        "string": redis.get,
        "hash": redis.hgetall,
        "set": redis.smembers,
        "list": lambda key: redis.lrange(key, 0, -1),
        "zset": lambda key: redis.zrange(key, 0, -1),
    }
    # A key that expires during the scan has the type "none".
    return {key: f"{key} {await readers.get(await redis.type(key), redis.get)(key)}" async for key in redis.scan_iter()}


def dump_jobs(job_queue):
    """Return the arguments that Celery would hold in Redis, by job name and queue index."""
    return {f"{job.__name__}[{index}]": str(arguments) for index, (job, arguments) in enumerate(job_queue.pending_jobs)}


def dump_media_paths(settings):
    return {str(path): str(path) for path in Path(settings.media_storage_url).rglob("*") if path.is_file()}


def find_references(dump, user):
    """Return the names in `dump` whose text holds the user's id, email or handle."""
    identifiers = [str(user.id), user.id.hex, user.email, user.handle.lower()]
    return [name for name, text in dump.items() if any(identifier in text.lower() for identifier in identifiers)]
