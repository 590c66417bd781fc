"""What the job queue and the event bus share: bounded connections, and writes that nobody waits for."""

import asyncio
from collections.abc import Awaitable, Callable

import structlog
from redis.asyncio import BlockingConnectionPool, ConnectionPool
from redis.exceptions import RedisError

logger = structlog.get_logger()

# OSError includes TimeoutError.
REDIS_ERRORS = (RedisError, OSError)
TIMEOUT_SECONDS = 3
RECONNECT_DELAY_SECONDS = 1


def create_connection_pool(redis_url: str) -> ConnectionPool:
    """Create a pool that connects on first use."""
    return BlockingConnectionPool.from_url(
        redis_url,
        max_connections=20,
        timeout=TIMEOUT_SECONDS,
        socket_timeout=TIMEOUT_SECONDS,
        socket_connect_timeout=TIMEOUT_SECONDS,
    )


def raise_if_cancelled() -> None:
    """Call this in every loop around redis-py.

    Its writes use asyncio.wait_for, which in Python 3.11 drops a cancellation that arrives as the write ends.
    """
    task = asyncio.current_task()
    if task is not None and task.cancelling():
        raise asyncio.CancelledError


class BackgroundWriter:
    """Runs writes outside the caller's task, so that a stopped or hung Redis delays no request."""

    def __init__(self) -> None:
        self._tasks: set[asyncio.Task[None]] = set()

    def submit(self, name: str, write: Callable[[], Awaitable[object]]) -> None:
        """Start `write`. If it fails or takes TIMEOUT_SECONDS, it is dropped and `name` is logged."""
        task = asyncio.create_task(self._run_write(name, write))
        self._tasks.add(task)
        task.add_done_callback(self._tasks.discard)

    async def flush(self) -> None:
        await asyncio.gather(*self._tasks)

    @staticmethod
    async def _run_write(name: str, write: Callable[[], Awaitable[object]]) -> None:
        try:
            async with asyncio.timeout(TIMEOUT_SECONDS):
                await write()
        except REDIS_ERRORS as error:
            logger.warning("redis_write_dropped", name=name, error=type(error).__name__)
