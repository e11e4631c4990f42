import asyncio
from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

import httpx
import pytest

from kivam.models import Appointment
from tests.support.clock import parse_istanbul
from tests.support.servers import run_server_process

BOOKING_COUNT = 28
ACKNOWLEDGED_BEFORE_KILL_COUNT = 5


@pytest.fixture
async def bookings(factory, sign_in, dietitian):
    """The arguments of one request for each of `BOOKING_COUNT` clients, each for its own slot."""
    return [
        {
            "headers": (await sign_in(await factory.make_client())).headers,
            "json": {
                "id": str(uuid4()),
                "dietitianId": str(dietitian.id),
                "start": (parse_istanbul("2027-03-02 10:00") + timedelta(days=index)).isoformat(),
                "mode": "online",
            },
        }
        for index in range(BOOKING_COUNT)
    ]


@pytest.fixture
async def acknowledged_ids(bookings, settings, clock):
    """Send `bookings` at once, kill the server after the first few responses, and return the ids that got a 201."""
    ids = set()
    is_kill_due = asyncio.Event()

    async def send_booking(booking):
        with suppress(httpx.TransportError):
            ids.add((await burst_api.post("/appointments", **booking)).raise_for_status().json()["id"])
        if len(ids) >= ACKNOWLEDGED_BEFORE_KILL_COUNT:
            is_kill_due.set()

    # The contexts exit in reverse: the process is killed, then the requests in flight end.
    async with (
        httpx.AsyncClient(timeout=60, trust_env=False) as burst_api,
        asyncio.TaskGroup() as tasks,
        run_server_process(settings, clock.now) as server_api,
    ):
        burst_api.base_url = server_api.base_url
        for booking in bookings:
            tasks.create_task(send_booking(booking))
        await asyncio.wait_for(is_kill_due.wait(), 60)
    return ids


async def test_every_acknowledged_booking_survives_a_kill(acknowledged_ids, factory):
    stored_ids = {str(appointment.id) for appointment in await factory.find_rows(Appointment)}

    assert acknowledged_ids <= stored_ids


async def test_retries_after_a_kill_store_each_booking_once(acknowledged_ids, bookings, api, factory):
    responses = [await api.post("/appointments", **booking) for booking in bookings]

    assert {response.status_code for response in responses} == {201}
    stored_ids = [str(appointment.id) for appointment in await factory.find_rows(Appointment)]
    assert sorted(stored_ids) == sorted(booking["json"]["id"] for booking in bookings)
