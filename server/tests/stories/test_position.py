from datetime import timedelta

import pytest

from tests.support.story_requests import get_error, get_story, post_node, put_position


@pytest.fixture
async def story(factory, clock, profile):
    story = await factory.create_story(profile, node_count=4)
    clock.advance(hours=1)
    return story


async def get_position(client, story):
    return (await get_story(client, story.id))["currentNodeIndex"]


async def test_latest_reading_time_wins_in_any_order_of_arrival(client, clock, story):
    await put_position(client, story.id, 1, clock.now())
    await put_position(client, story.id, 3, clock.now() - timedelta(minutes=5))

    assert await get_position(client, story) == 1


async def test_device_clock_in_the_future_does_not_freeze_the_position(client, clock, story):
    await put_position(client, story.id, 1, clock.now() + timedelta(days=365))
    clock.advance(seconds=1)
    await put_position(client, story.id, 2, clock.now())

    assert await get_position(client, story) == 2


async def test_new_node_becomes_the_position(client, story):
    await post_node(client, story.id, 4, "a")

    assert await get_position(client, story) == 4


async def test_position_on_a_missing_node_is_refused(client, clock, story):
    assert get_error(await put_position(client, story.id, 4, clock.now())) == (422, "invalid_request")


@pytest.mark.parametrize(("node_index", "expected_count"), [(3, 2), (2, 0)])
async def test_only_a_position_on_the_last_node_starts_drafts(
    client, context, clock, generator, job_queue, story, node_index, expected_count
):
    await put_position(client, story.id, node_index, clock.now())
    await job_queue.run_pending(context)

    assert len(generator.node_requests) == expected_count
