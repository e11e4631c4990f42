import asyncio

import pytest

from kivam.models import Appointment, Block
from tests.support.appointments import build_booking
from tests.support.clock import parse_istanbul


async def post_block(api, start="2027-03-03 10:00", end="2027-03-03 12:00", **fields):
    interval = {"start": parse_istanbul(start).isoformat(), "end": parse_istanbul(end).isoformat()}
    return await api.post("/blocks", json=interval | fields)


async def post_booking(api, dietitian, start="2027-03-03 10:00"):
    return await api.post("/appointments", json=build_booking(dietitian, start))


def list_conflict_ids(response):
    return [appointment["id"] for appointment in response.json()["conflictingAppointments"]]


async def test_block_prevents_a_booking(dietitian, dietitian_api, client_api):
    await post_block(dietitian_api)

    assert (await post_booking(client_api, dietitian)).json()["code"] == "slot_taken"


async def test_removed_block_frees_its_slots(dietitian, dietitian_api, client_api):
    block = (await post_block(dietitian_api)).json()

    await dietitian_api.delete(f"/blocks/{block['id']}")

    assert (await post_booking(client_api, dietitian)).status_code == 201


async def test_block_lists_only_the_appointments_that_it_overlaps(factory, client, dietitian, dietitian_api):
    starts = ["2027-03-03 09:00", "2027-03-03 10:00", "2027-03-05 11:30", "2027-03-05 12:30"]
    appointments = [await factory.make_appointment(client, dietitian, start) for start in starts]
    await factory.make_appointment(client, await factory.make_dietitian("Mert Kaya"), "2027-03-04 10:00")

    response = await post_block(dietitian_api, "2027-03-03 10:00", "2027-03-05 12:30")

    assert list_conflict_ids(response) == [str(appointment.id) for appointment in appointments[1:3]]


async def test_block_cancels_nothing(factory, client, dietitian, dietitian_api):
    await factory.make_appointment(client, dietitian)

    await post_block(dietitian_api)

    assert [appointment.status for appointment in await factory.find_rows(Appointment)] == ["confirmed"]


async def test_retry_creates_no_second_block(factory, dietitian_api):
    await post_block(dietitian_api, reason="Kongre")

    await post_block(dietitian_api, reason="Kongre")

    assert [block.reason for block in await factory.find_rows(Block)] == ["Kongre"]


@pytest.mark.parametrize(
    ("start", "end", "expected_reason"),
    [
        ("2027-03-03 10:00", "2027-03-03 10:00", "range_reversed"),
        ("2027-03-01 06:00", "2027-03-01 07:00", "block_in_past"),
        ("2027-03-03 10:00", "2028-03-03 10:01", "block_too_long"),
    ],
)
async def test_invalid_interval_is_refused_on_its_end(dietitian_api, start, end, expected_reason):
    assert (await post_block(dietitian_api, start, end)).json()["fields"] == {"end": expected_reason}


async def test_other_dietitian_cannot_remove_a_block(factory, sign_in, dietitian_api):
    block = (await post_block(dietitian_api)).json()
    other_api = await sign_in(await factory.make_dietitian("Mert Kaya"))

    response = await other_api.delete(f"/blocks/{block['id']}")

    assert (response.status_code, len(await factory.find_rows(Block))) == (404, 1)


async def test_client_cannot_add_a_block(client_api):
    assert (await post_block(client_api)).status_code == 403


async def test_booking_that_races_a_block_is_refused_or_listed_as_its_conflict(
    factory, sign_in, dietitian, dietitian_api
):
    for day in range(10, 25):
        start, end = f"2027-03-{day} 10:00", f"2027-03-{day} 11:00"
        client_api = await sign_in(await factory.make_client())

        booking, block = await asyncio.gather(
            post_booking(client_api, dietitian, start), post_block(dietitian_api, start, end)
        )

        assert (booking.status_code, list_conflict_ids(block)) in [(409, []), (201, [booking.json().get("id")])]
