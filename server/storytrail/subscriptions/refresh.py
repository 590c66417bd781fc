"""Reads a stored subscription from its store again."""

from datetime import datetime
from uuid import UUID

import structlog
from sqlmodel import col, or_, update

from storytrail.core.enums import SubscriptionStatus
from storytrail.runtime.account_protocols import InvalidPurchaseError, Purchase, StoreUnavailableError
from storytrail.runtime.context import Context
from storytrail.subscriptions.models import Subscription
from storytrail.subscriptions.records import (
    acknowledge_purchase,
    build_subscription,
    find_owner_id,
    publish_entitlement_change,
    release_purchase,
)
from storytrail.subscriptions.rules import (
    REFRESH_INTERVAL,
    RETRY_INTERVAL,
    build_entitlement,
    calculate_ended_refresh_time,
    is_lapsed,
)

logger = structlog.get_logger()


async def refresh_subscription_if_due(context: Context, account_id: UUID) -> None:
    """Postpone refresh_at before asking the store, so that one caller per RETRY_INTERVAL waits for it."""
    now = context.clock.now()
    async with context.database.begin() as session:
        subscription = await session.scalar(
            update(Subscription)
            .where(
                col(Subscription.account_id) == account_id,
                or_(col(Subscription.refresh_at).is_(None), col(Subscription.refresh_at) <= now),
            )
            .values(refresh_at=now + RETRY_INTERVAL)
            .returning(Subscription)
        )
    if subscription is not None:
        await refresh_subscription(context, subscription)


async def refresh_subscription(context: Context, subscription: Subscription) -> None:
    """Store the subscription's current state. An outage leaves the row as it is."""
    if subscription.external_id is None:
        return
    verified_at = context.clock.now()
    try:
        purchase = await context.adapters.purchase_verifier.read_purchase(
            subscription.store, subscription.external_id
        )
    except StoreUnavailableError as error:
        logger.warning("store_unavailable", account_id=str(subscription.account_id), detail=error.detail)
        return
    except InvalidPurchaseError as error:
        logger.warning("purchase_unknown", account_id=str(subscription.account_id), detail=error.detail)
        await _store_reply(context, subscription, None, verified_at)
        return
    if purchase is not None:
        await _store_reply(context, subscription, purchase, verified_at)
        await acknowledge_purchase(context, purchase, account_id=subscription.account_id)


async def _store_reply(
    context: Context, subscription: Subscription, purchase: Purchase | None, verified_at: datetime
) -> None:
    """A purchase of None means that the store does not know the subscription."""
    account_id = subscription.account_id
    async with context.database.begin() as session:
        current = await session.get(Subscription, account_id, with_for_update=True)
        if current is None or current.external_id != subscription.external_id:
            return
        previous_entitlement = build_entitlement(current, verified_at)
        if purchase is None:
            _end_unknown_subscription(current, verified_at)
        elif (owner_id := await find_owner_id(session, purchase)) and owner_id != account_id:
            await release_purchase(session, purchase, owner_id=owner_id)
        else:
            await session.merge(build_subscription(account_id, current, purchase, verified_at=verified_at))
    if build_entitlement(current, verified_at) != previous_entitlement:
        await publish_entitlement_change(context, account_id)


def _end_unknown_subscription(subscription: Subscription, now: datetime) -> None:
    """A period that the store once confirmed runs to its end, in case the fault is in the settings."""
    if subscription.current_period_end <= now or is_lapsed(subscription, now):
        subscription.status = SubscriptionStatus.EXPIRED
        subscription.will_renew = False
        subscription.refresh_at = calculate_ended_refresh_time(subscription.current_period_end, now)
    else:
        subscription.refresh_at = min(now + REFRESH_INTERVAL, subscription.current_period_end)
