from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.accounts.models import Account
from storytrail.core.enums import Language
from storytrail.core.errors import UnauthorizedError
from storytrail.runtime.context import Context


def _require_live_account(account: Account | None) -> Account:
    if account is None or account.deleted_at is not None:
        raise UnauthorizedError("the account is deleted")
    return account


async def get_account(context: Context, account_id: UUID) -> Account:
    async with context.database.read() as session:
        return _require_live_account(await session.get(Account, account_id))


async def lock_account(session: AsyncSession, account_id: UUID) -> Account:
    """Lock the row until the transaction ends. Rows that refer to it can still be inserted."""
    return _require_live_account(await session.get(Account, account_id, with_for_update={"key_share": True}))


async def set_interface_language(context: Context, account_id: UUID, language: Language) -> Account:
    async with context.database.begin() as session:
        account = await lock_account(session, account_id)
        account.interface_language = language
    return account
