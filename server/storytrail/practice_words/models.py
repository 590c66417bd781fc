from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, UniqueConstraint
from sqlmodel import Field

from storytrail.core.enums import Language
from storytrail.core.tables import Record, create_enum_type


class PracticeWord(Record, table=True):
    __tablename__ = "practice_word"
    __table_args__ = (
        UniqueConstraint("profile_id", "language", "folded_word"),
        CheckConstraint("char_length(word) BETWEEN 1 AND 30", name="word"),
    )

    profile_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE")
    word: str
    # The word in lower case, so that a duplicate in any letter case violates the unique constraint.
    folded_word: str
    language: Language = Field(sa_type=create_enum_type(Language))
    definition: str | None = None
    times_seen: int = 0
    mastered: bool = False
    created_at: datetime
