"""The processes of one deployment, each started here on a free loopback port."""

import asyncio
import os
import shutil
import signal
import socket
import subprocess
import sys
from contextlib import ExitStack
from pathlib import Path

import asyncpg
import httpx

from tests.support.polling import TIMEOUT_SECONDS, wait_until

HOST = "127.0.0.1"
SERVER_DIRECTORY = Path(__file__).parents[2]
# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


def find_free_ports(count):
    with ExitStack() as stack:
        return [stack.enter_context(socket.create_server((HOST, 0))).getsockname()[1] for _ in range(count)]


class Process:
    def __init__(self, log_path, command, **options):
        self.log_path = log_path
        self.command = [str(argument) for argument in command]
        self.options = {"cwd": log_path.parent} | options
        self.popen = None

    @property
    def is_running(self):
        return self.popen is not None and self.popen.poll() is None

    async def is_ready(self):
        return True

    def spawn(self):
        with self.log_path.open("a") as log:
            self.popen = subprocess.Popen(self.command, stdout=log, stderr=log, **self.options)

    async def start(self):
        """Start the process unless it is running, and wait until it is ready."""
        if not self.is_running:
            self.spawn()

        async def has_started():
            assert self.is_running, self.log_path.read_text()
            return await self.is_ready()

        await wait_until(has_started)

    async def stop(self, signal_number=signal.SIGKILL):
        if self.is_running:
            self.popen.send_signal(signal_number)
            await asyncio.to_thread(self.popen.wait, TIMEOUT_SECONDS)


class PostgresProcess(Process):
    def __init__(self, directory, port):
        binaries = Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip())
        data_directory = directory / "postgres"
        data_directory.mkdir()
        if POSTGRES_USER:
            shutil.chown(data_directory, POSTGRES_USER)
        initdb_options = ["--username=mizan", "--auth=trust", "--encoding=UTF8", "--locale=C", "--no-sync"]
        subprocess.run(
            [binaries / "initdb", *initdb_options, data_directory],
            user=POSTGRES_USER,
            cwd=directory,
            check=True,
            stdout=subprocess.DEVNULL,
        )
        # The tests crash the server and not the machine, so fsync adds only time.
        command = [
            binaries / "postgres",
            "-D",
            data_directory,
            "-h",
            HOST,
            "-p",
            port,
            "-k",
            "",
            "--fsync=off",
        ]
        super().__init__(directory / "postgres.log", command, user=POSTGRES_USER)
        self.url = f"postgresql://mizan@{HOST}:{port}/postgres"

    async def is_ready(self):
        try:
            await (await asyncpg.connect(self.url)).close()
        except (OSError, asyncpg.CannotConnectNowError):
            return False
        return True

    async def stop(self, signal_number=signal.SIGQUIT):
        """SIGQUIT ends every backend without a checkpoint, so the next start recovers as from a crash."""
        await super().stop(signal_number)


class RedisProcess(Process):
    def __init__(self, directory, port):
        super().__init__(
            directory / "redis.log", ["redis-server", "--bind", HOST, "--port", port, "--save", ""]
        )
        self.port = port

    async def is_ready(self):
        with socket.socket() as probe:
            return probe.connect_ex((HOST, self.port)) == 0


class ApiProcess(Process):
    def __init__(self, directory, environment, port, metrics_port):
        variables = {
            "PORT": str(port),
            "METRICS_PORT": str(metrics_port),
            "PYTHONPATH": str(SERVER_DIRECTORY.parent / "dev" / "server"),
        }
        command = [sys.executable, Path(__file__).with_name("api_process.py")]
        super().__init__(directory / f"api-{port}.log", command, env=environment | variables)
        self.port = port
        self.metrics_port = metrics_port
        self.client = httpx.AsyncClient(
            base_url=f"http://{HOST}:{port}", timeout=TIMEOUT_SECONDS, trust_env=False
        )

    async def is_ready(self):
        try:
            return (await self.client.get("/health/ready")).is_success
        except httpx.TransportError:
            return False


class Deployment:
    def __init__(self, directory):
        postgres_port, redis_port, self.smtp_port, *api_ports = find_free_ports(7)
        self.media_directory = directory / "media"
        self.postgres = PostgresProcess(directory, postgres_port)
        self.redis = RedisProcess(directory, redis_port)
        environment = {
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": f"redis://{HOST}:{redis_port}",
            "SESSION_SECRET": "a session secret for the fault tests",
            "GOOGLE_CLIENT_IDS": "test-client",
            "MEDIA_DIRECTORY": str(self.media_directory),
            "OPERATOR_NAME": "Test Operator",
            "SUPPORT_EMAIL": "support@example.com",
            "EMAIL_FROM": "Mizan <mizan@example.com>",
            "SMTP_HOST": HOST,
            "SMTP_PORT": str(self.smtp_port),
            "SMTP_SECURITY": "none",
            "TIMER_INTERVAL_SECONDS": "0.5",
        }
        self.apis = [ApiProcess(directory, environment, *ports) for ports in (api_ports[:2], api_ports[2:])]
        worker_command = [sys.executable, "-m", "mizan", "run-worker"]
        self.worker = Process(directory / "worker.log", worker_command, env=environment)
        self.processes = [self.postgres, self.redis, *self.apis, self.worker]

    async def start(self):
        await asyncio.gather(*(process.start() for process in self.processes))

    async def stop(self):
        for process in reversed(self.processes):
            await process.stop()
