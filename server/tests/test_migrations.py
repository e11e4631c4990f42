from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect
from sqlmodel import SQLModel

from dev.database import (
    build_alembic_config,
    build_temporary_database_url,
    create_database_if_missing,
    drop_database,
    migrate_database,
)
from kivam.core.database import build_engine_url


def connect_to_database(database_url):
    return create_engine(build_engine_url(database_url), poolclass=NullPool).connect()


def test_migrations_match_the_models(settings):
    with connect_to_database(settings.database_url) as connection:
        differences = compare_metadata(MigrationContext.configure(connection), SQLModel.metadata)

    assert differences == []


def test_downgrade_removes_every_table(request):
    database_url = build_temporary_database_url("kivam_test")
    create_database_if_missing(database_url)
    request.addfinalizer(lambda: drop_database(database_url))
    migrate_database(database_url)

    command.downgrade(build_alembic_config(database_url), "base")

    with connect_to_database(database_url) as connection:
        assert inspect(connection).get_table_names() == ["alembic_version"]
