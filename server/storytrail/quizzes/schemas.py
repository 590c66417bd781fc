from typing import Annotated
from uuid import UUID

from pydantic import Field

from storytrail.core.schemas import ApiModel


class QuestionResponse(ApiModel):
    prompt: str
    options: list[str]
    correct_index: int
    explanation: str


class QuizResponse(ApiModel):
    id: UUID
    questions: list[QuestionResponse]
    answers: list[int]
    score: int | None


class AnswersUpdate(ApiModel):
    answers: list[Annotated[int, Field(ge=0, le=3, strict=True)]] = Field(min_length=1, max_length=3)
