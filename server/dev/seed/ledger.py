from sqlmodel import select

from dev.seed.state import SeedState
from kivam.core.clock import get_istanbul_date
from kivam.core.months import format_month, get_month_start
from kivam.ledger.income import build_session_income
from kivam.models import Appointment, AppointmentStatus, LedgerCategory, LedgerEntry, LedgerEntryType

MONTH_COUNT = 6

# Each entry is (day of the month, type, category, lowest and highest amount in hundreds of lira, memo).
MONTHLY_ENTRIES = [
    (1, LedgerEntryType.EXPENSE, LedgerCategory.RENT, 140, 140, "Ofis kirası"),
    (5, LedgerEntryType.EXPENSE, LedgerCategory.UTILITIES, 14, 26, "Elektrik, su ve internet"),
    (9, LedgerEntryType.INCOME, LedgerCategory.CONSULTING, 30, 90, "Kurumsal beslenme semineri"),
    (14, LedgerEntryType.EXPENSE, LedgerCategory.EQUIPMENT, 4, 45, "Ölçüm cihazı sarf malzemesi"),
    (26, LedgerEntryType.EXPENSE, LedgerCategory.TAX, 50, 110, "KDV ve Bağ-Kur"),
]


async def seed_ledger(state: SeedState) -> None:
    completed_appointments = await state.session.exec(
        select(Appointment).where(
            Appointment.dietitian_id == state.demo_dietitian.id, Appointment.status == AppointmentStatus.COMPLETED
        )
    )
    state.session.add_all([build_session_income(appointment) for appointment in completed_appointments])

    today = get_istanbul_date(state.now)
    for offset in range(MONTH_COUNT):
        month_start = get_month_start(format_month(today), -offset)
        state.session.add_all(
            LedgerEntry(
                dietitian_id=state.demo_dietitian.id,
                type=entry_type,
                category=category,
                amount=state.random.randint(lowest, highest) * 10_000,
                date=month_start.replace(day=day),
                memo=memo,
            )
            for day, entry_type, category, lowest, highest, memo in MONTHLY_ENTRIES
            if month_start.replace(day=day) <= today
        )
