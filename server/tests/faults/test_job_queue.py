import asyncio
from contextlib import suppress
from datetime import UTC, datetime

import pytest
from arq import ArqRedis
from redis.asyncio import Redis

from storytrail.adapters import arq_job_queue
from storytrail.adapters.arq_job_queue import ArqJobQueue
from storytrail.runtime.jobs import Job


class JobRecorder:
    """Records the label of each job that starts, and holds the jobs while `release` is clear."""

    def __init__(self):
        self.finished_labels = []
        self.release = asyncio.Event()
        self.release.set()
        self.jobs = [Job(self.record_label)]
        self._started_labels = asyncio.Queue()

    async def record_label(self, _context, label):
        self._started_labels.put_nowait(label)
        await self.release.wait()
        if label == "faulty":
            raise RuntimeError("scripted fault")
        self.finished_labels.append(label)

    async def wait_for_start(self):
        return await asyncio.wait_for(self._started_labels.get(), 30)


@pytest.fixture
def recorder():
    return JobRecorder()


async def test_urgent_job_precedes_queued_jobs_and_a_delayed_job_follows(
    settings, job_queue, start_worker, recorder
):
    settings.worker_max_jobs = 1
    await job_queue.enqueue("record_label", delay_seconds=3600, label="delayed")
    await job_queue.enqueue("record_label", label="ordinary")
    await job_queue.close()
    await job_queue.enqueue("record_label", is_urgent=True, label="urgent")
    await job_queue.close()

    start_worker(recorder.jobs)

    assert [await recorder.wait_for_start(), await recorder.wait_for_start()] == ["urgent", "ordinary"]


async def test_worker_takes_only_the_jobs_of_its_queue(redis_server, job_queue, start_worker, recorder):
    other_queue = ArqJobQueue(redis_server.url, queue_name="other")
    await other_queue.enqueue("record_label", is_urgent=True, label="foreign")
    await other_queue.close()
    await job_queue.enqueue("record_label", label="own")

    start_worker(recorder.jobs)

    assert await recorder.wait_for_start() == "own"


async def test_worker_continues_after_a_job_raises(job_queue, start_worker, recorder):
    start_worker(recorder.jobs)
    await job_queue.enqueue("record_label", label="faulty")
    await recorder.wait_for_start()

    await job_queue.enqueue("record_label", label="next")

    assert await recorder.wait_for_start() == "next"


async def test_job_with_an_interval_runs_on_its_schedule(monkeypatch, start_worker):
    has_run = asyncio.Event()
    scheduled_minutes = []

    def calculate_next_run(_previous_run, *, minute, **_fields):
        scheduled_minutes.append(minute)
        return datetime(2000 if len(scheduled_minutes) == 1 else 3000, 1, 1, tzinfo=UTC)

    async def sweep_rows(_context):
        has_run.set()

    monkeypatch.setitem(arq_job_queue.cron.__globals__, "next_cron", calculate_next_run)
    start_worker([Job(sweep_rows, interval_minutes=20)])
    await asyncio.wait_for(has_run.wait(), 30)

    assert scheduled_minutes[0] == {0, 20, 40}


async def test_shutdown_lets_a_running_job_finish(redis_server, job_queue, start_worker, recorder):
    recorder.release.clear()
    worker = start_worker(recorder.jobs)
    await job_queue.enqueue("record_label", label="running")
    await recorder.wait_for_start()

    worker.cancel()
    async with Redis.from_url(redis_server.url) as redis:
        assert await redis.zcard("storytrail") == 1
        recorder.release.set()
        await worker
        assert await redis.zcard("storytrail") == 0
    assert recorder.finished_labels == ["running"]


async def test_job_that_outlasts_shutdown_runs_again(monkeypatch, job_queue, start_worker, recorder):
    monkeypatch.setattr(arq_job_queue, "SHUTDOWN_GRACE_SECONDS", 0)
    recorder.release.clear()
    worker = start_worker(recorder.jobs)
    await job_queue.enqueue("record_label", label="interrupted")
    await recorder.wait_for_start()
    worker.cancel()
    await worker

    start_worker(recorder.jobs)

    assert await recorder.wait_for_start() == "interrupted"


async def test_worker_that_starts_without_redis_connects_later(
    redis_server, job_queue, start_worker, recorder
):
    await redis_server.stop()
    start_worker(recorder.jobs)

    await redis_server.start()
    await job_queue.enqueue("record_label", label="first")

    assert await recorder.wait_for_start() == "first"


async def test_worker_stops_although_the_redis_client_drops_the_cancellation(monkeypatch, start_worker):
    is_polling = asyncio.Event()

    async def drop_first_cancellation(*_arguments, **_options):
        if not is_polling.is_set():
            is_polling.set()
            with suppress(asyncio.CancelledError):
                await asyncio.Event().wait()
        return []

    monkeypatch.setattr(ArqRedis, "zrangebyscore", drop_first_cancellation)
    worker = start_worker()
    await is_polling.wait()

    worker.cancel()

    assert await asyncio.wait([worker], timeout=30) == ({worker}, set())
