"""Starts a story, either empty or from a copy of another story's first node."""

from datetime import timedelta
from math import ceil
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.core.errors import InvalidRequestError
from storytrail.profiles.access import get_owned_profile, require_generation_access
from storytrail.profiles.models import Profile
from storytrail.runtime.context import Context
from storytrail.stories.access import get_owned_story
from storytrail.stories.choices import build_choices
from storytrail.stories.errors import StoryLimitReachedError, StoryReportedError
from storytrail.stories.models import Story, StoryNode, StoryStatus
from storytrail.stories.schemas import StoryCreate
from storytrail.stories.state import list_nodes
from storytrail.stories.tasks import enqueue_drafts
from storytrail.usage_events.models import UsageEventName
from storytrail.usage_events.service import record_usage_event

MAX_STORIES_PER_DAY = 30
# A story takes these from its profile, or from its source, and keeps them.
_FIXED_FIELDS = {"language", "values", "hero_name", "hero_pronoun"}


async def create_story(context: Context, *, account_id: UUID, profile_id: UUID, body: StoryCreate) -> Story:
    await require_generation_access(context, account_id=account_id, profile_id=profile_id)
    async with context.database.begin() as session:
        profile = await get_owned_profile(
            session, account_id=account_id, profile_id=profile_id, for_update=True
        )
        return await _add_story(
            context, session, profile, **profile.model_dump(include=_FIXED_FIELDS), **body.model_dump()
        )


async def copy_story(context: Context, *, account_id: UUID, story_id: UUID) -> Story:
    """Start a new reading of the story from a copy of its first node."""
    async with context.database.read() as session:
        source = await get_owned_story(session, account_id=account_id, story_id=story_id)
        source_nodes = await list_nodes(session, story_id)
    if source.reported_at is not None:
        raise StoryReportedError(f"story {story_id} is reported and cannot be read again")
    if source.node_count == 0:
        raise InvalidRequestError(f"story {story_id} has no node to copy")
    await require_generation_access(context, account_id=account_id, profile_id=source.profile_id)

    async with context.database.begin() as session:
        profile = await get_owned_profile(
            session, account_id=account_id, profile_id=source.profile_id, for_update=True
        )
        story = await _add_story(
            context,
            session,
            profile,
            **source.model_dump(include={*_FIXED_FIELDS, "title", "premise", "theme", "length_nodes"}),
            source_story_id=source.original_story_id,
            status=StoryStatus.IN_PROGRESS,
            node_count=1,
        )
        session.add(await _copy_first_node(session, source_nodes[0], story))
        profile.story_count += 1
    await enqueue_drafts(context, story.id)
    return story


async def _add_story(context: Context, session: AsyncSession, profile: Profile, **fields: Any) -> Story:
    await _check_daily_limit(context, session, profile.id)
    now = context.clock.now()
    story = Story(
        profile_id=profile.id, lexile_at_start=profile.lexile, created_at=now, last_read_at=now, **fields
    )
    session.add(story)
    record_usage_event(context, session, profile.account_id, UsageEventName.STORY_CREATED)
    await session.flush()
    return story


async def _check_daily_limit(context: Context, session: AsyncSession, profile_id: UUID) -> None:
    window_start = context.clock.now() - timedelta(days=1)
    statement = (
        select(Story.created_at)
        .where(Story.profile_id == profile_id, Story.created_at > window_start)
        .order_by(col(Story.created_at).desc())
        .offset(MAX_STORIES_PER_DAY - 1)
        .limit(1)
    )
    oldest_counted_at = (await session.exec(statement)).first()
    if oldest_counted_at is not None:
        raise StoryLimitReachedError(
            f"a profile may start {MAX_STORIES_PER_DAY} stories in 24 hours",
            retry_after_seconds=ceil((oldest_counted_at - window_start).total_seconds()),
        )


async def _copy_first_node(session: AsyncSession, node: StoryNode, story: Story) -> StoryNode:
    labels = [choice["label"] for choice in node.choices]
    return StoryNode(
        **node.model_dump(
            include={"index", "text", "word_count", "is_ending", "sprite_id", "estimated_lexile"}
        ),
        story_id=story.id,
        choices=await build_choices(session, story, node_index=0, labels=labels),
        is_copy=True,
    )
