from dataclasses import replace

import httpx
import pytest
from fastapi import BackgroundTasks
from sqlalchemy import event

from dev.adapters import create_dev_adapters
from dev.database import (
    build_temporary_database_url,
    create_database_if_missing,
    delete_all_rows,
    drop_database,
    migrate_database,
)
from dev.settings import create_dev_settings
from kivam.app import create_app
from kivam.auth.sessions import create_session
from kivam.auth.verifications import record_verification
from kivam.core.context import AppContext
from kivam.core.database import Database
from kivam.files.cleanup import FileCleaner
from kivam.models import User
from kivam.users.deletion import erase_account
from tests.support.clock import FrozenClock
from tests.support.factory import Factory
from tests.support.locks import start_blocked_request


@pytest.fixture(scope="session")
def session_settings(tmp_path_factory):
    database_url = build_temporary_database_url("kivam_test")
    create_database_if_missing(database_url)
    migrate_database(database_url)
    yield create_dev_settings(
        database_url,
        file_directory=tmp_path_factory.mktemp("files"),
        database_pool_size=10,
        database_pool_timeout_seconds=30,
    )
    drop_database(database_url)


@pytest.fixture(scope="session")
async def database(session_settings):
    database = Database(session_settings)
    yield database
    await database.engine.dispose()


@pytest.fixture(scope="session")
def session_app(session_settings, database):
    return create_app(session_settings, create_dev_adapters(session_settings, database, FrozenClock()))


@pytest.fixture
def settings(session_settings, tmp_path):
    return session_settings.model_copy(update={"file_directory": tmp_path / "files"})


@pytest.fixture
def clock():
    return FrozenClock()


@pytest.fixture
def adapters(settings, database, clock):
    return create_dev_adapters(settings, database, clock)


@pytest.fixture
async def app(session_app, settings, adapters):
    """The app on an empty database, with fresh stand-ins. Its lifespan, and so its scheduler, does not run."""
    await delete_all_rows(adapters.database)
    session_app.state.context = AppContext(settings, adapters)
    return session_app


@pytest.fixture
def context(app):
    return app.state.context


@pytest.fixture
def replace_adapters(app):
    """Swap adapters by field name, and return the new context."""

    def replace_in_context(**changes):
        context = app.state.context
        app.state.context = replace(context, adapters=replace(context.adapters, **changes))
        return app.state.context

    return replace_in_context


@pytest.fixture
def factory(app, database, clock):
    return Factory(database, clock)


@pytest.fixture
def api(app):
    """An HTTP client without a token."""
    return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test")


@pytest.fixture
def sign_in(app, settings, database, clock):
    """Return an HTTP client with a new session of `user`, in which `verified_actions` were just verified."""

    async def create_signed_in_api(user, *verified_actions):
        async with database.begin_transaction() as session:
            principal = await create_session(session, settings, user=user, now=clock.now)
            for action in verified_actions:
                await record_verification(
                    session, settings, principal=principal, action=action, phone=user.phone, now=clock.now
                )
        headers = {"Authorization": f"Bearer {principal.token}"}
        return httpx.AsyncClient(transport=httpx.ASGITransport(app), base_url="http://test", headers=headers)

    return create_signed_in_api


@pytest.fixture
async def client(factory):
    return await factory.make_client()


@pytest.fixture
async def dietitian(factory):
    return await factory.make_dietitian()


@pytest.fixture
async def record(factory, client, dietitian):
    return await factory.make_record(client, dietitian)


@pytest.fixture
async def client_api(sign_in, client):
    return await sign_in(client)


@pytest.fixture
async def dietitian_api(sign_in, dietitian):
    return await sign_in(dietitian)


@pytest.fixture
def executed_statements(database):
    """The SQL of each statement that runs during the test. Clear it before the action."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(database.engine.sync_engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(database.engine.sync_engine, "before_cursor_execute", record_statement)


@pytest.fixture
def send_during_deletion(context, database, clock):
    """Run `request` against an uncommitted deletion of `user`, and return its response after the commit."""

    async def send_request(user, request):
        async with database.begin_transaction() as session:
            cleaner = FileCleaner(context, BackgroundTasks())
            await erase_account(session, cleaner, user=await session.get(User, user.id), now=clock.now)
            task = await start_blocked_request(session, request)
        return await task

    return send_request
