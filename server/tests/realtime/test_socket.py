from uuid import uuid4

import pytest

from kivam.models import Mode, Notification, Room, SupportTicket
from kivam.realtime import router
from kivam.realtime.events import CHANNEL
from kivam.realtime.listener import APPLICATION_NAME
from kivam.realtime.service import publish_event
from tests.contract.routes import PROGRAM
from tests.support.servers import (
    build_handshake,
    connect_socket,
    open_socket,
    receive_message,
    run_server_task,
    wait_for_close_code,
    wait_until,
)
from tests.support.sql import execute_sql, terminate_connections


@pytest.fixture
async def server(app):
    async with run_server_task(app) as server_api:
        yield server_api


@pytest.fixture
async def socket(server, client_api):
    async with open_socket(server, client_api) as socket:
        yield socket


@pytest.fixture
def publish_change(database):
    """Return a function that commits an event for a user, and returns the message that their socket should get."""

    async def commit_event(user):
        resource_id = uuid4()
        async with database.begin_transaction() as session:
            await publish_event(session, user_ids=[user.id], resource="program", resource_id=resource_id)
        return build_change("program", resource_id)

    return commit_event


def build_change(resource, resource_id):
    return {"type": "resource_changed", "resource": resource, "resourceId": str(resource_id)}


async def test_confirmation_sends_the_change_the_push_and_the_room_readiness(socket, confirm_booking, factory):
    appointment = await confirm_booking()

    messages = [await receive_message(socket) for _ in range(3)]

    [notification], [room] = await factory.find_rows(Notification), await factory.find_rows(Room)
    assert room.guest_url is not None
    assert sorted(messages, key=lambda message: message["resource"]) == [
        build_change("appointment", appointment.id),
        build_change("appointment", appointment.id),
        build_change("notification", notification.id),
    ]


async def test_acting_party_gets_the_change_too(server, dietitian_api, confirm_booking):
    async with open_socket(server, dietitian_api) as socket:
        appointment = await confirm_booking(mode=Mode.IN_PERSON)

        assert await receive_message(socket) == build_change("appointment", appointment.id)


@pytest.mark.parametrize(("status", "is_sent"), [("draft", False), ("assigned", True)])
async def test_client_gets_the_change_of_an_assigned_program_only(
    socket, publish_change, dietitian_api, factory, client, dietitian, status, is_sent
):
    program_id, record = uuid4(), await factory.make_record(client, dietitian)
    body = PROGRAM | {"recordId": str(record.id), "status": status}

    (await dietitian_api.put(f"/programs/{program_id}", json=body)).raise_for_status()
    later_change = await publish_change(client)

    assert await receive_message(socket) == (build_change("program", program_id) if is_sent else later_change)


async def test_ticket_reply_in_sql_reaches_the_socket(socket, factory, database, client, clock):
    ticket = await factory.save_row(SupportTicket(user_id=client.id, subject="A", message="B", created_at=clock.now))

    await execute_sql(database, "UPDATE support_tickets SET reply = 'Merhaba'")

    assert await receive_message(socket) == build_change("ticket", ticket.id)
    assert (await receive_message(socket))["resource"] == "notification"


async def test_socket_gets_no_event_of_another_user(socket, publish_change, client, dietitian):
    await publish_change(dietitian)
    expected_message = await publish_change(client)

    assert await receive_message(socket) == expected_message


async def test_invalid_payload_does_not_stop_the_listener(socket, publish_change, database, client):
    await execute_sql(database, f"NOTIFY {CHANNEL}, 'not json'")
    expected_message = await publish_change(client)

    assert await receive_message(socket) == expected_message


async def test_ping_is_answered(socket):
    await socket.send('{"type":"ping"}')

    assert await receive_message(socket) == {"type": "pong"}


async def test_open_socket_holds_no_database_connection(socket, database):
    async def check_pool_is_idle():
        return database.engine.pool.checkedout() == 0

    # A scheduled job can hold a connection for a moment.
    assert await wait_until(check_pool_is_idle)


@pytest.mark.parametrize("handshake", ['{"token":"invalid"}', "{}", "not json", b"\x00"])
async def test_invalid_handshake_closes_the_socket(server, handshake):
    async with connect_socket(server) as socket:
        await socket.send(handshake)

        assert await wait_for_close_code(socket) == 4401


async def test_missing_handshake_closes_the_socket_at_the_timeout(server, monkeypatch):
    monkeypatch.setattr(router, "HANDSHAKE_TIMEOUT_SECONDS", 0.01)

    async with connect_socket(server) as socket:
        assert await wait_for_close_code(socket) == 1013


async def test_sign_out_closes_the_sessions_socket(socket, client_api):
    await client_api.post("/auth/sign-out")

    assert await wait_for_close_code(socket) == 4401


async def test_sign_out_leaves_the_users_other_sockets_open(socket, sign_in, client, publish_change):
    await (await sign_in(client)).post("/auth/sign-out")
    expected_message = await publish_change(client)

    assert await receive_message(socket) == expected_message


async def test_revoked_session_cannot_open_a_socket(server, client_api):
    await client_api.post("/auth/sign-out")

    async with connect_socket(server) as socket:
        await socket.send(build_handshake(client_api))

        assert await wait_for_close_code(socket) == 4401


async def test_dropped_listen_connection_makes_sockets_reconnect(socket, database):
    await terminate_connections(database, f"application_name = '{APPLICATION_NAME}'")

    assert await wait_for_close_code(socket) == 1013


async def test_events_resume_after_the_listen_connection_dropped(
    server, socket, database, client, client_api, publish_change
):
    await terminate_connections(database, f"application_name = '{APPLICATION_NAME}'")
    await wait_for_close_code(socket)

    async with open_socket(server, client_api) as new_socket:
        expected_message = await publish_change(client)

        assert await receive_message(new_socket) == expected_message
