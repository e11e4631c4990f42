from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.errors import NotFoundError
from kivam.models import User


async def lock_active_user(session: AsyncSession, user: User) -> None:
    """Reload `user` under a row lock, which serializes the caller's write with the account's deletion."""
    await session.refresh(user, with_for_update={"key_share": True})
    if user.is_deleted:
        raise NotFoundError("user", user.id)
