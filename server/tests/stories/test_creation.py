import pytest

from tests.support.story_requests import (
    create_empty_story,
    get_error,
    get_json,
    post_node,
    post_story,
    read_story,
)


async def read_again(client, story_id):
    return await client.post(f"/stories/{story_id}/read-again")


def list_marks(node):
    return [choice["wasChosenBefore"] for choice in node["choices"]]


async def test_new_story_has_no_nodes(client, profile):
    story = get_json(await post_story(client, profile), 201)

    assert (story["status"], story["title"], story["nodes"]) == ("generating", None, [])


@pytest.mark.parametrize(
    "body", [{"theme": "volcano", "lengthNodes": 5}, {"theme": "city", "lengthNodes": 6}]
)
async def test_unknown_theme_or_length_is_refused(client, profile, body):
    response = await client.post(f"/profiles/{profile.id}/stories", json=body)

    assert get_error(response) == (422, "invalid_request")


async def test_expired_subscription_cannot_create_story(client, factory, account, profile):
    await factory.set_subscription(account, status="expired")

    assert get_error(await post_story(client, profile)) == (402, "subscription_required")


async def test_profile_beyond_plan_cannot_create_story(client, factory, clock, account, profile):
    clock.advance(minutes=1)
    second_profile = await factory.create_profile(account)
    await factory.set_subscription(account, plan="individual")

    assert get_error(await post_story(client, second_profile)) == (402, "profile_not_in_plan")


async def test_thirty_first_story_is_refused_until_the_first_is_a_day_old(client, factory, clock, profile):
    await factory.create_story(profile, node_count=0)
    clock.advance(hours=23)
    for _ in range(29):
        await factory.create_story(profile, node_count=0)

    error = get_json(await post_story(client, profile), 429)
    clock.advance(hours=1)

    assert (error["code"], error["retryAfterSeconds"]) == ("story_limit_reached", 3600)
    assert (await post_story(client, profile)).status_code == 201


async def test_story_count_includes_copies_but_not_empty_stories(client, profile):
    await create_empty_story(client, profile)
    await read_again(client, await read_story(client, profile, node_count=2))

    assert get_json(await client.get(f"/profiles/{profile.id}"))["storyCount"] == 2


async def test_read_again_copies_first_node_without_generating(client, generator, factory, profile):
    source = await factory.create_story(profile)

    story = get_json(await read_again(client, source.id), 201)

    [node] = story["nodes"]
    assert (story["sourceStoryId"], story["title"]) == (str(source.id), source.title)
    assert (node["text"], node["isCopy"]) == ("Maya walks on. This is page 1.", True)
    assert node["chosenChoiceId"] is None
    assert generator.node_requests == []


async def test_read_again_marks_choices_of_every_earlier_reading(client, profile):
    original_id = await read_story(client, profile, node_count=2)
    second_id = get_json(await read_again(client, original_id), 201)["id"]
    await post_node(client, second_id, 1, "c")

    third = get_json(await read_again(client, second_id), 201)

    assert list_marks(third["nodes"][0]) == [True, False, True]


async def test_read_again_marks_repeated_choice_on_later_node(client, profile):
    story = get_json(await read_again(client, await read_story(client, profile, node_count=3)), 201)

    assert list_marks(get_json(await post_node(client, story["id"], 1, "a"))) == [True, False, False]


async def test_read_again_keeps_the_premise(client, generator, profile):
    story = get_json(await read_again(client, await read_story(client, profile, node_count=2)), 201)
    original_request = generator.node_requests[-1]

    await post_node(client, story["id"], 1, "a")

    assert generator.node_requests[-2:] == [original_request, original_request]


async def test_reported_story_cannot_be_read_again(client, factory, profile):
    story = await factory.create_story(profile, reported_at=factory.now)

    assert get_error(await read_again(client, story.id)) == (409, "story_reported")


async def test_empty_story_cannot_be_read_again(client, profile):
    response = await read_again(client, await create_empty_story(client, profile))

    assert get_error(response) == (422, "invalid_request")


async def test_read_again_needs_entitlement(client, factory, account, profile):
    story = await factory.create_story(profile)
    await factory.set_subscription(account, status="expired")

    assert get_error(await read_again(client, story.id)) == (402, "subscription_required")
