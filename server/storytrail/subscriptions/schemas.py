from datetime import datetime
from typing import Annotated

from pydantic import Field, StringConstraints

from storytrail.core.enums import Plan, Store, SubscriptionStatus
from storytrail.core.schemas import ApiModel


class Entitlement(ApiModel):
    """The defaults describe an account that never subscribed."""

    plan: Plan | None = None
    status: SubscriptionStatus | None = None
    is_entitled: bool = False
    trial_ends_at: datetime | None = None
    current_period_end: datetime | None = None
    will_renew: bool = False
    store: Store | None = None
    profile_limit: int = 0
    is_trial_eligible: bool = True


class PurchaseRequest(ApiModel):
    store: Store
    purchase_token: Annotated[str, StringConstraints(pattern=r"^[!-~]+$", max_length=2000)] = Field(
        description="A StoreKit transaction id, or a Google Play purchase token."
    )


class AppStoreNotification(ApiModel):
    signed_payload: str
