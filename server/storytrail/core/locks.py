from sqlmodel import func, select
from sqlmodel.ext.asyncio.session import AsyncSession


async def acquire_transaction_lock(session: AsyncSession, key: str) -> None:
    """Serialize the transactions that use key, where there is no row to lock yet."""
    await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(key, 0))))
