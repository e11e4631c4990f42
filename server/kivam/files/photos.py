from uuid import uuid4

from anyio import CapacityLimiter, to_thread
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.adapters.file_storage import FileStorage
from kivam.core.locks import lock_active_user
from kivam.files.cleanup import FileCleaner
from kivam.files.images import encode_photo
from kivam.files.storage import write_stored_file
from kivam.models import User

PHOTO_NAME_PATTERN = r"^[0-9a-f]{32}\.jpg$"

# Decoding the largest accepted PNG takes several hundred megabytes.
DECODER_LIMITER = CapacityLimiter(2)


async def replace_photo(
    session: AsyncSession, storage: FileStorage, cleaner: FileCleaner, *, user: User, content: bytes
) -> None:
    photo = await to_thread.run_sync(encode_photo, content, limiter=DECODER_LIMITER)
    photo_name = f"{uuid4().hex}.jpg"
    await set_photo_name(session, cleaner, user=user, photo_name=photo_name)
    await write_stored_file(storage, file_name=photo_name, content=photo)


async def set_photo_name(session: AsyncSession, cleaner: FileCleaner, *, user: User, photo_name: str | None) -> None:
    await lock_active_user(session, user)
    cleaner.delete_after_commit(user.photo_name)
    user.photo_name = photo_name
    await session.flush()
