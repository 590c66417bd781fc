from typing import Any
from uuid import UUID

from sqlalchemy import CheckConstraint, Integer
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlmodel import Field

from storytrail.core.tables import Record


class Quiz(Record, table=True):
    __table_args__ = (CheckConstraint("score BETWEEN 0 AND 3", name="score"),)

    story_id: UUID = Field(foreign_key="story.id", ondelete="CASCADE", unique=True)
    questions: list[dict[str, Any]] = Field(sa_type=JSONB)
    answers: list[int] = Field(default_factory=list, sa_type=ARRAY(Integer))
    # The number of correct answers, once every question is answered.
    score: int | None = None
