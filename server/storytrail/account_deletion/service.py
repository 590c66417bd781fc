"""Closes an account at once, and removes its data after the subscription is canceled."""

from datetime import timedelta
from uuid import UUID

import structlog
from sqlmodel import col, delete, select

from storytrail.accounts.models import Account, AuthToken
from storytrail.accounts.service import get_account, lock_account
from storytrail.auth.codes import delete_sign_in_records
from storytrail.core.enums import SubscriptionStatus
from storytrail.exports.models import Export
from storytrail.exports.service import delete_exports
from storytrail.runtime.account_protocols import StoreUnavailableError
from storytrail.runtime.context import Context
from storytrail.subscriptions.records import read_subscription

logger = structlog.get_logger()

# How long an unreachable store can delay the removal, which is promised within 30 days.
CANCELLATION_TIMEOUT = timedelta(days=7)


async def close_account(context: Context, account_id: UUID) -> None:
    """Revoke the tokens and free the email for a new account."""
    email = (await get_account(context, account_id)).email
    async with context.database.begin() as session:
        # Sign-in locks its record before the account. The same order here prevents a deadlock.
        await delete_sign_in_records(context, session, email=email)
        account = await lock_account(session, account_id)
        account.deleted_at = context.clock.now()
        await session.exec(delete(AuthToken).where(col(AuthToken.account_id) == account_id))
    await context.adapters.job_queue.enqueue("purge_account", account_id=str(account_id))


async def remove_account_data(context: Context, account_id: UUID) -> None:
    async with context.database.read() as session:
        account = await session.get(Account, account_id)
    if account is None or account.deleted_at is None:
        return
    try:
        await _cancel_subscription(context, account_id)
    except StoreUnavailableError as error:
        if context.clock.now() < account.deleted_at + CANCELLATION_TIMEOUT:
            logger.warning("cancellation_postponed", account_id=str(account_id), detail=error.detail)
            return
        logger.error("cancellation_abandoned", account_id=str(account_id), detail=error.detail)
    async with context.database.begin() as session:
        exports = (await session.exec(select(Export).where(Export.account_id == account_id))).all()
        # Every other table cascades from this row.
        await session.exec(delete(Account).where(col(Account.id) == account_id))
    await delete_exports(context, exports)


async def _cancel_subscription(context: Context, account_id: UUID) -> None:
    subscription = await read_subscription(context, account_id)
    if subscription and subscription.external_id and subscription.status != SubscriptionStatus.EXPIRED:
        await context.adapters.purchase_verifier.cancel_purchase(subscription.store, subscription.external_id)
