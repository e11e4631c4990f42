import asyncio

import pytest

from kivam.appointments.jobs import decline_overdue_requests
from kivam.models import AppointmentStatus, DietitianProfile
from tests.support.appointments import list_notifications, reload_appointment
from tests.support.clock import parse_istanbul


@pytest.mark.parametrize(
    ("start", "now", "expected_status"),
    [
        ("2027-03-03 10:00", "2027-03-02 06:59:59", "pending"),
        ("2027-03-03 10:00", "2027-03-02 07:00:00", "declined"),
        ("2027-03-01 12:00", "2027-03-01 10:59:59", "pending"),
        ("2027-03-01 12:00", "2027-03-01 11:00:00", "declined"),
    ],
)
async def test_request_is_declined_at_its_deadline(
    context, factory, client, dietitian, clock, start, now, expected_status
):
    appointment = await factory.make_appointment(client, dietitian, start, status=AppointmentStatus.PENDING)
    clock.now = parse_istanbul(now)

    await decline_overdue_requests(context)

    assert (await reload_appointment(factory, appointment)).status == expected_status


async def test_confirmed_appointment_is_not_declined(context, factory, client, dietitian, clock):
    appointment = await factory.make_appointment(client, dietitian)
    clock.advance_time(hours=25)

    await decline_overdue_requests(context)

    assert (await reload_appointment(factory, appointment)).status == "confirmed"


async def test_concurrent_runs_notify_the_client_once(context, factory, client, dietitian, clock):
    await factory.make_appointment(client, dietitian, status=AppointmentStatus.PENDING)
    clock.advance_time(hours=24)

    await asyncio.gather(decline_overdue_requests(context), decline_overdue_requests(context))

    assert await list_notifications(factory) == [(client.id, "appointment_expired")]


async def test_failing_row_does_not_stop_the_others(context, database, factory, client, clock):
    appointments = [
        await factory.make_appointment(client, await factory.make_dietitian(hours=[]), status=AppointmentStatus.PENDING)
        for _ in range(3)
    ]
    # Locking a missing profile raises.
    async with database.begin_transaction() as session:
        await session.delete(await session.get(DietitianProfile, appointments[1].dietitian_id))
    clock.advance_time(hours=24)

    await decline_overdue_requests(context)

    statuses = [(await reload_appointment(factory, appointment)).status for appointment in appointments]
    assert statuses == ["declined", "pending", "declined"]
