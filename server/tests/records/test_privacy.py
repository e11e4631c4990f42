import asyncio
from uuid import uuid4

import pytest

from kivam.models import Measurement, Note

NOTE_ID, MEASUREMENT_ID = uuid4(), uuid4()
MEASUREMENT = {"id": str(MEASUREMENT_ID), "date": "2027-03-01", "weightKg": 72.5}
ROW_WRITES = [
    ("POST", "/measurements", MEASUREMENT | {"weightKg": 99}),
    ("PUT", f"/measurements/{MEASUREMENT_ID}", MEASUREMENT | {"weightKg": 99}),
    ("DELETE", f"/measurements/{MEASUREMENT_ID}", None),
    ("PUT", f"/notes/{NOTE_ID}", {"body": "Changed", "baseUpdatedAt": "2027-03-01T07:00:00+03:00"}),
    ("DELETE", f"/notes/{NOTE_ID}", None),
]
REQUESTS = [("GET", "", None), ("PUT", "", {"goal": "Changed"}), ("GET", "/notes", None), *ROW_WRITES]


@pytest.fixture(autouse=True)
async def record_content(dietitian_api, record_path):
    await dietitian_api.put(f"{record_path}/notes/{NOTE_ID}", json={"body": "Laktoz hassasiyeti"})
    await dietitian_api.post(f"{record_path}/measurements", json=MEASUREMENT)


@pytest.fixture(params=["other_dietitian", "other_client", "record_client"])
async def non_owner_api(request, factory, sign_in, client):
    if request.param == "other_dietitian":
        return await sign_in(await factory.make_dietitian("Mert Kaya"))
    return await sign_in(client if request.param == "record_client" else await factory.make_client("Can Öztürk"))


async def test_every_record_route_returns_404_to_a_non_owner(non_owner_api, record_path):
    responses = [await non_owner_api.request(method, record_path + path, json=body) for method, path, body in REQUESTS]

    assert [response.status_code for response in responses] == [404] * len(REQUESTS)


async def test_client_cannot_list_records(client_api):
    assert (await client_api.get("/records")).status_code == 403


async def test_rows_cannot_be_changed_through_another_record(factory, sign_in, client):
    other_dietitian = await factory.make_dietitian("Mert Kaya")
    other_record = await factory.make_record(client, other_dietitian)
    other_api = await sign_in(other_dietitian)

    for method, path, body in ROW_WRITES:
        await other_api.request(method, f"/records/{other_record.id}{path}", json=body)

    assert [note.body for note in await factory.find_rows(Note)] == ["Laktoz hassasiyeti"]
    assert [measurement.weight_kg for measurement in await factory.find_rows(Measurement)] == [72.5]


async def test_database_dump_has_no_note_goal_or_meal_text(dietitian_api, record, record_path, settings):
    await dietitian_api.put(record_path, json={"goal": "Kolesterol"})
    program = {
        "recordId": str(record.id),
        "title": "Mart",
        "startDate": "2027-03-01",
        "endDate": "2027-03-01",
        "status": "draft",
        "days": [{"dayIndex": 0, "meals": [{"name": "Sabah", "time": "08:00", "items": "Menemen"}]}],
    }
    (await dietitian_api.put(f"/programs/{uuid4()}", json=program)).raise_for_status()

    process = await asyncio.create_subprocess_exec("pg_dump", settings.database_url, stdout=asyncio.subprocess.PIPE)
    dump = (await process.communicate())[0].decode()

    assert str(NOTE_ID) in dump
    # A bytea column is dumped as hexadecimal digits.
    assert [text for text in ["Laktoz", "Kolesterol", "Menemen"] if text in dump or text.encode().hex() in dump] == []
