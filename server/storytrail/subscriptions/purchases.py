"""Verifies a purchase that a device reports, and gives it to the account."""

from datetime import datetime
from uuid import UUID

from storytrail.core.enums import Store
from storytrail.core.errors import ApiError
from storytrail.core.locks import acquire_transaction_lock
from storytrail.runtime.account_protocols import Purchase
from storytrail.runtime.context import Context
from storytrail.subscriptions.entitlement import get_entitlement
from storytrail.subscriptions.records import (
    acknowledge_purchase,
    build_subscription,
    find_owner_id,
    lock_subscription,
    publish_entitlement_change,
    read_subscription,
    release_purchase,
)
from storytrail.subscriptions.refresh import refresh_subscription
from storytrail.subscriptions.rules import build_entitlement, should_store_purchase
from storytrail.subscriptions.schemas import Entitlement
from storytrail.usage_events.models import UsageEventName
from storytrail.usage_events.service import record_usage_event


class PurchaseOfOtherAccountError(ApiError):
    status_code = 409
    code = "purchase_of_other_account"


async def register_purchase(
    context: Context, account_id: UUID, *, store: Store, purchase_token: str
) -> Entitlement:
    """Serves both checkout and Restore. Repeating it is harmless."""
    verified_at = context.clock.now()
    purchase = await context.adapters.purchase_verifier.read_purchase(store, purchase_token)
    if purchase is not None:
        current = await read_subscription(context, account_id)
        if current is not None and not should_store_purchase(current, purchase, verified_at):
            # The purchase would lose to a row that may be a day old, and refunded since.
            await refresh_subscription(context, current)
        await _store_purchase(context, account_id, purchase, verified_at)
    return await get_entitlement(context, account_id)


async def _store_purchase(
    context: Context, account_id: UUID, purchase: Purchase, verified_at: datetime
) -> None:
    async with context.database.begin() as session:
        await acquire_transaction_lock(session, f"purchase:{purchase.external_id}")
        current = await lock_subscription(session, account_id)
        if await find_owner_id(session, purchase) not in (None, account_id):
            raise PurchaseOfOtherAccountError("the purchase belongs to another account")
        if not should_store_purchase(current, purchase, verified_at):
            return
        changed_account_ids = await release_purchase(session, purchase, owner_id=account_id)
        subscription = build_subscription(account_id, current, purchase, verified_at=verified_at)
        if build_entitlement(subscription, verified_at) != build_entitlement(current, verified_at):
            changed_account_ids.append(account_id)
            record_usage_event(context, session, account_id, UsageEventName.PURCHASE_VERIFIED)
        await session.merge(subscription)
    for changed_account_id in changed_account_ids:
        await publish_entitlement_change(context, changed_account_id)
    await acknowledge_purchase(context, purchase, account_id=account_id)
