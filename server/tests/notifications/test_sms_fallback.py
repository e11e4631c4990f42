import asyncio

import pytest

from kivam.adapters.sms import SmtpSmsSender
from kivam.models import Locale, Notification, NotificationKind
from kivam.notifications.service import create_notification
from kivam.notifications.sms_fallback import MAX_ATTEMPT_COUNT, send_sms_fallbacks
from tests.support.smtp import find_free_port

CONFIRMATION_TEXT = "Kıvam: Elif Aydın, 3 Mart 10:00 randevunuzu onayladı."


@pytest.fixture
def run_job_after(context, clock):
    """Return a function that runs the job after a duration, and returns the text of every SMS so far."""

    async def run_job(**duration):
        clock.advance_time(**duration)
        await send_sms_fallbacks(context)
        return [message.text for message in context.adapters.sms_sender.messages]

    return run_job


async def test_unacknowledged_notification_goes_by_sms_once_after_2_minutes(confirm_booking, run_job_after):
    await confirm_booking()

    assert await run_job_after(seconds=119) == []
    assert await run_job_after(seconds=1) == [CONFIRMATION_TEXT]
    assert await run_job_after(hours=1) == [CONFIRMATION_TEXT]


async def test_sms_follows_the_stored_locale(confirm_booking, run_job_after, factory, client):
    await factory.save_row(client.sqlmodel_update({"locale": Locale.EN}))
    await confirm_booking()

    assert await run_job_after(minutes=2) == ["Kıvam: Elif Aydın confirmed your appointment on 3 March at 10:00."]


async def test_acknowledged_notification_sends_no_sms(confirm_booking, run_job_after, factory, client_api):
    await confirm_booking()
    [notification] = await factory.find_rows(Notification)

    await client_api.post("/notifications/acknowledge", json={"ids": [str(notification.id)]})

    assert await run_job_after(minutes=2) == []


async def test_another_user_cannot_acknowledge(confirm_booking, run_job_after, factory, dietitian_api):
    await confirm_booking()
    [notification] = await factory.find_rows(Notification)

    await dietitian_api.post("/notifications/acknowledge", json={"ids": [str(notification.id)]})

    assert await run_job_after(minutes=2) == [CONFIRMATION_TEXT]


async def test_cancellation_outdates_the_confirmation(confirm_booking, change_booking, run_job_after, dietitian):
    await change_booking(dietitian, await confirm_booking(), "cancel", reason="Hastayım")

    assert await run_job_after(minutes=2) == ["Kıvam: Elif Aydın, 3 Mart 10:00 randevusunu iptal etti."]


async def test_new_time_outdates_the_earlier_confirmation(
    confirm_booking, change_booking, run_job_after, client, dietitian_api
):
    appointment = await confirm_booking()

    await change_booking(client, appointment, "reschedule", start="2027-03-04T11:00:00+03:00")
    await dietitian_api.post(f"/appointments/{appointment.id}/confirm")

    assert await run_job_after(minutes=2) == ["Kıvam: Elif Aydın, 4 Mart 11:00 randevunuzu onayladı."]


async def test_confirmation_is_not_sent_once_the_appointment_has_started(confirm_booking, run_job_after):
    await confirm_booking()

    assert await run_job_after(days=3) == []


async def test_program_notification_sends_no_sms(run_job_after, database, client, clock):
    async with database.begin_transaction() as session:
        await create_notification(session, user_id=client.id, kind=NotificationKind.PROGRAM_ASSIGNED, now=clock.now)

    assert await run_job_after(minutes=2) == []


async def test_sms_is_retried_after_smtp_was_down(confirm_booking, run_job_after, replace_adapters, settings, clock):
    unreachable_sender = SmtpSmsSender(settings.model_copy(update={"smtp_port": find_free_port()}))
    await confirm_booking()
    clock.advance_time(minutes=2)
    await send_sms_fallbacks(replace_adapters(sms_sender=unreachable_sender))

    assert await run_job_after(seconds=29) == []
    assert await run_job_after(seconds=1) == [CONFIRMATION_TEXT]


async def test_retries_stop_at_the_attempt_limit(confirm_booking, run_job_after, adapters):
    await confirm_booking()
    adapters.sms_sender.is_available = False
    for _ in range(MAX_ATTEMPT_COUNT):
        await run_job_after(hours=1)
    adapters.sms_sender.is_available = True

    assert await run_job_after(hours=2) == []


async def test_one_failing_sms_does_not_stop_the_others(confirm_booking, run_job_after, adapters, monkeypatch):
    record_sms = adapters.sms_sender.send_sms

    async def fail_one_sms(*, phone, text):
        if "2 Mart" in text:
            raise RuntimeError("unexpected failure")
        await record_sms(phone=phone, text=text)

    monkeypatch.setattr(adapters.sms_sender, "send_sms", fail_one_sms)
    await confirm_booking("2027-03-02 10:00")
    await confirm_booking("2027-03-03 10:00")

    assert await run_job_after(minutes=2) == [CONFIRMATION_TEXT]


async def test_no_connection_is_held_while_smtp_answers(confirm_booking, run_job_after, adapters, monkeypatch):
    connection_counts = []

    async def record_connection_count(*, phone, text):
        connection_counts.append(adapters.database.engine.pool.checkedout())

    monkeypatch.setattr(adapters.sms_sender, "send_sms", record_connection_count)
    await confirm_booking()

    await run_job_after(minutes=2)

    assert connection_counts == [0]


async def test_two_workers_send_one_sms(confirm_booking, context, clock):
    await confirm_booking()
    clock.advance_time(minutes=2)

    await asyncio.gather(send_sms_fallbacks(context), send_sms_fallbacks(context))

    assert [message.text for message in context.adapters.sms_sender.messages] == [CONFIRMATION_TEXT]


async def test_deleted_user_gets_no_sms(confirm_booking, run_job_after, factory, client, clock):
    await confirm_booking()
    await factory.save_row(client.sqlmodel_update({"phone": None, "deleted_at": clock.now}))

    assert await run_job_after(minutes=2) == []
