import asyncio
from uuid import uuid4

import pytest

from storytrail.reading_sessions.models import ReadingSession
from tests.support.sql_statements import wait_for_lock_contention


@pytest.fixture
async def put_session(client, factory, profile):
    story = await factory.create_story(profile)
    defaults = {
        "storyId": str(story.id),
        "startedAt": "2027-01-10T11:00:00Z",
        "endedAt": "2027-01-10T11:02:00Z",
        "wordsRead": 150,
        "activeSeconds": 120,
        "listenedWordCount": 0,
    }
    return lambda session_id=None, **fields: client.put(
        f"/reading-sessions/{session_id or uuid4()}", json=defaults | fields
    )


async def test_wpm_is_words_per_active_minute(put_session):
    assert (await put_session()).json()["wpm"] == 75


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"wordsRead": 800}, True),
        ({"wordsRead": 802}, False),
        ({"listenedWordCount": 74}, True),
        ({"listenedWordCount": 75}, False),
        ({"wordsRead": 0}, False),
    ],
)
async def test_session_is_measured_unless_skipped_or_heard(put_session, fields, expected):
    assert (await put_session(**fields)).json()["isMeasured"] is expected


async def test_session_under_thirty_seconds_is_refused(put_session):
    assert (await put_session(activeSeconds=29)).json()["code"] == "session_too_short"


async def test_repeated_request_stores_one_session(put_session, factory):
    session_id = uuid4()

    await put_session(session_id)
    await put_session(session_id)

    assert len(await factory.list_rows(ReadingSession)) == 1


async def test_end_time_in_the_future_is_stored_as_now(put_session, factory, clock):
    await put_session(startedAt="2031-01-01T10:00:00Z", endedAt="2031-01-01T10:02:00Z")

    [record] = await factory.list_rows(ReadingSession)
    assert record.ended_at == clock.now()


async def test_session_of_another_account_cannot_be_replaced(put_session, factory):
    other_profile = await factory.create_profile(await factory.create_account())
    other_session = await factory.create_reading_session(await factory.create_story(other_profile))

    assert (await put_session(other_session.id)).status_code == 404


async def test_session_of_a_profile_that_is_being_deleted_is_not_found(put_session, context, profile):
    async with context.database.begin() as session:
        await session.delete(profile)
        await session.flush()
        request = asyncio.create_task(put_session())
        await wait_for_lock_contention(context.database)

    assert (await request).status_code == 404
