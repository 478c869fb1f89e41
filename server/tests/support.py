from contextlib import contextmanager
from dataclasses import dataclass
from datetime import UTC, datetime

from httpx import AsyncClient
from sqlalchemy import event

from benchmarks.harness import find_free_port as find_free_port
from offangle.users.models import User
from offangle.worker import JOBS


@dataclass
class Player:
    user: User
    token: str
    client: AsyncClient

    @property
    def id(self):
        """The user id as it appears in JSON."""
        return str(self.user.id)


class FakeClock:
    def __init__(self):
        self.now = datetime.now(UTC).replace(microsecond=0)

    def advance(self, duration):
        self.now += duration


class RecordingJobQueue:
    """Holds enqueued jobs until a test runs them."""

    def __init__(self):
        self.pending_jobs = []

    async def enqueue_job(self, function, *arguments, delay_seconds=0):
        assert function in [job.function for job in JOBS], f"{function.__name__} is missing from its feature's JOBS"
        self.pending_jobs.append((function, arguments))

    async def run_pending_jobs(self, context):
        while self.pending_jobs:
            function, arguments = self.pending_jobs.pop(0)
            await function(context, *arguments)


def get_error(response):
    return response.status_code, response.json()["code"]


@contextmanager
def record_statements(context):
    """Yields a list that collects the SQL statements executed inside the block."""
    statements = []

    def append_statement(_connection, _cursor, statement, *_):
        statements.append(statement)

    event.listen(context.engine.sync_engine, "before_cursor_execute", append_statement)
    try:
        yield statements
    finally:
        event.remove(context.engine.sync_engine, "before_cursor_execute", append_statement)
