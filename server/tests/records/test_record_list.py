from datetime import datetime

import pytest

from kivam.models import AppointmentStatus
from tests.support.clock import parse_istanbul

SORTED_NAMES = ["Can Öztürk", "Çağla Demir", "Işık Er", "İpek Su", "Oya Bal", "Ömer Tan", "Zeynep Ak"]


@pytest.fixture
async def named_records(factory, dietitian):
    for name in reversed(SORTED_NAMES):
        await factory.make_record(await factory.make_client(name), dietitian)


def get_names(response):
    return [item["client"]["fullName"] for item in response.json()["items"]]


async def test_list_sorts_names_in_turkish_order(dietitian_api, named_records):
    assert get_names(await dietitian_api.get("/records")) == SORTED_NAMES


async def test_list_continues_after_the_cursor(dietitian_api, named_records):
    cursor = (await dietitian_api.get("/records", params={"limit": 3})).json()["nextCursor"]

    assert get_names(await dietitian_api.get("/records", params={"cursor": cursor})) == SORTED_NAMES[3:]


@pytest.mark.parametrize(
    ("name_query", "expected_names"),
    [("IPEK", ["İpek Su"]), ("isik", ["Işık Er"]), ("demir cag", ["Çağla Demir"]), ("%", []), ("_", [])],
)
async def test_list_filters_by_name(dietitian_api, named_records, name_query, expected_names):
    assert get_names(await dietitian_api.get("/records", params={"nameQuery": name_query})) == expected_names


async def test_list_finds_a_renamed_client_by_the_new_name(dietitian_api, client_api, factory, client, dietitian):
    await factory.make_record(client, dietitian)

    await client_api.patch("/users/me", json={"fullName": "Deniz Işık"})

    assert get_names(await dietitian_api.get("/records", params={"nameQuery": "isik"})) == ["Deniz Işık"]


async def test_list_omits_the_clients_of_another_dietitian(factory, sign_in, named_records):
    other_api = await sign_in(await factory.make_dietitian("Mert Kaya"))

    assert get_names(await other_api.get("/records")) == []


async def test_list_has_the_last_held_and_next_active_appointment(dietitian_api, factory, client, dietitian):
    for start, status in [
        ("2027-02-10 10:00", AppointmentStatus.COMPLETED),
        ("2027-02-17 10:00", AppointmentStatus.COMPLETED),
        ("2027-02-24 10:00", AppointmentStatus.NO_SHOW),
        ("2027-03-02 10:00", AppointmentStatus.CANCELLED_BY_CLIENT),
        ("2027-03-04 10:00", AppointmentStatus.PENDING),
        ("2027-03-09 10:00", AppointmentStatus.CONFIRMED),
    ]:
        await factory.make_appointment(client, dietitian, start, status=status)

    [item] = (await dietitian_api.get("/records")).json()["items"]

    assert datetime.fromisoformat(item["lastAppointmentStart"]) == parse_istanbul("2027-02-17 10:00")
    assert datetime.fromisoformat(item["nextAppointmentStart"]) == parse_istanbul("2027-03-04 10:00")


async def test_list_ignores_appointments_with_another_dietitian(dietitian_api, factory, client, record):
    await factory.make_appointment(client, await factory.make_dietitian("Mert Kaya"))

    [item] = (await dietitian_api.get("/records")).json()["items"]

    assert item["nextAppointmentStart"] is None
