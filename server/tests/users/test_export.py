import asyncio
import json
from itertools import groupby

from kivam.core.encryption import decrypt_bytes
from kivam.models import AppointmentStatus
from tests.support import history as markers
from tests.support.history import find_markers


async def fetch_export(api):
    return (await api.get("/users/me/export")).raise_for_status().json()


async def test_client_export_has_only_the_texts_that_a_client_sees(history, client_api):
    export = await fetch_export(client_api)

    assert find_markers(json.dumps(export)) == (
        {"booking-note", "cancel-reason", "review-comment"}
        | markers.ASSIGNED_PROGRAM_MARKERS
        | markers.CLIENT_MARKERS - {"client-photo"}
    )


async def test_dietitian_export_has_every_text_of_the_practice(history, dietitian_api):
    export = await fetch_export(dietitian_api)

    assert markers.ALL_MARKERS - find_markers(json.dumps(export)) == markers.CLIENT_MARKERS | {
        "host-url",
        "guest-url",
        "dietitian-photo",
        "program-pdf",
        "report-pdf",
    }


async def test_export_has_no_text_of_other_users(history, factory, sign_in, user):
    other_user = await (factory.make_client if user.role == "client" else factory.make_dietitian)("Can Demir")

    assert find_markers(json.dumps(await fetch_export(await sign_in(other_user)))) == set()


async def test_export_states_the_account_and_its_accepted_texts(client_api, client):
    assert (await fetch_export(client_api))["account"] == {
        "id": str(client.id),
        "phone": client.phone,
        "role": "client",
        "fullName": "Deniz Yılmaz",
        "photoUrl": None,
        "locale": "tr",
        "createdAt": "2027-03-01T04:00:00Z",
        "termsVersion": client.terms_version,
        "acceptedTermsAt": "2027-03-01T04:00:00Z",
        "noticeVersion": client.notice_version,
        "acknowledgedNoticeAt": "2027-03-01T04:00:00Z",
    }


async def test_meals_are_grouped_by_program_and_day(history, client_api):
    assert [program["days"] for program in (await fetch_export(client_api))["programs"]] == [
        [{"dayIndex": 2, "meals": [{"name": "assigned-meal", "time": "08:00", "items": "assigned-items"}]}]
    ]


async def test_record_has_its_measurements(history, dietitian_api):
    [record] = (await fetch_export(dietitian_api))["practice"]["records"]

    assert [(item["date"], item["weightKg"]) for item in record["measurements"]] == [("2027-03-01", 72.5)]


async def test_client_phone_is_withheld_until_a_booking_is_confirmed(factory, dietitian_api, client, dietitian):
    await factory.make_appointment(client, dietitian, status=AppointmentStatus.PENDING)

    assert client.phone not in json.dumps(await fetch_export(dietitian_api))


async def test_export_yields_the_event_loop_between_batches(factory, dietitian_api, client, dietitian, monkeypatch):
    for hour in range(10, 15):
        await factory.make_appointment(client, dietitian, f"2027-03-03 {hour}:00", note="PCOS")
    events = []

    def record_decryption(ciphertext):
        events.append("decryption")
        asyncio.get_running_loop().call_soon(events.append, "other task")
        return decrypt_bytes(ciphertext)

    monkeypatch.setattr("kivam.users.batches.BATCH_SIZE", 2)
    monkeypatch.setattr("kivam.core.encryption.decrypt_bytes", record_decryption)

    await fetch_export(dietitian_api)

    assert [len(list(run)) for event, run in groupby(events) if event == "decryption"] == [2, 2, 1]
