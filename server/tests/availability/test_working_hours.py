import pytest

from kivam.models import Appointment, AppointmentStatus


def build_hours(*ranges, slot_minutes=60, buffer_minutes=0):
    return {
        "slotMinutes": slot_minutes,
        "bufferMinutes": buffer_minutes,
        "ranges": [{"weekday": weekday, "start": start, "end": end} for weekday, start, end in ranges],
    }


@pytest.mark.parametrize(
    "hours",
    [
        build_hours((1, "09:00", "12:00"), (1, "12:00", "17:00"), (6, "10:00", "13:00"), buffer_minutes=10),
        build_hours(slot_minutes=30),
    ],
)
async def test_saved_hours_replace_the_previous_ones(dietitian_api, hours):
    await dietitian_api.put("/working-hours", json=hours)

    assert (await dietitian_api.get("/working-hours")).json() == hours


@pytest.mark.parametrize(
    ("hours", "expected_fields"),
    [
        (build_hours((1, "12:00", "09:00")), {"ranges.0": "range_reversed"}),
        (build_hours((1, "09:00", "09:00")), {"ranges.0": "range_reversed"}),
        (
            build_hours((1, "09:00", "12:00"), (2, "09:00", "12:00"), (1, "11:59", "14:00")),
            {"ranges.0": "range_overlap", "ranges.2": "range_overlap"},
        ),
        (
            build_hours((1, "09:00", "12:00"), (1, "09:00", "12:00")),
            {"ranges.0": "range_overlap", "ranges.1": "range_overlap"},
        ),
        (build_hours((8, "09:00", "12:00")), {"ranges.0.weekday": "less_than_equal"}),
        (build_hours(slot_minutes=20), {"slotMinutes": "literal_error"}),
        (build_hours(buffer_minutes=31), {"bufferMinutes": "less_than_equal"}),
    ],
)
async def test_invalid_hours_are_refused_on_their_field(dietitian_api, hours, expected_fields):
    response = await dietitian_api.put("/working-hours", json=hours)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


async def test_preview_lists_the_slots_or_the_error_of_each_range(dietitian_api):
    hours = build_hours(
        (1, "09:00", "12:00"), (1, "11:00", "10:00"), (7, "09:00", "09:30"), slot_minutes=45, buffer_minutes=15
    )

    response = await dietitian_api.post("/working-hours/preview", json=hours)

    assert [(entry["slots"], entry["error"]) for entry in response.json()["ranges"]] == [
        (["09:00", "10:00", "11:00"], None),
        ([], "range_reversed"),
        ([], None),
    ]


@pytest.mark.parametrize(
    ("ranges", "expected_conflict_count"),
    [
        ([(3, "10:00", "11:00")], 0),
        ([(3, "10:30", "12:00"), (3, "09:00", "10:30")], 0),
        ([(3, "10:01", "12:00")], 1),
        ([(3, "09:00", "10:59")], 1),
        ([(3, "09:00", "10:20"), (3, "10:40", "12:00")], 1),
        ([(4, "09:00", "17:00")], 1),
    ],
)
async def test_saving_lists_an_appointment_outside_the_hours(
    factory, client, dietitian, dietitian_api, ranges, expected_conflict_count
):
    await factory.make_appointment(client, dietitian, "2027-03-03 10:00")

    response = await dietitian_api.put("/working-hours", json=build_hours(*ranges))

    assert len(response.json()["conflictingAppointments"]) == expected_conflict_count


async def test_past_and_cancelled_appointments_are_not_conflicts(factory, client, dietitian, dietitian_api):
    await factory.make_appointment(client, dietitian, "2027-03-01 06:00")
    await factory.make_appointment(client, dietitian, status=AppointmentStatus.CANCELLED_BY_CLIENT)

    response = await dietitian_api.put("/working-hours", json=build_hours())

    assert response.json()["conflictingAppointments"] == []


async def test_new_hours_cancel_nothing(factory, client, dietitian, dietitian_api):
    await factory.make_appointment(client, dietitian)

    await dietitian_api.put("/working-hours", json=build_hours())

    assert [appointment.status for appointment in await factory.find_rows(Appointment)] == ["confirmed"]


async def test_client_cannot_save_hours(client_api):
    assert (await client_api.put("/working-hours", json=build_hours())).status_code == 403
