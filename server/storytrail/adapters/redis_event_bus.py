"""Delivers events between processes through one Redis channel, with one subscription per process."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress
from functools import partial
from uuid import UUID

import structlog
from pydantic import BaseModel, ValidationError
from redis.asyncio import Redis

from storytrail.adapters.redis_connection import (
    RECONNECT_DELAY_SECONDS,
    REDIS_ERRORS,
    BackgroundWriter,
    create_connection_pool,
    raise_if_cancelled,
)
from storytrail.runtime.protocols import Event

logger = structlog.get_logger()

CHANNEL = "storytrail:events"
CONNECT_WAIT_SECONDS = 0.5
PING_INTERVAL_SECONDS = 30

# None tells the subscriber that events were lost.
_EventQueue = asyncio.Queue[Event | None]


class _Message(BaseModel):
    account_id: UUID
    event: Event


class RedisEventBus:
    def __init__(self, redis_url: str) -> None:
        self._redis = Redis(connection_pool=create_connection_pool(redis_url))
        self._writer = BackgroundWriter()
        self._queues: dict[UUID, set[_EventQueue]] = {}
        self._listener: asyncio.Task[None] | None = None
        self._is_listening = asyncio.Event()

    async def publish(self, account_id: UUID, event: Event) -> None:
        message = _Message(account_id=account_id, event=event).model_dump_json()
        self._writer.submit(event.type, partial(self._redis.publish, CHANNEL, message))

    @asynccontextmanager
    async def subscribe(self, account_id: UUID) -> AsyncIterator[AsyncIterator[Event]]:
        if self._listener is None:
            self._listener = asyncio.create_task(self._listen())
        with suppress(TimeoutError):
            await asyncio.wait_for(self._is_listening.wait(), CONNECT_WAIT_SECONDS)

        queue = _EventQueue()
        self._queues.setdefault(account_id, set()).add(queue)
        try:
            yield _iterate_events(queue)
        finally:
            self._queues[account_id].remove(queue)
            if not self._queues[account_id]:
                del self._queues[account_id]

    async def close(self) -> None:
        if self._listener is not None:
            self._listener.cancel()
            await asyncio.wait([self._listener])
        await self._writer.flush()
        await self._redis.connection_pool.disconnect()

    async def _listen(self) -> None:
        while True:
            with suppress(*REDIS_ERRORS):
                await self._receive_messages()
            raise_if_cancelled()
            if self._is_listening.is_set():
                logger.warning("event_bus_disconnected")
                self._is_listening.clear()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _receive_messages(self) -> None:
        async with self._redis.pubsub() as subscription:
            await subscription.subscribe(CHANNEL)
            while True:
                raise_if_cancelled()
                message = await subscription.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None:
                    # Only a write reveals a connection whose peer has gone.
                    await subscription.ping()
                elif message["type"] == "subscribe":
                    self._end_subscriptions()
                    self._is_listening.set()
                elif message["type"] == "message":
                    self._dispatch_message(message["data"])

    def _end_subscriptions(self) -> None:
        """End the subscriptions that were open while this process was not listening."""
        for queues in self._queues.values():
            for queue in queues:
                queue.put_nowait(None)

    def _dispatch_message(self, data: bytes) -> None:
        try:
            message = _Message.model_validate_json(data)
        except ValidationError:
            # During a deployment, a newer process may publish a type that this one does not know.
            logger.warning("event_not_recognized")
            return
        for queue in self._queues.get(message.account_id, ()):
            queue.put_nowait(message.event)


async def _iterate_events(queue: _EventQueue) -> AsyncIterator[Event]:
    while event := await queue.get():
        yield event
