"""The interface between the generation pipeline and a model provider."""

from collections.abc import Sequence
from typing import Protocol

from storytrail.generation.types import (
    DefinitionRequest,
    NodeCandidate,
    NodeRequest,
    QuizQuestion,
    QuizRequest,
)


class NodeGenerator(Protocol):
    """Makes one attempt per call; the pipeline validates, retries and enforces the deadline.

    Methods raise `GenerationRejectedError` for an unusable reply and `GeneratorUnavailableError` when
    the provider does not answer.
    """

    async def generate_node(self, request: NodeRequest) -> NodeCandidate: ...

    async def generate_quiz(self, request: QuizRequest) -> Sequence[QuizQuestion]: ...

    async def generate_definition(self, request: DefinitionRequest) -> str: ...

    async def moderate_texts(self, texts: Sequence[str], *, hero_name: str | None = None) -> bool:
        """Return True if every text may be shown. `hero_name` must not reach the provider."""
        ...
