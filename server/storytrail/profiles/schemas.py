from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import AfterValidator, Field

from storytrail.core.enums import HeroPronoun, Language, StoryValue
from storytrail.core.schemas import ApiModel, NormalizedTerm
from storytrail.leveling.level_change import LEXILE_STEP, MAX_LEXILE, MIN_LEXILE
from storytrail.profiles.models import Font, TextSize

Avatar = Literal[
    "cat-face",
    "panda",
    "lion",
    "tiger-face",
    "fox",
    "dog-face",
    "rabbit-face",
    "bear",
    "koala",
    "frog",
    "monkey-face",
    "hamster",
]
Lexile = Annotated[int, Field(ge=MIN_LEXILE, le=MAX_LEXILE, multiple_of=LEXILE_STEP)]
StoryValues = Annotated[
    list[StoryValue], Field(max_length=3), AfterValidator(lambda values: list(dict.fromkeys(values)))
]
VoiceIdentifier = Annotated[str, Field(max_length=200, pattern=r"^[^\x00]*$")]


class ReadingPreferences(ApiModel):
    """The optional fields. An absent or null field keeps its value, except that a null ttsVoice clears it."""

    lexile: Lexile | None = None
    auto_level: bool | None = None
    values: StoryValues | None = None
    font: Font | None = None
    text_size: TextSize | None = None
    passage_mode: bool | None = None
    tts_voice: VoiceIdentifier | None = None
    tts_rate: float | None = Field(default=None, ge=0.5, le=1.5)
    quizzes_on: bool | None = None
    hero_name: NormalizedTerm | None = None
    hero_pronoun: HeroPronoun | None = None


class ProfileCreate(ReadingPreferences):
    name: NormalizedTerm
    avatar: Avatar
    birth_year: int
    language: Language


class ProfileUpdate(ReadingPreferences):
    name: NormalizedTerm | None = None
    avatar: Avatar | None = None
    birth_year: int | None = None
    language: Language | None = None


class ProfileResponse(ApiModel):
    id: UUID
    name: str
    avatar: Avatar
    birth_year: int
    language: Language
    lexile: int
    auto_level: bool
    values: list[StoryValue]
    font: Font
    text_size: TextSize
    passage_mode: bool
    tts_voice: str | None
    tts_rate: float
    quizzes_on: bool
    hero_name: str
    hero_pronoun: HeroPronoun
    story_count: int
    created_at: datetime
    can_generate: bool = Field(
        default=True, description="False when the current plan covers only other profiles."
    )


class ProfileList(ApiModel):
    items: list[ProfileResponse]


class BirthYearDefault(ApiModel):
    birth_year: int
    lexile: int


class ProfileDefaults(ApiModel):
    items: list[BirthYearDefault]
    passage_mode_max_lexile: int
