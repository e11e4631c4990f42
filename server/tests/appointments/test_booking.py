import asyncio
from datetime import datetime

import pytest
from sqlalchemy import text

from kivam.models import Appointment, AppointmentStatus, Block, ClientRecord, DietitianProfile, Mode
from tests.support.appointments import build_booking, get_outcome, list_notifications
from tests.support.clock import parse_istanbul
from tests.support.sql import execute_sql


async def test_booking_is_pending_at_the_price_of_its_mode(client_api, dietitian):
    response = await client_api.post("/appointments", json=build_booking(dietitian, mode="in_person"))

    assert get_outcome(response) == (201, "pending")
    assert response.json()["price"] == 80_000
    assert datetime.fromisoformat(response.json()["end"]) == parse_istanbul("2027-03-03 11:00")


async def test_booking_notifies_the_dietitian(client_api, dietitian, factory):
    await client_api.post("/appointments", json=build_booking(dietitian))

    assert await list_notifications(factory) == [(dietitian.id, "appointment_requested")]


async def test_bookings_of_one_pair_share_one_unconfirmed_record(client_api, client, dietitian, factory):
    for start in ("2027-03-03 10:00", "2027-03-04 10:00"):
        await client_api.post("/appointments", json=build_booking(dietitian, start))

    [record] = await factory.find_rows(ClientRecord)
    assert (record.client_id, record.dietitian_id, record.has_confirmed_booking) == (client.id, dietitian.id, False)


@pytest.mark.parametrize(("typed_note", "expected_note"), [(" diyabet ", "diyabet"), ("  ", None)])
async def test_note_is_trimmed(client_api, dietitian, typed_note, expected_note):
    response = await client_api.post("/appointments", json=build_booking(dietitian, note=typed_note))

    assert response.json()["note"] == expected_note


async def test_note_is_stored_encrypted(client_api, dietitian, database):
    await client_api.post("/appointments", json=build_booking(dietitian, note="diyabet"))

    async with database.begin_transaction() as session:
        stored_note = (await session.exec(text("SELECT note FROM appointments"))).scalar_one()
    assert b"diyabet" not in stored_note


async def test_price_change_leaves_the_booked_price(client_api, dietitian, factory):
    booking = (await client_api.post("/appointments", json=build_booking(dietitian))).json()
    [profile] = await factory.find_rows(DietitianProfile)

    await factory.save_row(profile.sqlmodel_update({"price_online": 90_000}))

    assert (await client_api.get(f"/appointments/{booking['id']}")).json()["price"] == 60_000


@pytest.mark.parametrize(
    ("start", "expected_deadline"),
    [("2027-03-03 10:00", "2027-03-02 07:00"), ("2027-03-01 12:00", "2027-03-01 11:00")],
)
async def test_response_deadline_is_the_earlier_limit(client_api, dietitian, start, expected_deadline):
    response = await client_api.post("/appointments", json=build_booking(dietitian, start))

    assert datetime.fromisoformat(response.json()["responseDeadline"]) == parse_istanbul(expected_deadline)


async def test_start_off_the_grid_writes_no_row(client_api, dietitian, factory):
    response = await client_api.post("/appointments", json=build_booking(dietitian, "2027-03-01 09:07"))

    assert get_outcome(response) == (422, "slot_invalid")
    assert await factory.find_rows(Appointment) == []


@pytest.mark.parametrize(
    ("now", "start", "expected_status"),
    [
        ("2027-03-01 07:00:00", "2027-03-01 09:00", 201),
        ("2027-03-01 07:00:01", "2027-03-01 09:00", 422),
        ("2027-03-01 09:00:00", "2027-03-31 09:00", 201),
        ("2027-03-01 08:59:59", "2027-03-31 09:00", 422),
    ],
)
async def test_booking_limits_are_inclusive(client_api, dietitian, clock, now, start, expected_status):
    clock.now = parse_istanbul(now)

    assert (await client_api.post("/appointments", json=build_booking(dietitian, start))).status_code == expected_status


async def test_slot_inside_a_longer_earlier_booking_is_taken(client_api, factory):
    dietitian = await factory.make_dietitian(slot_minutes=30)
    await factory.make_appointment(await factory.make_client(), dietitian, "2027-03-01 10:00", minutes=60)

    response = await client_api.post("/appointments", json=build_booking(dietitian, "2027-03-01 10:30"))

    assert get_outcome(response) == (409, "slot_taken")


async def test_blocked_slot_is_taken(client_api, dietitian, factory):
    start, end = parse_istanbul("2027-03-03 10:00"), parse_istanbul("2027-03-03 10:20")
    await factory.save_row(Block(dietitian_id=dietitian.id, start=start, end=end))

    assert get_outcome(await client_api.post("/appointments", json=build_booking(dietitian))) == (409, "slot_taken")


