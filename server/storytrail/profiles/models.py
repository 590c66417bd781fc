from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index
from sqlalchemy.dialects.postgresql import ARRAY
from sqlmodel import Field

from storytrail.core.enums import HeroPronoun, Language, StoryValue
from storytrail.core.tables import Record, create_enum_type


class Font(StrEnum):
    STANDARD = "standard"
    DYSLEXIC = "dyslexic"


class TextSize(StrEnum):
    S = "s"
    M = "m"
    L = "l"
    XL = "xl"


class LevelChangeReason(StrEnum):
    AUTO = "auto"
    MANUAL = "manual"


class Profile(Record, table=True):
    __table_args__ = (
        CheckConstraint("lexile BETWEEN 100 AND 1400", name="lexile"),
        CheckConstraint("tts_rate BETWEEN 0.5 AND 1.5", name="tts_rate"),
        CheckConstraint('cardinality("values") <= 3', name="values"),
        CheckConstraint("char_length(name) BETWEEN 1 AND 20", name="name"),
    )

    account_id: UUID = Field(foreign_key="account.id", ondelete="CASCADE", index=True)
    name: str
    avatar: str
    birth_year: int
    language: Language = Field(sa_type=create_enum_type(Language))
    lexile: int
    # The last level that the adult set or a quiz confirmed. It caps rises without a quiz.
    confirmed_lexile: int
    level_edited_at: datetime | None = None
    auto_level: bool = True
    values: list[StoryValue] = Field(default_factory=list, sa_type=ARRAY(create_enum_type(StoryValue)))
    font: Font = Field(default=Font.STANDARD, sa_type=create_enum_type(Font))
    text_size: TextSize = Field(default=TextSize.M, sa_type=create_enum_type(TextSize))
    passage_mode: bool = False
    tts_voice: str | None = None
    tts_rate: float = 1.0
    quizzes_on: bool = True
    hero_name: str
    hero_pronoun: HeroPronoun = Field(default=HeroPronoun.THEY, sa_type=create_enum_type(HeroPronoun))
    # The number of stories that have a first node.
    story_count: int = 0
    # When the adult last picked this profile as the one that a smaller plan covers.
    activated_at: datetime | None = None
    created_at: datetime


class LevelChange(Record, table=True):
    __tablename__ = "level_change"
    __table_args__ = (Index(None, "profile_id", "sequence_number", unique=True),)

    profile_id: UUID = Field(foreign_key="profile.id", ondelete="CASCADE")
    # Counts from 1 per profile. It orders changes that share a timestamp, and is the paging cursor.
    sequence_number: int
    from_lexile: int
    to_lexile: int
    reason: LevelChangeReason = Field(sa_type=create_enum_type(LevelChangeReason))
    at: datetime
    quiz_score: int | None = None
    story_wpm: int | None = None
    median_wpm: int | None = None
