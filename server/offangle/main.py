"""Production entry: `uvicorn offangle.main:app` and `celery --app offangle.main:worker`."""

import gc

from offangle.app import create_app
from offangle.core.clock import SystemClock
from offangle.core.context import Services, create_redis
from offangle.core.jobs import CeleryJobQueue
from offangle.core.logs import configure_logging
from offangle.core.settings import Settings, exit_on_invalid_settings
from offangle.provider.http.provider import HttpGameProvider
from offangle.provider.http.settings import ENVIRONMENT_PREFIX, load_provider_settings
from offangle.voice.janus import load_voice_relay
from offangle.worker import create_worker

with exit_on_invalid_settings():
    settings = Settings()
    voice_relay = load_voice_relay()
with exit_on_invalid_settings(ENVIRONMENT_PREFIX):
    provider_settings = load_provider_settings()


def create_services() -> Services:
    services = Services(job_queue=CeleryJobQueue(settings.redis_url), voice_relay=voice_relay)
    if provider_settings:
        services.game_provider = HttpGameProvider(provider_settings, create_redis(settings.redis_url), SystemClock())
    return services


configure_logging(settings.log_level)
app = create_app(settings, create_services())
worker = create_worker(settings, create_services)
# Imported modules live as long as the process, and scanning them would pause every request during a full collection.
gc.freeze()
