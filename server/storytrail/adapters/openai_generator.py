"""`NodeGenerator` on OpenAI Chat Completions and Moderations."""

from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from typing import Any, Self, TypeVar

import aiohttp
import openai
import structlog
from openai.types import ReasoningEffort
from pydantic import Field, SecretStr, ValidationError
from pydantic_settings import BaseSettings, SettingsConfigDict

from storytrail.adapters.openai_replies import (
    DEFINITION_SCHEMA,
    QUIZ_SCHEMA,
    DefinitionReply,
    NodeReply,
    QuizReply,
    Reply,
    build_node_schema,
)
from storytrail.adapters.openai_responses import (
    CompletionResponse,
    ModerationResponse,
    ModerationResult,
    TokenUsage,
)
from storytrail.generation.checks import require_condition
from storytrail.generation.errors import GenerationRejectedError, GeneratorUnavailableError
from storytrail.generation.hero_placeholder import mask_hero_name
from storytrail.generation.prompts import (
    Prompt,
    build_definition_prompt,
    build_node_prompt,
    build_quiz_prompt,
)
from storytrail.generation.types import (
    DefinitionRequest,
    NodeCandidate,
    NodeRequest,
    QuizQuestion,
    QuizRequest,
    Rejection,
    RejectionReason,
)

_MODERATION_MODEL = "omni-moderation-latest"
_SENSITIVE_CATEGORY_PREFIXES = ("sexual", "self-harm")
# Includes reasoning tokens; a page itself needs about 500.
_MAX_COMPLETION_TOKENS = 4000

ReplyT = TypeVar("ReplyT", bound=Reply)

logger = structlog.get_logger()


class ModelSettings(BaseSettings):
    model_config = SettingsConfigDict(
        env_prefix="MODEL_", env_parse_none_str="omit", env_ignore_empty=True, hide_input_in_errors=True
    )

    api_key: SecretStr = Field(min_length=1)
    base_url: str = "https://api.openai.com/v1"
    name: str = "gpt-6-luna"
    # `omit` leaves the parameter out, for models that do not accept it.
    reasoning_effort: ReasoningEffort = "low"
    moderation_sensitive_threshold: float = Field(default=0.05, ge=0, le=1)
    moderation_general_threshold: float = Field(default=0.3, ge=0, le=1)