async def test_declined_slot_can_be_booked_again(client_api, dietitian_api, dietitian):
    booking = (await client_api.post("/appointments", json=build_booking(dietitian))).json()
    await dietitian_api.post(f"/appointments/{booking['id']}/decline")

    assert (await client_api.post("/appointments", json=build_booking(dietitian))).status_code == 201


async def test_mode_must_be_offered(client_api, factory):
    dietitian = await factory.make_dietitian(modes=[Mode.IN_PERSON])

    response = await client_api.post("/appointments", json=build_booking(dietitian))

    assert get_outcome(response) == (422, "mode_not_offered")


async def test_unpublished_dietitian_is_not_found(client_api, factory):
    dietitian = await factory.make_dietitian(published=False)

    assert (await client_api.post("/appointments", json=build_booking(dietitian))).status_code == 404


async def test_dietitian_cannot_request_an_appointment(dietitian_api, dietitian):
    assert (await dietitian_api.post("/appointments", json=build_booking(dietitian))).status_code == 403


@pytest.mark.parametrize(("field", "value"), [("note", "a" * 501), ("note", "a\x00"), ("mode", "phone"), ("id", "1")])
async def test_booking_names_the_invalid_field(client_api, dietitian, field, value):
    response = await client_api.post("/appointments", json=build_booking(dietitian) | {field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


@pytest.mark.parametrize(
    ("start", "expected_outcome"),
    [("2027-03-03 10:00", (409, "client_overlap")), ("2027-03-03 11:00", (201, "pending"))],
)
async def test_client_cannot_hold_overlapping_bookings(client_api, client, dietitian, factory, start, expected_outcome):
    await factory.make_appointment(client, await factory.make_dietitian(), "2027-03-03 10:30", minutes=30)

    assert get_outcome(await client_api.post("/appointments", json=build_booking(dietitian, start))) == expected_outcome


@pytest.mark.parametrize(("pending_count", "expected_outcome"), [(4, (201, "pending")), (5, (409, "too_many_pending"))])
async def test_client_holds_at_most_5_requests(client_api, client, dietitian, factory, pending_count, expected_outcome):
    for index in range(pending_count):
        await factory.make_appointment(client, dietitian, f"2027-03-1{index} 10:00", status=AppointmentStatus.PENDING)

    assert get_outcome(await client_api.post("/appointments", json=build_booking(dietitian))) == expected_outcome


async def test_concurrent_retries_return_one_booking(client_api, dietitian, factory):
    body = build_booking(dietitian, note="")

    responses = await asyncio.gather(*(client_api.post("/appointments", json=body) for _ in range(3)))

    assert [(response.status_code, response.json()["id"]) for response in responses] == [(201, body["id"])] * 3
    assert await list_notifications(factory) == [(dietitian.id, "appointment_requested")]


@pytest.mark.parametrize("change", [{"note": "Başka"}, {"mode": "in_person"}, {"start": "2027-03-03T11:00:00+03:00"}])
async def test_same_id_with_another_body_conflicts(client_api, dietitian, change):
    body = build_booking(dietitian)
    await client_api.post("/appointments", json=body)

    assert get_outcome(await client_api.post("/appointments", json=body | change)) == (409, "id_conflict")


async def test_same_id_from_another_client_conflicts(client_api, dietitian, factory, sign_in):
    body = build_booking(dietitian)
    await client_api.post("/appointments", json=body)
    other_api = await sign_in(await factory.make_client())

    assert get_outcome(await other_api.post("/appointments", json=body)) == (409, "id_conflict")


@pytest.fixture
async def failing_commit(database):
    """PostgreSQL runs a deferred trigger during COMMIT."""
    await execute_sql(
        database,
        "CREATE FUNCTION fail_commit() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN RAISE 'commit failed'; END $$;"
        "CREATE CONSTRAINT TRIGGER fail_commit AFTER INSERT ON appointments INITIALLY DEFERRED "
        "FOR EACH ROW EXECUTE FUNCTION fail_commit()",
    )
    yield
    await execute_sql(database, "DROP FUNCTION fail_commit CASCADE")


@pytest.mark.usefixtures("failing_commit")
async def test_failed_commit_returns_500_and_notifies_nobody(client_api, dietitian, factory):
    response = await client_api.post("/appointments", json=build_booking(dietitian))

    assert response.status_code == 500
    assert (await factory.find_rows(Appointment), await list_notifications(factory)) == ([], [])


@pytest.mark.parametrize("start", ["2027-03-03T07:00:00Z", "2027-03-02T08:00:00-23:00"])
async def test_start_may_have_any_offset(client_api, dietitian, start):
    response = await client_api.post("/appointments", json=build_booking(dietitian) | {"start": start})

    assert datetime.fromisoformat(response.json()["start"]) == parse_istanbul("2027-03-03 10:00")
