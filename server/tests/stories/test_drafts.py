import asyncio

import pytest

from storytrail.practice_words.models import PracticeWord
from storytrail.stories import drafts
from storytrail.stories.models import NodeDraft
from storytrail.stories.tasks import delete_expired_drafts, prepare_drafts
from tests.support.sql_statements import record_statements
from tests.support.story_requests import (
    create_empty_story,
    get_json,
    get_story,
    patch_profile,
    post_node,
    put_position,
    read_story,
)


@pytest.fixture
async def story_id(client, generator, profile):
    """A story with one node, whose draft job is queued."""
    story_id = await read_story(client, profile)
    generator.node_requests.clear()
    return story_id


@pytest.fixture
def reader_waiting(monkeypatch):
    """An event that is set once a request waits for a draft that another process has started."""
    event = asyncio.Event()
    is_draft_running = drafts._is_draft_running

    async def report_wait(*arguments):
        is_running = await is_draft_running(*arguments)
        event.set()
        return is_running

    monkeypatch.setattr(drafts, "_is_draft_running", report_wait)
    return event


async def test_each_choice_is_drafted_once_however_often_the_job_runs(client, context, generator, story_id):
    await asyncio.gather(prepare_drafts(context, story_id), prepare_drafts(context, story_id))
    await prepare_drafts(context, story_id)

    choices = (await get_story(client, story_id))["nodes"][0]["choices"]
    drafted_labels = [request.earlier_nodes[0].chosen_choice for request in generator.node_requests]
    assert sorted(drafted_labels) == sorted(choice["label"] for choice in choices)


async def test_choice_promotes_its_draft_and_deletes_the_others(
    client, context, factory, generator, story_id
):
    await prepare_drafts(context, story_id)
    generator.is_unavailable = True

    node = get_json(await post_node(client, story_id, 1, "b"))

    assert (await get_story(client, story_id))["nodes"][0]["choices"][1]["label"] in node["text"]
    assert await factory.list_rows(NodeDraft) == []


async def test_drafts_change_nothing_that_a_device_sees(client, context, factory, profile, story_id):
    word = await factory.create_word(profile, "lantern")
    story_before = await get_story(client, story_id)

    await prepare_drafts(context, story_id)

    assert await get_story(client, story_id) == story_before
    assert await factory.list_rows(PracticeWord) == [word]


async def test_queued_draft_is_not_awaited(client, generator, story_id):
    get_json(await post_node(client, story_id, 1, "a"))

    assert len(generator.node_requests) == 1


async def test_started_draft_is_awaited(client, context, generator, reader_waiting, story_id):
    release = generator.block()
    job = asyncio.create_task(prepare_drafts(context, story_id))
    await generator.wait_for_calls(1 + 3)
    request = asyncio.create_task(post_node(client, story_id, 1, "a"))
    await reader_waiting.wait()

    release.set()
    response, _ = await asyncio.gather(request, job)

    assert get_json(response)["index"] == 1
    assert len(generator.node_requests) == 3


async def test_slow_draft_is_awaited_for_a_bounded_time(
    client, context, clock, generator, reader_waiting, story_id
):
    release_job = generator.block()
    job = asyncio.create_task(prepare_drafts(context, story_id))
    await generator.wait_for_calls(1 + 3)
    generator.block().set()
    request = asyncio.create_task(post_node(client, story_id, 1, "a"))
    await reader_waiting.wait()

    clock.advance(seconds=12)
    response = await request
    release_job.set()
    await job

    assert get_json(response)["index"] == 1
    assert len(generator.node_requests) == 4


async def test_slow_draft_that_finishes_after_the_takeover_is_served(
    client, context, clock, generator, monkeypatch, story_id
):
    monkeypatch.setattr(drafts, "READY_POLL_INTERVAL_SECONDS", 0.01)
    release_job = generator.block()
    job = asyncio.create_task(prepare_drafts(context, story_id))
    await generator.wait_for_calls(1 + 3)
    clock.advance(seconds=12)
    generator.block()
    request = asyncio.create_task(post_node(client, story_id, 1, "a"))
    await generator.wait_for_calls(1 + 3 + 1)

    release_job.set()
    await job

    assert get_json(await asyncio.wait_for(request, 10))["index"] == 1


async def test_failed_draft_leaves_the_story_intact_and_is_generated_on_demand(
    client, context, generator, story_id
):
    generator.reject_next(3 * 2)
    await prepare_drafts(context, story_id)

    assert (await get_story(client, story_id))["status"] == "in_progress"
    assert get_json(await post_node(client, story_id, 1, "a"))["index"] == 1


async def test_level_change_outdates_a_draft(client, context, generator, profile, story_id):
    await prepare_drafts(context, story_id)
    await patch_profile(client, profile, lexile=900)

    await post_node(client, story_id, 1, "a")

    assert [request.lexile for request in generator.node_requests] == [500, 500, 500, 900]


async def test_new_practice_word_outdates_a_draft(client, context, factory, profile, story_id):
    await prepare_drafts(context, story_id)
    await factory.create_word(profile, "lantern")

    assert "lantern" in get_json(await post_node(client, story_id, 1, "a"))["text"]


async def test_definition_count_and_display_settings_do_not_outdate_a_draft(
    client, context, factory, generator, profile, story_id
):
    word = await factory.create_word(profile, "acorn")
    await factory.create_word(profile, "lantern")
    await prepare_drafts(context, story_id)
    word.definition, word.times_seen = "The seed of an oak.", 2
    await factory.save(word)
    await patch_profile(client, profile, name="May", font="dyslexic", ttsRate=0.8)

    await post_node(client, story_id, 1, "a")

    assert len(generator.node_requests) == 3


async def test_no_drafts_without_entitlement(context, factory, generator, account, story_id):
    await factory.set_subscription(account, status="expired")

    await prepare_drafts(context, story_id)

    assert generator.node_requests == []


async def test_no_drafts_for_a_reported_story(client, context, generator, story_id):
    await client.post(f"/stories/{story_id}/report")

    await prepare_drafts(context, story_id)

    assert generator.node_requests == []


@pytest.mark.parametrize(("age_hours", "expected_count"), [(47, 3), (49, 0)])
async def test_drafts_expire_after_two_days(context, clock, factory, story_id, age_hours, expected_count):
    await prepare_drafts(context, story_id)
    clock.advance(hours=age_hours)

    await delete_expired_drafts(context)

    assert len(await factory.list_rows(NodeDraft)) == expected_count


async def test_eight_pages_with_quiz_take_23_generations(
    client, context, clock, generator, job_queue, profile
):
    story_id = await create_empty_story(client, profile, length_nodes=8)
    for index in range(8):
        await post_node(client, story_id, index, "b" if index else None)
        await put_position(client, story_id, index, clock.now())
        await job_queue.run_pending(context)
    get_json(await client.post(f"/stories/{story_id}/quiz"))

    assert (len(generator.node_requests), len(generator.quiz_requests)) == (1 + 7 * 3, 1)


async def test_statement_count_of_a_drafted_choice_is_independent_of_story_length(client, context, profile):
    statement_counts = []
    for node_count in (1, 10):
        story_id = await read_story(client, profile, node_count=node_count, length_nodes=12)
        await prepare_drafts(context, story_id)
        with record_statements(context.database) as statements:
            await post_node(client, story_id, node_count, "a")
        statement_counts.append(len(statements))

    assert statement_counts == [14, 14]
