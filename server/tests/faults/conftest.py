"""A deployment on loopback: PostgreSQL, Redis, SMTP, two API workers and a Celery worker."""

import asyncio
import os
from contextlib import AsyncExitStack
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from httpx import AsyncClient

from dev.database import prepare_database
from dev.users import create_session_token, create_user
from offangle.core.context import Services, open_context
from offangle.core.settings import Settings
from tests.conversations.support import open_direct_chat
from tests.faults import servers
from tests.faults.traffic import COMMENTER_COUNT, Traffic
from tests.posts.support import create_post
from tests.support import Player, RecordingJobQueue


@dataclass
class Deployment:
    settings: Settings
    postgres: servers.PostgresServer
    redis: servers.ServerProcess
    smtp: servers.SmtpServer
    apis: list[servers.ServerProcess]
    worker: servers.ServerProcess
    push_log_path: Path

    def list_pushed_texts(self):
        return self.push_log_path.read_text().splitlines()

    def read_log(self):
        return "".join(server.log_path.read_text() for server in [*self.apis, self.worker])

    def list_servers(self):
        return [*self.apis, self.worker, self.smtp, self.redis, self.postgres]


def create_deployment(directory):
    postgres = servers.PostgresServer(directory)
    redis = servers.create_redis_server(directory)
    smtp = servers.SmtpServer()
    values = {
        "database_url": postgres.url,
        "redis_url": f"redis://127.0.0.1:{redis.port}/0",
        "secret_key": "fault-test-secret-key-0123456789abcdef",
        "smtp_host": "127.0.0.1",
        "smtp_port": str(smtp.port),
        "smtp_security": "none",
        "mail_sender": "no-reply@example.com",
        "terms_url": "https://example.com/terms",
        "privacy_url": "https://example.com/privacy",
        "support_email": "support@example.com",
        "media_storage_url": str(directory / "media"),
        "log_level": "DEBUG",
    }
    push_log_path = directory / "push.log"
    push_log_path.touch()
    environment = {name.upper(): value for name, value in values.items()}
    environment |= {"PATH": os.environ["PATH"], "PUSH_LOG_PATH": str(push_log_path)}
    apis = [servers.create_api_server(directory / f"api_{index}.log", environment) for index in range(2)]
    worker = servers.create_celery_worker(directory / "worker.log", environment)
    return Deployment(Settings(**values), postgres, redis, smtp, apis, worker, push_log_path)


@pytest.fixture(scope="session")
async def shared_deployment():
    # Not pytest's tmp_path, whose parent directories the `postgres` user cannot enter.
    with TemporaryDirectory(prefix="offangle_faults_") as directory:
        deployment = create_deployment(Path(directory))
        try:
            await asyncio.gather(deployment.postgres.start(), deployment.redis.start())
            await prepare_database(deployment.settings, recreate=False)
            yield deployment
        finally:
            for server in deployment.list_servers():
                await server.stop()


@pytest.fixture
async def deployment(shared_deployment):
    """Starts any server that is not running. A failed test's report shows the log lines that it caused."""
    await asyncio.gather(*(server.start() for server in shared_deployment.list_servers()))
    earlier_lines = set(shared_deployment.read_log().splitlines())
    yield shared_deployment
    print(*(line for line in shared_deployment.read_log().splitlines() if line not in earlier_lines), sep="\n")


@pytest.fixture
async def context(deployment):
    async with open_context(deployment.settings, Services(job_queue=RecordingJobQueue())) as context:
        yield context


@pytest.fixture
async def client(deployment):
    """A client of the second API worker, which no test stops."""
    base_url = f"http://127.0.0.1:{deployment.apis[1].port}"
    async with AsyncClient(base_url=base_url, timeout=servers.TIMEOUT_SECONDS, trust_env=False) as client:
        yield client


@pytest.fixture
async def create_player(context, client):
    async with AsyncExitStack() as stack:

        async def create_player():
            user = await create_user(context)
            token = await create_session_token(context, user)
            player_client = AsyncClient(
                base_url=client.base_url,
                headers={"Authorization": f"Bearer {token}"},
                timeout=client.timeout,
                trust_env=False,
            )
            return Player(user, token, await stack.enter_async_context(player_client))

        yield create_player


@pytest.fixture
async def traffic(deployment, create_player):
    """Running traffic, of which the first writes have been acknowledged and pushed."""
    sender, reader, *commenters = [await create_player() for _ in range(2 + COMMENTER_COUNT)]
    device = {"token": f"device-{reader.id}"}
    (await reader.client.put("/me/device-token", json=device)).raise_for_status()
    traffic = Traffic(
        deployment.apis,
        commenters=commenters,
        sender=sender,
        reader=reader,
        post_id=(await create_post(reader))["id"],
        conversation_id=await open_direct_chat(sender, reader),
    )
    try:
        await traffic.wait_for_acknowledgements()
        await servers.wait_until(lambda: traffic.messages.acknowledged_texts[0] in deployment.list_pushed_texts())
        yield traffic
    finally:
        traffic.cancel()
