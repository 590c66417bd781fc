from datetime import datetime
from uuid import UUID

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.completion.reading_speed import get_median_wpm, get_story_wpm
from storytrail.generation.quiz_validation import QUESTION_COUNT
from storytrail.leveling.level_change import calculate_level_change
from storytrail.profiles.access import get_owned_profile
from storytrail.profiles.levels import get_level, set_level
from storytrail.profiles.models import LevelChangeReason, Profile
from storytrail.profiles.service import publish_profile_change
from storytrail.quizzes.models import Quiz
from storytrail.runtime.context import Context
from storytrail.stories.access import get_owned_story
from storytrail.stories.errors import StoryNotFinishedError
from storytrail.stories.models import Story, StoryStatus
from storytrail.usage_events.models import UsageEventName
from storytrail.usage_events.service import record_usage_event


async def complete_story(
    context: Context, *, account_id: UUID, story_id: UUID, completed_at: datetime | None
) -> datetime:
    """Complete the story and apply the level rule, once. Return the stored completion time."""
    now = context.clock.now()
    async with context.database.read() as session:
        profile_id = (await get_owned_story(session, account_id=account_id, story_id=story_id)).profile_id

    async with context.database.begin() as session:
        profile = await get_owned_profile(
            session, account_id=account_id, profile_id=profile_id, for_update=True
        )
        story = await get_owned_story(session, account_id=account_id, story_id=story_id, for_update=True)
        if story.completed_at is not None:
            return story.completed_at
        if not story.has_ending:
            raise StoryNotFinishedError(
                f"story {story_id} has {story.node_count} of {story.length_nodes} nodes"
            )

        story.quiz_score = await session.scalar(select(Quiz.score).where(Quiz.story_id == story_id))
        story.status = StoryStatus.COMPLETED
        story.completed_at = max(story.created_at, min(completed_at or now, now))
        await _adapt_level(session, profile, story, completed_at=story.completed_at)
        record_usage_event(context, session, account_id, UsageEventName.STORY_COMPLETED)
    await publish_profile_change(context, profile)
    return story.completed_at


async def _adapt_level(
    session: AsyncSession, profile: Profile, story: Story, *, completed_at: datetime
) -> None:
    is_overridden = profile.level_edited_at is not None and completed_at < profile.level_edited_at
    if not profile.auto_level or is_overridden:
        return
    quiz_score = story.quiz_score if profile.quizzes_on else None
    story_wpm = await get_story_wpm(session, story)
    median_wpm = await get_median_wpm(session, story, before=completed_at)
    level = calculate_level_change(
        get_level(profile),
        quiz_percent=None if quiz_score is None else 100 * quiz_score / QUESTION_COUNT,
        story_wpm=story_wpm,
        median_wpm=median_wpm,
    )
    await set_level(
        session,
        profile,
        level,
        reason=LevelChangeReason.AUTO,
        at=completed_at,
        quiz_score=quiz_score,
        story_wpm=story_wpm,
        median_wpm=median_wpm,
    )
