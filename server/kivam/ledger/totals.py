from uuid import UUID

from sqlalchemy import bindparam, literal_column
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.months import format_month, get_month_start
from kivam.ledger.schemas import MonthTotals
from kivam.models import LedgerEntry, LedgerEntryType

entry_month = func.to_char(LedgerEntry.date, literal_column("'YYYY-MM'"))
amount_sum = func.sum(LedgerEntry.amount)

TOTALS_STATEMENT = (
    select(
        entry_month,
        func.coalesce(amount_sum.filter(col(LedgerEntry.type) == LedgerEntryType.INCOME), 0),
        func.coalesce(amount_sum.filter(col(LedgerEntry.type) == LedgerEntryType.EXPENSE), 0),
    )
    .where(LedgerEntry.dietitian_id == bindparam("dietitian_id"))
    .where(col(LedgerEntry.date) >= bindparam("start_date"), col(LedgerEntry.date) < bindparam("end_date"))
    .group_by(entry_month)
)


async def compute_month_totals(
    session: AsyncSession, *, dietitian_id: UUID, last_month: str, month_count: int = 1
) -> list[MonthTotals]:
    """Return `month_count` consecutive months, oldest first. A month without entries has zeros."""
    month_starts = [get_month_start(last_month, offset) for offset in range(1 - month_count, 1)]
    rows = await session.exec(
        TOTALS_STATEMENT,
        params={
            "dietitian_id": dietitian_id,
            "start_date": month_starts[0],
            "end_date": get_month_start(last_month, 1),
        },
    )
    sums_by_month = {format_month(month_start): (0, 0) for month_start in month_starts}
    sums_by_month.update({month: (income, expense) for month, income, expense in rows})
    return [
        MonthTotals(month=month, income=income, expense=expense, net=income - expense)
        for month, (income, expense) in sums_by_month.items()
    ]
