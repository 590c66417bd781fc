"""Jobs that prepare drafts ahead of the reader, recover failed stories and delete old drafts."""

import asyncio
from contextlib import suppress
from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import bindparam, delete, update
from sqlmodel import col, select

from storytrail.core.errors import ApiError
from storytrail.generation.errors import GenerationError
from storytrail.profiles.access import require_generation_access
from storytrail.profiles.models import Profile
from storytrail.runtime.context import Context
from storytrail.runtime.jobs import Job
from storytrail.runtime.protocols import Event, EventType
from storytrail.stories.draft_inputs import DraftInput, build_draft_input
from storytrail.stories.drafts import (
    claim_drafts,
    find_draft_content,
    generate_draft,
    generate_or_await_draft,
)
from storytrail.stories.models import NodeDraft, Story, StoryStatus
from storytrail.stories.state import StoryState, load_story_state

logger = structlog.get_logger()

DRAFT_LIFETIME = timedelta(days=2)
RETRY_DELAYS_SECONDS = (0, 15, 60, 300)

_SELECT_ACTIVE_STORY = (
    select(Profile, Story)
    .join(Story)
    .where(
        Story.id == bindparam("story_id"), col(Story.completed_at).is_(None), col(Story.reported_at).is_(None)
    )
)


async def enqueue_drafts(context: Context, story_id: UUID) -> None:
    await context.adapters.job_queue.enqueue(prepare_drafts.__name__, story_id=str(story_id))


async def enqueue_retry(
    context: Context, *, story_id: UUID, choice_id: str | None, retry_index: int = 0
) -> None:
    await context.adapters.job_queue.enqueue(
        retry_failed_story.__name__,
        delay_seconds=RETRY_DELAYS_SECONDS[retry_index],
        is_urgent=retry_index == 0,
        story_id=str(story_id),
        choice_id=choice_id or "",
        retry_index=str(retry_index),
    )


async def prepare_drafts(context: Context, story_id: str) -> None:
    """Generate the missing drafts after the story's last node: one for each choice, or the quiz."""
    state = await _load_active_state(context, UUID(story_id))
    if state is None or not state.nodes:
        return
    if not state.story.has_ending:
        choice_ids = [choice["id"] for choice in state.nodes[-1].choices]
    elif state.profile.quizzes_on:
        choice_ids = [None]
    else:
        return

    draft_inputs = [build_draft_input(state, choice_id, context.clock.now()) for choice_id in choice_ids]
    # A draft that has run for longer than generation may take belongs to a dead process.
    takeover_age = timedelta(seconds=context.settings.generation_timeout_seconds)
    claimed_inputs = await claim_drafts(context, draft_inputs, takeover_age=takeover_age)
    async with asyncio.TaskGroup() as task_group:
        for draft_input in claimed_inputs:
            task_group.create_task(_generate_speculative_draft(context, draft_input))


async def retry_failed_story(context: Context, story_id: str, choice_id: str, retry_index: str) -> None:
    """Generate the draft that a reader's request failed on, and tell the account's devices."""
    state = await _load_active_state(context, UUID(story_id))
    if state is None or state.story.status != StoryStatus.FAILED:
        return
    # The story may have failed again on a later node, which has its own job.
    if state.nodes and not state.story.has_ending and state.nodes[-1].find_choice_label(choice_id) is None:
        return

    draft_input = build_draft_input(state, choice_id or None, context.clock.now())
    deadline = asyncio.get_running_loop().time() + context.settings.generation_timeout_seconds
    with suppress(GenerationError):
        await generate_or_await_draft(context, draft_input, deadline=deadline)

    next_index = int(retry_index) + 1
    if await _clear_failure(context, state, draft_input):
        event = Event(EventType.STORY_READY, state.story.id)
        await context.adapters.event_bus.publish(state.profile.account_id, event)
    elif next_index < len(RETRY_DELAYS_SECONDS):
        await enqueue_retry(context, story_id=state.story.id, choice_id=choice_id, retry_index=next_index)


async def delete_expired_drafts(context: Context) -> None:
    async with context.database.begin() as session:
        await session.exec(
            delete(NodeDraft).where(col(NodeDraft.started_at) < context.clock.now() - DRAFT_LIFETIME)
        )


async def _load_active_state(context: Context, story_id: UUID) -> StoryState | None:
    """Return None for a story that is deleted, completed or reported, or whose profile may not generate."""
    async with context.database.read() as session:
        row = (await session.exec(_SELECT_ACTIVE_STORY, params={"story_id": story_id})).first()
        if row is None:
            return None
        profile, story = row
        state = await load_story_state(session, profile, story)
    try:
        await require_generation_access(context, account_id=profile.account_id, profile_id=profile.id)
    except ApiError:
        return None
    # Nothing is locked here. A node added between the queries comes with a job of its own.
    return state if len(state.nodes) == story.node_count else None


async def _generate_speculative_draft(context: Context, draft_input: DraftInput) -> None:
    try:
        await generate_draft(
            context, draft_input, timeout_seconds=context.settings.generation_timeout_seconds
        )
    except GenerationError as error:
        logger.info("draft_failed", story_id=str(draft_input.story_id), reason=str(error))


async def _clear_failure(context: Context, state: StoryState, draft_input: DraftInput) -> bool:
    """Restore the story's status if the draft is ready, and return whether the status changed."""
    statement = (
        update(Story)
        .where(
            col(Story.id) == state.story.id,
            col(Story.status) == StoryStatus.FAILED,
            col(Story.node_count) == len(state.nodes),
        )
        .values(status=StoryStatus.IN_PROGRESS if state.nodes else StoryStatus.GENERATING)
    )
    async with context.database.begin() as session:
        if await find_draft_content(session, draft_input) is None:
            return False
        return (await session.exec(statement)).rowcount == 1


JOBS = [Job(prepare_drafts), Job(retry_failed_story), Job(delete_expired_drafts, interval_minutes=60)]
