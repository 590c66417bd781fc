from datetime import datetime
from uuid import UUID

from sqlalchemy import UniqueConstraint
from sqlmodel import Field, SQLModel

from storytrail.core.enums import Plan, Store, SubscriptionStatus
from storytrail.core.tables import create_enum_type


class Subscription(SQLModel, table=True):
    __table_args__ = (UniqueConstraint("store", "external_id"),)

    account_id: UUID = Field(primary_key=True, foreign_key="account.id", ondelete="CASCADE")
    plan: Plan = Field(sa_type=create_enum_type(Plan))
    status: SubscriptionStatus = Field(sa_type=create_enum_type(SubscriptionStatus))
    trial_ends_at: datetime | None = None
    current_period_end: datetime
    will_renew: bool = True
    store: Store = Field(sa_type=create_enum_type(Store))
    # None once the purchase has moved to another account. The row stays, since it rules out a second trial.
    external_id: str | None = None
    replaced_external_id: str | None = None
    # When the store was asked for the state in this row.
    verified_at: datetime | None = None
    # When the store is to be asked next.
    refresh_at: datetime | None = Field(default=None, index=True)
