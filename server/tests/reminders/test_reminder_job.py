import asyncio
from datetime import timedelta

import pytest
from sqlmodel import select

from kivam.models import Appointment, Notification, NotificationKind, Reminder
from kivam.notifications.jobs import send_pending_pushes
from kivam.reminders import jobs
from kivam.reminders.jobs import send_due_reminders
from tests.support.clock import parse_istanbul


@pytest.fixture
def run_job_at(context, clock):
    """Return a function that runs the jobs at a time, and returns the reminders that this run pushed."""

    async def run_job(time):
        messages = context.adapters.push_sender.messages
        messages.clear()
        clock.now = parse_istanbul(time)
        await send_due_reminders(context)
        await send_pending_pushes(context)
        return sorted((message.kind, message.user_id) for message in messages if message.kind.startswith("reminder"))

    return run_job


@pytest.fixture
def list_for_both(client, dietitian):
    return lambda kind: sorted([(kind, client.id), (kind, dietitian.id)])


async def test_both_parties_are_reminded_24_hours_and_1_hour_before(confirm_booking, run_job_at, list_for_both):
    await confirm_booking("2027-03-03 10:00")

    assert await run_job_at("2027-03-02 09:59:59") == []
    assert await run_job_at("2027-03-02 10:00") == list_for_both("reminder_h24")
    assert await run_job_at("2027-03-03 08:59:59") == []
    assert await run_job_at("2027-03-03 09:00") == list_for_both("reminder_h1")


async def test_reminder_whose_time_had_passed_at_confirmation_is_not_created(confirm_booking, factory):
    await confirm_booking("2027-03-01 15:00")

    assert [reminder.kind for reminder in await factory.find_rows(Reminder)] == ["h1", "h1"]


async def test_cancellation_after_the_h24_reminder_stops_the_h1_reminder(
    confirm_booking, change_booking, run_job_at, client
):
    appointment = await confirm_booking("2027-03-03 10:00")
    await run_job_at("2027-03-02 10:00")

    await change_booking(client, appointment, "cancel")

    assert await run_job_at("2027-03-03 09:00") == []


async def test_rescheduling_moves_the_reminders(
    confirm_booking, change_booking, run_job_at, client, dietitian_api, list_for_both
):
    appointment = await confirm_booking("2027-03-03 10:00")

    await change_booking(client, appointment, "reschedule", start="2027-03-05T10:00:00+03:00")
    await dietitian_api.post(f"/appointments/{appointment.id}/confirm")

    assert await run_job_at("2027-03-03 09:00") == []
    assert await run_job_at("2027-03-04 10:00") == list_for_both("reminder_h24")


async def test_only_the_latest_due_reminder_is_sent_after_downtime(confirm_booking, run_job_at, list_for_both):
    await confirm_booking("2027-03-03 10:00")

    assert await run_job_at("2027-03-03 09:30") == list_for_both("reminder_h1")


async def test_no_reminder_is_sent_once_the_appointment_has_started(confirm_booking, run_job_at):
    await confirm_booking("2027-03-03 10:00")

    assert await run_job_at("2027-03-03 10:00") == []


async def test_two_schedulers_send_each_reminder_once(confirm_booking, run_job_at, list_for_both, monkeypatch):
    monkeypatch.setattr(jobs, "BATCH_SIZE", 3)
    for hour in range(10, 15):
        await confirm_booking(f"2027-03-03 {hour}:00")

    results = await asyncio.gather(run_job_at("2027-03-02 15:00"), run_job_at("2027-03-02 15:00"))

    assert max(results, key=len) == sorted(list_for_both("reminder_h24") * 5)


async def test_notification_has_the_id_of_its_reminder(confirm_booking, run_job_at, factory):
    await confirm_booking("2027-03-03 10:00")

    await run_job_at("2027-03-02 10:00")

    notifications = await factory.find_rows(Notification, Notification.kind == NotificationKind.REMINDER_H24)
    assert {row.id for row in notifications} == {row.id for row in await factory.find_rows(Reminder, Reminder.sent)}


async def test_locked_appointment_does_not_block_other_reminders(confirm_booking, run_job_at, list_for_both, database):
    locked_appointment = await confirm_booking("2027-03-03 10:00")
    await confirm_booking(locked_appointment.start + timedelta(hours=1))

    async with database.begin_transaction() as session:
        await session.exec(select(Appointment).where(Appointment.id == locked_appointment.id).with_for_update())
        assert await run_job_at("2027-03-02 11:00") == list_for_both("reminder_h24")


async def test_reminder_whose_notification_exists_does_not_stop_the_others(
    confirm_booking, run_job_at, factory, client, dietitian, clock
):
    await confirm_booking("2027-03-03 10:00")
    [reminder] = await factory.find_rows(Reminder, Reminder.user_id == client.id, Reminder.kind == "h24")
    await factory.save_row(
        Notification(id=reminder.id, user_id=client.id, kind=NotificationKind.TICKET_ANSWERED, created_at=clock.now)
    )

    assert await run_job_at("2027-03-02 10:00") == [("reminder_h24", dietitian.id)]
