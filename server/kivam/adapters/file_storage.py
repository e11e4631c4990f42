import asyncio
import os
from contextlib import suppress
from pathlib import Path
from typing import Protocol

import aiofiles
import aiofiles.os


class FileStorage(Protocol):
    """`name` is a server-generated file name without a directory. A disk failure raises `OSError`."""

    async def write_file(self, name: str, content: bytes) -> None: ...

    async def read_file(self, name: str) -> bytes: ...

    async def delete_file(self, name: str) -> None:
        """Do nothing when the file is missing."""


class DiskFileStorage:
    def __init__(self, directory: Path) -> None:
        directory.mkdir(mode=0o700, parents=True, exist_ok=True)
        self._directory = directory

    async def write_file(self, name: str, content: bytes) -> None:
        # Renaming is atomic, so a failed write leaves no partial file under `name`.
        temporary_name = f"{name}.partial"
        try:
            async with aiofiles.open(self._directory / temporary_name, "wb") as file:
                await file.write(content)
                # Otherwise a power failure can leave an empty file in place of the previous content.
                await file.flush()
                await asyncio.to_thread(os.fsync, file.fileno())
            await aiofiles.os.replace(self._directory / temporary_name, self._directory / name)
        finally:
            await self.delete_file(temporary_name)

    async def read_file(self, name: str) -> bytes:
        async with aiofiles.open(self._directory / name, "rb") as file:
            return await file.read()

    async def delete_file(self, name: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._directory / name)
