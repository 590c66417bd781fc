"""Reads everything that is stored about a family, as JSON values with camelCase keys."""

from collections import defaultdict
from collections.abc import Iterable
from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlmodel import SQLModel, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.accounts.models import Account
from storytrail.practice_words.models import PracticeWord
from storytrail.profiles.models import LevelChange, Profile
from storytrail.quizzes.models import Quiz
from storytrail.reading_sessions.models import ReadingSession
from storytrail.stories.models import Story, StoryNode
from storytrail.subscriptions.models import Subscription
from storytrail.usage_events.models import UsageEvent

JsonObject = dict[str, Any]

# Purchase tokens are credentials, and the archive is made to be shared.
_EXCLUDED_FIELDS = {"external_id", "replaced_external_id"}


def _convert_keys(value: Any) -> Any:
    if isinstance(value, dict):
        return {to_camel(key): _convert_keys(item) for key, item in value.items()}
    return [_convert_keys(item) for item in value] if isinstance(value, list) else value


def _dump_row(row: SQLModel) -> JsonObject:
    values = row.model_dump(mode="json", exclude=_EXCLUDED_FIELDS)
    return {to_camel(name): _convert_keys(values[name]) for name in type(row).model_fields if name in values}


def _group_by_story(rows: Iterable[StoryNode | Quiz | ReadingSession]) -> dict[UUID, list[JsonObject]]:
    groups = defaultdict(list)
    for row in rows:
        groups[row.story_id].append(_dump_row(row))
    return groups


async def read_family_data(session: AsyncSession, account_id: UUID) -> JsonObject:
    account = await session.get_one(Account, account_id)
    subscription = await session.get(Subscription, account_id)
    usage_events = await session.exec(
        select(UsageEvent).where(UsageEvent.account_id == account_id).order_by(col(UsageEvent.occurred_at))
    )
    profiles = await session.exec(
        select(Profile).where(Profile.account_id == account_id).order_by(col(Profile.created_at))
    )
    return {
        "account": _dump_row(account),
        "subscription": _dump_row(subscription) if subscription else None,
        "profiles": [await _read_profile(session, profile) for profile in profiles],
        "usageEvents": [_dump_row(event) for event in usage_events],
    }


async def _read_profile(session: AsyncSession, profile: Profile) -> JsonObject:
    words = await session.exec(
        select(PracticeWord)
        .where(PracticeWord.profile_id == profile.id)
        .order_by(col(PracticeWord.created_at))
    )
    level_changes = await session.exec(
        select(LevelChange)
        .where(LevelChange.profile_id == profile.id)
        .order_by(col(LevelChange.sequence_number))
    )
    return {
        **_dump_row(profile),
        "practiceWords": [_dump_row(word) for word in words],
        "levelChanges": [_dump_row(change) for change in level_changes],
        "stories": await _read_stories(session, profile.id),
    }


async def _read_stories(session: AsyncSession, profile_id: UUID) -> list[JsonObject]:
    is_own_story = Story.profile_id == profile_id
    stories = await session.exec(select(Story).where(is_own_story).order_by(col(Story.created_at)))
    nodes = _group_by_story(
        await session.exec(select(StoryNode).join(Story).where(is_own_story).order_by(col(StoryNode.index)))
    )
    quizzes = _group_by_story(await session.exec(select(Quiz).join(Story).where(is_own_story)))
    reading_sessions = _group_by_story(
        await session.exec(
            select(ReadingSession)
            .where(ReadingSession.profile_id == profile_id)
            .order_by(col(ReadingSession.started_at))
        )
    )
    return [
        {
            **_dump_row(story),
            "nodes": nodes[story.id],
            "quiz": next(iter(quizzes[story.id]), None),
            "readingSessions": reading_sessions[story.id],
        }
        for story in stories
    ]
