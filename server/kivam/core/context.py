from collections.abc import AsyncIterator
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.adapters import Adapters
from kivam.core.settings import Settings


@dataclass(frozen=True)
class AppContext:
    settings: Settings
    adapters: Adapters


async def get_context(connection: HTTPConnection) -> AppContext:
    context: AppContext = connection.app.state.context
    return context


async def get_now(connection: HTTPConnection) -> datetime:
    return (await get_context(connection)).adapters.clock.get_now()


async def begin_request_transaction(connection: HTTPConnection) -> AsyncIterator[AsyncSession]:
    async with (await get_context(connection)).adapters.database.begin_transaction() as session:
        yield session


Context = Annotated[AppContext, Depends(get_context)]
Now = Annotated[datetime, Depends(get_now)]
# The function scope commits before the response is sent, so that a failed commit becomes an error response.
DatabaseSession = Annotated[AsyncSession, Depends(begin_request_transaction, scope="function")]
