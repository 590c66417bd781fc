from datetime import datetime
from uuid import UUID

from pydantic import Field

from storytrail.core.schemas import ApiModel, DeviceTimestamp


class CompletionRequest(ApiModel):
    completed_at: DeviceTimestamp | None = Field(
        default=None, description="When the reader finished; default now."
    )


class CompletionResponse(ApiModel):
    story_id: UUID
    completed_at: datetime
