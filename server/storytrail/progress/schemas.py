import datetime
from uuid import UUID

from pydantic import Field

from storytrail.core.schemas import ApiModel
from storytrail.profiles.models import LevelChangeReason


class LevelChangeResponse(ApiModel):
    id: UUID
    from_lexile: int = Field(serialization_alias="from")
    to_lexile: int = Field(serialization_alias="to")
    reason: LevelChangeReason
    at: datetime.datetime
    quiz_score: int | None
    story_wpm: int | None
    median_wpm: int | None


class LevelChangePage(ApiModel):
    items: list[LevelChangeResponse]
    next_cursor: str | None


class WpmPoint(ApiModel):
    date: datetime.date
    wpm: int


class WeekSummary(ApiModel):
    """Today and the six days before it, in the requested time zone."""

    minutes: int
    stories_completed: int
    wpm: int | None
    lexile_change: int


class ProgressResponse(ApiModel):
    lexile: int
    is_level_capped: bool = Field(
        description="True when only a quiz or the adult can raise the level further."
    )
    level_changes: list[LevelChangeResponse] = Field(description="The latest changes, newest first.")
    wpm_points: list[WpmPoint] = Field(description="The latest days with a measured session, oldest first.")
    total_minutes: int
    listening_minutes: int
    longest_session_seconds: int
    stories_completed: int
    quiz_average_percent: int | None
    word_count: int
    mastered_word_count: int
    week: WeekSummary
