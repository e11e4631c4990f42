from collections.abc import Awaitable, Callable
from dataclasses import dataclass

from kivam.core.context import AppContext


@dataclass(frozen=True)
class Job:
    """Work that every worker runs on an interval. `run` claims its rows, so that concurrent runs don't collide."""

    run: Callable[[AppContext], Awaitable[None]]
    interval_seconds: int
