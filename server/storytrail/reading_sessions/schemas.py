from typing import Annotated
from uuid import UUID

from pydantic import Field

from storytrail.core.schemas import ApiModel, DeviceTimestamp

Count = Annotated[int, Field(ge=0, le=100_000)]


class ReadingSessionSave(ApiModel):
    story_id: UUID
    started_at: DeviceTimestamp
    ended_at: DeviceTimestamp
    words_read: Count
    active_seconds: Count
    listened_word_count: Count = 0


class ReadingSessionResponse(ApiModel):
    id: UUID
    wpm: float
    is_measured: bool
