from kivam.appointments.schemas import AppointmentRead
from kivam.core.schemas import ApiModel
from kivam.ledger.schemas import MonthTotals
from kivam.models import AppointmentStatus


class StatusCount(ApiModel):
    status: AppointmentStatus
    count: int


class ReportRead(MonthTotals):
    status_counts: list[StatusCount]
    """One item for each status, for the appointments that start in the month."""
    no_show_rate: float | None
    """No-shows ÷ (completed + no-shows), or null when that sum is 0."""
    months: list[MonthTotals]
    """The six months that end with this one, oldest first."""
    has_stored_pdf: bool


class DashboardRead(ApiModel):
    today: list[AppointmentRead]
    """Without declined and cancelled appointments."""
    next_appointment: AppointmentRead | None
    """The earliest confirmed appointment that has not ended."""
    awaiting_outcome: list[AppointmentRead]
    """The oldest few confirmed appointments that have ended."""
    awaiting_outcome_count: int
    pending_count: int
    month_income: int
