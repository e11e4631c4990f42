"""Real servers on the test database, and their WebSockets."""

import asyncio
import json
import os
import subprocess
import sys
from contextlib import asynccontextmanager

import httpx
import uvicorn
from websockets.asyncio.client import connect

from dev.settings import SERVER_DIRECTORY
from kivam.main import UVICORN_OPTIONS
from tests.support.smtp import find_free_port

WAIT_TIMEOUT_SECONDS = 60
POLL_INTERVAL_SECONDS = 0.02


async def wait_until(get_value):
    """Return the first truthy result of the coroutine function `get_value`."""
    async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
        while not (value := await get_value()):  # noqa: ASYNC110
            await asyncio.sleep(POLL_INTERVAL_SECONDS)
    return value


async def check_health(server_api):
    try:
        return (await server_api.get("/health")).is_success
    except httpx.TransportError:
        return False


def create_server_api(port):
    return httpx.AsyncClient(base_url=f"http://127.0.0.1:{port}", timeout=WAIT_TIMEOUT_SECONDS, trust_env=False)


@asynccontextmanager
async def run_server_task(app):
    """Serve `app` with its lifespan in this event loop, and yield an HTTP client for it."""
    port = find_free_port()
    server = uvicorn.Server(uvicorn.Config(app, port=port, **UVICORN_OPTIONS))
    task = asyncio.create_task(server.serve())
    try:
        async with create_server_api(port) as server_api:
            await wait_until(lambda: check_health(server_api))
            yield server_api
    finally:
        server.should_exit = True
        await task


@asynccontextmanager
async def run_server_process(settings, now):
    """Yield an HTTP client for a dev server process whose clock starts at `now`. It is killed on exit."""
    port = find_free_port()
    environment = {
        "DATABASE_URL": settings.database_url,
        "PORT": str(port),
        "SEED": "false",
        "CLOCK_START": now.isoformat(),
    }
    process = await asyncio.create_subprocess_exec(
        sys.executable, "-m", "dev", cwd=SERVER_DIRECTORY, env=os.environ | environment, stdout=subprocess.DEVNULL
    )
    try:
        async with create_server_api(port) as server_api:
            await wait_until(lambda: check_health(server_api))
            yield server_api
    finally:
        process.kill()
        await process.wait()


def connect_socket(server_api):
    return connect(str(server_api.base_url.copy_with(scheme="ws", path="/ws")), proxy=None)


async def receive_message(socket):
    return json.loads(await asyncio.wait_for(socket.recv(), WAIT_TIMEOUT_SECONDS))


async def wait_for_close_code(socket):
    await asyncio.wait_for(socket.wait_closed(), WAIT_TIMEOUT_SECONDS)
    return socket.close_code


def build_handshake(user_api):
    return json.dumps({"token": user_api.headers["Authorization"].removeprefix("Bearer ")})


@asynccontextmanager
async def open_socket(server_api, user_api):
    """Yield a socket that is authenticated as the session of `user_api`."""
    async with connect_socket(server_api) as socket:
        await socket.send(build_handshake(user_api))
        assert await receive_message(socket) == {"type": "ready"}
        yield socket
