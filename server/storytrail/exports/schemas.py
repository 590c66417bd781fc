from datetime import datetime
from uuid import UUID

from storytrail.core.schemas import ApiModel
from storytrail.exports.models import ExportStatus


class ExportResponse(ApiModel):
    id: UUID
    status: ExportStatus
    url: str | None = None
    expires_at: datetime
    created_at: datetime


class ExportList(ApiModel):
    items: list[ExportResponse]
