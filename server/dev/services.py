from dev.settings import DevelopmentEnvironment
from offangle.core.context import Services
from offangle.core.jobs import CeleryJobQueue


def create_fake_services(environment: DevelopmentEnvironment) -> Services:
    return Services(job_queue=CeleryJobQueue(environment.redis_url))
