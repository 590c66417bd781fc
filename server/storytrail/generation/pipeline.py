"""Generates validated, moderated content: at most two attempts inside one deadline.

Each public function raises `GenerationRejectedError` or `GeneratorUnavailableError`, after the way in which
its last attempt failed.
"""

import asyncio
import random
from collections.abc import Awaitable, Callable, Sequence
from typing import TypeVar

import structlog

from storytrail.core.settings import GENERATION_TIMEOUT_SECONDS
from storytrail.generation.checks import require_condition
from storytrail.generation.errors import GenerationError, GenerationRejectedError, GeneratorUnavailableError
from storytrail.generation.generator import NodeGenerator
from storytrail.generation.quiz_validation import list_quiz_texts, validate_definition, validate_quiz
from storytrail.generation.types import (
    DefinitionRequest,
    GenerationRequest,
    NodeRequest,
    QuizQuestion,
    QuizRequest,
    Rejection,
    RejectionReason,
    ValidatedNode,
)
from storytrail.generation.validation import list_node_texts, validate_node
from storytrail.leveling.matching import contains_phrase

RequestT = TypeVar("RequestT", bound=GenerationRequest)
ResultT = TypeVar("ResultT")

logger = structlog.get_logger()


async def generate_validated_node(
    generator: NodeGenerator, request: NodeRequest, *, timeout_seconds: float = GENERATION_TIMEOUT_SECONDS
) -> ValidatedNode:
    """Return a node that may be shown. It lacks a required word only if no valid attempt had them all."""
    incomplete_nodes: list[ValidatedNode] = []

    def find_missing_words(node: ValidatedNode) -> tuple[str, ...]:
        return tuple(word for word in request.required_words if not contains_phrase(node.text, word))

    async def attempt_node(attempt_request: NodeRequest) -> ValidatedNode:
        node = validate_node(await generator.generate_node(attempt_request), request)
        await _check_moderation(generator, list_node_texts(node), request.hero_name)
        if missing_words := find_missing_words(node):
            incomplete_nodes.append(node)
            reason = RejectionReason.MISSING_PRACTICE_WORD
            raise GenerationRejectedError(Rejection(reason=reason, missing_words=missing_words))
        return node

    try:
        return await _run_attempts(attempt_node, request, timeout_seconds)
    except GenerationError:
        if not incomplete_nodes:
            raise
        return min(incomplete_nodes, key=lambda node: len(find_missing_words(node)))


async def generate_validated_quiz(
    generator: NodeGenerator, request: QuizRequest, *, timeout_seconds: float = GENERATION_TIMEOUT_SECONDS
) -> tuple[QuizQuestion, ...]:
    """Return three questions that may be shown, each with its options in random order."""

    async def attempt_quiz(attempt_request: QuizRequest) -> tuple[QuizQuestion, ...]:
        questions = validate_quiz(await generator.generate_quiz(attempt_request), request)
        await _check_moderation(generator, list_quiz_texts(questions), request.hero_name)
        return tuple(_shuffle_options(question) for question in questions)

    return await _run_attempts(attempt_quiz, request, timeout_seconds)


async def generate_validated_definition(
    generator: NodeGenerator,
    request: DefinitionRequest,
    *,
    timeout_seconds: float = GENERATION_TIMEOUT_SECONDS,
) -> str:
    """Return a definition of `request.word` that may be shown."""

    async def attempt_definition(attempt_request: DefinitionRequest) -> str:
        definition = validate_definition(await generator.generate_definition(attempt_request), request)
        await _check_moderation(generator, [definition], hero_name=None)
        return definition

    return await _run_attempts(attempt_definition, request, timeout_seconds)


async def _run_attempts(
    attempt: Callable[[RequestT], Awaitable[ResultT]], request: RequestT, timeout_seconds: float
) -> ResultT:
    try:
        async with asyncio.timeout(timeout_seconds):
            try:
                return await attempt(request)
            except GenerationError as error:
                logger.info("generation_retried", request_type=type(request).__name__, error=str(error))
                feedback = error.rejection if isinstance(error, GenerationRejectedError) else None
            return await attempt(request.model_copy(update={"feedback": feedback}))
    except TimeoutError as error:
        raise GeneratorUnavailableError(
            f"no valid output within timeout_seconds={timeout_seconds}"
        ) from error


async def _check_moderation(generator: NodeGenerator, texts: Sequence[str], hero_name: str | None) -> None:
    require_condition(await generator.moderate_texts(texts, hero_name=hero_name), RejectionReason.MODERATION)


def _shuffle_options(question: QuizQuestion) -> QuizQuestion:
    options = tuple(random.sample(question.options, len(question.options)))
    correct_index = options.index(question.options[question.correct_index])
    return question.model_copy(update={"options": options, "correct_index": correct_index})
