from datetime import datetime, timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.auth.sessions import Principal
from kivam.auth.tokens import compute_keyed_hash
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.core.settings import Settings
from kivam.models import Verification, VerificationAction

VERIFICATION_LIFETIME = timedelta(minutes=10)


async def record_verification(
    session: AsyncSession,
    settings: Settings,
    *,
    principal: Principal,
    action: VerificationAction,
    phone: str,
    now: datetime,
) -> None:
    values = {"phone_hash": compute_keyed_hash(settings, phone), "verified_at": now}
    await session.exec(
        insert(Verification)
        .values(session_id=principal.session_id, action=action, **values)
        .on_conflict_do_update(index_elements=["session_id", "action"], set_=values)
    )


async def require_verification(
    session: AsyncSession,
    *,
    principal: Principal,
    action: VerificationAction,
    now: datetime,
    phone_hash: str | None = None,
) -> None:
    """Raise unless this session recently verified `action`, and did so for `phone_hash` when that is given."""
    verification = await session.get(Verification, (principal.session_id, action))
    if (
        verification is None
        or now >= verification.verified_at + VERIFICATION_LIFETIME
        or phone_hash not in (None, verification.phone_hash)
    ):
        raise ApiError(ErrorCode.VERIFICATION_REQUIRED, f"action {action} requires a recent phone verification")
