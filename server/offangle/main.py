"""Production entry: `uvicorn offangle.main:app` and `celery --app offangle.main:worker`."""

from offangle.app import create_app
from offangle.core.context import Services
from offangle.core.jobs import CeleryJobQueue
from offangle.core.logs import configure_logging
from offangle.core.settings import Settings
from offangle.worker import create_worker

settings = Settings()


def create_services() -> Services:
    return Services(job_queue=CeleryJobQueue(settings.redis_url))


configure_logging(settings.log_level)
app = create_app(settings, create_services())
worker = create_worker(settings, create_services)
