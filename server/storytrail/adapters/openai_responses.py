"""The parts of the provider's HTTP responses that the adapter reads.

The SDK's own response types are not validated, so a malformed body would pass as a result.
"""

from pydantic import BaseModel, Field


class Message(BaseModel):
    content: str | None = None
    refusal: str | None = None


class Choice(BaseModel):
    message: Message
    finish_reason: str | None = None


class TokenUsage(BaseModel):
    prompt_tokens: int = 0
    completion_tokens: int = 0


class CompletionResponse(BaseModel):
    choices: list[Choice]
    usage: TokenUsage | None = None


class ModerationResult(BaseModel):
    flagged: bool
    categories: dict[str, bool | None]
    category_scores: dict[str, float | None] = Field(min_length=1)


class ModerationResponse(BaseModel):
    results: list[ModerationResult]
