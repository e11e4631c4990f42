import asyncio

import pytest
import sqlalchemy.exc

from kivam.core.database import Database


@pytest.fixture
async def engine(settings):
    database = Database(settings.model_copy(update={"database_pool_size": 1, "database_pool_timeout_seconds": 1}))
    yield database.engine
    await database.engine.dispose()


async def test_new_caller_does_not_overtake_a_waiting_one(engine):
    served_callers = []

    async def use_connection(caller):
        async with engine.connect():
            served_callers.append(caller)

    connection = await engine.connect()
    waiting_task = asyncio.create_task(use_connection("waiting"))
    await asyncio.sleep(0)

    await connection.close()
    await use_connection("new")
    await waiting_task

    assert served_callers == ["waiting", "new"]


async def test_every_waiter_times_out_while_the_pool_is_exhausted(engine):
    async with engine.connect():
        results = await asyncio.gather(*(engine.connect().start() for _ in range(3)), return_exceptions=True)

    assert [type(result) for result in results] == [sqlalchemy.exc.TimeoutError] * 3
