import asyncio
from uuid import UUID

import pytest

from storytrail.runtime.protocols import Event, EventType
from storytrail.usage_events.models import UsageEvent
from tests.support.story_requests import (
    create_empty_story,
    get_error,
    get_json,
    get_path,
    get_story,
    post_node,
    read_story,
)


@pytest.fixture
async def story_id(client, job_queue, profile):
    """A story with one node and no queued job."""
    story_id = await read_story(client, profile)
    job_queue.pending.clear()
    return story_id


@pytest.fixture
async def failed_story_id(client, generator, story_id):
    generator.reject_next()
    await post_node(client, story_id, 1, "b")
    return story_id


@pytest.mark.parametrize(
    ("script_name", "expected_error"),
    [("reject_next", (502, "generation_failed")), ("fail_next", (503, "generator_unavailable"))],
)
async def test_two_failed_attempts_fail_the_story(client, generator, story_id, script_name, expected_error):
    getattr(generator, script_name)(2)

    response = await post_node(client, story_id, 1, "a")

    assert get_error(response) == expected_error
    assert (await get_story(client, story_id))["status"] == "failed"


async def test_one_rejected_attempt_is_retried(client, generator, story_id):
    generator.reject_next(1)

    assert get_json(await post_node(client, story_id, 1, "a"))["index"] == 1


async def test_failure_is_recorded_as_usage_event(factory, failed_story_id):
    assert len(await factory.list_rows(UsageEvent, UsageEvent.name == "story_failed")) == 1


async def test_reader_may_choose_differently_after_a_failure(client, failed_story_id):
    await post_node(client, failed_story_id, 1, "c")

    assert await get_path(client, failed_story_id) == ["c", None]
    assert (await get_story(client, failed_story_id))["status"] == "in_progress"


async def test_job_prepares_the_failed_node_and_announces_it(
    client, context, generator, job_queue, event_bus, account, failed_story_id
):
    await job_queue.run_pending(context)

    story = await get_story(client, failed_story_id)
    assert (story["status"], story["nodeCount"]) == ("in_progress", 1)
    assert event_bus.published == [(account.id, Event(EventType.STORY_READY, UUID(failed_story_id)))]
    generator.is_unavailable = True
    assert get_json(await post_node(client, failed_story_id, 1, "b"))["index"] == 1


async def test_job_prepares_a_failed_first_node(client, context, generator, job_queue, profile):
    story_id = await create_empty_story(client, profile)
    generator.fail_next()
    await post_node(client, story_id, 0)

    await job_queue.run_pending(context)

    generator.is_unavailable = True
    assert (await get_story(client, story_id))["status"] == "generating"
    assert get_json(await post_node(client, story_id, 0))["index"] == 0


async def test_job_stops_after_four_retries(
    client, context, generator, job_queue, event_bus, failed_story_id
):
    generator.is_unavailable = True
    generator.node_requests.clear()

    await job_queue.run_pending(context)

    assert len(generator.node_requests) == 4 * 2
    assert event_bus.published == []
    assert (await get_story(client, failed_story_id))["status"] == "failed"


async def test_job_does_nothing_after_the_reader_has_continued(
    client, context, generator, job_queue, event_bus, failed_story_id
):
    await post_node(client, failed_story_id, 1, "b")
    generator.node_requests.clear()

    await job_queue.run_next(context)

    assert (generator.node_requests, event_bus.published) == ([], [])


async def test_retry_is_queued_ahead_of_drafts(client, generator, job_queue, profile):
    story_id = await read_story(client, profile)
    generator.reject_next()

    await post_node(client, story_id, 1, "a")

    assert [name for name, _arguments in job_queue.pending] == ["retry_failed_story", "prepare_drafts"]


async def test_double_tap_on_a_hung_provider_times_out_and_later_adds_one_node(
    client, context, generator, job_queue, settings, story_id
):
    release = generator.block()
    settings.generation_timeout_seconds = 0.1

    responses = await asyncio.gather(*(post_node(client, story_id, 1, "a") for _ in range(2)))

    assert [get_error(response) for response in responses] == [(503, "generator_unavailable")] * 2
    assert await get_path(client, story_id) == [None]
    release.set()
    settings.generation_timeout_seconds = 27
    await job_queue.run_pending(context)
    await post_node(client, story_id, 1, "a")
    assert await get_path(client, story_id) == ["a", None]


async def test_request_beyond_the_concurrency_limit_does_not_reach_the_provider(
    client, generator, settings, profile
):
    settings.max_on_demand_generations = 1
    first_id, second_id = [await create_empty_story(client, profile) for _ in range(2)]
    release = generator.block()
    first_request = asyncio.create_task(post_node(client, first_id, 0))
    await generator.wait_for_calls(1)
    settings.generation_timeout_seconds = 0.1

    second_response = await post_node(client, second_id, 0)
    release.set()

    assert get_error(second_response) == (503, "generator_unavailable")
    assert (await first_request).status_code == 200
    assert len(generator.node_requests) == 1
