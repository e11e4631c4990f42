from datetime import datetime

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.auth.schemas import UserCreate, UserRead, VerifyResult
from kivam.auth.sessions import Principal, create_session
from kivam.auth.tokens import TokenAudience, encode_token
from kivam.auth.verifications import VERIFICATION_LIFETIME, record_verification, require_verification
from kivam.core.errors import InvalidFieldError
from kivam.core.settings import Settings
from kivam.legal.versions import NOTICE_VERSION, TERMS_VERSION
from kivam.models import DietitianProfile, Role, User, VerificationAction

USER_STATEMENT = select(User).where(User.phone == bindparam("phone"))
# The lock orders a sign-in with a phone change or a deletion, so that no new session escapes their revocation.
LOCK_USER_STATEMENT = USER_STATEMENT.with_for_update(read=True)


async def find_user_by_phone(session: AsyncSession, phone: str) -> User | None:
    return (await session.exec(USER_STATEMENT, params={"phone": phone})).first()


async def check_action_phone(
    session: AsyncSession, *, principal: Principal, action: VerificationAction, phone: str, now: datetime
) -> None:
    """A signed-in action verifies the user's own number. Another number is allowed only after that one."""
    if action is VerificationAction.CONFIRM_NEW_PHONE:
        await require_verification(session, principal=principal, action=VerificationAction.CHANGE_PHONE, now=now)
    elif phone != principal.user.phone:
        raise InvalidFieldError("phone", "phone_mismatch", f"action {action} requires the signed-in user's phone")


async def sign_in(session: AsyncSession, settings: Settings, *, verified_phone: str, now: datetime) -> VerifyResult:
    user = (await session.exec(LOCK_USER_STATEMENT, params={"phone": verified_phone})).first()
    if user is None:
        sign_up_token = encode_token(
            settings, audience=TokenAudience.SIGN_UP, subject=verified_phone, expires_at=now + VERIFICATION_LIFETIME
        )
        return VerifyResult(token=sign_up_token, user=None)
    principal = await create_session(session, settings, user=user, now=now)
    await record_verification(
        session, settings, principal=principal, action=VerificationAction.SIGN_IN, phone=verified_phone, now=now
    )
    return VerifyResult(token=principal.token, user=UserRead.model_validate(user))


async def register_user(session: AsyncSession, *, verified_phone: str, data: UserCreate, now: datetime) -> User:
    """Return the existing user when `verified_phone` has one, so that a retry after a timeout succeeds."""
    new_user = User(
        phone=verified_phone,
        role=data.role,
        full_name=data.full_name,
        locale=data.locale,
        accepted_terms_at=now,
        terms_version=TERMS_VERSION,
        acknowledged_notice_at=now,
        notice_version=NOTICE_VERSION,
        created_at=now,
    )
    await session.exec(insert(User).values(new_user.model_dump(exclude_none=True)).on_conflict_do_nothing())
    user = (await session.exec(LOCK_USER_STATEMENT, params={"phone": verified_phone})).one()
    if user.id == new_user.id and user.role is Role.DIETITIAN:
        session.add(DietitianProfile(user_id=user.id, dietitian_name=user.full_name))
    return user
