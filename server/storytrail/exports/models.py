from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlmodel import Field

from storytrail.core.tables import Record, create_enum_type


class ExportStatus(StrEnum):
    PENDING = "pending"
    READY = "ready"
    FAILED = "failed"


class Export(Record, table=True):
    # The row outlives its account until the file is deleted, because it is the only record of the file.
    account_id: UUID | None = Field(foreign_key="account.id", ondelete="SET NULL", index=True)
    status: ExportStatus = Field(default=ExportStatus.PENDING, sa_type=create_enum_type(ExportStatus))
    attempt_count: int = 0
    # The earliest time at which a worker may start on a pending export.
    attempt_at: datetime
    created_at: datetime
    expires_at: datetime

    @property
    def file_key(self) -> str:
        return f"exports/storytrail-{self.id}.zip"
