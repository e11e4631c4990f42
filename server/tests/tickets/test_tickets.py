import asyncio
from unittest.mock import ANY

import pytest

from kivam.models import SupportTicket

BODY = {"subject": "Kamera", "message": "Kameram açılmıyor."}


@pytest.mark.parametrize("role", ["client", "dietitian"])
async def test_new_ticket_is_open(client_api, dietitian_api, role):
    response = await {"client": client_api, "dietitian": dietitian_api}[role].post("/tickets", json=BODY)

    assert response.json() == BODY | {
        "id": ANY,
        "appointmentId": None,
        "status": "open",
        "reply": None,
        "repliedAt": None,
        "createdAt": "2027-03-01T04:00:00Z",
    }


@pytest.mark.parametrize(
    ("field", "value"),
    [("subject", "  "), ("subject", "a" * 121), ("message", ""), ("message", "a" * 5001), ("message", "a\x00")],
    ids=["blank subject", "long subject", "empty message", "long message", "NUL in message"],
)
async def test_invalid_text_names_its_field(client_api, field, value):
    response = await client_api.post("/tickets", json=BODY | {field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_retry_creates_no_second_ticket(client_api, factory):
    responses = await asyncio.gather(*(client_api.post("/tickets", json=BODY) for _ in range(2)))

    [ticket] = await factory.find_rows(SupportTicket)
    assert [response.json()["id"] for response in responses] == [str(ticket.id)] * 2


async def test_text_of_a_closed_ticket_opens_a_new_one(client_api, factory, ticket):
    await factory.save_row(ticket.sqlmodel_update({"status": "closed"}))

    response = await client_api.post("/tickets", json={"subject": ticket.subject, "message": ticket.message})

    assert response.json()["status"] == "open"


async def test_ticket_links_own_appointment(client_api, factory, client, dietitian):
    appointment = await factory.make_appointment(client, dietitian)

    response = await client_api.post("/tickets", json=BODY | {"appointmentId": str(appointment.id)})

    assert response.json()["appointmentId"] == str(appointment.id)


async def test_ticket_cannot_link_another_users_appointment(client_api, factory, dietitian):
    appointment = await factory.make_appointment(await factory.make_client("Can Demir"), dietitian)

    response = await client_api.post("/tickets", json=BODY | {"appointmentId": str(appointment.id)})

    assert (response.status_code, await factory.find_rows(SupportTicket)) == (404, [])


async def test_list_pages_from_newest_to_oldest(client_api, clock):
    for subject in ["first", "second", "third"]:
        await client_api.post("/tickets", json=BODY | {"subject": subject})
        clock.advance_time(minutes=1)

    first_page = (await client_api.get("/tickets", params={"limit": 2})).json()
    second_page = (await client_api.get("/tickets", params={"limit": 2, "cursor": first_page["nextCursor"]})).json()

    assert [item["subject"] for item in first_page["items"] + second_page["items"]] == ["third", "second", "first"]


async def test_list_omits_other_users_tickets(dietitian_api, ticket):
    assert (await dietitian_api.get("/tickets")).json() == {"items": [], "nextCursor": None}


async def test_another_users_ticket_is_not_found(dietitian_api, ticket):
    assert (await dietitian_api.get(f"/tickets/{ticket.id}")).status_code == 404
