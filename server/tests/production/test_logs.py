import json

import pytest
from sqlalchemy import text

from tests.support.servers import connect_socket, receive_message

PHONE = "+905327654321"
FULL_NAME = "Zuhal Karabatak"
NOTE = "insulin resistance"
SUBJECT = "allergy question"


@pytest.fixture
async def failing_tickets(database):
    """Make each ticket insert fail with a database error that quotes the whole row."""
    async with database.engine.begin() as connection:
        await connection.execute(
            text("ALTER TABLE support_tickets ADD CONSTRAINT forced_error CHECK (false) NOT VALID")
        )
    yield
    async with database.engine.begin() as connection:
        await connection.execute(text("ALTER TABLE support_tickets DROP CONSTRAINT forced_error"))


@pytest.fixture
async def personal_values(server, dietitian, failing_tickets):
    """Sign up, open the socket, search, book and cause a 500. Return what must not be logged."""
    api = server.api
    code, verification = await server.verify_phone(PHONE)
    sign_up_token = verification.json()["token"]
    user = {"role": "client", "fullName": FULL_NAME, "termsAccepted": True, "noticeAcknowledged": True}
    token = (await api.post("/users", json=user, headers={"Authorization": f"Bearer {sign_up_token}"})).json()["token"]
    api.headers["Authorization"] = f"Bearer {token}"
    async with connect_socket(api) as socket:
        await socket.send(json.dumps({"token": token}))
        await receive_message(socket)
    await api.get("/dietitians", params={"nameQuery": "Elif"})
    days = (await api.get(f"/dietitians/{dietitian.id}/slots")).json()["days"]
    booking = {"dietitianId": str(dietitian.id), "start": days[2]["slots"][0], "mode": "in_person", "note": NOTE}
    (await api.post("/appointments", json=booking)).raise_for_status()
    await api.post("/tickets", json={"subject": SUBJECT, "message": f"{FULL_NAME} {PHONE}"})
    return [PHONE[3:], *FULL_NAME.split(), "Elif", NOTE, SUBJECT, token, sign_up_token, f'"{code}']


async def test_logs_hold_no_personal_data(server, personal_values):
    log = server.log_path.read_text()

    assert [value for value in personal_values if value in log] == []


async def test_unhandled_exception_is_logged_as_json_with_its_types(server, personal_values):
    records = [json.loads(line) for line in server.log_path.read_text().splitlines()]

    [failure] = [record for record in records if record["event"] == "request_failed"]
    assert [exception["type"] for exception in failure["exception"]] == [
        "sqlalchemy.exc.IntegrityError",
        "psycopg.errors.CheckViolation",
    ]
