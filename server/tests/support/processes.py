"""Real processes on loopback for the fault tests: Redis, an API and a worker."""

import asyncio
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from pathlib import Path

SERVER_DIRECTORY = Path(__file__).parents[2]


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server:
        return server.getsockname()[1]


async def wait_until(check_condition):
    """Poll an async function until its result is true. For changes that another process makes."""
    async with asyncio.timeout(60):
        while not await check_condition():  # noqa: ASYNC110
            await asyncio.sleep(0.02)


async def wait_for_port(port):
    async def is_listening():
        with socket.socket() as client:
            return client.connect_ex(("127.0.0.1", port)) == 0

    await wait_until(is_listening)


class RedisServer:
    """A Redis of the test's own, which loses its data when it stops."""

    def __init__(self):
        self.port = find_free_port()
        self.url = f"redis://127.0.0.1:{self.port}"
        self._process = None

    async def start(self):
        arguments = ["--bind", "127.0.0.1", "--port", str(self.port), "--save", ""]
        self._process = await asyncio.create_subprocess_exec(
            "redis-server", *arguments, stdout=subprocess.DEVNULL
        )
        await wait_for_port(self.port)

    def suspend(self):
        """Keep accepting connections, but answer nothing."""
        self._process.send_signal(signal.SIGSTOP)

    def resume(self):
        self._process.send_signal(signal.SIGCONT)

    async def stop(self):
        if self._process.returncode is None:
            self._process.kill()
        await self._process.wait()


@contextmanager
def run_server_process(settings, *arguments):
    """Run tests.support.process_entry with the test's settings, and kill it when the block ends."""
    command = [sys.executable, "-m", "tests.support.process_entry", settings.database_url, settings.redis_url]
    with subprocess.Popen([*command, *arguments], cwd=SERVER_DIRECTORY) as process:
        try:
            yield process
        finally:
            process.kill()
