"""The job queue and its worker, on arq."""

import asyncio
import json
import signal
from collections.abc import Sequence
from contextlib import suppress
from functools import partial
from typing import Any

import structlog
from arq import ArqRedis, Worker, cron, func
from arq.typing import WorkerCoroutine

from storytrail.adapters.redis_connection import (
    RECONNECT_DELAY_SECONDS,
    REDIS_ERRORS,
    BackgroundWriter,
    create_connection_pool,
    raise_if_cancelled,
)
from storytrail.core.settings import DEFAULT_QUEUE_NAME
from storytrail.runtime.context import Context
from storytrail.runtime.jobs import Job

logger = structlog.get_logger()

# arq reruns the job of a killed worker 10 s after this timeout.
JOB_TIMEOUT_SECONDS = 120
SHUTDOWN_GRACE_SECONDS = 8
# arq starts jobs in order of their due time, so a job that is due in the past goes first.
_URGENT_DELAY_SECONDS = -3600


class ArqJobQueue:
    def __init__(self, redis_url: str, *, queue_name: str = DEFAULT_QUEUE_NAME) -> None:
        self._redis = _create_client(redis_url, queue_name)
        self._writer = BackgroundWriter()

    async def enqueue(
        self, job_name: str, *, delay_seconds: float = 0, is_urgent: bool = False, **arguments: str
    ) -> None:
        defer_by = _URGENT_DELAY_SECONDS if is_urgent else delay_seconds
        self._writer.submit(
            job_name, partial(self._redis.enqueue_job, job_name, arguments, _defer_by=defer_by)
        )

    async def close(self) -> None:
        await self._writer.flush()
        await self._redis.connection_pool.disconnect()


async def run_worker(context: Context, jobs: Sequence[Job], *, queue_name: str = DEFAULT_QUEUE_NAME) -> None:
    """Run jobs until SIGINT, SIGTERM or cancellation. Running jobs then get SHUTDOWN_GRACE_SECONDS."""
    loop = asyncio.get_running_loop()
    polling_task = asyncio.create_task(_poll_queue(context, jobs, queue_name))
    stop_signals = (signal.SIGINT, signal.SIGTERM)
    for stop_signal in stop_signals:
        loop.add_signal_handler(stop_signal, polling_task.cancel)
    try:
        with suppress(asyncio.CancelledError):
            await polling_task
    finally:
        for stop_signal in stop_signals:
            loop.remove_signal_handler(stop_signal)


class _Worker(Worker):
    async def start_jobs(self, job_ids: list[bytes]) -> None:
        # A running job stays in arq's queue, and checking it costs four round trips on every poll.
        await super().start_jobs([job_id for job_id in job_ids if job_id.decode() not in self.tasks])

    async def heart_beat(self) -> None:
        raise_if_cancelled()
        await super().heart_beat()

    async def wait_for_jobs(self, timeout_seconds: float | None = None) -> None:
        if self.tasks:
            await asyncio.wait(self.tasks.values(), timeout=timeout_seconds)

    async def stop_jobs(self) -> None:
        """Cancel the jobs that outlast the grace period. arq leaves them in the queue."""
        await self.wait_for_jobs(SHUTDOWN_GRACE_SECONDS)
        for task in self.tasks.values():
            task.cancel()
        await asyncio.gather(*self.tasks.values(), return_exceptions=True)


async def _poll_queue(context: Context, jobs: Sequence[Job], queue_name: str) -> None:
    """Replace the worker after each Redis error, since arq's loop ends on one."""
    is_outage_logged = False

    async def log_connection(ctx: dict[Any, Any]) -> None:
        nonlocal is_outage_logged
        is_outage_logged = False
        logger.info("worker_connected", queue_name=queue_name)

    while True:
        worker = _create_worker(context, jobs, queue_name)
        worker.on_startup = log_connection
        try:
            await worker.async_run()
        except REDIS_ERRORS as error:
            raise_if_cancelled()
            if not is_outage_logged:
                logger.warning("worker_disconnected", error=type(error).__name__)
            is_outage_logged = True
            await worker.wait_for_jobs()
        finally:
            await worker.stop_jobs()
            await worker.pool.connection_pool.disconnect()
        await asyncio.sleep(RECONNECT_DELAY_SECONDS)


def _create_worker(context: Context, jobs: Sequence[Job], queue_name: str) -> _Worker:
    return _Worker(
        functions=[func(_bind_job(context, job), name=job.name) for job in jobs],
        cron_jobs=[
            # The name becomes part of a key that all queues on the Redis server share.
            cron(
                _bind_job(context, job),
                name=f"{queue_name}:cron:{job.name}",
                minute=set(range(0, 60, job.interval_minutes)),
            )
            for job in jobs
            if job.interval_minutes
        ],
        redis_pool=_create_client(context.settings.redis_url, queue_name),
        queue_name=queue_name,
        job_serializer=_serialize_job,
        job_deserializer=json.loads,
        handle_signals=False,
        max_jobs=context.settings.worker_max_jobs,
        job_timeout=JOB_TIMEOUT_SECONDS,
        poll_delay=0.05,
        keep_result=0,
    )


def _bind_job(context: Context, job: Job) -> WorkerCoroutine:
    async def run_job(ctx: dict[Any, Any], *args: Any, **kwargs: Any) -> None:
        # A scheduled run has no arguments; a queued job has one dictionary.
        arguments = args[0] if args else {}
        try:
            await job.function(context, **arguments)
        except Exception:
            logger.exception("job_failed", job_name=job.name, arguments=arguments)

    return run_job


def _create_client(redis_url: str, queue_name: str) -> ArqRedis:
    return ArqRedis(
        create_connection_pool(redis_url), job_serializer=_serialize_job, default_queue_name=queue_name
    )


def _serialize_job(job: dict[str, Any]) -> bytes:
    """Replace arq's default, pickle, with which whoever can write to Redis can run code in the worker."""
    return json.dumps(job, default=repr).encode()
