from sqlmodel import col, delete

from kivam.auth.rate_limits import DAY
from kivam.auth.sessions import revoke_sessions
from kivam.auth.verifications import VERIFICATION_LIFETIME
from kivam.core.context import AppContext
from kivam.core.jobs import Job
from kivam.models import UserSession, Verification


async def delete_expired_rows(context: AppContext) -> None:
    now = context.adapters.clock.get_now()
    await context.adapters.code_store.delete_codes(created_before=now - DAY)
    async with context.adapters.database.begin_transaction() as session:
        await revoke_sessions(session, col(UserSession.expires_at) <= now)
        await session.exec(delete(Verification).where(col(Verification.verified_at) <= now - VERIFICATION_LIFETIME))


JOBS = [Job(delete_expired_rows, interval_seconds=600)]
