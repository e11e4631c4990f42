"""What a booking does to the pair's record."""

from uuid import UUID, uuid4

from sqlalchemy import bindparam, not_, update
from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.models import ClientRecord, User

ENSURE_RECORD_STATEMENT = (
    insert(ClientRecord)
    .values(
        client_id=bindparam("subject_id"),
        client_name=select(User.full_name).where(User.id == bindparam("subject_id")).scalar_subquery(),
    )
    .on_conflict_do_nothing()
    .execution_options(dml_strategy="raw")
)

MARK_CONFIRMED_STATEMENT = (
    update(ClientRecord)
    .where(
        col(ClientRecord.dietitian_id) == bindparam("owner_id"),
        col(ClientRecord.client_id) == bindparam("subject_id"),
        not_(col(ClientRecord.has_confirmed_booking)),
    )
    .values(has_confirmed_booking=True)
    .execution_options(synchronize_session=False)
)


async def ensure_record(session: AsyncSession, *, dietitian_id: UUID, client_id: UUID) -> None:
    """The client must be locked, so that a concurrent rename cannot miss the new record."""
    await session.exec(
        ENSURE_RECORD_STATEMENT, params={"id": uuid4(), "dietitian_id": dietitian_id, "subject_id": client_id}
    )


async def mark_booking_confirmed(session: AsyncSession, *, dietitian_id: UUID, client_id: UUID) -> None:
    await session.exec(MARK_CONFIRMED_STATEMENT, params={"owner_id": dietitian_id, "subject_id": client_id})