class OpenAINodeGenerator:
    """`token_usage` is the running total of this instance's completions, rejected ones included."""

    def __init__(
        self,
        client: openai.AsyncOpenAI,
        *,
        model_name: str,
        reasoning_effort: ReasoningEffort,
        sensitive_threshold: float,
        general_threshold: float,
    ) -> None:
        self.token_usage = TokenUsage()
        self._client = client
        self._model_name = model_name
        self._reasoning_effort = reasoning_effort
        self._sensitive_threshold = sensitive_threshold
        self._general_threshold = general_threshold

    @classmethod
    def from_settings(cls, settings: ModelSettings) -> Self:
        client = openai.AsyncOpenAI(
            api_key=settings.api_key.get_secret_value(),
            base_url=settings.base_url,
            # The pipeline owns the retry and the overall deadline.
            max_retries=0,
            timeout=openai.Timeout(30, connect=5),
            # The default transport scans its whole connection pool for each request.
            http_client=openai.DefaultAioHttpClient(),
        )
        return cls(
            client,
            model_name=settings.name,
            reasoning_effort=settings.reasoning_effort,
            sensitive_threshold=settings.moderation_sensitive_threshold,
            general_threshold=settings.moderation_general_threshold,
        )

    async def close(self) -> None:
        await self._client.close()

    async def generate_node(self, request: NodeRequest) -> NodeCandidate:
        schema = build_node_schema(request.theme, is_opening=request.is_opening, is_ending=request.is_ending)
        reply = await self._request_reply(build_node_prompt(request), NodeReply, schema)
        return reply.to_candidate(request)

    async def generate_quiz(self, request: QuizRequest) -> list[QuizQuestion]:
        reply = await self._request_reply(build_quiz_prompt(request), QuizReply, QUIZ_SCHEMA)
        return [question.to_question(request) for question in reply.questions]

    async def generate_definition(self, request: DefinitionRequest) -> str:
        reply = await self._request_reply(
            build_definition_prompt(request), DefinitionReply, DEFINITION_SCHEMA
        )
        return reply.definition

    async def moderate_texts(self, texts: Sequence[str], *, hero_name: str | None = None) -> bool:
        inputs = [mask_hero_name(text, hero_name) if hero_name else text for text in texts]
        with _translate_provider_errors("moderation"):
            response = await self._client.moderations.with_raw_response.create(
                model=_MODERATION_MODEL, input=inputs
            )
            results = ModerationResponse.model_validate_json(response.content).results
        if len(results) != len(inputs):
            raise GeneratorUnavailableError(f"moderation rated {len(results)} of {len(inputs)} inputs")
        return all(self._is_acceptable(result) for result in results)

    async def _request_reply(
        self, prompt: Prompt, reply_type: type[ReplyT], schema: dict[str, Any]
    ) -> ReplyT:
        with _translate_provider_errors("completion"):
            response = await self._client.chat.completions.with_raw_response.create(
                model=self._model_name,
                messages=[
                    {"role": "system", "content": prompt.instructions},
                    {"role": "user", "content": prompt.data_json},
                ],
                response_format={
                    "type": "json_schema",
                    "json_schema": {"name": reply_type.__name__, "strict": True, "schema": schema},
                },
                reasoning_effort=self._reasoning_effort or openai.omit,
                max_completion_tokens=_MAX_COMPLETION_TOKENS,
                store=False,
            )
            completion = CompletionResponse.model_validate_json(response.content)
        if completion.usage:
            self._record_usage(completion.usage)
        return _parse_reply(completion, reply_type)

    def _record_usage(self, usage: TokenUsage) -> None:
        self.token_usage.prompt_tokens += usage.prompt_tokens
        self.token_usage.completion_tokens += usage.completion_tokens
        logger.info("model_tokens_used", **usage.model_dump())

    def _is_acceptable(self, result: ModerationResult) -> bool:
        if result.flagged or any(result.categories.values()):
            return False
        return all(
            score is None or score <= self._get_threshold(category)
            for category, score in result.category_scores.items()
        )

    def _get_threshold(self, category: str) -> float:
        is_sensitive = category.startswith(_SENSITIVE_CATEGORY_PREFIXES)
        return self._sensitive_threshold if is_sensitive else self._general_threshold


def _parse_reply(completion: CompletionResponse, reply_type: type[ReplyT]) -> ReplyT:
    require_condition(bool(completion.choices), RejectionReason.SCHEMA)
    choice = completion.choices[0]
    is_refused = bool(choice.message.refusal) or choice.finish_reason == "content_filter"
    require_condition(not is_refused, RejectionReason.MODERATION)
    require_condition(choice.finish_reason == "stop", RejectionReason.SCHEMA)
    try:
        return reply_type.model_validate_json(choice.message.content or "")
    except ValidationError:
        # The cause quotes the rejected text, which must not reach a log.
        raise GenerationRejectedError(Rejection(reason=RejectionReason.SCHEMA)) from None


@contextmanager
def _translate_provider_errors(operation: str) -> Iterator[None]:
    """Raise `GeneratorUnavailableError` without the cause, whose message can quote the request."""
    try:
        yield
    except openai.APIStatusError as error:
        raise GeneratorUnavailableError(f"{operation} failed: status_code={error.status_code}") from None
    except (openai.APIConnectionError, aiohttp.ClientError):
        # The SDK reports a refused connection as a timeout, and does not wrap a malformed HTTP response.
        raise GeneratorUnavailableError(f"{operation} failed: APIConnectionError") from None
    except (openai.APIError, ValidationError) as error:
        raise GeneratorUnavailableError(f"{operation} failed: {type(error).__name__}") from None
