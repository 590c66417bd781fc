"""How a package declares its background jobs."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from typing import Concatenate

from storytrail.runtime.context import Context


@dataclass(frozen=True)
class Job:
    """A coroutine function that takes the context and string ids. It is enqueued by its function name."""

    function: Callable[Concatenate[Context, ...], Awaitable[None]]
    # A job with an interval also runs on that schedule, without arguments. It must divide 60.
    interval_minutes: int | None = None

    @property
    def name(self) -> str:
        return self.function.__name__
