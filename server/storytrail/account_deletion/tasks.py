from uuid import UUID

from sqlmodel import col, select

from storytrail.account_deletion.service import remove_account_data
from storytrail.accounts.models import Account
from storytrail.runtime.context import Context
from storytrail.runtime.jobs import Job


async def purge_account(context: Context, account_id: str) -> None:
    await remove_account_data(context, UUID(account_id))


async def requeue_deleted_accounts(context: Context) -> None:
    """One job per account, so that an account whose store hangs does not hold up the others."""
    async with context.database.read() as session:
        account_ids = await session.exec(select(Account.id).where(col(Account.deleted_at).is_not(None)))
    for account_id in account_ids:
        await context.adapters.job_queue.enqueue("purge_account", account_id=str(account_id))


JOBS = [Job(purge_account), Job(requeue_deleted_accounts, interval_minutes=60)]
