import os
from typing import Literal

from alembic import context
from sqlalchemy import NullPool, TypeDecorator, create_engine
from sqlmodel import SQLModel

import kivam.models  # noqa: F401
from kivam.core.database import build_engine_url


def render_item(item_type: str, item: object, autogen_context: object) -> str | Literal[False]:
    """Write a custom column type as its database type, so that a migration imports no application code."""
    return f"sa.{item.impl_instance!r}" if item_type == "type" and isinstance(item, TypeDecorator) else False


database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
with create_engine(build_engine_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=SQLModel.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
