from contextlib import asynccontextmanager
from urllib.parse import urlsplit

import pytest
from websockets import ConnectionClosed

from storytrail.live_updates import router
from storytrail.runtime.protocols import Event, EventType
from tests.support.event_sockets import connect_socket, open_authenticated_socket, receive_json
from tests.support.loopback import serve_on_loopback
from tests.support.processes import wait_until


@pytest.fixture(scope="module")
async def listening_port(api):
    async with serve_on_loopback(api) as base_url:
        yield urlsplit(base_url).port


@pytest.fixture
def port(app, listening_port):
    return listening_port


async def receive_close_code(websocket):
    with pytest.raises(ConnectionClosed) as error:
        await receive_json(websocket)
    return error.value.rcvd.code


async def test_socket_receives_only_the_events_of_its_account(
    port, client, factory, event_bus, account, profile
):
    other_account = await factory.create_account()
    async with open_authenticated_socket(port, client.headers) as websocket:
        await event_bus.publish(other_account.id, Event(EventType.EXPORT_CHANGED))
        await event_bus.publish(account.id, Event(EventType.WORDS_CHANGED, profile.id))
        await event_bus.publish(account.id, Event(EventType.ENTITLEMENT_CHANGED))

        assert await receive_json(websocket) == {"type": "words_changed", "id": str(profile.id)}
        assert await receive_json(websocket) == {"type": "entitlement_changed", "id": None}


@pytest.mark.parametrize("message", ['{"token": "x"}', '{"token": "\\ud800"}', '{"token": 1}', "[", b"\xff"])
async def test_invalid_first_message_closes_with_4401(port, message):
    async with connect_socket(port) as websocket:
        await websocket.send(message)

        assert await receive_close_code(websocket) == 4401


async def test_socket_without_a_token_is_closed_after_the_timeout(port, monkeypatch):
    monkeypatch.setattr(router, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    async with connect_socket(port) as websocket:
        assert await receive_close_code(websocket) == 1008


async def test_revoked_token_receives_no_further_event(port, client, event_bus, account):
    async with open_authenticated_socket(port, client.headers) as websocket:
        await client.post("/auth/sign-out")
        await event_bus.publish(account.id, Event(EventType.ENTITLEMENT_CHANGED))

        assert await receive_close_code(websocket) == 4401


async def test_lost_events_close_the_socket_so_that_the_app_refetches(port, client, event_bus, monkeypatch):
    @asynccontextmanager
    async def subscribe(_account_id):
        async def iterate_events():
            yield Event(EventType.ENTITLEMENT_CHANGED)

        yield iterate_events()

    monkeypatch.setattr(event_bus, "subscribe", subscribe)

    async with open_authenticated_socket(port, client.headers) as websocket:
        await receive_json(websocket)

        assert await receive_close_code(websocket) == 1012


async def test_disconnect_ends_the_subscription(port, client, event_bus, account):
    async def has_no_subscriber():
        return event_bus.count_subscribers(account.id) == 0

    async with open_authenticated_socket(port, client.headers):
        assert event_bus.count_subscribers(account.id) == 1

    await wait_until(has_no_subscriber)
