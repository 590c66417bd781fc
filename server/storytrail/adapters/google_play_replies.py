"""Turns Google Play's SubscriptionPurchaseV2 resource into a Purchase."""

from datetime import datetime

from pydantic import Field

from storytrail.adapters.store_client import PLANS_BY_PRODUCT_ID, StoreReply, parse_account_id
from storytrail.core.enums import Store, SubscriptionStatus
from storytrail.runtime.account_protocols import InvalidPurchaseError, Purchase, StoreUnavailableError

_PENDING_STATES = ("PENDING", "PENDING_PURCHASE_CANCELED")


class _AutoRenewingPlan(StoreReply):
    auto_renew_enabled: bool = False


class _LineItem(StoreReply):
    product_id: str
    # Absent for a plan that starts at the next renewal.
    expiry_time: datetime | None = None
    offer_phase: dict[str, object] = Field(default_factory=dict)
    auto_renewing_plan: _AutoRenewingPlan = _AutoRenewingPlan()


class _AccountIdentifiers(StoreReply):
    obfuscated_external_account_id: str = ""


class _Subscription(StoreReply):
    subscription_state: str
    acknowledgement_state: str
    linked_purchase_token: str | None = None
    external_account_identifiers: _AccountIdentifiers = _AccountIdentifiers()
    line_items: list[_LineItem] = Field(default_factory=list)


def parse_purchase(content: bytes, purchase_token: str, now: datetime) -> Purchase | None:
    """Return None for a purchase that was never paid."""
    reply = _Subscription.model_validate_json(content)
    state = reply.subscription_state.removeprefix("SUBSCRIPTION_STATE_")
    if state in _PENDING_STATES:
        return None
    items_by_expiry = {
        item.expiry_time: item
        for item in reply.line_items
        if item.expiry_time and item.product_id in PLANS_BY_PRODUCT_ID
    }
    if not items_by_expiry:
        raise InvalidPurchaseError("the purchase is not a subscription of this app")
    period_end = max(items_by_expiry)
    item = items_by_expiry[period_end]
    return Purchase(
        store=Store.GOOGLE_PLAY,
        external_id=purchase_token,
        account_id=parse_account_id(reply.external_account_identifiers.obfuscated_external_account_id),
        plan=PLANS_BY_PRODUCT_ID[item.product_id],
        status=_map_state(state, is_trial="freeTrial" in item.offer_phase, has_ended=period_end <= now),
        current_period_end=period_end,
        will_renew=any(line_item.auto_renewing_plan.auto_renew_enabled for line_item in reply.line_items),
        replaced_external_id=reply.linked_purchase_token,
        is_acknowledged=reply.acknowledgement_state == "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED",
    )


def _map_state(state: str, *, is_trial: bool, has_ended: bool) -> SubscriptionStatus:
    match state:
        case "CANCELED" if has_ended:
            return SubscriptionStatus.EXPIRED
        case "ACTIVE" | "CANCELED":
            return SubscriptionStatus.TRIALING if is_trial else SubscriptionStatus.ACTIVE
        case "IN_GRACE_PERIOD":
            return SubscriptionStatus.ACTIVE
        case "ON_HOLD" | "PAUSED":
            return SubscriptionStatus.PAST_DUE
        case "EXPIRED":
            return SubscriptionStatus.EXPIRED
    raise StoreUnavailableError(f"Google Play answered the unknown subscriptionState {state}")
