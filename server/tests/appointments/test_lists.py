import pytest

from kivam.models import AppointmentStatus, Block
from tests.support.clock import parse_istanbul

SCHEDULE = {
    "completed": ("2027-02-22 10:00", "completed"),
    "just_ended": ("2027-03-01 06:00", "confirmed"),
    "in_progress": ("2027-03-01 07:00", "confirmed"),
    "requested": ("2027-03-02 10:00", "pending"),
    "cancelled": ("2027-03-03 10:00", "cancelled_by_client"),
    "next_week": ("2027-03-08 00:00", "confirmed"),
}


@pytest.fixture
async def get_labels(factory, client, dietitian):
    """Write `SCHEDULE` and one appointment of another pair, and return a function that names response items."""
    await factory.make_appointment(await factory.make_client(), await factory.make_dietitian())
    labels = {
        str((await factory.make_appointment(client, dietitian, start, status=AppointmentStatus(status))).id): label
        for label, (start, status) in SCHEDULE.items()
    }
    return lambda items: [labels.get(item["id"]) for item in items]


@pytest.mark.parametrize("role", ["client", "dietitian"])
@pytest.mark.parametrize(
    ("query", "expected_labels"),
    [
        ("period=upcoming", ["in_progress", "requested", "next_week"]),
        ("period=past", ["cancelled", "just_ended", "completed"]),
        ("period=upcoming&status=pending", ["requested"]),
        ("period=past&status=confirmed", ["just_ended"]),
    ],
)
async def test_list_filters_and_sorts(get_labels, sign_in, client, dietitian, role, query, expected_labels):
    api = await sign_in(client if role == "client" else dietitian)

    assert get_labels((await api.get(f"/appointments?{query}")).json()["items"]) == expected_labels


async def test_cursor_continues_the_list(get_labels, client_api):
    query = {"period": "upcoming", "limit": 2}
    cursor = (await client_api.get("/appointments", params=query)).json()["nextCursor"]

    page = (await client_api.get("/appointments", params=query | {"cursor": cursor})).json()

    assert (get_labels(page["items"]), page["nextCursor"]) == (["next_week"], None)


@pytest.mark.usefixtures("get_labels")
async def test_record_filter_keeps_one_client(dietitian_api, factory, dietitian):
    other_client = await factory.make_client()
    appointment = await factory.make_appointment(other_client, dietitian, "2027-03-20 10:00")
    record = await factory.make_record(other_client, dietitian)

    page = (await dietitian_api.get("/appointments", params={"recordId": str(record.id)})).json()

    assert [item["id"] for item in page["items"]] == [str(appointment.id)]


async def test_calendar_holds_the_occupied_times_of_one_istanbul_week(get_labels, dietitian_api):
    week = (await dietitian_api.get("/calendar?weekStart=2027-03-01")).json()

    assert get_labels(week["appointments"]) == ["just_ended", "in_progress", "requested"]


async def test_calendar_holds_the_blocks_that_overlap_the_week(dietitian_api, factory, dietitian):
    for reason, start, end in [
        ("before", "2027-02-28 20:00", "2027-03-01 00:00"),
        ("spanning", "2027-02-27 09:00", "2027-03-09 09:00"),
        ("after", "2027-03-08 00:00", "2027-03-08 09:00"),
    ]:
        await factory.save_row(
            Block(dietitian_id=dietitian.id, start=parse_istanbul(start), end=parse_istanbul(end), reason=reason)
        )

    week = (await dietitian_api.get("/calendar?weekStart=2027-03-01")).json()

    assert [block["reason"] for block in week["blocks"]] == ["spanning"]


async def test_calendar_holds_the_working_ranges(sign_in, factory):
    api = await sign_in(await factory.make_dietitian(hours=[(1, "09:00", "12:00")]))

    week = (await api.get("/calendar?weekStart=2027-03-01")).json()

    assert week["workingRanges"] == [{"weekday": 1, "start": "09:00", "end": "12:00"}]
