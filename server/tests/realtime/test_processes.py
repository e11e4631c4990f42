"""Separate server processes that share only the database."""

import asyncio

import pytest

from kivam.models import AppointmentStatus, Mode, Reminder
from tests.support.clock import parse_istanbul
from tests.support.servers import (
    check_health,
    open_socket,
    receive_message,
    run_server_process,
    wait_for_close_code,
    wait_until,
)
from tests.support.sql import terminate_connections

AFTER_H24_REMINDERS = parse_istanbul("2027-03-02 17:00")


@pytest.fixture
async def servers(app, settings, clock):
    async with run_server_process(settings, clock.now) as first, run_server_process(settings, clock.now) as second:
        yield first, second


@pytest.fixture
async def request_to_confirm(factory, client, dietitian):
    return await factory.make_appointment(client, dietitian, status=AppointmentStatus.PENDING, mode=Mode.IN_PERSON)


async def wait_for_reminder_ids(servers, expected_count):
    async def get_complete_ids():
        await asyncio.gather(*(server.post("/dev/jobs/run") for server in servers))
        pushes = [push for server in servers for push in (await server.get("/dev/messages")).json()["pushes"]]
        ids = sorted(push["notificationId"] for push in pushes if push["kind"] == "reminder_h24")
        return len(ids) >= expected_count and ids

    return await wait_until(get_complete_ids)


async def list_h24_reminder_ids(factory):
    return sorted(str(reminder.id) for reminder in await factory.find_rows(Reminder, Reminder.kind == "h24"))


async def test_event_from_one_process_reaches_a_socket_on_the_other(
    servers, request_to_confirm, client_api, dietitian_api
):
    first, second = servers
    async with open_socket(second, client_api) as socket:
        await first.post(f"/appointments/{request_to_confirm.id}/confirm", headers=dietitian_api.headers)

        assert await receive_message(socket) == {
            "type": "resource_changed",
            "resource": "appointment",
            "resourceId": str(request_to_confirm.id),
        }


async def test_two_processes_send_each_reminder_once(servers, confirm_booking, factory):
    for hour in range(9, 17):
        await confirm_booking(f"2027-03-03 {hour:02d}:00")

    await asyncio.gather(
        *(server.put("/dev/clock", json={"now": AFTER_H24_REMINDERS.isoformat()}) for server in servers)
    )

    assert await wait_for_reminder_ids(servers, 16) == await list_h24_reminder_ids(factory)


async def test_reminder_survives_a_restart_after_the_confirmation(
    request_to_confirm, settings, clock, factory, dietitian_api
):
    async with run_server_process(settings, clock.now) as server:
        await server.post(f"/appointments/{request_to_confirm.id}/confirm", headers=dietitian_api.headers)

    async with run_server_process(settings, AFTER_H24_REMINDERS) as server:
        assert await wait_for_reminder_ids([server], 2) == await list_h24_reminder_ids(factory)


async def test_jobs_and_events_recover_after_every_connection_is_terminated(
    request_to_confirm, settings, clock, database, client_api, dietitian_api
):
    async with run_server_process(settings, clock.now) as server:
        async with open_socket(server, client_api) as socket:
            await terminate_connections(database)
            await database.engine.dispose()
            await wait_for_close_code(socket)
        await wait_until(lambda: check_health(server))

        async with open_socket(server, client_api) as socket:
            await server.post(f"/appointments/{request_to_confirm.id}/confirm", headers=dietitian_api.headers)

            assert [(await receive_message(socket))["resource"] for _ in range(2)] == ["appointment", "notification"]
