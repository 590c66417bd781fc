from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from storytrail.core.tables import Record, create_enum_type


class UsageEventName(StrEnum):
    SIGNED_IN = "signed_in"
    PURCHASE_VERIFIED = "purchase_verified"
    PROFILE_CREATED = "profile_created"
    PROFILE_DELETED = "profile_deleted"
    STORY_CREATED = "story_created"
    STORY_FAILED = "story_failed"
    STORY_REPORTED = "story_reported"
    STORY_COMPLETED = "story_completed"
    EXPORT_REQUESTED = "export_requested"


class UsageEvent(Record, table=True):
    __tablename__ = "usage_event"

    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    name: UsageEventName = Field(sa_type=create_enum_type(UsageEventName))
    occurred_at: datetime = Field(index=True)
