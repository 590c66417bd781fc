"""The `NodeGenerator` implementation."""

import asyncio
from collections.abc import Sequence

from dev.sample_generator.loading import load_locale
from dev.sample_generator.nodes import build_node
from dev.sample_generator.quizzes import build_quiz
from dev.sample_generator.rendering import replace_words
from storytrail.generation.types import (
    DefinitionRequest,
    NodeCandidate,
    NodeRequest,
    QuizQuestion,
    QuizRequest,
)


class SampleNodeGenerator:
    """Deterministic and stateless. `delay_seconds` simulates the latency of a model."""

    def __init__(self, delay_seconds: float = 0) -> None:
        self._delay_seconds = delay_seconds

    async def generate_node(self, request: NodeRequest) -> NodeCandidate:
        await asyncio.sleep(self._delay_seconds)
        return build_node(request)

    async def generate_quiz(self, request: QuizRequest) -> Sequence[QuizQuestion]:
        await asyncio.sleep(self._delay_seconds)
        return build_quiz(request)

    async def generate_definition(self, request: DefinitionRequest) -> str:
        """Return the glossary entry of `request.word`, or a prompt to work out its meaning."""
        await asyncio.sleep(self._delay_seconds)
        locale = load_locale(request.language)
        definition = locale.glossary.get(request.word.lower(), locale.unknown_word_prompt)
        return replace_words(definition, request.language)

    async def moderate_texts(self, texts: Sequence[str], *, hero_name: str | None = None) -> bool:
        """Accept every text: there is no provider, and the pipeline still applies the blocklist."""
        return True
