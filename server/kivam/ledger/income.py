from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.clock import get_istanbul_date
from kivam.models import Appointment, LedgerCategory, LedgerEntry, LedgerEntryType


def build_session_income(appointment: Appointment) -> LedgerEntry:
    return LedgerEntry(
        dietitian_id=appointment.dietitian_id,
        type=LedgerEntryType.INCOME,
        amount=appointment.price,
        date=get_istanbul_date(appointment.start),
        category=LedgerCategory.SESSION,
        appointment_id=appointment.id,
    )


async def record_session_income(session: AsyncSession, *, appointment: Appointment) -> None:
    session.add(build_session_income(appointment))
    await session.flush()
