from kivam.adapters.file_storage import FileStorage
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError, NotFoundError


async def write_stored_file(storage: FileStorage, *, file_name: str, content: bytes) -> None:
    """Call after the transaction's last statement, so that a failed statement leaves no unreferenced file."""
    try:
        await storage.write_file(file_name, content)
    except OSError as error:
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, f"writing file {file_name} failed") from error


async def read_stored_file(storage: FileStorage, *, file_name: str) -> bytes:
    try:
        return await storage.read_file(file_name)
    except FileNotFoundError:
        raise NotFoundError("file", file_name) from None
    except OSError as error:
        raise ApiError(ErrorCode.STORAGE_UNAVAILABLE, f"reading file {file_name} failed") from error
