import asyncio

from sqlmodel import col, select

from storytrail.runtime.context import Context
from storytrail.runtime.jobs import Job
from storytrail.subscriptions.models import Subscription
from storytrail.subscriptions.refresh import refresh_subscription_if_due

MAX_REFRESHES_PER_RUN = 500
MAX_CONCURRENT_REFRESHES = 10


async def refresh_due_subscriptions(context: Context) -> None:
    async with context.database.read() as session:
        result = await session.exec(
            select(Subscription.account_id)
            .where(col(Subscription.refresh_at) <= context.clock.now())
            .order_by(col(Subscription.refresh_at))
            .limit(MAX_REFRESHES_PER_RUN)
        )
        account_ids = result.all()
    for start in range(0, len(account_ids), MAX_CONCURRENT_REFRESHES):
        batch = account_ids[start : start + MAX_CONCURRENT_REFRESHES]
        await asyncio.gather(*(refresh_subscription_if_due(context, account_id) for account_id in batch))


JOBS = [Job(refresh_due_subscriptions, interval_minutes=1)]
