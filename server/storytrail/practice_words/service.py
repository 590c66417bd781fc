from collections.abc import Sequence
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.core.errors import ApiError, BlockedTextError, NotFoundError
from storytrail.generation.blocklist import find_blocked_terms
from storytrail.leveling.matching import fold_text
from storytrail.practice_words.errors import (
    DuplicateWordError,
    InvalidWordError,
    WordLimitReachedError,
    WordTooLongError,
)
from storytrail.practice_words.models import PracticeWord
from storytrail.profiles.access import get_owned_profile
from storytrail.profiles.models import Profile
from storytrail.runtime.context import Context
from storytrail.runtime.protocols import Event, EventType

MAX_WORD_LENGTH = 30
MAX_WORDS_PER_PROFILE = 50


async def list_words(context: Context, *, account_id: UUID, profile_id: UUID) -> Sequence[PracticeWord]:
    """Return the words in every language: unmastered first, then newest first."""
    async with context.database.read() as session:
        await get_owned_profile(session, account_id=account_id, profile_id=profile_id)
        words = await session.exec(
            select(PracticeWord)
            .where(PracticeWord.profile_id == profile_id)
            .order_by(
                col(PracticeWord.mastered), col(PracticeWord.created_at).desc(), col(PracticeWord.folded_word)
            )
        )
        return words.all()


async def add_words(
    context: Context, *, account_id: UUID, profile_id: UUID, texts: Sequence[str]
) -> tuple[list[PracticeWord], list[tuple[str, ApiError]]]:
    """Add each valid text. Return the added words, and the other texts with their errors."""
    added: list[PracticeWord] = []
    rejected: list[tuple[str, ApiError]] = []
    async with context.database.begin() as session:
        # The lock makes concurrent requests check the limit one after another.
        profile = await get_owned_profile(
            session, account_id=account_id, profile_id=profile_id, for_update=True
        )
        stored = (await session.exec(select(PracticeWord).where(PracticeWord.profile_id == profile_id))).all()
        for text in texts:
            word = PracticeWord(
                profile_id=profile_id,
                word=text,
                folded_word=fold_text(text),
                language=profile.language,
                created_at=context.clock.now(),
            )
            try:
                _validate_word(word, [*stored, *added])
            except ApiError as error:
                rejected.append((text, error))
            else:
                added.append(word)
        session.add_all(added)

    for word in added:
        await enqueue_definition(context, word.id)
    if added:
        await publish_words_change(context, account_id=account_id, profile_id=profile_id)
    return added, rejected


async def add_word(context: Context, *, account_id: UUID, profile_id: UUID, text: str) -> PracticeWord:
    added, rejected = await add_words(context, account_id=account_id, profile_id=profile_id, texts=[text])
    if rejected:
        _text, error = rejected[0]
        raise error
    return added[0]


async def update_definition(
    context: Context, *, account_id: UUID, word_id: UUID, definition: str | None
) -> PracticeWord:
    async with context.database.begin() as session:
        word = await _lock_owned_word(session, account_id=account_id, word_id=word_id)
        if definition and find_blocked_terms(definition, word.language):
            raise BlockedTextError("definition contains a blocked term")
        word.definition = definition or None
        word.definition_attempt_count = 0
    if word.definition is None:
        await enqueue_definition(context, word.id)
    await publish_words_change(context, account_id=account_id, profile_id=word.profile_id)
    return word


async def delete_word(context: Context, *, account_id: UUID, word_id: UUID) -> None:
    async with context.database.begin() as session:
        word = await _lock_owned_word(session, account_id=account_id, word_id=word_id)
        await session.delete(word)
    await publish_words_change(context, account_id=account_id, profile_id=word.profile_id)


async def enqueue_definition(context: Context, word_id: UUID) -> None:
    await context.adapters.job_queue.enqueue("write_definition", word_id=str(word_id))


async def publish_words_change(context: Context, *, account_id: UUID, profile_id: UUID) -> None:
    await context.adapters.event_bus.publish(account_id, Event(EventType.WORDS_CHANGED, profile_id))


def _validate_word(word: PracticeWord, other_words: Sequence[PracticeWord]) -> None:
    if not word.word.replace(" ", "").replace("-", "").isalpha():
        raise InvalidWordError("word must have a letter, and only letters, spaces and hyphens")
    if len(word.word) > MAX_WORD_LENGTH:
        raise WordTooLongError(f"word must have at most {MAX_WORD_LENGTH} characters, got {len(word.word)}")
    if find_blocked_terms(word.word, word.language):
        raise BlockedTextError("word contains a blocked term")
    if any((other.language, other.folded_word) == (word.language, word.folded_word) for other in other_words):
        raise DuplicateWordError("word is already on the list")
    if len(other_words) >= MAX_WORDS_PER_PROFILE:
        raise WordLimitReachedError(f"a profile has at most {MAX_WORDS_PER_PROFILE} words")


async def _lock_owned_word(session: AsyncSession, *, account_id: UUID, word_id: UUID) -> PracticeWord:
    words = await session.exec(
        select(PracticeWord)
        .join(Profile)
        .where(PracticeWord.id == word_id, Profile.account_id == account_id)
        .with_for_update(of=PracticeWord)
    )
    word = words.first()
    if word is None:
        raise NotFoundError(f"word {word_id} does not exist")
    return word
