"""Replays recorded model pages through the real adapter and validator, with no network.

Rows have `prompt_style`, `language`, `target_lexile`, `theme`, `hero_name`, `practice_word`, `text` and
`choices`.
"""

import asyncio
import json
from collections import Counter, defaultdict

import httpx2
import openai

from evaluation.data_files import Row, read_rows_from_arguments
from storytrail.adapters.openai_generator import OpenAINodeGenerator
from storytrail.core.enums import HeroPronoun
from storytrail.generation.errors import GenerationRejectedError
from storytrail.generation.hero_placeholder import mask_hero_name
from storytrail.generation.types import AgeBand, NodeRequest
from storytrail.generation.validation import validate_node
from storytrail.leveling.tokenization import split_sentences

ACCEPTED = "accepted"


async def replay_page(row: Row) -> str:
    """Return `ACCEPTED` or the rejection reason."""
    request = NodeRequest(
        lexile=row["target_lexile"],
        language=row["language"],
        hero_name=row["hero_name"],
        hero_pronoun=HeroPronoun.THEY,
        age_band=AgeBand.FROM_8_TO_10,
        theme=row["theme"],
        length_nodes=5,
        # The rows have choices but no title.
        node_index=1,
        required_words=(row["practice_word"],),
    )
    transport = httpx2.MockTransport(lambda _: _build_response(row))
    async with openai.AsyncOpenAI(
        api_key="replay", http_client=httpx2.AsyncClient(transport=transport)
    ) as client:
        generator = OpenAINodeGenerator(
            client, model_name="replay", reasoning_effort=None, sensitive_threshold=0, general_threshold=0
        )
        try:
            validate_node(await generator.generate_node(request), request)
        except GenerationRejectedError as error:
            return error.rejection.reason.value
    return ACCEPTED


def _build_response(row: Row) -> httpx2.Response:
    content = {
        "sentences": split_sentences(mask_hero_name(row["text"], row["hero_name"]), row["language"]),
        "choices": [mask_hero_name(choice, row["hero_name"]) for choice in row["choices"]],
    }
    choice = {"message": {"content": json.dumps(content)}, "finish_reason": "stop"}
    return httpx2.Response(200, json={"choices": [choice]})


async def main() -> None:
    outcomes: dict[str, Counter[str]] = defaultdict(Counter)
    for row in read_rows_from_arguments(__doc__):
        outcomes[row["prompt_style"]][await replay_page(row)] += 1
    for prompt_style, counts in outcomes.items():
        page_count = counts.total()
        print(f"{prompt_style}: {counts.pop(ACCEPTED, 0)} of {page_count} accepted; rejected: {dict(counts)}")


if __name__ == "__main__":
    asyncio.run(main())
