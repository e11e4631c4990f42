from dataclasses import dataclass
from uuid import uuid4

import pytest

from kivam.models import VerificationAction
from tests.contract.routes import call_route

CREATING_ROUTES = {
    "POST /blocks": "block_id",
    "POST /records/{record_id}/measurements": "measurement_id",
    "PUT /records/{record_id}/notes/{note_id}": None,
    "PUT /programs/{program_id}": None,
    "PUT /files/programs/{program_id}/pdf": None,
    "PUT /files/reports/{month}/pdf": None,
    "PUT /ledger-entries/{entry_id}": None,
}


@dataclass
class Practice:
    apis: dict
    """An HTTP client for each role, with every action verified."""
    ids: dict
    """A value for each path parameter."""


@pytest.fixture
def create_practice(factory, sign_in, client, dietitian):
    """Return a function that gives `client` and `dietitian` one resource of each kind. The ticket is the client's."""

    async def create_resources():
        apis = {user.role: await sign_in(user, *VerificationAction) for user in (client, dietitian)}
        ids = {
            "dietitian_id": str(dietitian.id),
            "appointment_id": str((await factory.make_appointment(client, dietitian)).id),
            "record_id": str((await factory.make_record(client, dietitian)).id),
            "note_id": str(uuid4()),
            "program_id": str(uuid4()),
            "entry_id": str(uuid4()),
            "month": "2027-03",
            "document": "terms",
            "name": f"{uuid4().hex}.jpg",
        }
        for route_name, id_name in CREATING_ROUTES.items():
            response = (await call_route(apis["dietitian"], route_name, ids)).raise_for_status()
            if id_name:
                ids[id_name] = response.json()["id"]
        ids["ticket_id"] = (await call_route(apis["client"], "POST /tickets", ids)).json()["id"]
        return Practice(apis, ids)

    return create_resources


@pytest.fixture
async def practice(create_practice):
    return await create_practice()
