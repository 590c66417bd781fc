"""The interfaces through which services use the clock, the job queue and the event bus."""

from collections.abc import AsyncIterator
from contextlib import AbstractAsyncContextManager
from dataclasses import dataclass
from datetime import datetime
from enum import StrEnum
from typing import Protocol
from uuid import UUID


class Clock(Protocol):
    def now(self) -> datetime:
        """Return the current time in UTC."""


class JobQueue(Protocol):
    async def enqueue(
        self, job_name: str, *, delay_seconds: float = 0, is_urgent: bool = False, **arguments: str
    ) -> None:
        """Queue a job whose arguments are ids. The job is dropped when the queue is unreachable.

        With `is_urgent`, the job starts before all other queued jobs and `delay_seconds` is ignored.
        """


class EventType(StrEnum):
    STORY_READY = "story_ready"
    WORDS_CHANGED = "words_changed"
    EXPORT_CHANGED = "export_changed"
    ENTITLEMENT_CHANGED = "entitlement_changed"
    PROFILE_CHANGED = "profile_changed"


@dataclass(frozen=True)
class Event:
    type: EventType
    id: UUID | None = None


class EventBus(Protocol):
    async def publish(self, account_id: UUID, event: Event) -> None:
        """Send an event to the account's devices. The event is dropped when the bus is unreachable."""

    def subscribe(self, account_id: UUID) -> AbstractAsyncContextManager[AsyncIterator[Event]]:
        """Receive the account's events until the block ends. The iterator stops if events were lost."""
