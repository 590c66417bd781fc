"""Sign-in records. They precede the account, and hold keyed hashes in place of addresses."""

from datetime import datetime

from sqlmodel import Field, SQLModel

from storytrail.core.tables import Record


class SignInCode(SQLModel, table=True):
    """An email's latest code and its failure count."""

    __tablename__ = "sign_in_code"

    email_hash: str = Field(primary_key=True)
    # None once the code is used.
    code_hash: str | None
    expires_at: datetime
    failure_count: int = 0
    locked_until: datetime | None = None


class CodeRequest(Record, table=True):
    """One row per code sent, for the request limits."""

    __tablename__ = "code_request"

    email_hash: str = Field(index=True)
    network_hash: str = Field(index=True)
    requested_at: datetime
