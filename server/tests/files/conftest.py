import aiofiles.os
import pytest


@pytest.fixture
def list_stored_files(settings):
    return lambda: sorted(settings.file_directory.iterdir())


@pytest.fixture
def fail_file_writes(monkeypatch):
    """Make each later write fail at its last step, after the temporary file exists."""

    async def raise_disk_error(*arguments):
        raise OSError("No space left on device")

    return lambda: monkeypatch.setattr(aiofiles.os, "replace", raise_disk_error)
