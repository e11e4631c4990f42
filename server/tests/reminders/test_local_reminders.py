from datetime import datetime, timedelta

import pytest

from kivam.notifications.sms_fallback import send_sms_fallbacks
from kivam.reminders.jobs import send_due_reminders
from tests.support.clock import parse_istanbul

EXPECTED_SMS_TEXT = "Kıvam: Elif Aydın ile 3 Mart 10:00 saatinde randevunuz var."


@pytest.fixture
async def appointment(confirm_booking, client_api):
    appointment = await confirm_booking("2027-03-03 10:00")
    await client_api.post("/notifications/read", json={})
    return appointment


@pytest.fixture
def collect_reminder_sms(context, clock):
    async def run_jobs():
        clock.now = parse_istanbul("2027-03-02 10:00")
        await send_due_reminders(context)
        clock.advance_time(minutes=2)
        await send_sms_fallbacks(context)
        return [(message.phone, message.text) for message in context.adapters.sms_sender.messages]

    return run_jobs


async def list_reminder_ids(user_api):
    return [reminder["id"] for reminder in (await user_api.get("/reminders")).json()]


async def report_local_reminders(user_api, reminder_ids):
    (await user_api.put("/reminders/local", json={"ids": reminder_ids})).raise_for_status()


async def test_list_has_the_upcoming_reminders_in_order(appointment, client_api):
    reminders = (await client_api.get("/reminders?locale=en")).json()

    body = "Tap to see the current status of your appointment on 3 March at 10:00."
    assert [(datetime.fromisoformat(item["sendAt"]), item["title"], item["body"]) for item in reminders] == [
        (parse_istanbul("2027-03-02 10:00"), "Appointment reminder", body),
        (parse_istanbul("2027-03-03 09:00"), "Your appointment starts soon", body),
    ]


async def test_list_is_limited_to_the_nearest_50(confirm_booking, dietitian_api):
    for index in range(26):
        await confirm_booking(parse_istanbul("2027-03-03 10:00") + timedelta(days=index))

    reminders = (await dietitian_api.get("/reminders")).json()

    assert len(reminders) == 50
    assert datetime.fromisoformat(reminders[-1]["sendAt"]) == parse_istanbul("2027-03-27 09:00")


async def test_list_omits_a_cancelled_appointment(appointment, change_booking, client, dietitian_api):
    await change_booking(client, appointment, "cancel")

    assert await list_reminder_ids(dietitian_api) == []


async def test_reminder_goes_by_sms_to_the_client_only(appointment, collect_reminder_sms, client):
    assert await collect_reminder_sms() == [(client.phone, EXPECTED_SMS_TEXT)]


async def test_locally_scheduled_reminder_sends_no_sms(appointment, collect_reminder_sms, client_api):
    await report_local_reminders(client_api, await list_reminder_ids(client_api))

    assert await collect_reminder_sms() == []


async def test_withdrawing_the_report_restores_the_sms(appointment, collect_reminder_sms, client, client_api):
    await report_local_reminders(client_api, await list_reminder_ids(client_api))

    await report_local_reminders(client_api, [])

    assert await collect_reminder_sms() == [(client.phone, EXPECTED_SMS_TEXT)]


async def test_signing_out_restores_the_sms(appointment, collect_reminder_sms, client, client_api):
    await report_local_reminders(client_api, await list_reminder_ids(client_api))

    await client_api.post("/auth/sign-out")

    assert await collect_reminder_sms() == [(client.phone, EXPECTED_SMS_TEXT)]


async def test_second_phone_does_not_withdraw_the_report(
    appointment, collect_reminder_sms, client, client_api, sign_in
):
    await report_local_reminders(client_api, await list_reminder_ids(client_api))

    await report_local_reminders(await sign_in(client), [])

    assert await collect_reminder_sms() == []


async def test_report_ignores_another_users_reminders(
    appointment, collect_reminder_sms, client, client_api, dietitian_api
):
    await report_local_reminders(dietitian_api, await list_reminder_ids(client_api))

    assert await collect_reminder_sms() == [(client.phone, EXPECTED_SMS_TEXT)]
