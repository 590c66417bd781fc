"""What an entry point hands to routers, services and jobs."""

import asyncio
from collections.abc import Awaitable, Callable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import Annotated

from fastapi import Depends
from starlette.requests import HTTPConnection

from storytrail.core.database import Database
from storytrail.core.settings import Settings
from storytrail.generation.generator import NodeGenerator
from storytrail.runtime.account_protocols import FileStorage, Mailer, PurchaseVerifier
from storytrail.runtime.protocols import Clock, EventBus, JobQueue


@dataclass(frozen=True, kw_only=True)
class Adapters:
    clock: Clock
    generator: NodeGenerator
    job_queue: JobQueue
    event_bus: EventBus
    mailer: Mailer
    generate_sign_in_code: Callable[[], str]
    purchase_verifier: PurchaseVerifier
    file_storage: FileStorage
    # Awaited in order when the process shuts down.
    close_callbacks: Sequence[Callable[[], Awaitable[None]]] = ()


@dataclass(frozen=True)
class Context:
    settings: Settings
    adapters: Adapters
    database: Database

    @property
    def clock(self) -> Clock:
        return self.adapters.clock

    @cached_property
    def on_demand_semaphore(self) -> asyncio.Semaphore:
        """Bounds the provider calls that this process makes for waiting readers."""
        return asyncio.Semaphore(self.settings.max_on_demand_generations)

    async def close(self) -> None:
        for close_adapter in self.adapters.close_callbacks:
            await close_adapter()
        await self.database.close()


async def get_context(connection: HTTPConnection) -> Context:
    context: Context = connection.app.state.context
    return context


ContextDep = Annotated[Context, Depends(get_context)]
