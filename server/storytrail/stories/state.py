"""Loads everything that a story's next node or quiz depends on."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.generation.types import Premise
from storytrail.practice_words.models import PracticeWord
from storytrail.practice_words.selection import contains_profile_name, list_unmastered_words
from storytrail.profiles.access import get_owned_profile
from storytrail.profiles.models import Profile
from storytrail.stories.access import get_owned_story
from storytrail.stories.models import Story, StoryNode, StoryPracticeWord

RECENT_PREMISE_COUNT = 5

_SELECT_NODES = (
    select(StoryNode).where(StoryNode.story_id == bindparam("story_id")).order_by(col(StoryNode.index))
)
_SELECT_STORY_WORDS = (
    select(PracticeWord)
    .join(StoryPracticeWord)
    .where(StoryPracticeWord.story_id == bindparam("story_id"))
    .order_by(PracticeWord.folded_word)
    .execution_options(populate_existing=True)
)


@dataclass(frozen=True)
class StoryState:
    profile: Profile
    story: Story
    nodes: Sequence[StoryNode]
    # The words that have appeared in the story.
    story_words: Sequence[PracticeWord]
    # The unmastered words that have not, least seen first.
    new_words: Sequence[PracticeWord]
    # Loaded only while the story has no node.
    recent_premises: Sequence[Premise]


async def list_nodes(session: AsyncSession, story_id: UUID) -> Sequence[StoryNode]:
    return (await session.exec(_SELECT_NODES, params={"story_id": story_id})).all()


async def list_story_words(session: AsyncSession, story_id: UUID) -> Sequence[PracticeWord]:
    return (await session.exec(_SELECT_STORY_WORDS, params={"story_id": story_id})).all()


async def load_story_state(session: AsyncSession, profile: Profile, story: Story) -> StoryState:
    unmastered_words = await list_unmastered_words(session, profile_id=profile.id, language=story.language)
    words = [word for word in unmastered_words if not contains_profile_name(word, profile)]
    if story.node_count == 0:
        return StoryState(profile, story, (), (), words, await _list_recent_premises(session, profile.id))
    story_words = await list_story_words(session, story.id)
    seen_ids = {word.id for word in story_words}
    new_words = [word for word in words if word.id not in seen_ids]
    return StoryState(profile, story, await list_nodes(session, story.id), story_words, new_words, ())


async def lock_story_state(session: AsyncSession, *, account_id: UUID, story: Story) -> StoryState:
    """Lock the profile, then the story, and load their current state."""
    profile = await get_owned_profile(
        session, account_id=account_id, profile_id=story.profile_id, for_update=True
    )
    locked_story = await get_owned_story(session, account_id=account_id, story_id=story.id, for_update=True)
    return await load_story_state(session, profile, locked_story)


async def _list_recent_premises(session: AsyncSession, profile_id: UUID) -> list[Premise]:
    statement = (
        select(col(Story.premise))
        .where(
            Story.profile_id == profile_id,
            col(Story.premise).is_not(None),
            col(Story.source_story_id).is_(None),
        )
        .order_by(col(Story.created_at).desc())
        .limit(RECENT_PREMISE_COUNT)
    )
    return [Premise.model_validate(premise) for premise in await session.exec(statement)]
