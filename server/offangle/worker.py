import asyncio
from collections.abc import Callable
from functools import cache

import structlog
from celery import Celery, Task, signals

from offangle.auth.tasks import JOBS as AUTH_JOBS
from offangle.billing.tasks import JOBS as BILLING_JOBS
from offangle.conversations.tasks import JOBS as CONVERSATIONS_JOBS
from offangle.core.context import AppContext, Services, create_context
from offangle.core.error_handlers import CONNECTION_ERRORS
from offangle.core.jobs import Job, create_celery
from offangle.core.logs import configure_logging
from offangle.core.settings import Settings
from offangle.media.tasks import JOBS as MEDIA_JOBS
from offangle.notifications.tasks import JOBS as NOTIFICATIONS_JOBS
from offangle.rooms.tasks import JOBS as ROOMS_JOBS
from offangle.stats.tasks import JOBS as STATS_JOBS
from offangle.voice.tasks import JOBS as VOICE_JOBS
from offangle.wishlist.tasks import JOBS as WISHLIST_JOBS

JOBS = [
    *AUTH_JOBS,
    *BILLING_JOBS,
    *CONVERSATIONS_JOBS,
    *MEDIA_JOBS,
    *NOTIFICATIONS_JOBS,
    *ROOMS_JOBS,
    *STATS_JOBS,
    *VOICE_JOBS,
    *WISHLIST_JOBS,
]
JOB_TIMEOUT_SECONDS = 15 * 60
# A job outlasts an outage of about 15 minutes.
RETRY_DELAYS_SECONDS = (1, 2, 4, 8, 15, 30, 60, 120, 240, 420)

logger = structlog.get_logger()


def create_worker(settings: Settings, create_services: Callable[[], Services]) -> Celery:
    """Build the Celery app for `celery worker` and `celery beat`, with one task per entry of `JOBS`."""

    # Connection pools belong to one event loop and do not survive a fork, so each process builds both on its first job.
    @cache
    def get_process_state() -> tuple[asyncio.Runner, AppContext]:
        return asyncio.Runner(), create_context(settings, create_services())

    def create_task_function(job: Job) -> Callable[..., None]:
        def run_job(task: "Task[..., None]", *arguments: object) -> None:
            runner, context = get_process_state()
            try:
                runner.run(asyncio.wait_for(job.function(context, *arguments), JOB_TIMEOUT_SECONDS))
            except Exception as error:
                # Not raised, because Celery would log the error's message, which can quote users' data.
                logger.exception("job_failed", job=task.name, retry_count=task.request.retries)
                # The scheduler repeats a job that has an interval.
                is_retryable = isinstance(error, CONNECTION_ERRORS) and not job.interval
                if is_retryable and task.request.retries < len(RETRY_DELAYS_SECONDS):
                    task.retry(countdown=RETRY_DELAYS_SECONDS[task.request.retries])

        return run_job

    celery = create_celery(settings.redis_url)
    celery.conf.update(
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        broker_connection_max_retries=None,
        beat_schedule={
            job.function.__name__: {
                "task": job.function.__name__,
                "schedule": job.interval,
                # Runs that queued up while no worker was running are dropped.
                "options": {"expires": job.interval.total_seconds()},
            }
            for job in JOBS
            if job.interval
        },
    )
    for job in JOBS:
        celery.task(name=job.function.__name__, shared=False, bind=True, max_retries=None)(create_task_function(job))
    signals.setup_logging.connect(lambda **_: configure_logging(settings.log_level), weak=False)
    return celery
