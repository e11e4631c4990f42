import pytest

from dev.fakes.code_store import FIXED_CODE
from kivam.appointments.booking import request_appointment
from kivam.appointments.schemas import AppointmentCreate
from kivam.models import Appointment, AppointmentStatus, ClientRecord, SupportTicket, User, VerificationAction
from tests.support.locks import start_blocked_request


@pytest.fixture
def booking_body(dietitian):
    return {"dietitianId": str(dietitian.id), "start": "2027-03-03T10:00:00+03:00", "mode": "online", "note": "PCOS"}


async def test_deletion_erases_a_booking_that_commits_first(
    database, factory, clock, sign_in, client, user, booking_body
):
    deleting_api = await sign_in(user, VerificationAction.DELETE_ACCOUNT)

    async with database.begin_transaction() as session:
        await request_appointment(session, client_id=client.id, data=AppointmentCreate(**booking_body), now=clock.now)
        deletion = await start_blocked_request(session, deleting_api.delete("/users/me"))
    await deletion

    [appointment] = await factory.find_rows(Appointment)
    assert (appointment.status, appointment.note) == (f"cancelled_by_{user.role}", None)
    assert await factory.find_rows(ClientRecord) == []


async def test_booking_during_a_deletion_is_refused(send_during_deletion, factory, client_api, user, booking_body):
    response = await send_during_deletion(user, client_api.post("/appointments", json=booking_body))

    appointments = await factory.find_rows(Appointment)
    assert (response.status_code, appointments) == (404, [])


async def test_ticket_during_a_deletion_is_refused(send_during_deletion, factory, client_api, client):
    await send_during_deletion(client, client_api.post("/tickets", json={"subject": "Soru", "message": "Merhaba"}))

    assert await factory.find_rows(SupportTicket) == []


async def test_rename_during_a_deletion_restores_no_name(send_during_deletion, factory, client_api, client):
    await send_during_deletion(client, client_api.patch("/users/me", json={"fullName": "Deniz Kaya"}))

    assert [user.full_name for user in await factory.find_rows(User)] == [""]


async def test_review_during_the_deletion_of_its_author_is_refused(
    send_during_deletion, factory, client_api, client, dietitian
):
    appointment = await factory.make_appointment(
        client, dietitian, "2027-02-20 10:00", status=AppointmentStatus.COMPLETED
    )
    request = client_api.put(f"/appointments/{appointment.id}/review", json={"stars": 5, "comment": "Harika"})

    assert (await send_during_deletion(client, request)).status_code == 404


async def test_sign_in_during_a_deletion_gets_no_session(send_during_deletion, api, client):
    await api.post("/auth/code", json={"phone": client.phone})
    request = api.post("/auth/verify", json={"phone": client.phone, "code": FIXED_CODE})

    assert (await send_during_deletion(client, request)).json()["user"] is None
