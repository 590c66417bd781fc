"""Claims, generates and stores drafts. Requests and jobs share this code, so each draft is generated once."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.generation.errors import GeneratorUnavailableError
from storytrail.generation.pipeline import generate_validated_node, generate_validated_quiz
from storytrail.generation.types import NodeRequest
from storytrail.runtime.context import Context
from storytrail.stories import draft_statements as statements
from storytrail.stories.draft_inputs import DraftInput
from storytrail.stories.models import DraftStatus

# A reader waits for a draft until it has run this long, which leaves time to generate it again.
READER_TAKEOVER_AGE = timedelta(seconds=12)
POLL_INTERVAL_SECONDS = 0.05
# Longer, because every on-demand generation polls at this interval.
READY_POLL_INTERVAL_SECONDS = 1.0


async def find_draft_content(session: AsyncSession, draft_input: DraftInput) -> dict[str, Any] | None:
    """Return the content of the ready draft for exactly these inputs."""
    return (await session.exec(statements.SELECT_CONTENT, params=_build_key(draft_input))).first()


async def delete_drafts(session: AsyncSession, story_id: UUID) -> None:
    await session.exec(statements.DELETE_STORY_DRAFTS, params={"draft_story_id": story_id})


async def claim_drafts(
    context: Context, draft_inputs: Sequence[DraftInput], *, takeover_age: timedelta
) -> list[DraftInput]:
    """Start the drafts that are missing, failed or running for `takeover_age`, and return their inputs.

    All `draft_inputs` follow the same node of one story.
    """
    now = context.clock.now()
    result = await context.database.execute(
        statements.CLAIM_DRAFTS,
        draft_story_id=draft_inputs[0].story_id,
        node_count=len(draft_inputs[0].request.earlier_nodes),
        draft_hashes=[item.hash for item in draft_inputs],
        now=now,
        takeover_time=now - takeover_age,
    )
    claimed_hashes = set(result.scalars())
    return [item for item in draft_inputs if item.hash in claimed_hashes]


async def generate_draft(context: Context, draft_input: DraftInput, *, timeout_seconds: float) -> None:
    """Generate a claimed draft. On any exception, the draft is marked failed so that nobody waits for it."""
    content = None
    try:
        content = await _generate_content(context, draft_input, timeout_seconds)
    finally:
        status = DraftStatus.FAILED if content is None else DraftStatus.READY
        await context.database.execute(
            statements.FINISH_DRAFT, **_build_key(draft_input), new_status=status, new_content=content
        )


async def generate_or_await_draft(context: Context, draft_input: DraftInput, *, deadline: float) -> None:
    """Generate the draft for a waiting reader, or wait for the process that has started it.

    `deadline` is in the event loop's time. The draft may have failed or been deleted on return.
    """
    loop = asyncio.get_running_loop()
    async with _limit_concurrency(context.on_demand_semaphore, deadline):
        if await claim_drafts(context, [draft_input], takeover_age=READER_TAKEOVER_AGE):
            await _generate_unless_ready(context, draft_input, timeout_seconds=deadline - loop.time())
            return
    while loop.time() < deadline and await _is_draft_running(context, draft_input):  # noqa: ASYNC110
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


async def _generate_unless_ready(
    context: Context, draft_input: DraftInput, *, timeout_seconds: float
) -> None:
    """Generate the draft, but stop if the process from which it was taken over finishes it first."""
    generation = asyncio.create_task(generate_draft(context, draft_input, timeout_seconds=timeout_seconds))
    try:
        while True:
            await asyncio.wait([generation], timeout=READY_POLL_INTERVAL_SECONDS)
            if generation.done():
                return generation.result()
            async with context.database.read() as session:
                if await find_draft_content(session, draft_input) is not None:
                    return None
    finally:
        generation.cancel()
        await asyncio.gather(generation, return_exceptions=True)


@asynccontextmanager
async def _limit_concurrency(semaphore: asyncio.Semaphore, deadline: float) -> AsyncIterator[None]:
    """Hold the semaphore, or raise GeneratorUnavailableError if `deadline` passes first."""
    try:
        await asyncio.wait_for(semaphore.acquire(), deadline - asyncio.get_running_loop().time())
    except TimeoutError as error:
        raise GeneratorUnavailableError("the deadline passed before generation could start") from error
    try:
        yield
    finally:
        semaphore.release()


async def _is_draft_running(context: Context, draft_input: DraftInput) -> bool:
    takeover_time = context.clock.now() - READER_TAKEOVER_AGE
    result = await context.database.execute(
        statements.SELECT_RUNNING_DRAFT, **_build_key(draft_input), takeover_time=takeover_time
    )
    return result.first() is not None


async def _generate_content(
    context: Context, draft_input: DraftInput, timeout_seconds: float
) -> dict[str, Any]:
    generator, request = context.adapters.generator, draft_input.request
    if isinstance(request, NodeRequest):
        node = await generate_validated_node(generator, request, timeout_seconds=timeout_seconds)
        return node.model_dump(mode="json")
    questions = await generate_validated_quiz(generator, request, timeout_seconds=timeout_seconds)
    return {"questions": [question.model_dump(mode="json") for question in questions]}


def _build_key(draft_input: DraftInput) -> dict[str, object]:
    return {"draft_story_id": draft_input.story_id, "draft_hash": draft_input.hash}
