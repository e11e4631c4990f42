from datetime import date

import pytest

from kivam.appointments.service import cancel_future_appointments
from kivam.models import AppointmentStatus, ClientRecord, LedgerEntry, Mode, Reminder, Room
from tests.support.appointments import list_notifications, reload_appointment
from tests.support.clock import parse_istanbul


@pytest.fixture
async def pending_appointment(factory, client, dietitian):
    return await factory.make_appointment(client, dietitian, status=AppointmentStatus.PENDING)


@pytest.mark.parametrize(
    ("role", "action", "expected_kind"),
    [
        ("dietitian", "confirm", "appointment_confirmed"),
        ("dietitian", "decline", "appointment_declined"),
        ("dietitian", "cancel", "appointment_cancelled"),
        ("client", "cancel", "appointment_cancelled"),
        ("client", "reschedule", "appointment_rescheduled"),
    ],
)
async def test_other_party_is_notified(post_action, pending_appointment, factory, role, action, expected_kind):
    await post_action(role, action, pending_appointment)

    recipient_id = pending_appointment.dietitian_id if role == "client" else pending_appointment.client_id
    assert await list_notifications(factory) == [(recipient_id, expected_kind)]


async def test_confirmation_marks_the_record(post_action, pending_appointment, factory):
    await post_action("dietitian", "confirm", pending_appointment)

    assert [record.has_confirmed_booking for record in await factory.find_rows(ClientRecord)] == [True]


async def test_confirmation_schedules_reminders_and_a_room(post_action, pending_appointment, factory):
    await post_action("dietitian", "confirm", pending_appointment)

    assert sorted(reminder.kind for reminder in await factory.find_rows(Reminder)) == ["h1", "h1", "h24", "h24"]
    assert [room.appointment_id for room in await factory.find_rows(Room)] == [pending_appointment.id]


@pytest.mark.parametrize(("role", "action"), [("client", "cancel"), ("client", "reschedule"), ("dietitian", "cancel")])
async def test_released_time_loses_its_reminders_and_room(post_action, pending_appointment, factory, role, action):
    await post_action("dietitian", "confirm", pending_appointment)

    await post_action(role, action, pending_appointment)

    assert await factory.find_rows(Reminder) == []
    assert [room.is_revoked for room in await factory.find_rows(Room)] == [True]


@pytest.mark.parametrize(("action", "expected_revoked"), [("complete", False), ("no_show", True)])
async def test_only_a_completed_outcome_keeps_the_room(
    post_action, pending_appointment, factory, clock, action, expected_revoked
):
    await post_action("dietitian", "confirm", pending_appointment)
    clock.now = pending_appointment.start

    await post_action("dietitian", action, pending_appointment)

    assert [room.is_revoked for room in await factory.find_rows(Room)] == [expected_revoked]


async def test_completion_records_income_on_the_istanbul_date(post_action, factory, client, dietitian, clock):
    appointment = await factory.make_appointment(
        client, dietitian, "2027-04-01 01:00", mode=Mode.IN_PERSON, price=80_000
    )
    clock.now = parse_istanbul("2027-04-05 09:00")

    await post_action("dietitian", "complete", appointment)

    [entry] = await factory.find_rows(LedgerEntry)
    assert (entry.type, entry.amount, entry.date) == ("income", 80_000, date(2027, 4, 1))
    assert (entry.appointment_id, entry.memo) == (appointment.id, None)


async def test_no_show_records_no_income(post_action, factory, client, dietitian):
    appointment = await factory.make_appointment(client, dietitian, "2027-03-01 06:00")

    await post_action("dietitian", "no_show", appointment)

    assert await factory.find_rows(LedgerEntry) == []


@pytest.mark.parametrize("role", ["client", "dietitian"])
async def test_deletion_cancels_only_future_appointments(database, factory, client, dietitian, clock, role):
    starts = ["2027-02-28 10:00", "2027-03-01 09:00"]
    appointments = [await factory.make_appointment(client, dietitian, start) for start in starts]
    user, other_party = (client, dietitian) if role == "client" else (dietitian, client)

    async with database.begin_transaction() as session:
        await cancel_future_appointments(session, user=user, now=clock.now)

    statuses = [(await reload_appointment(factory, appointment)).status for appointment in appointments]
    assert statuses == ["confirmed", f"cancelled_by_{role}"]
    assert await list_notifications(factory) == [(other_party.id, "appointment_cancelled")]


@pytest.mark.parametrize("role", ["client", "dietitian"])
async def test_deletion_cancels_an_unanswered_request_whose_start_has_passed(
    database, factory, client, dietitian, clock, role
):
    appointment = await factory.make_appointment(
        client, dietitian, "2027-03-01 06:00", status=AppointmentStatus.PENDING
    )

    async with database.begin_transaction() as session:
        await cancel_future_appointments(session, user=client if role == "client" else dietitian, now=clock.now)

    assert (await reload_appointment(factory, appointment)).status == f"cancelled_by_{role}"
