import asyncio
from contextlib import AsyncExitStack

import pytest

from kivam.core.database import Database
from tests.support.sql import terminate_connections

APPLICATION_NAME = "kivam_fault_test"


@pytest.fixture
async def server_database(app, settings, replace_adapters):
    """Give the app its own pool of two connections, which the test can tell from those of the fixtures."""
    separator = "&" if "?" in settings.database_url else "?"
    settings.database_url += f"{separator}application_name={APPLICATION_NAME}"
    database = Database(settings.model_copy(update={"database_pool_size": 2, "database_pool_timeout_seconds": 2}))
    replace_adapters(database=database)
    yield database
    await database.engine.dispose()


async def test_request_without_a_free_connection_gets_503_with_retry_after(api, server_database):
    async with AsyncExitStack() as connections:
        for _ in range(2):
            await connections.enter_async_context(server_database.engine.connect())

        response = await api.get("/health")

    assert (response.status_code, response.headers["Retry-After"]) == (503, "2")


async def test_requests_get_503_and_then_recover_after_termination(api, server_database, database):
    await asyncio.gather(api.get("/health"), api.get("/health"))

    await terminate_connections(database, f"application_name = '{APPLICATION_NAME}'")

    assert [(await api.get("/health")).status_code for _ in range(3)] == [503, 200, 200]
