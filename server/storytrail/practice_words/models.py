from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, UniqueConstraint, text
from sqlmodel import Field

from storytrail.core.enums import Language
from storytrail.core.tables import Record, create_enum_type


class PracticeWord(Record, table=True):
    __tablename__ = "practice_word"
    __table_args__ = (
        UniqueConstraint("profile_id", "language", "folded_word"),
        CheckConstraint("char_length(word) BETWEEN 1 AND 30", name="word"),
        Index("ix_practice_word_undefined", "created_at", postgresql_where=text("definition IS NULL")),
    )

    profile_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE")
    word: str
    # The case-folded word, so that a duplicate in any letter case violates the unique constraint.
    folded_word: str
    language: Language = Field(sa_type=create_enum_type(Language))
    definition: str | None = None
    definition_attempt_count: int = 0
    times_seen: int = 0
    mastered: bool = False
    created_at: datetime
