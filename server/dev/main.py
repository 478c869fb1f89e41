"""Development entry: the production application with fake services and the /dev routes."""

from functools import partial

from fastapi.middleware.cors import CORSMiddleware

from dev.router import router
from dev.services import create_fake_services
from dev.settings import DevelopmentEnvironment, create_settings
from offangle.app import create_app
from offangle.core.logs import configure_logging
from offangle.worker import create_worker

environment = DevelopmentEnvironment()
settings = create_settings(environment)
configure_logging(settings.log_level)

app = create_app(settings, create_fake_services(environment))
app.include_router(router, include_in_schema=False)
app.add_middleware(
    CORSMiddleware,
    allow_origins=[environment.preview_url],
    allow_methods=["*"],
    allow_headers=["*"],
    expose_headers=["Retry-After"],
)
worker = create_worker(settings, partial(create_fake_services, environment))
