"""Generates stories with the provider that the MODEL_* settings name, one per language and level.

Every story is billed by the provider.
"""

import argparse
import asyncio
import logging
from collections import Counter
from itertools import cycle, product
from statistics import median

from evaluation.story_run import StoryRun, run_story
from storytrail.adapters.openai_generator import ModelSettings, OpenAINodeGenerator
from storytrail.adapters.openai_responses import TokenUsage
from storytrail.core.enums import HeroPronoun, Language, StoryValue, Theme
from storytrail.core.logging import configure_logging
from storytrail.generation.types import AgeBand, NodeRequest
from storytrail.leveling.tokenization import get_base_language

_PRACTICE_WORDS = {"en": "lantern", "es": "farol", "fr": "lanterne", "de": "Laterne", "pt": "lanterna"}


def build_opening_requests(
    languages: list[Language], levels: list[int], length_nodes: int
) -> list[NodeRequest]:
    variations = zip(product(languages, levels), cycle(Theme), cycle(StoryValue), cycle(HeroPronoun))
    return [
        NodeRequest(
            lexile=lexile,
            language=language,
            hero_name="Alex",
            hero_pronoun=pronoun,
            age_band=AgeBand.from_age(6 + lexile // 200),
            theme=theme,
            length_nodes=length_nodes,
            values=(value,),
            node_index=0,
            required_words=(_PRACTICE_WORDS[get_base_language(language)],),
        )
        for (language, lexile), theme, value, pronoun in variations
    ]


def format_report(requests: list[NodeRequest], runs: list[StoryRun], usage: TokenUsage) -> str:
    groups: dict[str, list[StoryRun]] = {"all": runs}
    for request, run in zip(requests, runs, strict=True):
        groups.setdefault(request.language, []).append(run)
    for request, run in zip(requests, runs, strict=True):
        groups.setdefault(f"{request.lexile}L", []).append(run)
    reasons = sum((run.failure_reasons for run in runs), Counter[str]())
    return "\n".join(
        [
            f"{'group':<7}{'finished':>10}{'first attempt':>15}{'median s':>10}{'max s':>8}",
            *(_format_group(name, group_runs) for name, group_runs in groups.items()),
            f"Failed attempts: {dict(reasons)}",
            f"Tokens per story: {usage.prompt_tokens / len(runs):.0f} in, "
            f"{usage.completion_tokens / len(runs):.0f} out",
        ]
    )


def _format_group(name: str, runs: list[StoryRun]) -> str:
    finished = f"{sum(run.is_finished for run in runs)}/{len(runs)}"
    acceptance = sum(run.first_attempt_count for run in runs) / sum(run.requested_node_count for run in runs)
    seconds = [duration for run in runs for duration in run.node_seconds]
    return f"{name:<7}{finished:>10}{acceptance:>15.0%}{median(seconds):>10.2f}{max(seconds):>8.2f}"


async def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--languages", nargs="+", type=Language, default=list(Language))
    parser.add_argument("--levels", nargs="+", type=int, default=[100, 500, 900, 1400])
    parser.add_argument("--length", type=int, choices=[5, 8, 12], default=5, help="nodes per story")
    parser.add_argument("--concurrency", type=int, default=4, help="stories in flight")
    arguments = parser.parse_args()
    if arguments.concurrency < 1:
        parser.error(f"--concurrency must be at least 1, got {arguments.concurrency}")
    configure_logging(logging.WARNING)
    requests = build_opening_requests(arguments.languages, arguments.levels, arguments.length)
    generator = OpenAINodeGenerator.from_settings(ModelSettings())
    semaphore = asyncio.Semaphore(arguments.concurrency)

    async def run_limited_story(request: NodeRequest) -> StoryRun:
        async with semaphore:
            return await run_story(generator, request)

    try:
        runs = await asyncio.gather(*map(run_limited_story, requests))
    finally:
        await generator.close()
    print(format_report(requests, runs, generator.token_usage))


if __name__ == "__main__":
    asyncio.run(main())
