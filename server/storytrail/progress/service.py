from collections.abc import Sequence
from datetime import datetime, time, timedelta
from itertools import groupby, islice
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.generation.quiz_validation import QUESTION_COUNT
from storytrail.profiles.access import get_owned_profile
from storytrail.profiles.levels import get_level
from storytrail.profiles.models import LevelChange
from storytrail.progress.queries import SELECT_CHART_SESSIONS, SELECT_TOTALS
from storytrail.progress.schemas import (
    LevelChangePage,
    LevelChangeResponse,
    ProgressResponse,
    WeekSummary,
    WpmPoint,
)
from storytrail.reading_sessions.service import calculate_wpm
from storytrail.runtime.context import Context

CHART_DAY_COUNT = 30
RECENT_LEVEL_CHANGE_COUNT = 3
LEVEL_CHANGE_PAGE_SIZE = 20


async def get_progress(
    context: Context, *, account_id: UUID, profile_id: UUID, time_zone: ZoneInfo
) -> ProgressResponse:
    today = context.clock.now().astimezone(time_zone).date()
    week_start = datetime.combine(today - timedelta(days=6), time.min, time_zone)
    async with context.database.read() as session:
        profile = await get_owned_profile(session, account_id=account_id, profile_id=profile_id)
        connection = await session.connection()
        totals = (
            await connection.execute(SELECT_TOTALS, {"profile_id": profile_id, "week_start": week_start})
        ).one()
        chart_sessions = (await session.exec(SELECT_CHART_SESSIONS, params={"profile_id": profile_id})).all()
        level_changes = await _list_level_changes(session, profile_id, limit=RECENT_LEVEL_CHANGE_COUNT)

    week_wpm = None
    if totals.week_measured_seconds:
        week_wpm = round(calculate_wpm(totals.week_measured_words, totals.week_measured_seconds))
    quiz_percent = (
        None if totals.mean_quiz_score is None else round(100 * totals.mean_quiz_score / QUESTION_COUNT)
    )
    return ProgressResponse(
        lexile=profile.lexile,
        is_level_capped=profile.auto_level and not profile.quizzes_on and get_level(profile).is_capped,
        level_changes=[LevelChangeResponse.model_validate(change) for change in level_changes],
        wpm_points=_calculate_daily_wpm(chart_sessions, time_zone),
        total_minutes=_round_to_minutes(totals.total_seconds),
        listening_minutes=_round_to_minutes(totals.listening_seconds),
        longest_session_seconds=totals.longest_seconds,
        stories_completed=totals.story_count,
        quiz_average_percent=quiz_percent,
        word_count=totals.word_count,
        mastered_word_count=totals.mastered_word_count,
        week=WeekSummary(
            minutes=_round_to_minutes(totals.week_seconds),
            stories_completed=totals.week_story_count,
            wpm=week_wpm,
            lexile_change=totals.week_lexile_change,
        ),
    )


async def get_level_change_page(
    context: Context, *, account_id: UUID, profile_id: UUID, cursor: int | None
) -> LevelChangePage:
    async with context.database.read() as session:
        await get_owned_profile(session, account_id=account_id, profile_id=profile_id)
        changes = await _list_level_changes(session, profile_id, limit=LEVEL_CHANGE_PAGE_SIZE, before=cursor)
    has_older = bool(changes) and changes[-1].sequence_number > 1
    return LevelChangePage(
        items=[LevelChangeResponse.model_validate(change) for change in changes],
        next_cursor=str(changes[-1].sequence_number) if has_older else None,
    )


async def _list_level_changes(
    session: AsyncSession, profile_id: UUID, *, limit: int, before: int | None = None
) -> Sequence[LevelChange]:
    statement = select(LevelChange).where(LevelChange.profile_id == profile_id)
    if before is not None:
        statement = statement.where(LevelChange.sequence_number < before)
    return (
        await session.exec(statement.order_by(col(LevelChange.sequence_number).desc()).limit(limit))
    ).all()


def _calculate_daily_wpm(
    sessions: Sequence[tuple[datetime, int, int]], time_zone: ZoneInfo
) -> list[WpmPoint]:
    """Turn (ended_at, words_read, active_seconds) rows, newest first, into one point a day, oldest first."""
    points = []
    sessions_by_day = groupby(sessions, key=lambda row: row[0].astimezone(time_zone).date())
    for day, rows in islice(sessions_by_day, CHART_DAY_COUNT):
        _, word_counts, durations = zip(*rows, strict=True)
        points.append(WpmPoint(date=day, wpm=round(calculate_wpm(sum(word_counts), sum(durations)))))
    return points[::-1]


def _round_to_minutes(seconds: int) -> int:
    """Round half up, so that the shortest saved session shows as one minute."""
    return (seconds + 30) // 60
