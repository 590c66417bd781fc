"""Writes what a store reported into the subscription table."""

from datetime import datetime
from uuid import UUID

import structlog
from sqlalchemy import bindparam
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.accounts.models import Account
from storytrail.accounts.service import lock_account
from storytrail.core.enums import SubscriptionStatus
from storytrail.runtime.account_protocols import Purchase, StoreUnavailableError
from storytrail.runtime.context import Context
from storytrail.runtime.protocols import Event, EventType
from storytrail.subscriptions.models import Subscription
from storytrail.subscriptions.rules import ENTITLED_STATUSES, calculate_refresh_time

logger = structlog.get_logger()

_SELECT_SUBSCRIPTION = select(Subscription).where(Subscription.account_id == bindparam("account_id"))


async def read_subscription(context: Context, account_id: UUID) -> Subscription | None:
    async with context.database.read() as session:
        return (await session.exec(_SELECT_SUBSCRIPTION, params={"account_id": account_id})).first()


async def lock_subscription(session: AsyncSession, account_id: UUID) -> Subscription | None:
    """The account's row is locked too, because the subscription's may not exist yet."""
    await lock_account(session, account_id)
    return await session.get(Subscription, account_id, with_for_update=True)


async def find_owner_id(session: AsyncSession, purchase: Purchase) -> UUID | None:
    """Return the live account named at checkout, or else the live account that restored the purchase."""
    live_account_ids = select(Account.id).where(col(Account.deleted_at).is_(None))
    buyer_id = await session.scalar(live_account_ids.where(Account.id == purchase.account_id))
    return buyer_id or await session.scalar(
        live_account_ids.join(Subscription).where(
            Subscription.store == purchase.store, Subscription.external_id == purchase.external_id
        )
    )


async def release_purchase(session: AsyncSession, purchase: Purchase, *, owner_id: UUID) -> list[UUID]:
    """End the subscription of any account but the owner that holds purchase, and return those accounts."""
    result = await session.exec(
        update(Subscription)
        .where(
            col(Subscription.store) == purchase.store,
            col(Subscription.external_id) == purchase.external_id,
            col(Subscription.account_id) != owner_id,
        )
        .values(external_id=None, status=SubscriptionStatus.EXPIRED, will_renew=False, refresh_at=None)
        .returning(col(Subscription.account_id))
    )
    return list(result.scalars())


def build_subscription(
    account_id: UUID, current: Subscription | None, purchase: Purchase, *, verified_at: datetime
) -> Subscription:
    """Return the row that purchase leads to. A reply older than the current row changes nothing."""
    if (
        current is not None
        and current.external_id == purchase.external_id
        and (current.verified_at or verified_at) > verified_at
    ):
        return current
    status = purchase.status
    trial_ends_at = current.trial_ends_at if current else None
    if status == SubscriptionStatus.TRIALING:
        if current is None or current.status == SubscriptionStatus.TRIALING:
            trial_ends_at = purchase.current_period_end
        else:
            # The store bills the buyer after its own trial, so the purchase counts, but not as a trial.
            status = SubscriptionStatus.ACTIVE
    return Subscription(
        account_id=account_id,
        plan=purchase.plan,
        status=status,
        trial_ends_at=trial_ends_at,
        current_period_end=purchase.current_period_end,
        will_renew=purchase.will_renew,
        store=purchase.store,
        external_id=purchase.external_id,
        replaced_external_id=purchase.replaced_external_id,
        verified_at=verified_at,
        refresh_at=calculate_refresh_time(purchase, verified_at),
    )


async def acknowledge_purchase(context: Context, purchase: Purchase, *, account_id: UUID) -> None:
    """A failure is retried by the next refresh, which comes early for an unacknowledged purchase."""
    if purchase.is_acknowledged or purchase.status not in ENTITLED_STATUSES:
        return
    try:
        await context.adapters.purchase_verifier.acknowledge_purchase(purchase)
    except StoreUnavailableError as error:
        logger.warning("purchase_acknowledgement_failed", account_id=str(account_id), detail=error.detail)


async def publish_entitlement_change(context: Context, account_id: UUID) -> None:
    await context.adapters.event_bus.publish(account_id, Event(EventType.ENTITLEMENT_CHANGED))
