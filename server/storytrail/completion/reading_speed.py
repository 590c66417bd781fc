"""The two speeds that the level rule compares. Both use measured sessions only."""

from datetime import datetime
from statistics import median

from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.reading_sessions.models import ReadingSession
from storytrail.reading_sessions.service import calculate_wpm
from storytrail.stories.models import Story

MEDIAN_SESSION_COUNT = 5


async def get_story_wpm(session: AsyncSession, story: Story) -> int | None:
    totals = await session.exec(
        select(func.sum(ReadingSession.words_read), func.sum(ReadingSession.active_seconds)).where(
            ReadingSession.story_id == story.id, ReadingSession.is_measured
        )
    )
    words_read, active_seconds = totals.one()
    return round(calculate_wpm(words_read, active_seconds)) if active_seconds else None


async def get_median_wpm(session: AsyncSession, story: Story, *, before: datetime) -> int | None:
    """Return the median of the latest sessions of the profile's other stories in the story's language."""
    result = await session.exec(
        select(ReadingSession.wpm)
        .join(Story)
        .where(
            ReadingSession.profile_id == story.profile_id,
            ReadingSession.is_measured,
            ReadingSession.ended_at <= before,
            Story.id != story.id,
            Story.language == story.language,
        )
        .order_by(col(ReadingSession.ended_at).desc())
        .limit(MEDIAN_SESSION_COUNT)
    )
    speeds = result.all()
    return round(median(speeds)) if speeds else None
