from datetime import timedelta

import pytest

from tests.support.sql_statements import record_statements
from tests.support.story_requests import get_error, get_json, get_story, put_position, read_story


async def get_page(client, profile, **query):
    return get_json(await client.get(f"/profiles/{profile.id}/stories", params=query))


async def list_titles(client, profile, **query):
    """Follow the cursors to the last page."""
    page = await get_page(client, profile, **query)
    titles = [story["title"] for story in page["items"]]
    if page["nextCursor"] is None:
        return titles
    return titles + await list_titles(client, profile, **query | {"cursor": page["nextCursor"]})


async def test_new_profile_has_an_empty_library(client, profile):
    assert await get_page(client, profile) == {"items": [], "nextCursor": None}


@pytest.mark.parametrize("limit", [1, 3, 20])
async def test_unfinished_stories_precede_completed_ones(client, factory, profile, limit):
    earlier, later = factory.now - timedelta(days=1, microseconds=1), factory.now
    await factory.create_story(profile, title="completed earlier", completed_at=earlier, last_read_at=later)
    await factory.create_story(profile, title="read later", last_read_at=later)
    await factory.create_story(profile, title="completed later", completed_at=later, last_read_at=earlier)
    await factory.create_story(profile, title="read earlier", last_read_at=earlier, status="failed")

    titles = await list_titles(client, profile, limit=limit)

    assert titles == ["read later", "read earlier", "completed later", "completed earlier"]


async def test_paging_lists_stories_with_equal_timestamps_once(client, factory, profile):
    for title in "abcde":
        await factory.create_story(profile, title=title, node_count=1)

    assert sorted(await list_titles(client, profile, limit=2)) == list("abcde")


async def test_stories_of_a_sibling_are_not_listed(client, factory, account, profile):
    await factory.create_story(await factory.create_profile(account))

    assert await list_titles(client, profile) == []


async def test_reported_story_moves_to_the_reported_scope(client, factory, profile):
    story = await factory.create_story(profile)

    await client.post(f"/stories/{story.id}/report")

    assert await list_titles(client, profile) == []
    assert await list_titles(client, profile, scope="reported") == [story.title]


async def test_withdrawn_report_returns_the_story_to_the_library(client, factory, profile):
    story = await factory.create_story(profile, reported_at=factory.now)

    await client.delete(f"/stories/{story.id}/report")

    assert await list_titles(client, profile) == [story.title]


async def test_summary_agrees_with_the_story_and_shows_first_and_current_sprites(client, clock, profile):
    story_id = await read_story(client, profile, node_count=3)
    await put_position(client, story_id, 1, clock.now())

    [summary] = (await get_page(client, profile))["items"]

    story = await get_story(client, story_id)
    assert summary == {name: story[name] for name in summary}
    assert [summary["coverSpriteId"], summary["currentSpriteId"]] == [
        node["spriteId"] for node in story["nodes"][:2]
    ]


async def test_story_with_quiz_and_sessions_opens_without_entitlement(client, factory, account, profile):
    story = await factory.create_story(profile)
    await factory.create_quiz(story, score=2)
    await factory.create_reading_session(story, wpm=90)
    await factory.set_subscription(account, status="expired")

    detail = await get_story(client, story.id)

    assert (len(detail["nodes"]), detail["quiz"]["score"]) == (5, 2)
    assert [session["wordsRead"] for session in detail["sessions"]] == [90]


@pytest.mark.parametrize("query", [{"cursor": "x"}, {"cursor": f"1_{'9' * 18}_{'0' * 32}"}, {"limit": 0}])
async def test_invalid_paging_is_refused(client, profile, query):
    response = await client.get(f"/profiles/{profile.id}/stories", params=query)

    assert get_error(response) == (422, "invalid_request")


async def test_page_is_one_query_that_the_index_orders(client, context, factory, profile):
    await factory.create_story(profile)
    with record_statements(context.database) as statements:
        await get_page(client, profile)

    _authentication, (statement, parameters) = statements
    async with context.database.begin() as session:
        connection = await session.connection()
        # With so few rows, the planner would otherwise choose a sort even if it could avoid one.
        await connection.exec_driver_sql("SET LOCAL enable_sort = off")
        plan = "\n".join((await connection.exec_driver_sql(f"EXPLAIN {statement}", parameters)).scalars())
    assert "Index Scan Backward using ix_story_library_order" in plan
    assert "Sort" not in plan
