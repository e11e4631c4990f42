import pytest
from sqlalchemy import text

from kivam.models import Mode, Room
from kivam.rooms.jobs import process_due_rooms
from tests.support.clock import parse_istanbul

START = parse_istanbul("2027-03-03 10:00")


@pytest.fixture
async def appointment(confirm_booking, context):
    appointment = await confirm_booking(START)
    await process_due_rooms(context)
    return appointment


@pytest.fixture
async def room(appointment, factory):
    [room] = await factory.find_rows(Room)
    return room


async def post_join(user_api, appointment):
    response = await user_api.post(f"/appointments/{appointment.id}/join")
    return response.status_code, response.json().get("url") or response.json()["code"]


@pytest.mark.parametrize("time", ["09:50:00", "10:30:00", "11:29:59"])
async def test_each_role_gets_its_own_url_inside_the_window(appointment, room, client_api, dietitian_api, clock, time):
    clock.now = parse_istanbul(f"2027-03-03 {time}")

    assert await post_join(client_api, appointment) == (200, room.guest_url)
    assert await post_join(dietitian_api, appointment) == (200, room.host_url)


@pytest.mark.parametrize("time", ["09:49:59", "11:30:00"])
async def test_nobody_gets_a_url_outside_the_window(appointment, client_api, dietitian_api, clock, time):
    clock.now = parse_istanbul(f"2027-03-03 {time}")

    assert await post_join(client_api, appointment) == (409, "join_window_closed")
    assert await post_join(dietitian_api, appointment) == (409, "join_window_closed")


async def test_completed_booking_can_be_joined(appointment, room, client_api, dietitian_api, clock):
    clock.now = START
    (await dietitian_api.post(f"/appointments/{appointment.id}/complete")).raise_for_status()

    assert await post_join(client_api, appointment) == (200, room.guest_url)


async def test_cancelled_booking_cannot_be_joined(appointment, change_booking, client, client_api, clock):
    await change_booking(client, appointment, "cancel")
    clock.now = START

    assert await post_join(client_api, appointment) == (409, "join_window_closed")


async def test_in_person_booking_cannot_be_joined(confirm_booking, client_api, clock):
    appointment = await confirm_booking(START, mode=Mode.IN_PERSON)
    clock.now = START

    assert await post_join(client_api, appointment) == (409, "join_window_closed")


async def test_join_returns_409_until_the_room_is_created(confirm_booking, client_api, clock):
    appointment = await confirm_booking(START)
    clock.now = START

    assert await post_join(client_api, appointment) == (409, "room_not_ready")


async def test_join_returns_404_for_another_user(appointment, factory, sign_in, clock):
    other_api = await sign_in(await factory.make_client("Ece Kaya"))
    clock.now = START

    assert await post_join(other_api, appointment) == (404, "not_found")


@pytest.mark.parametrize(
    "path", ["/appointments?period=upcoming", "/appointments/{id}", "/notifications", "/reminders", "/users/me/export"]
)
async def test_no_other_response_to_a_client_names_the_room(appointment, room, client_api, clock, path):
    clock.now = START

    response = await client_api.get(path.format(id=appointment.id))

    assert response.status_code == 200
    assert room.id.hex not in response.text


async def test_room_urls_are_encrypted_in_the_database(room, database):
    async with database.begin_transaction() as session:
        stored_urls = (await session.exec(text("SELECT host_url || guest_url FROM rooms"))).scalar_one()

    assert room.id.hex.encode() not in stored_urls
