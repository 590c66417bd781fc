"""Finds practice words in a new node and counts each once per story."""

from collections.abc import Sequence

from sqlalchemy import Uuid, bindparam, insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from storytrail.leveling.matching import contains_phrase, find_phrase_spans, to_utf16_offset
from storytrail.practice_words.models import PracticeWord
from storytrail.practice_words.selection import mark_words_seen
from storytrail.stories.models import StoryPracticeWord
from storytrail.stories.schemas import PracticeWordSpan
from storytrail.stories.state import StoryState, list_story_words

_LINK_WORDS = (
    insert(StoryPracticeWord)
    .from_select(
        ["story_id", "practice_word_id"],
        select(bindparam("linked_story_id", type_=Uuid), PracticeWord.id).where(
            col(PracticeWord.id).in_(bindparam("word_ids"))
        ),
    )
    # The parameters are the statement's own, not rows for the ORM to insert.
    .execution_options(dml_strategy="raw")
)


async def record_seen_words(session: AsyncSession, state: StoryState, text: str) -> Sequence[PracticeWord]:
    """Count the words that `text` brings into the story, and return all of the story's words."""
    word_ids = [word.id for word in state.new_words if contains_phrase(text, word.word)]
    if not word_ids:
        return state.story_words
    # The update locks the words, and the insert skips any that was deleted before it.
    await mark_words_seen(session, word_ids)
    await session.exec(_LINK_WORDS, params={"linked_story_id": state.story.id, "word_ids": word_ids})
    return await list_story_words(session, state.story.id)


def find_word_spans(text: str, words: Sequence[PracticeWord]) -> list[PracticeWordSpan]:
    """Return the words' spans in text order. Of overlapping spans, the first and longest is kept."""
    candidates = [
        PracticeWordSpan(word_id=word.id, start=to_utf16_offset(text, start), end=to_utf16_offset(text, end))
        for word in words
        for start, end in find_phrase_spans(text, word.word)
    ]
    spans: list[PracticeWordSpan] = []
    for span in sorted(candidates, key=lambda span: (span.start, -span.end)):
        if not spans or span.start >= spans[-1].end:
            spans.append(span)
    return spans
