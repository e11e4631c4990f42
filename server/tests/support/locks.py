import asyncio

from sqlalchemy import text

BLOCKED_STATEMENT = text("SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))")


async def start_blocked_request(session, request):
    """Return the task of `request` once it waits for a lock of `session`."""
    task = asyncio.create_task(request)
    while (await session.exec(BLOCKED_STATEMENT)).first() is None:
        assert not task.done(), f"request finished without waiting for a lock: {task.result()}"
    return task
