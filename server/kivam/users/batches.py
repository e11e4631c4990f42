import asyncio
from collections.abc import AsyncIterator
from typing import Any

from sqlalchemy import Executable
from sqlmodel.ext.asyncio.session import AsyncSession

BATCH_SIZE = 200


async def stream_rows(session: AsyncSession, statement: Executable, **parameters: object) -> AsyncIterator[Any]:
    """Yield the rows of a result of any length. The worker serves its other requests between batches."""
    result = await session.stream(statement.execution_options(yield_per=BATCH_SIZE), parameters)
    async for batch in result.partitions():
        for row in batch:
            yield row
        await asyncio.sleep(0)
