"""Fixtures that run the application against real PostgreSQL, Redis and SMTP servers."""

import os
from contextlib import AsyncExitStack

import pytest
from asgi_lifespan import LifespanManager
from httpx import ASGITransport, AsyncClient

from dev.database import delete_all_data, prepare_database
from dev.mail_inbox import run_mail_inbox
from dev.settings import DevelopmentEnvironment, create_settings
from dev.users import create_session_token, create_user
from offangle.app import create_app
from offangle.core.context import Services
from tests.support import FakeClock, Player, RecordingJobQueue, find_free_port


@pytest.fixture(scope="session")
async def base_settings():
    environment = DevelopmentEnvironment(
        database_url=os.environ.get("TEST_DATABASE_URL", "postgresql://localhost/offangle_test"),
        redis_url=os.environ.get("TEST_REDIS_URL", "redis://localhost:6379/1"),
        smtp_port=find_free_port(),
    )
    settings = create_settings(environment)
    await prepare_database(settings, recreate=True)
    return settings


@pytest.fixture
def settings(base_settings, tmp_path):
    return base_settings.model_copy(update={"media_storage_url": str(tmp_path / "media")})


@pytest.fixture
def clock():
    return FakeClock()


@pytest.fixture
def job_queue():
    return RecordingJobQueue()


@pytest.fixture
def services(clock, job_queue):
    """A feature's conftest.py overrides this fixture, or sets a field on it, to add its fake."""
    return Services(job_queue=job_queue, clock=clock)


@pytest.fixture
async def app(settings, services):
    app = create_app(settings, services)
    async with LifespanManager(app, startup_timeout=30, shutdown_timeout=30):
        await delete_all_data(app.state.context)
        yield app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
async def session(context):
    async with context.create_session() as session:
        yield session


@pytest.fixture
async def mail_inbox(context):
    async with run_mail_inbox(context.redis, context.settings.smtp_port):
        yield


@pytest.fixture
async def client(app):
    """An HTTP client without a session token."""
    async with AsyncClient(transport=ASGITransport(app), base_url="http://testserver") as client:
        yield client


@pytest.fixture
async def create_player(app, context):
    """Returns a factory of signed-in users with a profile. Its keyword arguments are `User` columns."""
    async with AsyncExitStack() as stack:

        async def create_player(**columns):
            user = await create_user(context, **columns)
            token = await create_session_token(context, user)
            client = AsyncClient(
                transport=ASGITransport(app), base_url="http://testserver", headers={"Authorization": f"Bearer {token}"}
            )
            return Player(user, token, await stack.enter_async_context(client))

        yield create_player


@pytest.fixture
async def player(create_player):
    return await create_player()
