import pytest

from kivam.models import AppointmentStatus
from tests.support.appointments import build_booking, format_start, get_outcome, list_notifications, reload_appointment
from tests.support.clock import parse_istanbul


@pytest.fixture
async def appointment(factory, client, dietitian):
    return await factory.make_appointment(client, dietitian, "2027-03-03 10:00", price=50_000)


async def test_reschedule_sets_a_new_time_and_deadline_at_the_booked_price(post_action, appointment, factory, clock):
    clock.now = parse_istanbul("2027-03-02 12:00")

    await post_action("client", "reschedule", appointment, start=format_start("2027-03-10 14:00"))

    moved = await reload_appointment(factory, appointment)
    assert (moved.start, moved.end) == (parse_istanbul("2027-03-10 14:00"), parse_istanbul("2027-03-10 15:00"))
    assert (moved.response_deadline, moved.price) == (parse_istanbul("2027-03-03 12:00"), 50_000)


@pytest.mark.parametrize(
    ("seen_start", "expected_outcome"),
    [("2027-03-03 10:00", (409, "invalid_transition")), ("2027-03-10 14:00", (200, "confirmed"))],
)
async def test_confirmation_applies_only_to_the_start_that_was_seen(
    post_action, appointment, seen_start, expected_outcome
):
    await post_action("client", "reschedule", appointment, start=format_start("2027-03-10 14:00"))

    response = await post_action("dietitian", "confirm", appointment, start=format_start(seen_start))

    assert get_outcome(response) == expected_outcome


async def test_reschedule_releases_the_old_slot(post_action, appointment, factory, sign_in, dietitian):
    other_api = await sign_in(await factory.make_client())

    await post_action("client", "reschedule", appointment)

    assert (await other_api.post("/appointments", json=build_booking(dietitian, "2027-03-03 10:00"))).status_code == 201


async def test_new_time_may_overlap_the_old_one(post_action, factory, client):
    appointment = await factory.make_appointment(client, await factory.make_dietitian(slot_minutes=30), minutes=60)

    response = await post_action("client", "reschedule", appointment, start=format_start("2027-03-03 10:30"))

    assert get_outcome(response) == (200, "pending")


async def test_taken_slot_leaves_the_appointment_unchanged(post_action, appointment, factory, dietitian):
    await factory.make_appointment(await factory.make_client(), dietitian, "2027-03-10 14:00")

    response = await post_action("client", "reschedule", appointment, start=format_start("2027-03-10 14:00"))

    assert get_outcome(response) == (409, "slot_taken")
    assert (await reload_appointment(factory, appointment)).model_dump() == appointment.model_dump()


async def test_new_time_must_not_overlap_another_booking(post_action, appointment, factory, client):
    await factory.make_appointment(client, await factory.make_dietitian(), "2027-03-10 14:00")

    response = await post_action("client", "reschedule", appointment, start=format_start("2027-03-10 14:00"))

    assert get_outcome(response) == (409, "client_overlap")


async def test_reschedule_counts_as_a_pending_request(post_action, appointment, factory, client, dietitian):
    for index in range(5):
        await factory.make_appointment(client, dietitian, f"2027-03-2{index} 10:00", status=AppointmentStatus.PENDING)

    assert get_outcome(await post_action("client", "reschedule", appointment)) == (409, "too_many_pending")


async def test_reschedule_needs_a_verification(client_api, appointment):
    body = {"start": format_start("2027-03-10 14:00")}

    response = await client_api.post(f"/appointments/{appointment.id}/reschedule", json=body)

    assert get_outcome(response) == (403, "verification_required")


async def test_retried_reschedule_notifies_once(post_action, appointment, factory, dietitian):
    await post_action("client", "reschedule", appointment)

    response = await post_action("client", "reschedule", appointment)

    assert get_outcome(response) == (200, "pending")
    assert await list_notifications(factory) == [(dietitian.id, "appointment_rescheduled")]


async def test_appointment_with_an_unpublished_dietitian_can_move(post_action, factory, client):
    appointment = await factory.make_appointment(client, await factory.make_dietitian(published=False))

    assert get_outcome(await post_action("client", "reschedule", appointment)) == (200, "pending")
