"""Which practice words a story uses, and how they become mastered."""

from collections.abc import Collection, Sequence
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.core.enums import Language
from storytrail.practice_words.models import PracticeWord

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


async def list_unmastered_words(
    session: AsyncSession, *, profile_id: UUID, language: Language
) -> Sequence[PracticeWord]:
    """Return the words least seen first, then oldest first."""
    words = await session.exec(
        _SELECT_UNMASTERED_WORDS, params={"profile_id": profile_id, "language": language}
    )
    return words.all()


async def mark_words_seen(session: AsyncSession, word_ids: Collection[UUID]) -> None:
    """Count one more story for each word. The caller does this once per story."""
    times_seen = col(PracticeWord.times_seen) + 1
    await session.exec(
        update(PracticeWord)
        .where(col(PracticeWord.id).in_(word_ids))
        .values(times_seen=times_seen, mastered=times_seen >= MASTERY_STORY_COUNT)
    )
