"""Stories stay complete and readable when a process or a service fails."""

import asyncio

import httpx
import psycopg
import pytest

from storytrail.adapters import redis_connection
from storytrail.stories.models import NodeDraft
from storytrail.stories.tasks import prepare_drafts
from tests.support.event_sockets import open_authenticated_socket, receive_json
from tests.support.processes import find_free_port, run_server_process, wait_for_port, wait_until
from tests.support.story_requests import get_error, get_json, get_path, post_node, put_position, read_story


async def wait_for_drafts(factory, status):
    async def has_three_drafts():
        return len(await factory.list_rows(NodeDraft, NodeDraft.status == status)) == 3

    await wait_until(has_three_drafts)


async def terminate_connections(database_url):
    """End every connection to the test's database, as a restart of PostgreSQL does."""
    statement = (
        "SELECT pg_terminate_backend(pid) FROM pg_stat_activity"
        " WHERE datname = current_database() AND pid <> pg_backend_pid()"
    )
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:

        async def has_no_other_connection():
            return (await connection.execute(statement)).rowcount == 0

        await wait_until(has_no_other_connection)


async def test_drafts_of_a_killed_worker_are_taken_over(client, context, settings, clock, factory, profile):
    story_id = await read_story(client, profile)
    with run_server_process(settings, "blocked-worker") as worker:
        await wait_for_drafts(factory, "started")
        worker.kill()

    clock.advance(seconds=30)
    await prepare_drafts(context, story_id)

    assert [draft.status for draft in await factory.list_rows(NodeDraft)] == ["ready"] * 3
    await post_node(client, story_id, 1, "b")
    assert await get_path(client, story_id) == ["b", None]


async def test_reading_continues_without_redis_and_drafts_resume_after_its_restart(
    client, clock, factory, generator, redis_server, start_worker, profile
):
    start_worker()
    story_id = await read_story(client, profile)
    await wait_for_drafts(factory, "ready")

    await redis_server.stop()
    for index in (1, 2):
        get_json(await post_node(client, story_id, index, "b"))
    await redis_server.start()
    await put_position(client, story_id, 2, clock.now())
    await wait_for_drafts(factory, "ready")

    generator.is_unavailable = True
    await post_node(client, story_id, 3, "c")
    assert await get_path(client, story_id) == ["b", "b", "c", None]


async def test_requests_do_not_wait_for_a_hung_redis(client, monkeypatch, redis_server, profile):
    monkeypatch.setattr(redis_connection, "TIMEOUT_SECONDS", 3600)
    redis_server.suspend()

    story_id = await read_story(client, profile, node_count=3)

    assert await get_path(client, story_id) == ["a", "a", None]
    redis_server.resume()


async def test_database_restart_during_generation_loses_no_node(
    client, clock, generator, database_url, profile
):
    story_id = await read_story(client, profile)
    release = generator.block()
    request = asyncio.create_task(post_node(client, story_id, 1, "b"))
    await generator.wait_for_calls(2)

    await terminate_connections(database_url)
    release.set()

    assert get_error(await request) == (503, "database_unavailable")
    assert await get_path(client, story_id) == [None]
    clock.advance(seconds=12)
    await post_node(client, story_id, 1, "b")
    assert await get_path(client, story_id) == ["b", None]


async def test_worker_continues_after_a_database_restart(
    client, factory, generator, database_url, start_worker, profile
):
    story_id = await read_story(client, profile)
    release = generator.block()
    start_worker()
    await generator.wait_for_calls(1 + 3)
    await terminate_connections(database_url)
    assert (await client.get("/ready")).status_code == 503

    release.set()
    await wait_for_drafts(factory, "ready")
    await post_node(client, story_id, 1, "b")
    await wait_for_drafts(factory, "ready")

    assert await get_path(client, story_id) == ["b", None]


@pytest.fixture
async def second_api_client(client, settings):
    port = find_free_port()
    with run_server_process(settings, "api", str(port)):
        await wait_for_port(port)
        async with httpx.AsyncClient(
            base_url=f"http://127.0.0.1:{port}", headers=client.headers, timeout=30, trust_env=False
        ) as second_client:
            yield second_client


async def test_two_api_processes_serve_one_story_and_share_events(
    client, second_api_client, generator, start_worker, profile
):
    story_id = await read_story(client, profile)

    responses = await asyncio.gather(
        post_node(client, story_id, 1, "a"), post_node(second_api_client, story_id, 1, "b")
    )
    assert sorted(response.status_code for response in responses) == [200, 409]
    first_choice_id = "a" if responses[0].is_success else "b"

    async with open_authenticated_socket(second_api_client.base_url.port, client.headers) as websocket:
        generator.fail_next()
        await post_node(client, story_id, 2, "c")
        start_worker()
        assert await receive_json(websocket) == {"type": "story_ready", "id": story_id}

    await post_node(second_api_client, story_id, 2, "c")
    assert await get_path(client, story_id) == [first_choice_id, "c", None]
