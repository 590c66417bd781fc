"""Answers whether an account may generate stories and add profiles."""

import asyncio
from contextlib import suppress
from uuid import UUID

from storytrail.core.errors import ApiError
from storytrail.runtime.context import Context
from storytrail.subscriptions.records import read_subscription
from storytrail.subscriptions.refresh import refresh_subscription_if_due
from storytrail.subscriptions.rules import build_entitlement, is_lapsed
from storytrail.subscriptions.schemas import Entitlement

# A child may be waiting for a page, so a slow store is left to the scheduled refresh.
REFRESH_TIMEOUT_SECONDS = 2.0


class SubscriptionRequiredError(ApiError):
    status_code = 402
    code = "subscription_required"


async def get_entitlement(context: Context, account_id: UUID) -> Entitlement:
    """Opens its own database sessions and may call the store, so the caller must hold no session."""
    now = context.clock.now()
    subscription = await read_subscription(context, account_id)
    if subscription and is_lapsed(subscription, now) and (subscription.refresh_at or now) <= now:
        with suppress(TimeoutError):
            async with asyncio.timeout(REFRESH_TIMEOUT_SECONDS):
                await refresh_subscription_if_due(context, account_id)
        subscription = await read_subscription(context, account_id)
    return build_entitlement(subscription, now)


async def require_entitlement(context: Context, account_id: UUID) -> Entitlement:
    entitlement = await get_entitlement(context, account_id)
    if not entitlement.is_entitled:
        raise SubscriptionRequiredError(f"status must be trialing or active, got {entitlement.status}")
    return entitlement
