"""A store that accepts the receipts of the app's dev fake."""

import re
from datetime import UTC, datetime, timedelta
from uuid import UUID

from storytrail.core.enums import Plan, Store, SubscriptionStatus
from storytrail.runtime.account_protocols import InvalidPurchaseError, Purchase
from storytrail.runtime.protocols import Clock

TRIAL_DURATION = timedelta(days=7)
BILLING_PERIOD = timedelta(days=30)

_TOKEN_PATTERN = re.compile(
    rf"dev:(?P<plan>{'|'.join(Plan)}):(?P<status>{'|'.join(SubscriptionStatus)})"
    r":(?P<account_id>[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})(?::(?P<start_time>\d{1,10}))?"
)


def build_dev_purchase(store: Store, purchase_token: str, now: datetime) -> Purchase:
    """The external id holds the whole state, so the API and the worker agree without sharing anything."""
    match = _TOKEN_PATTERN.fullmatch(purchase_token)
    if match is None:
        raise InvalidPurchaseError("purchaseToken must be dev:<plan>:<status>:<accountId>")
    start_timestamp = int(match["start_time"] or now.timestamp())
    status = SubscriptionStatus(match["status"])
    period_end = datetime.fromtimestamp(start_timestamp, UTC)
    if status == SubscriptionStatus.TRIALING:
        period_end += TRIAL_DURATION
        if period_end <= now:
            status = SubscriptionStatus.ACTIVE
    if status == SubscriptionStatus.ACTIVE:
        period_end += BILLING_PERIOD * ((now - period_end) // BILLING_PERIOD + 1)
    return Purchase(
        store=store,
        external_id=f"dev:{match['plan']}:{match['status']}:{match['account_id']}:{start_timestamp}",
        account_id=UUID(match["account_id"]),
        plan=Plan(match["plan"]),
        status=status,
        current_period_end=period_end,
        will_renew=status not in (SubscriptionStatus.EXPIRED, SubscriptionStatus.CANCELED),
    )


class DevPurchaseVerifier:
    def __init__(self, clock: Clock) -> None:
        self._clock = clock

    async def read_purchase(self, store: Store, purchase_token: str) -> Purchase:
        return build_dev_purchase(store, purchase_token, self._clock.now())

    async def acknowledge_purchase(self, purchase: Purchase) -> None:
        """Dev purchases need no acknowledgement."""

    async def cancel_purchase(self, store: Store, external_id: str) -> None:
        """Dev purchases are never billed."""
