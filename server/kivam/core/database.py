from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from sqlalchemy import URL, make_url
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.pool import FairPool
from kivam.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 5


def build_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


class Database:
    def __init__(self, settings: Settings) -> None:
        self.engine = create_async_engine(
            build_engine_url(settings.database_url),
            poolclass=FairPool,
            pool_size=settings.database_pool_size,
            max_overflow=0,
            pool_timeout=settings.database_pool_timeout_seconds,
            # Reusing the latest connection keeps its prepared statements and catalog caches warm.
            pool_use_lifo=True,
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        )
        self._create_session = async_sessionmaker(self.engine, class_=AsyncSession, expire_on_commit=False)

    @asynccontextmanager
    async def begin_transaction(self) -> AsyncIterator[AsyncSession]:
        """Commit on exit, or roll back on an exception. The first statement acquires the connection."""
        async with self._create_session() as session:
            yield session
            await session.commit()
