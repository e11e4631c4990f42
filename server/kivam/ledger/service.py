from uuid import UUID

from sqlalchemy.dialects.postgresql import insert
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.errors import NotFoundError
from kivam.core.locks import lock_active_user
from kivam.core.months import get_month_start
from kivam.core.pagination import Keyset
from kivam.core.people import PersonRead
from kivam.core.schemas import CalendarDate
from kivam.ledger.schemas import LedgerEntryRead, LedgerEntryWrite, LedgerPage, LedgerQuery
from kivam.ledger.totals import compute_month_totals
from kivam.models import Appointment, LedgerEntry, User

NEWEST_FIRST = Keyset(
    col(LedgerEntry.date), col(LedgerEntry.id), key_type=tuple[CalendarDate, UUID], is_descending=True
)

ENTRIES_WITH_CLIENTS = (
    select(LedgerEntry, User)
    .outerjoin(Appointment, col(Appointment.id) == LedgerEntry.appointment_id)
    .outerjoin(User, col(User.id) == Appointment.client_id)
)


def build_entry(entry: LedgerEntry, client: User | None) -> LedgerEntryRead:
    return LedgerEntryRead(
        id=entry.id,
        type=entry.type,
        amount=entry.amount,
        date=entry.date,
        category=entry.category,
        memo=entry.memo,
        appointment_id=entry.appointment_id,
        client=PersonRead.model_validate(client) if client else None,
    )


async def list_entries(session: AsyncSession, *, dietitian_id: UUID, query: LedgerQuery) -> LedgerPage:
    statement = ENTRIES_WITH_CLIENTS.where(
        LedgerEntry.dietitian_id == dietitian_id,
        LedgerEntry.date >= get_month_start(query.month),
        LedgerEntry.date < get_month_start(query.month, 1),
    )
    rows = (await session.exec(NEWEST_FIRST.select_page(statement, query))).all()
    page_rows, next_cursor = NEWEST_FIRST.split_page(rows, query, lambda row: (row[0].date, row[0].id))
    [totals] = await compute_month_totals(session, dietitian_id=dietitian_id, last_month=query.month)
    return LedgerPage(items=[build_entry(*row) for row in page_rows], next_cursor=next_cursor, totals=totals)


async def save_entry(session: AsyncSession, *, dietitian: User, entry_id: UUID, data: LedgerEntryWrite) -> None:
    """Create or replace the entry. An automatic entry keeps the link to its appointment."""
    await lock_active_user(session, dietitian)
    values = data.model_dump(by_alias=False)
    result = await session.exec(
        insert(LedgerEntry)
        .values(id=entry_id, dietitian_id=dietitian.id, **values)
        .on_conflict_do_update(index_elements=["id"], set_=values, where=col(LedgerEntry.dietitian_id) == dietitian.id)
        .returning(col(LedgerEntry.id))
    )
    if result.first() is None:
        raise NotFoundError("ledger entry", entry_id)


async def delete_entry(session: AsyncSession, *, dietitian_id: UUID, entry_id: UUID) -> None:
    result = await session.exec(
        delete(LedgerEntry).where(col(LedgerEntry.id) == entry_id, col(LedgerEntry.dietitian_id) == dietitian_id)
    )
    if result.rowcount == 0:
        raise NotFoundError("ledger entry", entry_id)
