import asyncio
from datetime import datetime
from uuid import uuid4

import pytest

from tests.support.clock import parse_istanbul


@pytest.fixture
def note_path(record_path):
    return f"{record_path}/notes/{uuid4()}"


@pytest.fixture
def put_note(dietitian_api, note_path):
    return lambda body, **fields: dietitian_api.put(note_path, json={"body": body, **fields})


@pytest.fixture
async def note(put_note):
    return (await put_note("First version")).json()


async def get_bodies(api, record_path, **params):
    return [item["body"] for item in (await api.get(f"{record_path}/notes", params=params)).json()["items"]]


async def test_concurrent_retries_create_one_note(put_note, dietitian_api, record_path):
    responses = await asyncio.gather(*(put_note("First version") for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5
    assert await get_bodies(dietitian_api, record_path) == ["First version"]


async def test_edit_of_the_current_version_replaces_the_body(put_note, note, dietitian_api, record_path):
    await put_note("Second version", baseUpdatedAt=note["updatedAt"])

    assert await get_bodies(dietitian_api, record_path) == ["Second version"]


async def test_retried_edit_is_not_a_conflict(put_note, note):
    await put_note("Second version", baseUpdatedAt=note["updatedAt"])

    assert (await put_note("Second version", baseUpdatedAt=note["updatedAt"])).status_code == 200


async def test_edit_of_a_changed_note_returns_409(put_note, note):
    await put_note("Second version", baseUpdatedAt=note["updatedAt"])

    response = await put_note("Other version", baseUpdatedAt=note["updatedAt"])

    assert (response.status_code, response.json()["fields"]) == (409, {"baseUpdatedAt": "note_changed"})


async def test_late_retry_of_the_create_keeps_a_later_edit(put_note, note, dietitian_api, record_path):
    await put_note("Second version", baseUpdatedAt=note["updatedAt"])

    await put_note("First version")

    assert await get_bodies(dietitian_api, record_path) == ["Second version"]


async def test_edit_of_a_deleted_note_returns_409(put_note, note, dietitian_api, note_path):
    await dietitian_api.delete(note_path)

    response = await put_note("Second version", baseUpdatedAt=note["updatedAt"])

    assert (response.status_code, response.json()["fields"]) == (409, {"baseUpdatedAt": "note_deleted"})


@pytest.mark.parametrize(
    ("written_at", "expected_time"),
    [("2027-02-27 15:00", "2027-02-27 15:00"), ("2027-03-05 15:00", "2027-03-01 07:00")],
)
async def test_note_is_dated_when_it_was_written_but_not_in_the_future(put_note, written_at, expected_time):
    response = await put_note("Offline", createdAt=parse_istanbul(written_at).isoformat())

    assert datetime.fromisoformat(response.json()["createdAt"]) == parse_istanbul(expected_time)


@pytest.mark.parametrize("body", [" ", "a" * 5001, "a\x00b"], ids=["blank", "too_long", "nul"])
async def test_invalid_body_returns_422(put_note, body):
    response = await put_note(body)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["body"])


async def test_notes_are_paged_newest_first(dietitian_api, record_path, clock):
    for body in ["1", "2", "3"]:
        clock.advance_time(minutes=1)
        await dietitian_api.put(f"{record_path}/notes/{uuid4()}", json={"body": body})
    cursor = (await dietitian_api.get(f"{record_path}/notes", params={"limit": 1})).json()["nextCursor"]

    assert await get_bodies(dietitian_api, record_path, cursor=cursor) == ["2", "1"]
