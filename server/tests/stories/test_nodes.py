import asyncio

import pytest

from tests.support.canned_text import CANNED_PREMISE
from tests.support.story_requests import (
    create_empty_story,
    get_error,
    get_json,
    get_path,
    get_story,
    patch_profile,
    post_node,
    read_story,
)


async def test_first_node_gives_the_story_its_title(client, profile):
    story_id = await create_empty_story(client, profile)

    node = get_json(await post_node(client, story_id, 0))

    story = await get_story(client, story_id)
    assert node["storyTitle"] is not None
    assert (story["title"], story["status"]) == (node["storyTitle"], "in_progress")


async def test_next_node_follows_the_choice_and_the_path_shows_it(client, profile):
    story_id = await read_story(client, profile, node_count=3)
    choice = (await get_story(client, story_id))["nodes"][2]["choices"][1]

    node = get_json(await post_node(client, story_id, 3, choice["id"]))

    assert choice["label"] in node["text"]
    assert await get_path(client, story_id) == ["a", "a", "b", None]


async def test_only_the_last_node_is_an_ending(client, profile):
    nodes = (await get_story(client, await read_story(client, profile, node_count=5)))["nodes"]

    assert [(node["isEnding"], len(node["choices"])) for node in nodes] == [(False, 3)] * 4 + [(True, 0)]


async def test_last_request_holds_the_premise_all_text_and_every_choice(client, generator, profile):
    story_id = await read_story(client, profile, node_count=12, length_nodes=12)

    request = generator.node_requests[-1]
    nodes = (await get_story(client, story_id))["nodes"][:11]
    assert (request.node_index, request.premise) == (11, CANNED_PREMISE)
    assert [(node.text, node.chosen_choice) for node in request.earlier_nodes] == [
        (node["text"], node["choices"][0]["label"]) for node in nodes
    ]


async def test_request_holds_the_profile_settings(client, generator, factory, account):
    profile = await factory.create_profile(
        account, hero_name="Andrea", hero_pronoun="he", language="es", values=["courage"], birth_year=2015
    )

    await read_story(client, profile)

    [request] = generator.node_requests
    assert (request.hero_name, request.hero_pronoun, request.language) == ("Andrea", "he", "es")
    assert (request.values, request.age_band, request.lexile) == (("courage",), "11_and_over", 500)


async def test_story_keeps_hero_and_language_but_takes_the_current_level(client, generator, profile):
    story_id = await read_story(client, profile)
    await patch_profile(client, profile, heroName="Zoë", language="fr", lexile=700)

    await post_node(client, story_id, 1, "a")

    request = generator.node_requests[-1]
    assert (request.hero_name, request.language, request.lexile) == ("Maya", "en-US", 700)


async def test_first_request_holds_the_five_latest_premises(client, generator, factory, clock, profile):
    for number in range(6):
        premise = {"goal": f"goal {number}", "companion": "a fox", "obstacle": "fog"}
        await factory.create_story(profile, node_count=1, premise=premise)
        clock.advance(minutes=1)

    await read_story(client, profile)

    goals = [premise.goal for premise in generator.node_requests[0].recent_premises]
    assert goals == ["goal 5", "goal 4", "goal 3", "goal 2", "goal 1"]


async def test_repeated_request_returns_the_same_node(client, generator, profile):
    story_id = await read_story(client, profile)

    first, second = [get_json(await post_node(client, story_id, 1, "b")) for _ in range(2)]

    assert first == second
    assert len(generator.node_requests) == 2


async def test_simultaneous_equal_requests_generate_once(client, generator, profile):
    story_id = await read_story(client, profile)

    responses = await asyncio.gather(*(post_node(client, story_id, 1, "b") for _ in range(3)))

    assert len({get_json(response)["id"] for response in responses}) == 1
    assert len(generator.node_requests) == 2


async def test_another_choice_for_a_decided_node_conflicts(client, profile):
    story_id = await read_story(client, profile, node_count=2)

    assert get_error(await post_node(client, story_id, 1, "b")) == (409, "choice_conflict")


@pytest.mark.parametrize(
    ("node_count", "index", "choice_id"),
    [(1, 2, "a"), (5, 5, "a"), (1, -1, None), (1, 1, None), (1, 1, "z"), (1, 1, "\x00"), (0, 0, "a")],
)
async def test_impossible_index_or_choice_is_refused(client, factory, profile, node_count, index, choice_id):
    story = await factory.create_story(profile, node_count=node_count)

    assert get_error(await post_node(client, story.id, index, choice_id)) == (422, "invalid_request")


async def test_missing_entitlement_refuses_a_node_without_failing_the_story(
    client, factory, account, profile
):
    story_id = await read_story(client, profile)
    await factory.set_subscription(account, status="expired")

    response = await post_node(client, story_id, 1, "a")

    assert get_error(response) == (402, "subscription_required")
    assert (await get_story(client, story_id))["status"] == "in_progress"


async def test_stored_node_is_returned_without_entitlement(client, factory, account, profile):
    story_id = await read_story(client, profile, node_count=2)
    await factory.set_subscription(account, status="expired")

    assert get_json(await post_node(client, story_id, 1, "a"))["index"] == 1


async def test_no_connection_is_held_during_generation(client, context, generator, profile):
    story_id = await create_empty_story(client, profile)
    release = generator.block()
    request = asyncio.create_task(post_node(client, story_id, 0))
    await generator.wait_for_calls(1)

    connection_count = context.database.engine.pool.checkedout()
    release.set()
    await request

    assert connection_count == 0
