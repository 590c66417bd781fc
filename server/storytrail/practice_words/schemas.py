from uuid import UUID

from pydantic import Field

from storytrail.core.enums import Language
from storytrail.core.schemas import ApiModel, NormalizedTerm, NormalizedText


class PracticeWordCreate(ApiModel):
    word: NormalizedTerm


class PracticeWordBatchCreate(ApiModel):
    words: list[NormalizedTerm] = Field(max_length=500)


class PracticeWordUpdate(ApiModel):
    definition: NormalizedText | None = Field(max_length=300, description="Empty or null asks for a new one.")


class PracticeWordResponse(ApiModel):
    id: UUID
    word: str
    language: Language
    definition: str | None
    times_seen: int
    mastered: bool


class PracticeWordList(ApiModel):
    items: list[PracticeWordResponse]


class RejectedWord(ApiModel):
    word: str
    code: str


class PracticeWordBatchResponse(PracticeWordList):
    rejected: list[RejectedWord]
