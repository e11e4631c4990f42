"""One practice's data neither shows in another's responses nor changes with another's requests."""

from uuid import uuid4

import pytest

from kivam.models import AppointmentStatus
from tests.contract.routes import BOTH_ROLES, ROUTES, call_route
from tests.support.history import create_history
from tests.support.tables import read_tables

PRIVATE_READS = [
    name for name, route in ROUTES.items() if name.startswith("GET") and name != "GET /dietitians" and route.roles
]
WRITES = [
    (name, role)
    for name, route in ROUTES.items()
    for role in BOTH_ROLES
    if not name.startswith("GET") and role in route.roles
]


@pytest.fixture
async def other_pair(factory):
    return await factory.make_client("Can Demir"), await factory.make_dietitian("Mert Kaya", license_verified=True)


async def test_responses_ignore_another_practice(create_practice, other_pair, factory, sign_in, client, dietitian):
    record = await factory.make_record(*other_pair)
    ids = dict.fromkeys(["appointment_id", "program_id", "ticket_id"], str(uuid4()))
    ids |= {"dietitian_id": str(record.dietitian_id), "record_id": str(record.id), "month": "2027-03"}
    apis = {user.role: await sign_in(user) for user in other_pair}

    async def fetch_responses():
        return {(role, name): (await call_route(apis[role], name, ids)).text for role in apis for name in PRIVATE_READS}

    expected_responses = await fetch_responses()

    await create_practice()
    await factory.make_appointment(client, dietitian, "2027-03-01 12:00", status=AppointmentStatus.PENDING)

    assert await fetch_responses() == expected_responses


@pytest.mark.parametrize(("route_name", "role"), WRITES)
async def test_write_keeps_the_rows_of_another_practice(
    create_practice, other_pair, factory, adapters, database, client, dietitian, route_name, role
):
    await create_history(factory, adapters.file_storage, *other_pair)
    own_ids = {client.id, dietitian.id}
    other_rows = [
        (name, row)
        for name, rows in (await read_tables(database)).items()
        for row in rows
        if not any(user_id in tuple(row) for user_id in own_ids)
    ]
    practice = await create_practice()

    await call_route(practice.apis[role], route_name, practice.ids)

    tables = await read_tables(database)
    assert [(name, row) for name, row in other_rows if row not in tables[name]] == []
