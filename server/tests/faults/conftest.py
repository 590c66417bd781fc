import asyncio

import pytest

from storytrail.adapters import arq_job_queue, redis_event_bus
from storytrail.jobs import JOBS
from tests.support.processes import RedisServer

# A scheduled job would run whenever a test happens to cross its minute.
QUEUED_JOBS = [job for job in JOBS if job.interval_minutes is None]


@pytest.fixture
async def redis_server(settings, monkeypatch):
    for module in (arq_job_queue, redis_event_bus):
        monkeypatch.setattr(module, "RECONNECT_DELAY_SECONDS", 0.05)
    server = RedisServer()
    settings.redis_url = server.url
    await server.start()
    yield server
    await server.stop()


@pytest.fixture
async def job_queue(redis_server):
    job_queue = arq_job_queue.ArqJobQueue(redis_server.url)
    yield job_queue
    await job_queue.close()


@pytest.fixture
async def event_bus(redis_server):
    event_bus = redis_event_bus.RedisEventBus(redis_server.url)
    yield event_bus
    await event_bus.close()


@pytest.fixture
async def start_worker(context):
    """Return a function that starts a worker in this process and returns its task."""
    tasks = []

    def start_worker(jobs=QUEUED_JOBS, **options):
        tasks.append(asyncio.create_task(arq_job_queue.run_worker(context, jobs, **options)))
        return tasks[-1]

    yield start_worker
    for task in tasks:
        task.cancel()
        await task
