import secrets
from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Protocol
from uuid import UUID

from sqlmodel import col, delete, func, or_, select, update

from kivam.core.database import Database
from kivam.models import VerificationAction, VerificationCode

LimitCheck = Callable[[Sequence[VerificationCode]], None]


def generate_random_code() -> str:
    return f"{secrets.randbelow(1_000_000):06d}"


class CodeStore(Protocol):
    """Each method is atomic and commits by itself, so that an attempt still counts after an error response."""

    async def reserve_code(self, code: VerificationCode, check_limits: LimitCheck) -> None:
        """Store `code` unless `check_limits` raises. It receives the codes with the same phone or IP address."""

    async def mark_code_sent(self, code_id: UUID) -> None: ...

    async def release_code(self, code_id: UUID) -> None: ...

    async def find_latest_sent_code(self, phone_hash: str, action: VerificationAction) -> VerificationCode | None: ...

    async def count_attempt(self, code_id: UUID, max_attempt_count: int) -> int | None:
        """Return the new attempt count, or None when `max_attempt_count` was already reached."""

    async def consume_code(self, code_id: UUID) -> bool:
        """Return False when the code was already used."""

    async def delete_codes(self, created_before: datetime) -> None: ...


class PostgresCodeStore:
    def __init__(self, database: Database) -> None:
        self._database = database

    async def reserve_code(self, code: VerificationCode, check_limits: LimitCheck) -> None:
        async with self._database.begin_transaction() as session:
            for lock_key in (code.phone_hash, code.ip_hash):
                await session.exec(select(func.pg_advisory_xact_lock(func.hashtextextended(lock_key, 0))))
            related_codes = await session.exec(
                select(VerificationCode).where(
                    or_(VerificationCode.phone_hash == code.phone_hash, VerificationCode.ip_hash == code.ip_hash)
                )
            )
            check_limits(related_codes.all())
            session.add(code)

    async def mark_code_sent(self, code_id: UUID) -> None:
        async with self._database.begin_transaction() as session:
            await session.exec(update(VerificationCode).where(col(VerificationCode.id) == code_id).values(is_sent=True))

    async def release_code(self, code_id: UUID) -> None:
        async with self._database.begin_transaction() as session:
            await session.exec(delete(VerificationCode).where(col(VerificationCode.id) == code_id))

    async def find_latest_sent_code(self, phone_hash: str, action: VerificationAction) -> VerificationCode | None:
        async with self._database.begin_transaction() as session:
            codes = await session.exec(
                select(VerificationCode)
                .where(VerificationCode.phone_hash == phone_hash, VerificationCode.action == action)
                .where(col(VerificationCode.is_sent))
                .order_by(col(VerificationCode.created_at).desc())
                .limit(1)
            )
            return codes.first()

    async def count_attempt(self, code_id: UUID, max_attempt_count: int) -> int | None:
        async with self._database.begin_transaction() as session:
            result = await session.exec(
                update(VerificationCode)
                .where(col(VerificationCode.id) == code_id, col(VerificationCode.attempt_count) < max_attempt_count)
                .values(attempt_count=VerificationCode.attempt_count + 1)
                .returning(col(VerificationCode.attempt_count))
            )
            attempt_count: int | None = result.scalar_one_or_none()
            return attempt_count

    async def consume_code(self, code_id: UUID) -> bool:
        async with self._database.begin_transaction() as session:
            result = await session.exec(
                update(VerificationCode)
                .where(col(VerificationCode.id) == code_id, ~col(VerificationCode.is_used))
                .values(is_used=True)
            )
            return result.rowcount == 1

    async def delete_codes(self, created_before: datetime) -> None:
        async with self._database.begin_transaction() as session:
            await session.exec(delete(VerificationCode).where(col(VerificationCode.created_at) < created_before))
