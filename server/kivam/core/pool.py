import asyncio
from functools import cached_property

import sqlalchemy.exc
from sqlalchemy import AsyncAdaptedQueuePool, PoolProxiedConnection
from sqlalchemy.util import await_


class FairPool(AsyncAdaptedQueuePool):
    """Hands out connections in the order of the requests for them.

    In the base class a new caller can take the connection that woke a waiter, who then rejoins the end of the queue
    and, under load, times out. Here callers queue for a FIFO lock, and only its holder waits for a connection.
    """

    @cached_property
    def _checkout_lock(self) -> asyncio.Lock:
        return asyncio.Lock()

    async def _acquire_checkout_lock(self) -> None:
        try:
            async with asyncio.timeout(self.timeout()):
                await self._checkout_lock.acquire()
        except TimeoutError:
            raise sqlalchemy.exc.TimeoutError(f"no connection was free within {self.timeout()} seconds") from None

    def connect(self) -> PoolProxiedConnection:
        await_(self._acquire_checkout_lock())
        try:
            return super().connect()
        finally:
            self._checkout_lock.release()
