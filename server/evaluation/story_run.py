"""Generates one whole story with its quiz, and records how each attempt went."""

import random
import time
from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, field

from storytrail.generation.errors import GenerationError, GenerationRejectedError
from storytrail.generation.generator import NodeGenerator
from storytrail.generation.pipeline import generate_validated_node, generate_validated_quiz
from storytrail.generation.types import (
    DefinitionRequest,
    EarlierNode,
    NodeCandidate,
    NodeRequest,
    QuizQuestion,
    QuizRequest,
    Rejection,
    ValidatedNode,
)


@dataclass
class StoryRun:
    is_finished: bool = False
    requested_node_count: int = 0
    first_attempt_count: int = 0
    node_seconds: list[float] = field(default_factory=list)
    failure_reasons: Counter[str] = field(default_factory=Counter)


class _RetryRecorder:
    """Wraps a generator. The request of a second attempt tells why the first one failed."""

    def __init__(self, generator: NodeGenerator) -> None:
        self.feedback_per_attempt: list[Rejection | None] = []
        self._generator = generator

    async def generate_node(self, request: NodeRequest) -> NodeCandidate:
        self.feedback_per_attempt.append(request.feedback)
        return await self._generator.generate_node(request)

    async def generate_quiz(self, request: QuizRequest) -> Sequence[QuizQuestion]:
        return await self._generator.generate_quiz(request)

    async def generate_definition(self, request: DefinitionRequest) -> str:
        return await self._generator.generate_definition(request)

    async def moderate_texts(self, texts: Sequence[str], *, hero_name: str | None = None) -> bool:
        return await self._generator.moderate_texts(texts, hero_name=hero_name)


async def run_story(generator: NodeGenerator, request: NodeRequest) -> StoryRun:
    """Follow random choices from the opening `request` to the quiz. Stop at the first failed generation."""
    run = StoryRun()
    try:
        for _ in range(request.length_nodes):
            request = _build_next_request(request, await _run_node(generator, request, run))
        await generate_validated_quiz(
            generator, QuizRequest(**request.model_dump(include=set(QuizRequest.model_fields)))
        )
        run.is_finished = True
    except GenerationError as error:
        rejection = error.rejection if isinstance(error, GenerationRejectedError) else None
        run.failure_reasons[_describe_failure(rejection)] += 1
    return run


async def _run_node(generator: NodeGenerator, request: NodeRequest, run: StoryRun) -> ValidatedNode:
    recorder = _RetryRecorder(generator)
    run.requested_node_count += 1
    start_time = time.perf_counter()
    try:
        node = await generate_validated_node(recorder, request)
    finally:
        run.node_seconds.append(time.perf_counter() - start_time)
        run.failure_reasons.update(map(_describe_failure, recorder.feedback_per_attempt[1:]))
    if len(recorder.feedback_per_attempt) == 1:
        run.first_attempt_count += 1
    return node


def _describe_failure(rejection: Rejection | None) -> str:
    return rejection.reason.value if rejection else "unavailable"


def _build_next_request(request: NodeRequest, node: ValidatedNode) -> NodeRequest:
    chosen_choice = random.choice(node.choices) if node.choices else None
    earlier_node = EarlierNode(text=node.text, choices=node.choices, chosen_choice=chosen_choice)
    return request.model_copy(
        update={
            "node_index": request.node_index + 1,
            "title": request.title or node.title,
            "premise": request.premise or node.premise,
            "earlier_nodes": (*request.earlier_nodes, earlier_node),
            "required_words": (),
        }
    )
