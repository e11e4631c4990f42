"""Importing this package registers every table."""

from kivam.models.appointments import ACTIVE_STATUSES, CALENDAR_STATUSES, Appointment, AppointmentStatus
from kivam.models.auth import UserSession, Verification, VerificationAction, VerificationCode
from kivam.models.availability import Block, WorkingHours
from kivam.models.files import StoredPdf
from kivam.models.ledger import LedgerCategory, LedgerEntry, LedgerEntryType
from kivam.models.notifications import Notification, NotificationKind
from kivam.models.profiles import DietitianProfile, Mode, Specialty
from kivam.models.programs import Meal, Program, ProgramDay, ProgramStatus
from kivam.models.records import ClientRecord, Measurement, Note
from kivam.models.reminders import Reminder, ReminderKind
from kivam.models.reviews import Review
from kivam.models.rooms import Room
from kivam.models.support import SupportTicket, TicketStatus
from kivam.models.users import Locale, Role, User

__all__ = [
    "ACTIVE_STATUSES",
    "CALENDAR_STATUSES",
    "Appointment",
    "AppointmentStatus",
    "Block",
    "ClientRecord",
    "DietitianProfile",
    "LedgerCategory",
    "LedgerEntry",
    "LedgerEntryType",
    "Locale",
    "Meal",
    "Measurement",
    "Mode",
    "Note",
    "Notification",
    "NotificationKind",
    "Program",
    "ProgramDay",
    "ProgramStatus",
    "Reminder",
    "ReminderKind",
    "Review",
    "Role",
    "Room",
    "Specialty",
    "StoredPdf",
    "SupportTicket",
    "TicketStatus",
    "User",
    "UserSession",
    "Verification",
    "VerificationAction",
    "VerificationCode",
    "WorkingHours",
]
