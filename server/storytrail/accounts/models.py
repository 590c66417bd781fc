from datetime import datetime
from uuid import UUID

from sqlalchemy import Index, Integer, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from storytrail.core.enums import Language
from storytrail.core.tables import Record, create_enum_type


class Account(Record, table=True):
    # An account that awaits deletion does not block a new one with the same email.
    __table_args__ = (
        Index(
            "uq_account_auth_subject",
            "auth_subject",
            unique=True,
            postgresql_where=text("deleted_at IS NULL"),
        ),
    )

    auth_subject: str
    email: str
    interface_language: Language = Field(default=Language.EN_US, sa_type=create_enum_type(Language))
    adult_birth_years: list[int] = Field(default_factory=list, sa_type=ARRAY(Integer))
    consented_at: datetime | None = None
    created_at: datetime
    deleted_at: datetime | None = None


class AuthToken(Record, table=True):
    """One row per issued bearer token. Deleting the row revokes the token."""

    __tablename__ = "auth_token"

    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    expires_at: datetime = Field(index=True)
