from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col

from storytrail.core.errors import ApiError, NotFoundError
from storytrail.profiles.access import get_owned_profile
from storytrail.reading_sessions.models import ReadingSession
from storytrail.reading_sessions.schemas import ReadingSessionSave
from storytrail.runtime.context import Context
from storytrail.stories.access import get_owned_story

MIN_ACTIVE_SECONDS = 30
MAX_MEASURED_WPM = 400


class SessionTooShortError(ApiError):
    status_code = 422
    code = "session_too_short"


def calculate_wpm(words_read: int, active_seconds: int) -> float:
    return 60 * words_read / active_seconds


async def save_reading_session(
    context: Context, *, account_id: UUID, session_id: UUID, fields: ReadingSessionSave
) -> ReadingSession:
    """Insert the session, or replace the one that has session_id."""
    if fields.active_seconds < MIN_ACTIVE_SECONDS:
        raise SessionTooShortError(
            f"activeSeconds must be at least {MIN_ACTIVE_SECONDS}, got {fields.active_seconds}"
        )
    wpm = calculate_wpm(fields.words_read, fields.active_seconds)
    # A device's clock can be ahead, or can change during a session.
    ended_at = min(fields.ended_at, context.clock.now())

    async with context.database.begin() as session:
        profile_id = (
            await get_owned_story(session, account_id=account_id, story_id=fields.story_id)
        ).profile_id
        # The lock keeps the profile from being deleted before the insert.
        await get_owned_profile(session, account_id=account_id, profile_id=profile_id, for_update=True)
        record = ReadingSession(
            id=session_id,
            profile_id=profile_id,
            story_id=fields.story_id,
            started_at=min(fields.started_at, ended_at),
            ended_at=ended_at,
            words_read=fields.words_read,
            listened_word_count=fields.listened_word_count,
            active_seconds=fields.active_seconds,
            wpm=wpm,
            is_measured=wpm <= MAX_MEASURED_WPM and 2 * fields.listened_word_count < fields.words_read,
        )
        values = record.model_dump()
        saved_id = await session.scalar(
            insert(ReadingSession)
            .values(values)
            .on_conflict_do_update(
                index_elements=["id"], set_=values, where=col(ReadingSession.story_id) == fields.story_id
            )
            .returning(col(ReadingSession.id))
        )
    if saved_id is None:
        raise NotFoundError(f"reading session {session_id} does not exist for story {fields.story_id}")
    return record
