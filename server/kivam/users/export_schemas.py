"""The export lists its fields explicitly, so that a new column is never exported by accident."""

from datetime import datetime
from uuid import UUID

from kivam.appointments.schemas import AppointmentRead
from kivam.auth.schemas import UserRead
from kivam.availability.schemas import BlockRead, WeeklyHours
from kivam.core.people import PersonRead
from kivam.core.schemas import ApiModel
from kivam.ledger.schemas import LedgerEntryRead
from kivam.notifications.schemas import NotificationRead
from kivam.profiles.schemas import ProfileRead
from kivam.programs.schemas import ProgramDayContent, ProgramSummary
from kivam.records.schemas import MeasurementRead, NoteRead
from kivam.search.schemas import PublicReview
from kivam.support.schemas import TicketRead


class AccountExport(UserRead):
    created_at: datetime
    terms_version: str
    accepted_terms_at: datetime
    notice_version: str
    acknowledged_notice_at: datetime


class ProgramExport(ProgramSummary):
    days: list[ProgramDayContent]
    """Only the days that have meals."""


class RecordExport(ApiModel):
    id: UUID
    client: PersonRead
    phone: str | None
    birth_year: int | None
    height_cm: int | None
    goal: str | None
    measurements: list[MeasurementRead]
    notes: list[NoteRead]


class StoredPdfExport(ApiModel):
    """Names a file that `/files` serves."""

    program_id: UUID | None
    report_month: str | None
    created_at: datetime


class PracticeExport(ApiModel):
    profile: ProfileRead
    working_hours: WeeklyHours
    blocks: list[BlockRead]
    reviews: list[PublicReview]
    records: list[RecordExport]
    ledger_entries: list[LedgerEntryRead]
    stored_pdfs: list[StoredPdfExport]


class UserExport(ApiModel):
    """Amounts are in kuruş."""

    exported_at: datetime
    account: AccountExport
    appointments: list[AppointmentRead]
    programs: list[ProgramExport]
    tickets: list[TicketRead]
    notifications: list[NotificationRead]
    practice: PracticeExport | None
    """Null for a client."""
