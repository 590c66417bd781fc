import asyncio
from datetime import timedelta

import pytest

from storytrail.profiles.models import LevelChange


@pytest.fixture
def complete_story(client):
    async def complete_and_get_lexile(story, **body):
        await client.post(f"/stories/{story.id}/completion", json=body)
        return (await client.get(f"/profiles/{story.profile_id}")).json()["lexile"]

    return complete_and_get_lexile


@pytest.fixture
def create_read_story(factory, clock):
    async def create_story(profile, *, speeds=(), quiz_score=None, **fields):
        story = await factory.create_story(profile, **fields)
        for wpm in speeds:
            clock.advance(minutes=10)
            await factory.create_reading_session(story, wpm=wpm)
        if quiz_score is not None:
            await factory.create_quiz(story, score=quiz_score)
        return story

    return create_story


@pytest.mark.parametrize(("story_wpm", "expected_lexile"), [(100, 550), (99, 500), (69, 450)])
async def test_perfect_quiz_moves_the_level_by_the_median_of_the_last_five_sessions(
    complete_story, create_read_story, profile, story_wpm, expected_lexile
):
    await create_read_story(profile, speeds=[10, 10, 80, 90, 100, 110, 390])
    story = await create_read_story(profile, speeds=[story_wpm], quiz_score=3)

    assert await complete_story(story) == expected_lexile


async def test_level_change_keeps_its_figures(complete_story, create_read_story, factory, profile):
    await create_read_story(profile, speeds=[90])
    story = await create_read_story(profile, speeds=[100, 120], quiz_score=3)

    await complete_story(story)

    [change] = await factory.list_rows(LevelChange)
    assert (change.reason, change.quiz_score, change.story_wpm, change.median_wpm) == ("auto", 3, 110, 90)


async def test_median_ignores_other_languages(complete_story, create_read_story, profile):
    await create_read_story(profile, speeds=[300], language="de")
    story = await create_read_story(profile, speeds=[100], quiz_score=3)

    assert await complete_story(story) == 550


async def test_median_ignores_unmeasured_sessions(complete_story, create_read_story, factory, profile):
    await factory.create_reading_session(await factory.create_story(profile), wpm=900, is_measured=False)
    story = await create_read_story(profile, speeds=[100], quiz_score=3)

    assert await complete_story(story) == 550


async def test_late_completion_ignores_sessions_after_it(complete_story, create_read_story, clock, profile):
    story = await create_read_story(profile, speeds=[100], quiz_score=3)
    completed_at = clock.now()
    await create_read_story(profile, speeds=[300])

    assert await complete_story(story, completedAt=completed_at.isoformat()) == 550


async def test_concurrent_completions_change_the_level_once(complete_story, create_read_story, profile):
    story = await create_read_story(profile, quiz_score=3)

    assert await asyncio.gather(*(complete_story(story) for _ in range(4))) == [550] * 4


async def test_story_finished_before_a_manual_edit_keeps_the_level(
    client, complete_story, create_read_story, clock, profile
):
    story = await create_read_story(profile, quiz_score=3)
    clock.advance(hours=2)
    await client.patch(f"/profiles/{profile.id}", json={"lexile": 300})

    assert await complete_story(story, completedAt=(clock.now() - timedelta(hours=1)).isoformat()) == 300


async def test_level_stays_with_automatic_level_off(complete_story, create_read_story, factory, account):
    profile = await factory.create_profile(account, auto_level=False)

    assert await complete_story(await create_read_story(profile, quiz_score=3)) == 500


async def test_quiz_is_ignored_with_quizzes_off(complete_story, create_read_story, factory, account):
    profile = await factory.create_profile(account, quizzes_on=False)

    assert await complete_story(await create_read_story(profile, quiz_score=0)) == 500


async def test_clamped_level_records_no_change(complete_story, create_read_story, factory, account):
    profile = await factory.create_profile(account, lexile=1400)

    await complete_story(await create_read_story(profile, quiz_score=3))

    assert await factory.list_rows(LevelChange) == []


async def test_story_without_its_ending_is_refused(client, factory, profile):
    story = await factory.create_story(profile, node_count=4)

    assert (await client.post(f"/stories/{story.id}/completion")).json()["code"] == "story_not_finished"


async def test_story_is_completed_without_entitlement_or_quiz(client, factory, account, profile):
    story = await factory.create_story(profile)
    await factory.set_subscription(account, status="expired")

    await client.post(f"/stories/{story.id}/completion")

    assert (await client.get(f"/stories/{story.id}")).json()["status"] == "completed"
