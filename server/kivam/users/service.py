from datetime import datetime

from sqlalchemy.exc import IntegrityError
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.auth.phone import build_phone_error
from kivam.auth.sessions import Principal, revoke_sessions
from kivam.auth.tokens import compute_keyed_hash
from kivam.auth.verifications import require_verification
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.core.locks import lock_active_user
from kivam.core.settings import Settings
from kivam.models import User, UserSession, VerificationAction
from kivam.profiles.service import rename_user
from kivam.users.schemas import UserUpdate


async def update_user(session: AsyncSession, *, user: User, data: UserUpdate) -> None:
    if data.full_name is not None:
        await rename_user(session, user=user, full_name=data.full_name)
    if data.locale is not None:
        user.locale = data.locale


async def replace_phone(
    session: AsyncSession, settings: Settings, *, principal: Principal, phone: str, now: datetime
) -> None:
    """Only a caller who has verified `phone` learns that another account has it."""
    user = principal.user
    await lock_active_user(session, user)
    await require_verification(session, principal=principal, action=VerificationAction.CHANGE_PHONE, now=now)
    await require_new_phone_verification(session, settings, principal=principal, phone=phone, now=now)
    # Revoking locks reminders. A cancellation locks them before it notifies the user, which a new `phone` blocks.
    await revoke_sessions(session, col(UserSession.user_id) == user.id, col(UserSession.id) != principal.session_id)
    user.phone = phone
    try:
        await session.flush()
    except IntegrityError:
        # The driver's error quotes the phone number, so it is not chained.
        raise build_phone_error(ErrorCode.PHONE_TAKEN, "phone belongs to another account") from None


async def require_new_phone_verification(
    session: AsyncSession, settings: Settings, *, principal: Principal, phone: str, now: datetime
) -> None:
    """The error names the field `phone`, which tells the app to verify the new number instead of the current one."""
    action, phone_hash = VerificationAction.CONFIRM_NEW_PHONE, compute_keyed_hash(settings, phone)
    try:
        await require_verification(session, principal=principal, action=action, now=now, phone_hash=phone_hash)
    except ApiError as error:
        raise build_phone_error(error.body.code, error.body.message) from error
