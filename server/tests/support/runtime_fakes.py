"""In-memory versions of the clock, the job queue and the event bus."""

import asyncio
from collections import defaultdict
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from storytrail.jobs import JOBS

JOBS_BY_NAME = {job.name: job for job in JOBS}


class FakeClock:
    def __init__(self):
        self._time = datetime(2027, 1, 10, 12, tzinfo=UTC)

    def now(self):
        return self._time

    def advance(self, **duration):
        self._time += timedelta(**duration)


class FakeJobQueue:
    def __init__(self):
        self.pending = []
        self.history = []

    async def enqueue(self, job_name, *, delay_seconds=0, is_urgent=False, **arguments):
        self.pending.insert(0 if is_urgent else len(self.pending), (job_name, arguments))
        self.history.append((job_name, arguments))

    async def run_pending(self, context):
        """Run the queued jobs in order, and those that they enqueue."""
        while self.pending:
            await self.run_next(context)

    async def run_next(self, context):
        job_name, arguments = self.pending.pop(0)
        await JOBS_BY_NAME[job_name].function(context, **arguments)


class FakeEventBus:
    def __init__(self):
        self.published = []
        self._queues = defaultdict(list)

    async def publish(self, account_id, event):
        self.published.append((account_id, event))
        for queue in self._queues[account_id]:
            queue.put_nowait(event)

    def count_subscribers(self, account_id):
        return len(self._queues[account_id])

    @asynccontextmanager
    async def subscribe(self, account_id):
        queue = asyncio.Queue()

        async def iterate_events():
            while True:
                yield await queue.get()

        self._queues[account_id].append(queue)
        try:
            yield iterate_events()
        finally:
            self._queues[account_id].remove(queue)
