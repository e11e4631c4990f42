from datetime import datetime, timedelta

from sqlalchemy import bindparam
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.auth.sessions import Principal
from kivam.auth.tokens import compute_keyed_hash
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.core.settings import Settings
from kivam.models import Verification, VerificationAction

VERIFICATION_LIFETIME = timedelta(minutes=10)

INSERT_STATEMENT = insert(Verification).execution_options(dml_strategy="raw")
UPSERT_STATEMENT = INSERT_STATEMENT.on_conflict_do_update(
    index_elements=["session_id", "action"],
    set_={name: INSERT_STATEMENT.excluded[name] for name in ("phone_hash", "verified_at")},
)
VERIFICATION_STATEMENT = select(Verification).where(
    Verification.session_id == bindparam("session_id"), Verification.action == bindparam("action")
)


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
    await session.exec(UPSERT_STATEMENT, params={"session_id": principal.session_id, "action": action, **values})


async def require_verification(
    session: AsyncSession,
    *,
    principal: Principal,
    action: VerificationAction,
    now: datetime,
    phone_hash: str | None = None,
) -> None:
    """Raise unless this session recently verified `action`, and did so for `phone_hash` when that is given."""
    parameters = {"session_id": principal.session_id, "action": action}
    verification = (await session.exec(VERIFICATION_STATEMENT, params=parameters)).first()
    if (
        verification is None
        or now >= verification.verified_at + VERIFICATION_LIFETIME
        or phone_hash not in (None, verification.phone_hash)
    ):
        raise ApiError(ErrorCode.VERIFICATION_REQUIRED, f"action {action} requires a recent phone verification")
