"""Serves a reader who is waiting for a node or a quiz."""

import asyncio
from collections.abc import Awaitable, Callable
from typing import TypeVar
from uuid import UUID

import structlog
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.core.errors import ApiError
from storytrail.generation.errors import GenerationError, GenerationRejectedError
from storytrail.runtime.context import Context
from storytrail.stories.draft_inputs import DraftInput
from storytrail.stories.drafts import generate_or_await_draft
from storytrail.stories.errors import GenerationFailedError, GenerationUnavailableError
from storytrail.stories.models import Story, StoryStatus
from storytrail.stories.state import StoryState, lock_story_state
from storytrail.stories.tasks import enqueue_retry
from storytrail.usage_events.models import UsageEventName
from storytrail.usage_events.service import record_usage_event

logger = structlog.get_logger()

Result = TypeVar("Result")


async def serve_from_draft(
    context: Context,
    *,
    account_id: UUID,
    story: Story,
    promote_draft: Callable[[AsyncSession, StoryState], Awaitable[Result | DraftInput]],
) -> Result:
    """Call `promote_draft` until it has a result, and generate each draft that it returns as missing.

    `promote_draft` runs with the profile and the story locked, and generation runs without a connection.
    Each round reloads the state, so it sees a profile edit or another device's choice made meanwhile.
    """
    deadline = asyncio.get_running_loop().time() + context.settings.generation_timeout_seconds
    failure: GenerationError | None = None
    while True:
        async with context.database.begin() as session:
            state = await lock_story_state(session, account_id=account_id, story=story)
            result = await promote_draft(session, state)
            if not isinstance(result, DraftInput):
                return result
            if failure is not None:
                is_failed = _mark_failed(context, session, state)
                break
        try:
            await generate_or_await_draft(context, result, deadline=deadline)
        except GenerationError as error:
            failure = error

    logger.warning("generation_failed", story_id=str(story.id), reason=str(failure))
    if is_failed:
        await enqueue_retry(context, story_id=story.id, choice_id=result.choice_id)
    raise _convert_to_api_error(failure)


def _mark_failed(context: Context, session: AsyncSession, state: StoryState) -> bool:
    """Mark the story failed unless it is completed, and return whether it is failed now."""
    if state.story.status == StoryStatus.COMPLETED:
        return False
    state.story.status = StoryStatus.FAILED
    record_usage_event(context, session, state.profile.account_id, UsageEventName.STORY_FAILED)
    return True


def _convert_to_api_error(error: GenerationError) -> ApiError:
    if isinstance(error, GenerationRejectedError):
        return GenerationFailedError(f"both attempts were rejected, the last for {error.rejection.reason}")
    return GenerationUnavailableError("the story generator did not answer in time")
