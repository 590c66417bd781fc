import asyncio
from uuid import uuid4

from redis.asyncio import Redis

from storytrail.adapters.redis_event_bus import CHANNEL
from storytrail.runtime.protocols import Event, EventType

ACCOUNT_ID = uuid4()
EVENT = Event(EventType.STORY_READY, uuid4())


async def receive_event(events):
    """Return the next event, or None if the subscription ends."""
    return await asyncio.wait_for(anext(events, None), 30)


async def test_all_subscribers_share_one_connection(redis_server, event_bus):
    async with (
        event_bus.subscribe(ACCOUNT_ID) as phone_events,
        event_bus.subscribe(ACCOUNT_ID) as tablet_events,
        event_bus.subscribe(uuid4()),
        Redis.from_url(redis_server.url) as redis,
    ):
        await event_bus.publish(ACCOUNT_ID, EVENT)

        assert [await receive_event(phone_events), await receive_event(tablet_events)] == [EVENT, EVENT]
        assert len(await redis.client_list("pubsub")) == 1


async def test_foreign_and_unknown_events_are_skipped(redis_server, event_bus):
    async with event_bus.subscribe(ACCOUNT_ID) as events, Redis.from_url(redis_server.url) as redis:
        await redis.publish(CHANNEL, "{}")
        await event_bus.publish(uuid4(), Event(EventType.EXPORT_CHANGED))
        await event_bus.publish(ACCOUNT_ID, EVENT)

        assert await receive_event(events) == EVENT


async def test_restart_ends_open_subscriptions_and_new_ones_receive_events(redis_server, event_bus):
    async with event_bus.subscribe(ACCOUNT_ID) as events:
        await event_bus.publish(ACCOUNT_ID, EVENT)
        await receive_event(events)
        await redis_server.stop()
        await redis_server.start()

        assert await receive_event(events) is None

    async with event_bus.subscribe(ACCOUNT_ID) as events:
        await event_bus.publish(ACCOUNT_ID, EVENT)

        assert await receive_event(events) == EVENT
