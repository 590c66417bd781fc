"""Which practice words a story uses, and how they become mastered."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.core.enums import Language
from storytrail.leveling.matching import contains_phrase
from storytrail.practice_words.models import PracticeWord
from storytrail.profiles.models import Profile

MASTERY_STORY_COUNT = 5

_SELECT_UNMASTERED_WORDS = (
    select(PracticeWord)
    .where(
        PracticeWord.profile_id == bindparam("profile_id"),
        PracticeWord.language == bindparam("language"),
        ~col(PracticeWord.mastered),
    )
    .order_by(col(PracticeWord.times_seen), col(PracticeWord.created_at), col(PracticeWord.folded_word))
)
_next_times_seen = col(PracticeWord.times_seen) + 1
_MARK_WORDS_SEEN = (
    update(PracticeWord)
    .where(col(PracticeWord.id).in_(bindparam("word_ids")))
    .values(times_seen=_next_times_seen, mastered=_next_times_seen >= MASTERY_STORY_COUNT)
    .execution_options(synchronize_session=False)
)


async def list_unmastered_words(
    session: AsyncSession, *, profile_id: UUID, language: Language
) -> Sequence[PracticeWord]:
    """Return the words least seen first, then oldest first."""
    words = await session.exec(
        _SELECT_UNMASTERED_WORDS, params={"profile_id": profile_id, "language": language}
    )
    return words.all()


def contains_profile_name(word: PracticeWord, profile: Profile) -> bool:
    """Whether word holds the child's or the hero's name, which the model provider must never receive."""
    return contains_phrase(word.word, profile.name) or contains_phrase(word.word, profile.hero_name)


async def mark_words_seen(session: AsyncSession, word_ids: Collection[UUID]) -> None:
    """Count one more story for each word. The caller does this once per story, and reloads the words."""
    await session.exec(_MARK_WORDS_SEEN, params={"word_ids": word_ids})
