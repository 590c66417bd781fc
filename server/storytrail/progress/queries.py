"""Progress statements. They are built once; each takes profile_id, and some take week_start."""

from typing import Any

import sqlalchemy as sa
from sqlmodel import col, func, select

from storytrail.practice_words.models import PracticeWord
from storytrail.profiles.models import LevelChange
from storytrail.reading_sessions.models import ReadingSession
from storytrail.stories.models import Story

# Bounds the work for the chart. It covers the chart's days at five sessions a day.
_CHART_SESSION_COUNT = 150

_profile_id = sa.bindparam("profile_id", type_=sa.Uuid())
_week_start = sa.bindparam("week_start", type_=sa.DateTime(timezone=True))
_seconds = col(ReadingSession.active_seconds)
_words = col(ReadingSession.words_read)
_listened_words = col(ReadingSession.listened_word_count)
_is_measured = col(ReadingSession.is_measured)


def _sum_where(
    value: sa.SQLColumnExpression[int], condition: sa.SQLColumnExpression[bool]
) -> sa.ColumnElement[Any]:
    return func.coalesce(func.sum(value).filter(sa.and_(condition)), 0)


_sessions = (
    sa.select(
        func.coalesce(func.sum(_seconds), 0).label("total_seconds"),
        func.coalesce(func.max(_seconds), 0).label("longest_seconds"),
        _sum_where(_seconds, (_listened_words > 0) & (2 * _listened_words >= _words)).label(
            "listening_seconds"
        ),
    )
    .where(col(ReadingSession.profile_id) == _profile_id)
    .subquery()
)
_week_sessions = (
    sa.select(
        func.coalesce(func.sum(_seconds), 0).label("week_seconds"),
        _sum_where(_seconds, _is_measured).label("week_measured_seconds"),
        _sum_where(_words, _is_measured).label("week_measured_words"),
    )
    .where(col(ReadingSession.profile_id) == _profile_id, col(ReadingSession.ended_at) >= _week_start)
    .subquery()
)
_stories = (
    sa.select(
        func.count().label("story_count"),
        func.count().filter(col(Story.completed_at) >= _week_start).label("week_story_count"),
        func.avg(Story.quiz_score).label("mean_quiz_score"),
    )
    .where(col(Story.profile_id) == _profile_id, col(Story.completed_at).is_not(None))
    .subquery()
)
_practice_words = (
    sa.select(
        func.count().label("word_count"),
        func.count().filter(col(PracticeWord.mastered)).label("mastered_word_count"),
    )
    .where(col(PracticeWord.profile_id) == _profile_id)
    .subquery()
)
_week_level_changes = (
    sa.select(
        func.coalesce(func.sum(col(LevelChange.to_lexile) - LevelChange.from_lexile), 0).label(
            "week_lexile_change"
        )
    )
    .where(col(LevelChange.profile_id) == _profile_id, col(LevelChange.at) >= _week_start)
    .subquery()
)

# Each subquery has one row, so joining them gives all totals in one round trip.
SELECT_TOTALS = sa.select(
    _sessions.join(_week_sessions, sa.true())
    .join(_stories, sa.true())
    .join(_practice_words, sa.true())
    .join(_week_level_changes, sa.true())
)

SELECT_CHART_SESSIONS = (
    select(ReadingSession.ended_at, ReadingSession.words_read, ReadingSession.active_seconds)
    .where(ReadingSession.profile_id == _profile_id, _is_measured)
    .order_by(col(ReadingSession.ended_at).desc())
    .limit(_CHART_SESSION_COUNT)
)
