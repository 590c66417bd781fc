from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field, SQLModel

from storytrail.core.enums import HeroPronoun, Language, StoryValue, Theme
from storytrail.core.tables import Record, create_enum_type


class StoryStatus(StrEnum):
    GENERATING = "generating"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    FAILED = "failed"


class DraftStatus(StrEnum):
    STARTED = "started"
    READY = "ready"
    FAILED = "failed"


class Story(Record, table=True):
    __table_args__ = (
        CheckConstraint("length_nodes IN (5, 8, 12)", name="length_nodes"),
        Index(None, "profile_id", "completed_at"),
        Index(None, "profile_id", "created_at"),
        # The Library's sort key, so that a page is one range of the index.
        Index(
            "ix_story_library_order",
            "profile_id",
            text("(completed_at IS NULL)"),
            text("COALESCE(completed_at, last_read_at)"),
            "id",
        ),
    )

    profile_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE")
    # Set by "Read again". A copy of a copy also refers to the original.
    source_story_id: UUID | None = Field(
        default=None, foreign_key="story.id", ondelete="SET NULL", index=True
    )
    title: str | None = None
    premise: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    theme: Theme = Field(sa_type=create_enum_type(Theme))
    length_nodes: int
    lexile_at_start: int
    language: Language = Field(sa_type=create_enum_type(Language))
    values: list[StoryValue] = Field(default_factory=list, sa_type=ARRAY(create_enum_type(StoryValue)))
    hero_name: str
    hero_pronoun: HeroPronoun = Field(sa_type=create_enum_type(HeroPronoun))
    status: StoryStatus = Field(default=StoryStatus.GENERATING, sa_type=create_enum_type(StoryStatus))
    node_count: int = 0
    current_node_index: int = 0
    # Set on completion, from the quiz.
    quiz_score: int | None = None
    created_at: datetime
    last_read_at: datetime
    completed_at: datetime | None = None
    reported_at: datetime | None = None

    @property
    def original_story_id(self) -> UUID:
        return self.source_story_id or self.id

    @property
    def has_ending(self) -> bool:
        return self.node_count == self.length_nodes


class StoryNode(Record, table=True):
    __tablename__ = "story_node"
    __table_args__ = (UniqueConstraint("story_id", "index"),)

    story_id: UUID = Field(foreign_key="story.id", ondelete="CASCADE")
    index: int
    text: str
    word_count: int
    choices: list[dict[str, Any]] = Field(sa_type=JSONB)
    chosen_choice_id: str | None = None
    is_ending: bool
    sprite_id: str
    estimated_lexile: int
    is_copy: bool = False
    practice_word_spans: list[dict[str, Any]] = Field(default_factory=list, sa_type=JSONB)

    def find_choice_label(self, choice_id: str | None) -> str | None:
        return next((choice["label"] for choice in self.choices if choice["id"] == choice_id), None)


class NodeDraft(SQLModel, table=True):
    """A node, or the quiz after the ending, that is not yet part of the story.

    A draft is found by the hash of its generation inputs, so an outdated one is never found.
    """

    __tablename__ = "node_draft"

    story_id: UUID = Field(primary_key=True, foreign_key="story.id", ondelete="CASCADE")
    input_hash: str = Field(primary_key=True)
    status: DraftStatus = Field(sa_type=create_enum_type(DraftStatus))
    content: dict[str, Any] | None = Field(default=None, sa_type=JSONB(none_as_null=True))
    started_at: datetime = Field(index=True)


class StoryPracticeWord(SQLModel, table=True):
    """A practice word that appears in a story. The primary key makes it count once per story."""

    __tablename__ = "story_practice_word"

    story_id: UUID = Field(primary_key=True, foreign_key="story.id", ondelete="CASCADE")
    practice_word_id: UUID = Field(
        primary_key=True, foreign_key="practice_word.id", ondelete="CASCADE", index=True
    )
