from datetime import datetime
from enum import StrEnum
from uuid import UUID

from storytrail.core.enums import Language, Theme
from storytrail.core.schemas import ApiModel
from storytrail.practice_words.schemas import PracticeWordResponse
from storytrail.quizzes.schemas import QuizResponse
from storytrail.stories.models import StoryStatus
from storytrail.stories.schemas import NodeResponse


class StoryScope(StrEnum):
    LIBRARY = "library"
    REPORTED = "reported"


class StorySummary(ApiModel):
    id: UUID
    profile_id: UUID
    title: str | None
    theme: Theme
    length_nodes: int
    language: Language
    status: StoryStatus
    node_count: int
    current_node_index: int
    cover_sprite_id: str | None
    current_sprite_id: str | None
    source_story_id: UUID | None
    created_at: datetime
    last_read_at: datetime
    completed_at: datetime | None
    reported_at: datetime | None
    quiz_score: int | None


class StoryPage(ApiModel):
    items: list[StorySummary]
    next_cursor: str | None


class SessionSummary(ApiModel):
    id: UUID
    words_read: int
    active_seconds: int
    listened_word_count: int


class StoryResponse(StorySummary):
    hero_name: str
    nodes: list[NodeResponse]
    practice_words: list[PracticeWordResponse]
    quiz: QuizResponse | None
    sessions: list[SessionSummary]
