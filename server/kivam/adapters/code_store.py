import secrets
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, delete, func, or_, select, update

from kivam.core.database import Database
from kivam.models import VerificationAction, VerificationCode

LimitCheck = Callable[[Sequence[VerificationCode]], None]

LOCK_STATEMENT = select(func.pg_advisory_xact_lock(func.hashtextextended(bindparam("lock_key"), 0)))
RELATED_CODES_STATEMENT = select(VerificationCode).where(
    or_(VerificationCode.phone_hash == bindparam("phone_hash"), VerificationCode.ip_hash == bindparam("ip_hash"))
)
LATEST_SENT_STATEMENT = (
    select(VerificationCode)
    .where(VerificationCode.phone_hash == bindparam("phone_hash"), VerificationCode.action == bindparam("action"))
    .where(col(VerificationCode.is_sent))
    .order_by(col(VerificationCode.created_at).desc())
    .limit(1)
)
UPDATE_STATEMENT = (
    update(VerificationCode)
    .where(col(VerificationCode.id) == bindparam("code_id"))
    .execution_options(synchronize_session=False)
)
MARK_SENT_STATEMENT = UPDATE_STATEMENT.values(is_sent=True)
COUNT_ATTEMPT_STATEMENT = (
    UPDATE_STATEMENT.where(col(VerificationCode.attempt_count) < bindparam("max_attempt_count"))
    .where(~col(VerificationCode.is_used))
    .values(attempt_count=VerificationCode.attempt_count + 1, is_used=bindparam("is_correct"))
    .returning(col(VerificationCode.attempt_count))
)


def generate_random_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


class CodeStore(Protocol):
    """Each method is atomic and commits by itself, so that an attempt still counts after an error response."""

    async def reserve_code(self, code: VerificationCode, check_limits: LimitCheck) -> None:
        """Store `code` unless `check_limits` raises. It receives the codes with the same phone or IP address."""

    async def mark_code_sent(self, code_id: UUID) -> None: ...

    async def release_code(self, code_id: UUID) -> None: ...

    async def find_latest_sent_code(self, phone_hash: str, action: VerificationAction) -> VerificationCode | None: ...

    async def count_attempt(self, code_id: UUID, max_attempt_count: int, *, is_correct: bool) -> int | None:
        """A correct attempt uses the code. Return the new count, or None when the code is used or has no attempt."""

    async def delete_codes(self, created_before: datetime) -> None: ...


class PostgresCodeStore:
    def __init__(self, database: Database) -> None:
        self._database = database

    async def reserve_code(self, code: VerificationCode, check_limits: LimitCheck) -> None:
        async with self._database.begin_transaction() as session:
            for lock_key in (code.phone_hash, code.ip_hash):
                await session.exec(LOCK_STATEMENT, params={"lock_key": lock_key})
            related_codes = await session.exec(
                RELATED_CODES_STATEMENT, params={"phone_hash": code.phone_hash, "ip_hash": code.ip_hash}
            )
            check_limits(related_codes.all())
            session.add(code)

    async def mark_code_sent(self, code_id: UUID) -> None:
        async with self._database.begin_transaction() as session:
            await session.exec(MARK_SENT_STATEMENT, params={"code_id": code_id})

    async def release_code(self, code_id: UUID) -> None:
        async with self._database.begin_transaction() as session:
            await session.exec(delete(VerificationCode).where(col(VerificationCode.id) == code_id))

    async def find_latest_sent_code(self, phone_hash: str, action: VerificationAction) -> VerificationCode | None:
        async with self._database.begin_transaction() as session:
            codes = await session.exec(LATEST_SENT_STATEMENT, params={"phone_hash": phone_hash, "action": action})
            return codes.first()

    async def count_attempt(self, code_id: UUID, max_attempt_count: int, *, is_correct: bool) -> int | None:
        async with self._database.begin_transaction() as session:
            result = await session.exec(
                COUNT_ATTEMPT_STATEMENT,
                params={"code_id": code_id, "max_attempt_count": max_attempt_count, "is_correct": is_correct},
            )
            attempt_count: int | None = result.scalar_one_or_none()
            return attempt_count

    async def delete_codes(self, created_before: datetime) -> None:
        async with self._database.begin_transaction() as session:
            await session.exec(delete(VerificationCode).where(col(VerificationCode.created_at) < created_before))
