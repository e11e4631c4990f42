from uuid import uuid4

import pytest

from kivam.models import Appointment, AppointmentStatus, Reminder, Room
from tests.support.appointments import format_start, get_outcome, list_notifications

BODY = {"id": str(uuid4()), "start": format_start("2027-03-10 14:00"), "mode": "online"}


@pytest.fixture
async def path(factory, client, dietitian):
    record = await factory.make_record(client, dietitian, has_confirmed_booking=True)
    return f"/records/{record.id}/appointments"


async def test_follow_up_starts_confirmed_and_notifies_the_client(dietitian_api, path, factory, client):
    response = await dietitian_api.post(path, json=BODY)

    assert get_outcome(response) == (201, "confirmed")
    assert await list_notifications(factory) == [(client.id, "follow_up_booked")]


async def test_follow_up_gets_reminders_and_a_room(dietitian_api, path, factory):
    await dietitian_api.post(path, json=BODY)

    assert sorted(reminder.kind for reminder in await factory.find_rows(Reminder)) == ["h1", "h1", "h24", "h24"]
    assert [str(room.appointment_id) for room in await factory.find_rows(Room)] == [BODY["id"]]


async def test_retried_follow_up_returns_the_same_appointment(dietitian_api, path, factory):
    await dietitian_api.post(path, json=BODY)

    response = await dietitian_api.post(path, json=BODY)

    assert response.status_code == 201
    assert [str(appointment.id) for appointment in await factory.find_rows(Appointment)] == [BODY["id"]]


async def test_follow_up_needs_an_earlier_confirmation(dietitian_api, path, factory, client, dietitian):
    await factory.make_record(client, dietitian, has_confirmed_booking=False)

    assert get_outcome(await dietitian_api.post(path, json=BODY)) == (409, "follow_up_not_allowed")


async def test_record_of_another_dietitian_is_not_found(sign_in, path, factory):
    other_api = await sign_in(await factory.make_dietitian())

    assert (await other_api.post(path, json=BODY)).status_code == 404


async def test_follow_up_needs_a_valid_slot(dietitian_api, path):
    response = await dietitian_api.post(path, json=BODY | {"start": format_start("2027-03-10 20:00")})

    assert get_outcome(response) == (422, "slot_invalid")


async def test_follow_up_must_not_overlap_a_booking_of_the_client(dietitian_api, path, factory, client):
    await factory.make_appointment(client, await factory.make_dietitian(), "2027-03-10 14:00")

    assert get_outcome(await dietitian_api.post(path, json=BODY)) == (409, "client_overlap")


async def test_follow_up_ignores_the_pending_limit(dietitian_api, path, factory, client, dietitian):
    for index in range(5):
        await factory.make_appointment(client, dietitian, f"2027-03-2{index} 10:00", status=AppointmentStatus.PENDING)

    assert (await dietitian_api.post(path, json=BODY)).status_code == 201
