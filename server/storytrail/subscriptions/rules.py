"""What a subscription grants, which purchase an account keeps, and when to ask the store again."""

from datetime import datetime, timedelta

from storytrail.core.enums import Plan, SubscriptionStatus
from storytrail.runtime.account_protocols import Purchase
from storytrail.subscriptions.models import Subscription
from storytrail.subscriptions.schemas import Entitlement

PROFILE_LIMITS = {Plan.INDIVIDUAL: 1, Plan.FAMILY: 5}
ENTITLED_STATUSES = (SubscriptionStatus.TRIALING, SubscriptionStatus.ACTIVE)

# How long a subscription that was set to renew outlasts its period while the store does not answer.
OUTAGE_GRACE_PERIOD = timedelta(days=7)
RETRY_INTERVAL = timedelta(minutes=10)
PAST_DUE_REFRESH_INTERVAL = timedelta(hours=1)
REFRESH_INTERVAL = timedelta(days=1)
# Google Play forgets a purchase token this long after the subscription ends.
REFRESH_CUTOFF = timedelta(days=60)


def _get_end_time(subscription: Subscription) -> datetime:
    if subscription.status == SubscriptionStatus.TRIALING and subscription.trial_ends_at:
        return subscription.trial_ends_at
    return subscription.current_period_end


def is_lapsed(subscription: Subscription, now: datetime) -> bool:
    """Whether the stored status grants access for a period that is over."""
    return subscription.status in ENTITLED_STATUSES and _get_end_time(subscription) <= now


def build_entitlement(subscription: Subscription | None, now: datetime) -> Entitlement:
    if subscription is None:
        return Entitlement()
    grace_period = OUTAGE_GRACE_PERIOD if subscription.will_renew else timedelta(0)
    has_ended = is_lapsed(subscription, now - grace_period)
    status = SubscriptionStatus.EXPIRED if has_ended else subscription.status
    return Entitlement(
        plan=subscription.plan,
        status=status,
        is_entitled=status in ENTITLED_STATUSES,
        trial_ends_at=subscription.trial_ends_at,
        current_period_end=subscription.current_period_end,
        will_renew=subscription.will_renew and status != SubscriptionStatus.EXPIRED,
        store=subscription.store,
        profile_limit=PROFILE_LIMITS[subscription.plan],
        is_trial_eligible=False,
    )


def _rank_purchase(purchase: Purchase | Subscription, *, is_live: bool) -> tuple[int, bool, datetime]:
    profile_limit = PROFILE_LIMITS[purchase.plan] if is_live else 0
    return profile_limit, purchase.will_renew, purchase.current_period_end


def should_store_purchase(current: Subscription | None, purchase: Purchase, now: datetime) -> bool:
    """Whether purchase updates the current subscription, succeeds it, or grants more than it does."""
    if current is None or current.external_id == purchase.external_id:
        return True
    if current.replaced_external_id == purchase.external_id:
        return False
    is_live = purchase.status in ENTITLED_STATUSES
    if is_live and current.external_id == purchase.replaced_external_id:
        return True
    current_rank = _rank_purchase(current, is_live=build_entitlement(current, now).is_entitled)
    return _rank_purchase(purchase, is_live=is_live) > current_rank


def calculate_refresh_time(purchase: Purchase, now: datetime) -> datetime | None:
    if purchase.status in ENTITLED_STATUSES:
        if not purchase.is_acknowledged or purchase.current_period_end <= now:
            return now + RETRY_INTERVAL
        return min(now + REFRESH_INTERVAL, purchase.current_period_end)
    if purchase.status == SubscriptionStatus.PAST_DUE:
        return now + PAST_DUE_REFRESH_INTERVAL
    return calculate_ended_refresh_time(purchase.current_period_end, now)


def calculate_ended_refresh_time(period_end: datetime, now: datetime) -> datetime | None:
    """An ended subscription can resume outside the app, so it is still read for a while."""
    return now + REFRESH_INTERVAL if now < period_end + REFRESH_CUTOFF else None
