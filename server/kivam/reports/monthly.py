from uuid import UUID

from sqlalchemy import bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.clock import combine_in_istanbul
from kivam.core.months import get_month_start
from kivam.ledger.totals import compute_month_totals
from kivam.models import Appointment, AppointmentStatus, StoredPdf
from kivam.reports.schemas import ReportRead, StatusCount

CHART_MONTH_COUNT = 6

STATUS_COUNTS_STATEMENT = (
    select(Appointment.status, func.count())
    .where(Appointment.dietitian_id == bindparam("dietitian_id"))
    .where(col(Appointment.start) >= bindparam("start"), col(Appointment.start) < bindparam("end"))
    .group_by(Appointment.status)
)
STORED_PDF_STATEMENT = select(StoredPdf.id).where(
    StoredPdf.owner_id == bindparam("dietitian_id"), StoredPdf.report_month == bindparam("month")
)


async def build_report(session: AsyncSession, *, dietitian_id: UUID, month: str) -> ReportRead:
    months = await compute_month_totals(
        session, dietitian_id=dietitian_id, last_month=month, month_count=CHART_MONTH_COUNT
    )
    counts = await count_appointments(session, dietitian_id=dietitian_id, month=month)
    stored_pdfs = await session.exec(STORED_PDF_STATEMENT, params={"dietitian_id": dietitian_id, "month": month})
    outcome_count = counts[AppointmentStatus.COMPLETED] + counts[AppointmentStatus.NO_SHOW]
    return ReportRead(
        **months[-1].model_dump(),
        status_counts=[StatusCount(status=status, count=count) for status, count in counts.items()],
        no_show_rate=counts[AppointmentStatus.NO_SHOW] / outcome_count if outcome_count else None,
        months=months,
        has_stored_pdf=stored_pdfs.first() is not None,
    )


async def count_appointments(session: AsyncSession, *, dietitian_id: UUID, month: str) -> dict[AppointmentStatus, int]:
    rows = await session.exec(
        STATUS_COUNTS_STATEMENT,
        params={
            "dietitian_id": dietitian_id,
            "start": combine_in_istanbul(get_month_start(month)),
            "end": combine_in_istanbul(get_month_start(month, 1)),
        },
    )
    counts = dict(rows.all())
    return {status: counts.get(status, 0) for status in AppointmentStatus}
