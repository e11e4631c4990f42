"""A client and a dietitian with a row in every table, and a marker text in every free-text column."""

from datetime import date, time, timedelta
from decimal import Decimal
from uuid import uuid4

from kivam.core.encryption import encrypt_bytes
from kivam.ledger.income import build_session_income
from kivam.models import (
    AppointmentStatus,
    Block,
    LedgerEntry,
    Meal,
    Measurement,
    Note,
    Notification,
    Program,
    ProgramDay,
    ProgramStatus,
    Reminder,
    Review,
    Room,
    StoredPdf,
    SupportTicket,
)

APPOINTMENT_MARKERS = {"booking-note", "cancel-reason", "host-url", "guest-url"}
RECORD_MARKERS = {"record-goal", "note-body", "program-pdf", "review-comment", "session-memo"}
ASSIGNED_PROGRAM_MARKERS = {"assigned-title", "assigned-meal", "assigned-items"}
HIDDEN_PROGRAM_MARKERS = {f"{status}-{part}" for status in ("draft", "archived") for part in ("title", "meal", "items")}
SHARED_MARKERS = APPOINTMENT_MARKERS | RECORD_MARKERS | ASSIGNED_PROGRAM_MARKERS | HIDDEN_PROGRAM_MARKERS
CLIENT_MARKERS = {"client-subject", "client-message", "client-reply", "client-photo"}
DIETITIAN_MARKERS = {"dietitian-subject", "dietitian-message", "dietitian-reply", "dietitian-photo"}
PRACTICE_MARKERS = {"profile-bio", "clinic-address", "license-number", "block-reason", "expense-memo", "report-pdf"}
ALL_MARKERS = SHARED_MARKERS | CLIENT_MARKERS | DIETITIAN_MARKERS | PRACTICE_MARKERS

PROFILE_FIELDS = {"bio": "profile-bio", "clinic_address": "clinic-address", "license_no": "license-number"}


def find_markers(text):
    return {marker for marker in ALL_MARKERS if marker in text}


async def create_history(factory, storage, client, dietitian):
    await create_appointments(factory, client, dietitian)
    await create_record(factory, client, dietitian)
    await create_practice(factory, storage, dietitian)
    for status in ProgramStatus:
        program = await create_program(factory, client, dietitian, status)
    await create_pdf(factory, storage, dietitian, b"program-pdf", program_id=program.id)
    for user in (client, dietitian):
        await create_personal_rows(factory, storage, user)


async def create_appointments(factory, client, dietitian):
    now = factory.clock.now
    completed = await factory.make_appointment(
        client, dietitian, "2027-03-01 05:00", status=AppointmentStatus.COMPLETED, note="booking-note"
    )
    await factory.make_appointment(
        client, dietitian, "2027-02-20 10:00", status="cancelled_by_client", cancel_reason="cancel-reason"
    )
    upcoming = await factory.make_appointment(client, dietitian, "2027-03-01 11:00", note="booking-note")
    for appointment in (completed, upcoming):
        await factory.save_row(
            Room(appointment_id=appointment.id, host_url="host-url", guest_url="guest-url", due_at=appointment.end)
        )
        for user in (client, dietitian):
            await factory.save_row(Reminder(appointment_id=appointment.id, user_id=user.id, kind="h1", send_at=now))
    await factory.save_row(build_session_income(completed).sqlmodel_update({"memo": "session-memo"}))
    parties = {"client_id": client.id, "dietitian_id": dietitian.id}
    await factory.save_row(
        Review(appointment_id=completed.id, stars=4, comment="review-comment", created_at=now, **parties)
    )


async def create_record(factory, client, dietitian):
    now = factory.clock.now
    record = await factory.make_record(client, dietitian, birth_year=1990, height_cm=168, goal="record-goal")
    await factory.save_row(Measurement(record_id=record.id, date=now.date(), weight_kg=Decimal("72.5")))
    await factory.save_row(Note(record_id=record.id, body="note-body", created_at=now, updated_at=now))


async def create_program(factory, client, dietitian, status):
    dates = {"start_date": date(2027, 3, 1), "end_date": date(2027, 3, 7), "updated_at": factory.clock.now}
    program = await factory.save_row(
        Program(client_id=client.id, dietitian_id=dietitian.id, title=f"{status}-title", status=status, **dates)
    )
    day = await factory.save_row(ProgramDay(program_id=program.id, day_index=2))
    await factory.save_row(Meal(day_id=day.id, order=0, name=f"{status}-meal", time=time(8), items=f"{status}-items"))
    return program


async def create_practice(factory, storage, dietitian):
    now = factory.clock.now
    await factory.save_row(
        Block(dietitian_id=dietitian.id, start=now, end=now + timedelta(hours=1), reason="block-reason")
    )
    expense = {"type": "expense", "amount": 25_000, "category": "rent", "memo": "expense-memo"}
    await factory.save_row(LedgerEntry(dietitian_id=dietitian.id, date=now.date(), **expense))
    await create_pdf(factory, storage, dietitian, b"report-pdf", report_month="2027-03")


async def create_pdf(factory, storage, owner, content, **subject):
    file_name = f"{uuid4().hex}.pdf.enc"
    await storage.write_file(file_name, encrypt_bytes(content))
    await factory.save_row(StoredPdf(owner_id=owner.id, file_name=file_name, created_at=factory.clock.now, **subject))


async def create_personal_rows(factory, storage, user):
    now = factory.clock.now
    texts = {part: f"{user.role}-{part}" for part in ("subject", "message", "reply")}
    ticket = await factory.save_row(SupportTicket(user_id=user.id, status="answered", created_at=now, **texts))
    await factory.save_row(Notification(user_id=user.id, kind="ticket_answered", ticket_id=ticket.id, created_at=now))
    await factory.save_row(Notification(user_id=user.id, kind="reminder_h1", created_at=now))
    user.photo_name = f"{uuid4().hex}.jpg"
    await storage.write_file(user.photo_name, f"{user.role}-photo".encode())
    await factory.save_row(user)
