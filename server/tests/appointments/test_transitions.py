from itertools import product

import pytest

from kivam.models import AppointmentStatus
from tests.support.appointments import get_outcome, reload_appointment
from tests.support.clock import parse_istanbul

ROLE_ACTIONS = {
    "client": ["cancel", "reschedule"],
    "dietitian": ["confirm", "decline", "cancel", "complete", "no_show"],
}
ACTIONS = ["confirm", "decline", "cancel", "reschedule", "complete", "no_show"]
EXPECTED_TARGETS = {
    ("client", "cancel", "pending"): "cancelled_by_client",
    ("client", "cancel", "confirmed"): "cancelled_by_client",
    ("client", "reschedule", "pending"): "pending",
    ("client", "reschedule", "confirmed"): "pending",
    ("dietitian", "confirm", "pending"): "confirmed",
    ("dietitian", "decline", "pending"): "declined",
    ("dietitian", "cancel", "pending"): "cancelled_by_dietitian",
    ("dietitian", "cancel", "confirmed"): "cancelled_by_dietitian",
    ("dietitian", "complete", "confirmed"): "completed",
    ("dietitian", "no_show", "confirmed"): "no_show",
}


def get_expected_outcome(role, action, status):
    if action not in ROLE_ACTIONS[role]:
        return 403, "role_forbidden"
    target = EXPECTED_TARGETS.get((role, action, status))
    return (200, target) if target else (409, "invalid_transition")


@pytest.mark.parametrize(("role", "action", "status"), list(product(ROLE_ACTIONS, ACTIONS, AppointmentStatus)))
async def test_outcome_of_each_role_action_and_status(post_action, factory, client, dietitian, role, action, status):
    start = "2027-03-01 06:00" if action in ("complete", "no_show") else "2027-03-03 10:00"
    appointment = await factory.make_appointment(client, dietitian, start, status=status)

    response = await post_action(role, action, appointment)

    assert get_outcome(response) == get_expected_outcome(role, action, status)
    assert (await reload_appointment(factory, appointment)).status == EXPECTED_TARGETS.get(
        (role, action, status), status
    )


@pytest.mark.parametrize(
    ("role", "action", "now", "expected_outcome"),
    [
        ("dietitian", "confirm", "2027-03-02 07:00:00", (200, "confirmed")),
        ("dietitian", "confirm", "2027-03-02 07:00:01", (409, "invalid_transition")),
        ("client", "cancel", "2027-03-02 22:00:00", (200, "cancelled_by_client")),
        ("client", "cancel", "2027-03-02 22:00:01", (409, "cancel_deadline_passed")),
        ("client", "reschedule", "2027-03-02 22:00:00", (200, "pending")),
        ("client", "reschedule", "2027-03-02 22:00:01", (409, "cancel_deadline_passed")),
        ("dietitian", "cancel", "2027-03-03 12:00:00", (200, "cancelled_by_dietitian")),
        ("dietitian", "complete", "2027-03-03 09:59:59", (409, "invalid_transition")),
        ("dietitian", "complete", "2027-03-03 10:00:00", (200, "completed")),
        ("dietitian", "no_show", "2027-03-03 09:59:59", (409, "invalid_transition")),
        ("dietitian", "no_show", "2027-03-03 10:00:00", (200, "no_show")),
    ],
)
async def test_action_is_refused_only_outside_its_time_limit(
    post_action, factory, client, dietitian, clock, role, action, now, expected_outcome
):
    status = AppointmentStatus.PENDING if action == "confirm" else AppointmentStatus.CONFIRMED
    appointment = await factory.make_appointment(client, dietitian, "2027-03-03 10:00", status=status)
    clock.now = parse_istanbul(now)

    assert get_outcome(await post_action(role, action, appointment)) == expected_outcome


async def test_cancel_deadline_also_applies_to_a_request(post_action, factory, client, dietitian):
    appointment = await factory.make_appointment(
        client, dietitian, "2027-03-01 13:00", status=AppointmentStatus.PENDING
    )

    assert get_outcome(await post_action("client", "cancel", appointment)) == (409, "cancel_deadline_passed")


@pytest.mark.parametrize(("role", "action"), [(role, action) for role in ROLE_ACTIONS for action in ROLE_ACTIONS[role]])
async def test_appointment_of_another_user_is_not_found(post_action, factory, role, action):
    appointment = await factory.make_appointment(await factory.make_client(), await factory.make_dietitian())

    assert (await post_action(role, action, appointment)).status_code == 404


@pytest.mark.parametrize("role", ROLE_ACTIONS)
async def test_cancelling_needs_a_verification(client_api, dietitian_api, factory, client, dietitian, role):
    appointment = await factory.make_appointment(client, dietitian)
    api = client_api if role == "client" else dietitian_api

    response = await api.post(f"/appointments/{appointment.id}/cancel", json={"reason": "Hastayım"})

    assert get_outcome(response) == (403, "verification_required")


@pytest.mark.parametrize("body", [None, {}, {"reason": "  "}])
async def test_missing_reason_is_named_before_a_code_is_asked_for(dietitian_api, factory, client, dietitian, body):
    appointment = await factory.make_appointment(client, dietitian)

    response = await dietitian_api.post(f"/appointments/{appointment.id}/cancel", json=body)

    assert (response.status_code, response.json()["fields"]) == (422, {"reason": "missing"})


async def test_client_cancels_without_a_reason(post_action, factory, client, dietitian):
    appointment = await factory.make_appointment(client, dietitian)

    assert get_outcome(await post_action("client", "cancel", appointment, reason=None)) == (200, "cancelled_by_client")


async def test_client_sees_the_reason_of_the_dietitian(post_action, client_api, factory, client, dietitian):
    appointment = await factory.make_appointment(client, dietitian)

    await post_action("dietitian", "cancel", appointment, reason="Kongredeyim")

    assert (await client_api.get(f"/appointments/{appointment.id}")).json()["cancelReason"] == "Kongredeyim"
