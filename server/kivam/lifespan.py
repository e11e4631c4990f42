"""What each worker runs beside its requests: the interval jobs, the event listener and the signalled jobs."""

import asyncio
import gc
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager

import structlog
from fastapi import FastAPI

from kivam.core.context import AppContext
from kivam.notifications.jobs import send_pending_pushes
from kivam.realtime.events import WorkQueue
from kivam.realtime.hub import EventHub
from kivam.realtime.listener import listen_for_events
from kivam.rooms.jobs import process_due_rooms
from kivam.scheduler import create_scheduler

logger = structlog.get_logger()


async def run_job_on_signal(
    context: AppContext, signal: asyncio.Event, run_job: Callable[[AppContext], Awaitable[None]]
) -> None:
    while await signal.wait():
        signal.clear()
        try:
            await run_job(context)
        except Exception:
            logger.exception("job_failed", job=run_job.__name__)


@asynccontextmanager
async def run_background_tasks(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    hub = app.state.event_hub = EventHub()
    tasks = [
        asyncio.create_task(listen_for_events(context.settings.database_url, hub)),
        asyncio.create_task(run_job_on_signal(context, hub.work_signals[WorkQueue.PUSHES], send_pending_pushes)),
        asyncio.create_task(run_job_on_signal(context, hub.work_signals[WorkQueue.ROOMS], process_due_rooms)),
    ]
    scheduler = create_scheduler(context)
    scheduler.start()
    # Each full collection would otherwise traverse the imported modules, and pause the worker for 100 ms or more.
    gc.freeze()
    yield
    scheduler.shutdown()
    for task in tasks:
        task.cancel()
    await asyncio.wait(tasks)
    await context.adapters.database.engine.dispose()
