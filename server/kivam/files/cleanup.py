from dataclasses import dataclass
from typing import Annotated

import structlog
from fastapi import BackgroundTasks, Depends

from kivam.core.context import AppContext, Context

logger = structlog.get_logger()


@dataclass(frozen=True)
class FileCleaner:
    """Deletes files once the response is sent. A request that fails or rolls back runs no background task."""

    context: AppContext
    background_tasks: BackgroundTasks

    def delete_after_commit(self, file_name: str | None) -> None:
        if file_name is not None:
            self.background_tasks.add_task(self._delete_file, file_name)

    async def _delete_file(self, file_name: str) -> None:
        try:
            await self.context.adapters.file_storage.delete_file(file_name)
        except OSError:
            # An exception would cancel the request's remaining deletions.
            logger.exception("file_deletion_failed", file_name=file_name)


async def create_file_cleaner(context: Context, background_tasks: BackgroundTasks) -> FileCleaner:
    return FileCleaner(context, background_tasks)


FileCleanup = Annotated[FileCleaner, Depends(create_file_cleaner)]
