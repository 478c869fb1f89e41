import asyncio
from collections.abc import Callable, Coroutine
from dataclasses import dataclass
from datetime import timedelta
from typing import Any, Protocol

import structlog
from celery import Celery
from kombu.exceptions import OperationalError

BROKER_TIMEOUT_SECONDS = 2

# An idempotent `async def run_job(context: AppContext, *arguments)` whose arguments are strings, numbers or UUIDs.
JobFunction = Callable[..., Coroutine[Any, Any, None]]

logger = structlog.get_logger()


@dataclass(frozen=True)
class Job:
    """An entry of a feature's `JOBS` list. Celery beat starts a job that has an `interval`."""

    function: JobFunction
    interval: timedelta | None = None


class JobQueue(Protocol):
    async def enqueue_job(self, function: JobFunction, *arguments: object, delay_seconds: float = 0) -> None: ...


def create_celery(redis_url: str) -> Celery:
    celery = Celery("offangle", broker=redis_url, set_as_current=False)
    celery.conf.update(
        task_ignore_result=True,
        task_publish_retry_policy={"max_retries": 1},
        broker_transport_options={
            "socket_connect_timeout": BROKER_TIMEOUT_SECONDS,
            "socket_timeout": BROKER_TIMEOUT_SECONDS,
            "max_retries": 1,
        },
    )
    return celery


class CeleryJobQueue:
    def __init__(self, redis_url: str) -> None:
        self._celery = create_celery(redis_url)

    async def enqueue_job(self, function: JobFunction, *arguments: object, delay_seconds: float = 0) -> None:
        """Queue a job. A broker failure is logged, not raised, because the caller has already committed."""
        try:
            await asyncio.to_thread(
                self._celery.send_task, function.__name__, arguments, countdown=delay_seconds or None
            )
        except OperationalError as error:
            logger.error("job_not_enqueued", job=function.__name__, error=repr(error))
