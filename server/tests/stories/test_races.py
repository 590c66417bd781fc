"""Changes that arrive while a provider call is in flight."""

import asyncio

import pytest

from storytrail.stories import nodes
from storytrail.stories.drafts import delete_drafts
from storytrail.stories.models import NodeDraft, StoryNode
from storytrail.stories.tasks import prepare_drafts
from tests.support.sql_statements import wait_for_lock_contention
from tests.support.story_requests import (
    get_error,
    get_json,
    get_path,
    get_story,
    patch_profile,
    post_node,
    read_story,
)


@pytest.fixture
async def story_id(client, profile):
    return await read_story(client, profile)


@pytest.fixture
def start_blocked(generator):
    """Return a function that runs a coroutine up to its provider calls, and returns one that finishes it."""

    async def start_blocked(coroutine, call_count=1):
        expected_count = len(generator.node_requests) + call_count
        release = generator.block()
        task = asyncio.create_task(coroutine)
        await generator.wait_for_calls(expected_count)
        generator.block().set()

        async def finish_task():
            release.set()
            return await task

        return finish_task

    return start_blocked


async def get_last_lexile(factory):
    [node] = await factory.list_rows(StoryNode, StoryNode.index == 1)
    return node.estimated_lexile


async def test_slower_of_two_different_choices_conflicts(client, start_blocked, story_id):
    finish_slow_request = await start_blocked(post_node(client, story_id, 1, "a"))

    get_json(await post_node(client, story_id, 1, "b"))

    assert get_error(await finish_slow_request()) == (409, "choice_conflict")
    assert await get_path(client, story_id) == ["b", None]


async def test_failure_of_the_losing_choice_does_not_fail_the_story(
    client, generator, start_blocked, story_id
):
    finish_slow_request = await start_blocked(post_node(client, story_id, 1, "a"))
    await post_node(client, story_id, 1, "b")
    generator.is_unavailable = True

    assert get_error(await finish_slow_request()) == (409, "choice_conflict")
    assert (await get_story(client, story_id))["status"] == "in_progress"


async def test_simultaneous_choices_of_ready_drafts_store_one(client, context, story_id):
    await prepare_drafts(context, story_id)

    responses = await asyncio.gather(*(post_node(client, story_id, 1, choice_id) for choice_id in "abc"))

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    winner = next(
        choice_id for choice_id, response in zip("abc", responses, strict=True) if response.is_success
    )
    assert await get_path(client, story_id) == [winner, None]


async def test_level_edited_during_drafts_applies(client, context, factory, start_blocked, profile, story_id):
    finish_job = await start_blocked(prepare_drafts(context, story_id), call_count=3)
    await patch_profile(client, profile, lexile=1000)
    await finish_job()

    await post_node(client, story_id, 1, "a")

    assert await get_last_lexile(factory) == pytest.approx(1000, abs=100)


async def test_level_edited_during_a_request_applies(client, factory, start_blocked, profile, story_id):
    finish_request = await start_blocked(post_node(client, story_id, 1, "a"))
    await patch_profile(client, profile, lexile=1000)

    await finish_request()

    assert await get_last_lexile(factory) == pytest.approx(1000, abs=100)


async def test_word_deleted_during_a_request_does_not_appear(
    client, factory, start_blocked, profile, story_id
):
    word = await factory.create_word(profile, "lantern")
    finish_request = await start_blocked(post_node(client, story_id, 1, "a"))
    await client.delete(f"/words/{word.id}")

    assert "lantern" not in get_json(await finish_request())["text"]


async def test_profile_deleted_during_drafts_leaves_no_rows(
    client, context, factory, start_blocked, profile, story_id
):
    finish_job = await start_blocked(prepare_drafts(context, story_id), call_count=3)
    await client.delete(f"/profiles/{profile.id}")

    await finish_job()
    await prepare_drafts(context, story_id)

    assert (await factory.list_rows(NodeDraft), await factory.list_rows(StoryNode)) == ([], [])


async def test_profile_deleted_during_a_request_is_not_found(client, start_blocked, profile, story_id):
    finish_request = await start_blocked(post_node(client, story_id, 1, "a"))
    await client.delete(f"/profiles/{profile.id}")

    assert get_error(await finish_request()) == (404, "not_found")


async def test_job_that_waits_for_a_promotion_neither_deadlocks_nor_drafts_the_decided_node(
    client, context, factory, generator, monkeypatch, story_id
):
    jobs = []

    async def start_job_and_delete_drafts(session, locked_story_id):
        jobs.append(asyncio.create_task(prepare_drafts(context, story_id)))
        await wait_for_lock_contention(context.database)
        await delete_drafts(session, locked_story_id)

    monkeypatch.setattr(nodes, "delete_drafts", start_job_and_delete_drafts)

    get_json(await post_node(client, story_id, 1, "a"))
    await jobs[0]

    assert await factory.list_rows(NodeDraft) == []
    assert len(generator.node_requests) == 2
