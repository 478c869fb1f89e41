"""Servers that a test starts on loopback and can stop, with their data and logs in a temporary directory."""

import asyncio
import os
import shutil
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress
from pathlib import Path

import psutil
from aiosmtpd.handlers import Message
from aiosmtpd.smtp import SMTP

from benchmarks.harness import SERVER_DIRECTORY
from tests.support import find_free_port

TIMEOUT_SECONDS = 150
POLL_INTERVAL_SECONDS = 0.1
# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


async def wait_until(is_done):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not is_done():  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)


class ServerProcess:
    def __init__(self, command, log_path, port=None, **popen_options):
        self.port = port
        self.log_path = log_path
        self._command = command
        self._popen_options = popen_options
        self._process = None

    async def start(self):
        """Does nothing while the process is running."""
        if self._process:
            return
        with self.log_path.open("a") as log:
            self._process = psutil.Popen(self._command, stdout=log, stderr=log, **self._popen_options)
        await self.wait_until_ready()

    async def wait_until_ready(self):
        if self.port:
            await wait_until(self._is_listening)

    def _is_listening(self):
        assert self._process.poll() is None, self.log_path.read_text()
        with socket.socket() as probe:
            return probe.connect_ex(("127.0.0.1", self.port)) == 0

    def _list_processes(self):
        return [self._process, *self._process.children(recursive=True)]

    async def stop(self, signal_number=signal.SIGKILL):
        if not self._process:
            return
        processes = self._list_processes() if signal_number == signal.SIGKILL else [self._process]
        send_signal(processes, signal_number)
        await wait_until(lambda: self._process.poll() is not None)
        self._process = None

    @contextmanager
    def suspend(self):
        """Inside the block, the server's connections stay open and receive no reply, as in a network partition."""
        processes = self._list_processes()
        send_signal(processes, signal.SIGSTOP)
        try:
            yield
        finally:
            send_signal(processes, signal.SIGCONT)


def send_signal(processes, signal_number):
    for process in processes:
        with suppress(psutil.NoSuchProcess):
            process.send_signal(signal_number)


def find_postgres_directory():
    # Debian keeps the server programs out of PATH.
    initdb_path = shutil.which("initdb") or max(Path("/usr/lib/postgresql").glob("*/bin/initdb"), default=None)
    if initdb_path is None:
        raise FileNotFoundError("initdb is not in PATH; install PostgreSQL's server programs")
    return Path(initdb_path).resolve().parent


class PostgresServer(ServerProcess):
    def __init__(self, directory):
        port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{port}/offangle"
        self._program_directory = find_postgres_directory()
        data_directory = directory / "postgres"
        data_directory.mkdir()
        if POSTGRES_USER:
            directory.chmod(0o711)
            shutil.chown(data_directory, POSTGRES_USER)
        options = {"user": POSTGRES_USER, "cwd": data_directory}
        initdb_arguments = ["--pgdata=.", "--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-sync"]
        subprocess.run([self._program_directory / "initdb", *initdb_arguments], check=True, **options)
        # A crash of PostgreSQL alone keeps the operating system's cache, so fsync would only add time.
        arguments = ["-D", ".", "-h", "127.0.0.1", "-p", str(port), "-k", "", "-c", "fsync=off"]
        super().__init__(
            [self._program_directory / "postgres", *arguments], directory / "postgres.log", port, **options
        )

    async def wait_until_ready(self):
        command = [self._program_directory / "pg_isready", "--quiet", "--host=127.0.0.1", f"--port={self.port}"]
        await wait_until(lambda: subprocess.call(command) == 0)

    async def stop(self, signal_number=signal.SIGQUIT):
        """SIGQUIT exits without a checkpoint, so the next start runs crash recovery."""
        await super().stop(signal_number)


def create_redis_server(directory):
    port = find_free_port()
    command = ["redis-server", "--bind", "127.0.0.1", "--port", str(port), "--save", ""]
    return ServerProcess(command, directory / "redis.log", port, cwd=directory)


def create_api_server(log_path, environment):
    port = find_free_port()
    command = [sys.executable, "-m", "uvicorn", "tests.faults.entry:app", f"--port={port}", "--log-config=logging.json"]
    return ServerProcess(command, log_path, port, cwd=SERVER_DIRECTORY, env=environment)


def create_celery_worker(log_path, environment):
    command = [
        sys.executable,
        "-m",
        "celery",
        "--quiet",
        "--app=tests.faults.entry:worker",
        "worker",
        "--concurrency=1",
    ]
    return ServerProcess(command, log_path, cwd=SERVER_DIRECTORY, env=environment)


class SmtpServer(Message):
    def __init__(self):
        super().__init__()
        self.port = find_free_port()
        self.messages = []
        self._server = None

    def handle_message(self, message):
        self.messages.append(message)

    async def start(self):
        if not self._server:
            loop = asyncio.get_running_loop()
            self._server = await loop.create_server(lambda: SMTP(self, hostname="localhost"), "127.0.0.1", self.port)

    async def stop(self):
        if self._server:
            self._server.close()
            self._server = None
