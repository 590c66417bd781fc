from datetime import UTC, datetime, timedelta

import pytest


@pytest.fixture
def get_progress(client, profile):
    async def get_body(**params):
        return (await client.get(f"/profiles/{profile.id}/progress", params=params)).json()

    return get_body


@pytest.fixture
async def story(factory, profile):
    return await factory.create_story(profile)


async def test_new_profile_has_empty_progress(get_progress):
    assert await get_progress() == {
        "lexile": 500,
        "isLevelCapped": False,
        "levelChanges": [],
        "wpmPoints": [],
        "totalMinutes": 0,
        "listeningMinutes": 0,
        "longestSessionSeconds": 0,
        "storiesCompleted": 0,
        "quizAveragePercent": None,
        "wordCount": 0,
        "masteredWordCount": 0,
        "week": {"minutes": 0, "storiesCompleted": 0, "wpm": None, "lexileChange": 0},
    }


async def test_listening_counts_toward_minutes_and_stamina(get_progress, factory, story):
    await factory.create_reading_session(story, active_seconds=120)
    await factory.create_reading_session(
        story, active_seconds=300, listened_word_count=500, is_measured=False
    )

    progress = await get_progress()

    assert (progress["totalMinutes"], progress["listeningMinutes"], progress["longestSessionSeconds"]) == (
        7,
        5,
        300,
    )


async def test_chart_weights_a_days_measured_sessions_by_time(get_progress, factory, story):
    await factory.create_reading_session(story, wpm=60, active_seconds=180)
    await factory.create_reading_session(story, wpm=100, active_seconds=60)
    await factory.create_reading_session(story, wpm=900, is_measured=False)

    assert (await get_progress())["wpmPoints"] == [{"date": "2027-01-10", "wpm": 70}]


async def test_chart_days_follow_the_time_zone(get_progress, factory, story):
    await factory.create_reading_session(story, ended_at=datetime(2027, 1, 10, 3, tzinfo=UTC))

    assert (await get_progress(timeZone="America/Los_Angeles"))["wpmPoints"][0]["date"] == "2027-01-09"


async def test_chart_keeps_the_latest_thirty_days_oldest_first(get_progress, factory, clock, story):
    for days_ago in range(32):
        await factory.create_reading_session(
            story, wpm=100 - days_ago, ended_at=clock.now() - timedelta(days=days_ago)
        )

    assert [point["wpm"] for point in (await get_progress())["wpmPoints"]] == list(range(71, 101))


@pytest.mark.parametrize(("time_zone", "expected_minutes"), [("UTC", 0), ("Asia/Tokyo", 1)])
async def test_week_starts_at_local_midnight(get_progress, factory, story, time_zone, expected_minutes):
    await factory.create_reading_session(story, ended_at=datetime(2027, 1, 3, 20, tzinfo=UTC))

    assert (await get_progress(timeZone=time_zone))["week"]["minutes"] == expected_minutes


async def test_unknown_time_zone_is_refused(get_progress):
    assert (await get_progress(timeZone="Mars/Olympus"))["code"] == "invalid_request"


async def test_quiz_average_skips_stories_without_a_quiz(get_progress, factory, clock, profile):
    for quiz_score in (3, 2, None):
        await factory.create_story(
            profile, status="completed", completed_at=clock.now(), quiz_score=quiz_score
        )

    assert (await get_progress())["quizAveragePercent"] == 83


async def test_level_is_capped_100_above_the_confirmed_level_without_quizzes(get_progress, factory, profile):
    await factory.save(profile.sqlmodel_update({"lexile": 600, "quizzes_on": False}))

    assert (await get_progress())["isLevelCapped"] is True


async def test_history_pages_hold_every_change_newest_first(client, profile):
    levels = list(range(100, 1201, 50))
    for lexile in levels:
        await client.patch(f"/profiles/{profile.id}", json={"lexile": lexile})
    path = f"/profiles/{profile.id}/level-changes"

    first = (await client.get(path)).json()
    second = (await client.get(path, params={"cursor": first["nextCursor"]})).json()

    assert [change["to"] for change in first["items"] + second["items"]] == levels[::-1]
    assert second["nextCursor"] is None
