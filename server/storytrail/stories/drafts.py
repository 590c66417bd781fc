"""Claims, generates and stores drafts. Requests and jobs share this code, so each draft is generated once."""

import asyncio
from collections.abc import AsyncIterator, Sequence
from contextlib import asynccontextmanager
from datetime import timedelta
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, delete, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.generation.errors import GeneratorUnavailableError
from storytrail.generation.pipeline import generate_validated_node, generate_validated_quiz
from storytrail.generation.types import NodeRequest
from storytrail.runtime.context import Context
from storytrail.stories.draft_inputs import DraftInput
from storytrail.stories.models import DraftStatus, NodeDraft, Story

# A reader waits for a draft until it has run this long, which leaves time to generate it again.
READER_TAKEOVER_AGE = timedelta(seconds=12)
POLL_INTERVAL_SECONDS = 0.05


async def find_draft_content(session: AsyncSession, draft_input: DraftInput) -> dict[str, Any] | None:
    """Return the content of the ready draft for exactly these inputs."""
    return (await session.exec(select(col(NodeDraft.content)).where(_match_draft(draft_input)))).first()


async def delete_drafts(session: AsyncSession, story_id: UUID) -> None:
    await session.exec(delete(NodeDraft).where(col(NodeDraft.story_id) == story_id))


async def claim_drafts(
    context: Context, draft_inputs: Sequence[DraftInput], *, takeover_age: timedelta
) -> list[DraftInput]:
    """Start the drafts that are missing, failed or running for `takeover_age`, and return their inputs.

    All `draft_inputs` follow the same node of one story.
    """
    now = context.clock.now()
    started = {"status": DraftStatus.STARTED, "started_at": now}
    is_overdue = (col(NodeDraft.status) == DraftStatus.STARTED) & (
        col(NodeDraft.started_at) <= now - takeover_age
    )
    statement = (
        insert(NodeDraft)
        .on_conflict_do_update(
            index_elements=["story_id", "input_hash"],
            set_=started,
            where=(col(NodeDraft.status) == DraftStatus.FAILED) | is_overdue,
        )
        .returning(col(NodeDraft.input_hash))
    )
    rows = [{"story_id": item.story_id, "input_hash": item.hash, **started} for item in draft_inputs]
    async with context.database.begin() as session:
        if not await _lock_story_if_current(session, draft_inputs[0]):
            return []
        claimed_hashes = set((await session.exec(statement, params=rows)).scalars())
    return [item for item in draft_inputs if item.hash in claimed_hashes]


async def generate_draft(context: Context, draft_input: DraftInput, *, timeout_seconds: float) -> None:
    """Generate a claimed draft. On any exception, the draft is marked failed so that nobody waits for it."""
    content = None
    try:
        content = await _generate_content(context, draft_input, timeout_seconds)
    finally:
        status = DraftStatus.FAILED if content is None else DraftStatus.READY
        async with context.database.begin() as session:
            await session.exec(
                update(NodeDraft)
                .where(_match_draft(draft_input), col(NodeDraft.status) != DraftStatus.READY)
                .values(status=status, content=content)
            )


async def generate_or_await_draft(context: Context, draft_input: DraftInput, *, deadline: float) -> None:
    """Generate the draft for a waiting reader, or wait for the process that has started it.

    `deadline` is in the event loop's time. The draft may have failed or been deleted on return.
    """
    loop = asyncio.get_running_loop()
    async with _limit_concurrency(context.on_demand_semaphore, deadline):
        if await claim_drafts(context, [draft_input], takeover_age=READER_TAKEOVER_AGE):
            await generate_draft(context, draft_input, timeout_seconds=deadline - loop.time())
            return
    while loop.time() < deadline and await _is_draft_running(context, draft_input):  # noqa: ASYNC110
        await asyncio.sleep(POLL_INTERVAL_SECONDS)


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


async def _lock_story_if_current(session: AsyncSession, draft_input: DraftInput) -> bool:
    """Return False if the story was deleted or got another node after `draft_input` was built.

    A promotion locks the story and then its drafts, so a claim must lock them in that order too.
    """
    statement = (
        select(Story.id)
        .where(Story.id == draft_input.story_id, Story.node_count == len(draft_input.request.earlier_nodes))
        .with_for_update(read=True, key_share=True)
    )
    return (await session.exec(statement)).first() is not None


async def _is_draft_running(context: Context, draft_input: DraftInput) -> bool:
    statement = select(NodeDraft.input_hash).where(
        _match_draft(draft_input),
        NodeDraft.status == DraftStatus.STARTED,
        NodeDraft.started_at > context.clock.now() - READER_TAKEOVER_AGE,
    )
    async with context.database.read() as session:
        return (await session.exec(statement)).first() is not None


async def _generate_content(
    context: Context, draft_input: DraftInput, timeout_seconds: float
) -> dict[str, Any]:
    generator, request = context.adapters.generator, draft_input.request
    if isinstance(request, NodeRequest):
        node = await generate_validated_node(generator, request, timeout_seconds=timeout_seconds)
        return node.model_dump(mode="json")
    questions = await generate_validated_quiz(generator, request, timeout_seconds=timeout_seconds)
    return {"questions": [question.model_dump(mode="json") for question in questions]}


def _match_draft(draft_input: DraftInput) -> ColumnElement[bool]:
    return (col(NodeDraft.story_id) == draft_input.story_id) & (col(NodeDraft.input_hash) == draft_input.hash)
