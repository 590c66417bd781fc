from datetime import timedelta

from sqlmodel import col, delete

from storytrail.runtime.context import Context
from storytrail.runtime.jobs import Job
from storytrail.usage_events.models import UsageEvent

# The shortest span of 13 calendar months.
USAGE_EVENT_RETENTION = timedelta(days=393)


async def delete_old_usage_events(context: Context) -> None:
    cutoff = context.clock.now() - USAGE_EVENT_RETENTION
    async with context.database.begin() as session:
        await session.exec(delete(UsageEvent).where(col(UsageEvent.occurred_at) <= cutoff))


JOBS = [Job(delete_old_usage_events, interval_minutes=60)]
