import asyncio
from datetime import datetime

import httpx
import pytest
from sqlalchemy import text

from kivam.models import Mode, Room
from kivam.rooms.jobs import claim_due_rooms, process_due_rooms, process_room
from tests.support.clock import parse_istanbul
from tests.support.galene import FakeGalene


@pytest.fixture
def galene(settings):
    return FakeGalene(settings)


@pytest.fixture
def context(galene, replace_adapters):
    return replace_adapters(video_provider=galene.create_provider())


async def respond_unavailable(request):
    return httpx.Response(502, text="Bad Gateway")


async def get_room_state(user_api, appointment):
    body = (await user_api.get(f"/appointments/{appointment.id}")).json()
    return body["status"], body["isRoomReady"]


async def test_confirmation_does_not_call_the_video_server(context, galene, confirm_booking, client_api):
    appointment = await confirm_booking()

    assert galene.groups == {}
    assert await get_room_state(client_api, appointment) == ("confirmed", False)


async def test_job_makes_the_room_ready(context, confirm_booking, client_api):
    appointment = await confirm_booking()

    await process_due_rooms(context)

    assert await get_room_state(client_api, appointment) == ("confirmed", True)


async def test_in_person_booking_gets_no_room(confirm_booking, factory):
    await confirm_booking(mode=Mode.IN_PERSON)

    assert await factory.find_rows(Room) == []


async def test_booking_stays_confirmed_while_the_video_server_is_down(context, galene, confirm_booking, client_api):
    appointment = await confirm_booking()
    galene.intercept_request = respond_unavailable

    await process_due_rooms(context)

    assert await get_room_state(client_api, appointment) == ("confirmed", False)


async def test_retry_delay_doubles_up_to_a_limit(context, galene, confirm_booking, factory, clock):
    await confirm_booking()
    galene.intercept_request = respond_unavailable
    delays = []

    for _ in range(7):
        await process_due_rooms(context)
        [room] = await factory.find_rows(Room)
        delays.append((room.due_at - clock.now).total_seconds())
        clock.now = room.due_at

    assert delays == [5, 10, 20, 40, 80, 120, 120]


async def test_room_is_created_by_a_retry_after_a_timeout(galene, replace_adapters, confirm_booking, client_api, clock):
    appointment = await confirm_booking()
    galene.intercept_request = lambda request: asyncio.Event().wait()
    await process_due_rooms(replace_adapters(video_provider=galene.create_provider(timeout_seconds=0.01)))
    galene.intercept_request = None
    clock.advance_time(seconds=5)

    await process_due_rooms(replace_adapters(video_provider=galene.create_provider()))

    assert await get_room_state(client_api, appointment) == ("confirmed", True)


async def test_failure_between_the_two_tokens_leaves_no_extra_token(context, galene, confirm_booking, factory, clock):
    async def fail_second_token(request):
        return httpx.Response(500) if galene.tokens else None

    await confirm_booking()
    galene.intercept_request = fail_second_token
    await process_due_rooms(context)
    galene.intercept_request = None
    clock.advance_time(seconds=5)

    await process_due_rooms(context)

    [room] = await factory.find_rows(Room)
    assert list(galene.tokens.values()) == [galene.get_token(room.host_url), galene.get_token(room.guest_url)]


async def test_no_connection_is_held_while_the_video_server_answers(context, galene, confirm_booking, database):
    connection_counts = []

    async def record_connection_count(request):
        connection_counts.append(database.engine.pool.checkedout())

    await confirm_booking()
    galene.intercept_request = record_connection_count

    await process_due_rooms(context)

    assert connection_counts == [0, 0, 0]


async def test_cancellation_during_creation_deletes_the_room(
    context, galene, confirm_booking, change_booking, client, factory
):
    appointment = await confirm_booking()

    async def cancel_and_run_another_worker(request):
        galene.intercept_request = None
        await change_booking(client, appointment, "cancel")
        await process_due_rooms(context)

    galene.intercept_request = cancel_and_run_another_worker

    await process_due_rooms(context)

    assert (galene.groups, galene.tokens, await factory.find_rows(Room)) == ({}, {}, [])


@pytest.mark.parametrize(("action", "body"), [("cancel", {}), ("reschedule", {"start": "2027-03-04T10:00:00+03:00"})])
async def test_change_deletes_the_ready_room(context, galene, confirm_booking, change_booking, client, action, body):
    appointment = await confirm_booking()
    await process_due_rooms(context)
    await change_booking(client, appointment, action, **body)

    await process_due_rooms(context)

    assert (galene.groups, galene.tokens) == ({}, {})


async def test_rescheduled_booking_gets_a_room_for_its_new_time(
    context, galene, confirm_booking, change_booking, client, dietitian_api
):
    appointment = await confirm_booking()
    await process_due_rooms(context)
    await change_booking(client, appointment, "reschedule", start="2027-03-04T10:00:00+03:00")
    await dietitian_api.post(f"/appointments/{appointment.id}/confirm")

    await process_due_rooms(context)

    opening_times = [datetime.fromisoformat(group["not-before"]) for group in galene.groups.values()]
    assert opening_times == [parse_istanbul("2027-03-04 09:50")]


async def test_room_is_deleted_when_its_join_window_closes(context, galene, confirm_booking, factory, clock):
    await confirm_booking()
    await process_due_rooms(context)
    clock.now = parse_istanbul("2027-03-03 11:30")

    await process_due_rooms(context)

    assert (galene.groups, galene.tokens, await factory.find_rows(Room)) == ({}, {}, [])


async def test_room_of_a_crashed_worker_is_created_after_its_lease(context, confirm_booking, client_api, clock):
    appointment = await confirm_booking()
    await claim_due_rooms(context)
    clock.advance_time(minutes=1)

    await process_due_rooms(context)

    assert await get_room_state(client_api, appointment) == ("confirmed", True)


async def test_attempt_that_outlived_its_lease_does_not_replace_the_urls(context, confirm_booking, factory, clock):
    await confirm_booking()
    [expired_lease] = await claim_due_rooms(context)
    clock.advance_time(minutes=1)
    await process_due_rooms(context)
    [room] = await factory.find_rows(Room)

    await process_room(context, expired_lease)

    assert await factory.find_rows(Room.guest_url) == [room.guest_url]


async def test_one_failing_room_does_not_stop_the_others(context, galene, confirm_booking, factory, client_api):
    failing_appointment = await confirm_booking()
    [failing_room] = await factory.find_rows(Room)
    other_appointment = await confirm_booking("2027-03-04 10:00")

    async def fail_one_group(request):
        if failing_room.id.hex in request.url.path:
            raise RuntimeError("unexpected failure")

    galene.intercept_request = fail_one_group

    await process_due_rooms(context)

    assert await get_room_state(client_api, failing_appointment) == ("confirmed", False)
    assert await get_room_state(client_api, other_appointment) == ("confirmed", True)


async def test_booking_note_that_fails_to_decrypt_does_not_stop_the_job(context, galene, confirm_booking, database):
    await confirm_booking()
    async with database.begin_transaction() as session:
        await session.exec(text("UPDATE appointments SET note = 'corrupt'"))

    await process_due_rooms(context)

    assert len(galene.groups) == 1
