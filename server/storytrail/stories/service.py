"""The reading position and the report flag of a story."""

from uuid import UUID

from storytrail.core.errors import InvalidRequestError
from storytrail.runtime.context import Context
from storytrail.stories.access import get_owned_story
from storytrail.stories.schemas import PositionUpdate
from storytrail.stories.tasks import enqueue_drafts
from storytrail.usage_events.models import UsageEventName
from storytrail.usage_events.service import record_usage_event


async def save_position(context: Context, *, account_id: UUID, story_id: UUID, body: PositionUpdate) -> None:
    """Store the position unless a later one is stored, and restart the story's missing drafts."""
    read_at = min(body.read_at, context.clock.now())
    async with context.database.begin() as session:
        story = await get_owned_story(session, account_id=account_id, story_id=story_id, for_update=True)
        if body.node_index >= story.node_count:
            raise InvalidRequestError(f"nodeIndex must be below {story.node_count}, got {body.node_index}")
        if read_at >= story.last_read_at:
            story.current_node_index = body.node_index
            story.last_read_at = read_at
    if story.completed_at is None and body.node_index == story.node_count - 1:
        await enqueue_drafts(context, story_id)


async def report_story(context: Context, *, account_id: UUID, story_id: UUID) -> None:
    async with context.database.begin() as session:
        story = await get_owned_story(session, account_id=account_id, story_id=story_id, for_update=True)
        if story.reported_at is None:
            story.reported_at = context.clock.now()
            record_usage_event(context, session, account_id, UsageEventName.STORY_REPORTED)


async def withdraw_report(context: Context, *, account_id: UUID, story_id: UUID) -> None:
    async with context.database.begin() as session:
        story = await get_owned_story(session, account_id=account_id, story_id=story_id, for_update=True)
        story.reported_at = None
