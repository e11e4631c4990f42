import asyncio
from collections import Counter

from kivam.appointments.booking import request_appointment
from kivam.appointments.jobs import decline_overdue_requests
from kivam.appointments.schemas import AppointmentCreate
from kivam.availability.service import lock_profile
from kivam.models import Appointment, AppointmentStatus, Block, LedgerEntry, Reminder
from tests.support.appointments import build_booking, get_outcome, list_notifications, reload_appointment
from tests.support.clock import parse_istanbul
from tests.support.locks import start_blocked_request


async def count_outcomes(requests):
    return Counter(get_outcome(response) for response in await asyncio.gather(*requests))


async def test_one_of_20_clients_gets_the_slot(factory, sign_in, dietitian):
    apis = [await sign_in(await factory.make_client()) for _ in range(20)]

    outcomes = await count_outcomes(api.post("/appointments", json=build_booking(dietitian)) for api in apis)

    assert outcomes == {(201, "pending"): 1, (409, "slot_taken"): 19}
    assert len(await factory.find_rows(Appointment)) == 1


async def test_client_gets_one_of_several_simultaneous_slots(client_api, factory):
    bodies = [build_booking(await factory.make_dietitian()) for _ in range(3)]

    outcomes = await count_outcomes(client_api.post("/appointments", json=body) for body in bodies)

    assert outcomes == {(201, "pending"): 1, (409, "client_overlap"): 2}


async def test_one_of_two_clients_gets_a_shared_id(factory, sign_in):
    apis = [await sign_in(await factory.make_client()) for _ in range(2)]
    first_body = build_booking(await factory.make_dietitian())
    bodies = [first_body, build_booking(await factory.make_dietitian(), id=first_body["id"])]

    outcomes = await count_outcomes(
        api.post("/appointments", json=body) for api, body in zip(apis, bodies, strict=True)
    )

    assert outcomes == {(201, "pending"): 1, (409, "id_conflict"): 1}


async def test_confirmation_and_auto_decline_leave_one_result(
    dietitian_api, context, factory, client, dietitian, clock
):
    appointment = await factory.make_appointment(client, dietitian, status=AppointmentStatus.PENDING)
    clock.now = appointment.response_deadline

    response, _ = await asyncio.gather(
        dietitian_api.post(f"/appointments/{appointment.id}/confirm"), decline_overdue_requests(context)
    )

    status = (await reload_appointment(factory, appointment)).status
    result = (response.status_code, status, await list_notifications(factory), len(await factory.find_rows(Reminder)))
    assert result in [
        (200, "confirmed", [(client.id, "appointment_confirmed")], 4),
        (409, "declined", [(client.id, "appointment_expired")], 0),
    ]


async def test_booking_sees_a_block_that_held_the_lock_first(client_api, dietitian, database):
    start, end = parse_istanbul("2027-03-03 10:00"), parse_istanbul("2027-03-03 11:00")
    async with database.begin_transaction() as session:
        await lock_profile(session, dietitian.id)
        booking = await start_blocked_request(session, client_api.post("/appointments", json=build_booking(dietitian)))
        session.add(Block(dietitian_id=dietitian.id, start=start, end=end))

    assert get_outcome(await booking) == (409, "slot_taken")


async def test_completing_twice_records_one_income(dietitian_api, factory, client, dietitian):
    appointment = await factory.make_appointment(client, dietitian, "2027-03-01 06:00")

    outcomes = await count_outcomes(dietitian_api.post(f"/appointments/{appointment.id}/complete") for _ in range(2))

    assert outcomes == {(200, "completed"): 1, (409, "invalid_transition"): 1}
    assert [entry.appointment_id for entry in await factory.find_rows(LedgerEntry)] == [appointment.id]


async def test_one_of_two_cancellations_wins(post_action, factory, client, dietitian):
    appointment = await factory.make_appointment(client, dietitian)

    responses = await asyncio.gather(*(post_action(role, "cancel", appointment) for role in ("client", "dietitian")))

    assert sorted(response.status_code for response in responses) == [200, 409]
    assert len(await list_notifications(factory)) == 1


async def test_reschedule_sees_a_booking_that_the_client_made_first(
    post_action, factory, database, client, dietitian, clock
):
    appointment = await factory.make_appointment(client, dietitian)
    booking = AppointmentCreate(**build_booking(await factory.make_dietitian(), "2027-03-10 14:00"))

    async with database.begin_transaction() as session:
        await request_appointment(session, client_id=client.id, data=booking, now=clock.now)
        request = post_action("client", "reschedule", appointment, start=booking.start.isoformat())
        reschedule = await start_blocked_request(session, request)

    assert get_outcome(await reschedule) == (409, "client_overlap")
