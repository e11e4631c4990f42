import pytest

from kivam.models import AppointmentStatus, Block
from tests.support.clock import parse_istanbul

MONDAY_MORNING = [(1, "09:00", "12:00")]


async def get_slot_times(api, dietitian, day_index=0, **parameters):
    """Return the "HH:mm" starts of one day, where day 0 is today."""
    response = await api.get(f"/dietitians/{dietitian.id}/slots", params=parameters)
    return [start[11:16] for start in response.raise_for_status().json()["days"][day_index]["slots"]]


async def make_block(factory, dietitian, start, end):
    await factory.save_row(Block(dietitian_id=dietitian.id, start=parse_istanbul(start), end=parse_istanbul(end)))


async def test_grid_steps_by_length_plus_buffer(factory, client, client_api):
    dietitian = await factory.make_dietitian(hours=[(1, "09:00", "13:00")], slot_minutes=30, buffer_minutes=30)
    await factory.make_appointment(client, dietitian, "2027-03-01 11:00", minutes=30)

    assert await get_slot_times(client_api, dietitian) == ["09:00", "10:00", "12:00"]


async def test_slot_ends_by_the_end_of_its_range(factory, client_api):
    dietitian = await factory.make_dietitian(hours=[(1, "09:00", "11:00")], slot_minutes=45)

    assert await get_slot_times(client_api, dietitian) == ["09:00", "09:45"]


async def test_block_removes_a_slot_without_shifting_the_grid(factory, client_api):
    dietitian = await factory.make_dietitian(hours=[(1, "09:00", "13:00")])
    await make_block(factory, dietitian, "2027-03-01 10:00", "2027-03-01 10:20")

    assert await get_slot_times(client_api, dietitian) == ["09:00", "11:00", "12:00"]


async def test_each_range_starts_its_own_grid(factory, client_api):
    dietitian = await factory.make_dietitian(hours=[(1, "12:30", "14:30"), (1, "09:00", "11:00")])

    assert await get_slot_times(client_api, dietitian) == ["09:00", "10:00", "12:30", "13:30"]


async def test_block_may_span_days(factory, client_api):
    dietitian = await factory.make_dietitian(hours=[(weekday, "09:00", "12:00") for weekday in range(1, 8)])
    await make_block(factory, dietitian, "2027-03-01 11:00", "2027-03-03 10:00")

    days = [await get_slot_times(client_api, dietitian, day_index) for day_index in range(3)]

    assert days == [["09:00", "10:00"], [], ["10:00", "11:00"]]


async def test_booking_of_an_earlier_length_removes_every_slot_under_it(factory, client, client_api):
    dietitian = await factory.make_dietitian(hours=MONDAY_MORNING, slot_minutes=30)
    await factory.make_appointment(client, dietitian, "2027-03-01 10:00", minutes=60)

    assert await get_slot_times(client_api, dietitian) == ["09:00", "09:30", "11:00", "11:30"]


async def test_buffer_is_kept_on_both_sides_of_a_block(factory, client_api):
    dietitian = await factory.make_dietitian(hours=[(1, "09:00", "12:00")], slot_minutes=30, buffer_minutes=15)
    await make_block(factory, dietitian, "2027-03-01 10:20", "2027-03-01 10:25")

    assert await get_slot_times(client_api, dietitian) == ["09:00", "11:15"]


@pytest.mark.parametrize("status", AppointmentStatus)
async def test_only_pending_and_confirmed_appointments_occupy_a_slot(factory, client, client_api, dietitian, status):
    await factory.make_appointment(client, dietitian, "2027-03-01 10:00", status=status)

    is_listed = "10:00" in await get_slot_times(client_api, dietitian)

    assert is_listed == (status not in ("pending", "confirmed"))


@pytest.mark.parametrize(("now", "expected_time"), [("2027-03-01 07:00:00", "09:00"), ("2027-03-01 07:00:01", "10:00")])
async def test_first_slot_is_at_least_two_hours_away(clock, client_api, dietitian, now, expected_time):
    clock.now = parse_istanbul(now)

    assert (await get_slot_times(client_api, dietitian))[0] == expected_time


@pytest.mark.parametrize(("now", "expected_time"), [("2027-03-01 10:00:00", "10:00"), ("2027-03-01 09:59:59", "09:00")])
async def test_last_slot_is_at_most_30_days_away(clock, client_api, dietitian, now, expected_time):
    clock.now = parse_istanbul(now)

    assert (await get_slot_times(client_api, dietitian, -1))[-1] == expected_time


async def test_days_are_istanbul_dates_while_utc_is_a_day_behind(clock, client_api, dietitian):
    clock.now = parse_istanbul("2027-03-02 00:30")

    days = (await client_api.get(f"/dietitians/{dietitian.id}/slots")).json()["days"]

    assert (days[0]["date"], days[-1]["date"], len(days)) == ("2027-03-02", "2027-04-01", 31)


async def test_response_states_the_cancellation_notice(client_api, dietitian):
    assert (await client_api.get(f"/dietitians/{dietitian.id}/slots")).json()["cancelNoticeMinutes"] == 12 * 60


@pytest.mark.parametrize("published", [True, False])
async def test_own_appointment_can_be_ignored(factory, client, client_api, published):
    dietitian = await factory.make_dietitian(hours=MONDAY_MORNING, published=published)
    appointment = await factory.make_appointment(client, dietitian, "2027-03-01 10:00")

    times = await get_slot_times(client_api, dietitian, ignoredAppointmentId=str(appointment.id))

    assert times == ["09:00", "10:00", "11:00"]


async def test_appointment_of_another_client_is_not_ignored(factory, client_api):
    dietitian = await factory.make_dietitian(hours=MONDAY_MORNING)
    appointment = await factory.make_appointment(await factory.make_client("Ali Demir"), dietitian, "2027-03-01 10:00")

    assert await get_slot_times(client_api, dietitian, ignoredAppointmentId=str(appointment.id)) == ["09:00", "11:00"]
