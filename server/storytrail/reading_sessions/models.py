from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlmodel import Field

from storytrail.core.tables import Record


class ReadingSession(Record, table=True):
    __tablename__ = "reading_session"
    __table_args__ = (
        CheckConstraint("active_seconds >= 30", name="active_seconds"),
        CheckConstraint("words_read >= 0 AND listened_word_count >= 0", name="word_counts"),
        Index(None, "profile_id", "ended_at"),
    )

    profile_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE")
    story_id: UUID = Field(foreign_key="story.id", ondelete="CASCADE", index=True)
    started_at: datetime
    ended_at: datetime
    words_read: int
    listened_word_count: int
    active_seconds: int
    wpm: float
    # Whether the session says something about reading speed.
    is_measured: bool
