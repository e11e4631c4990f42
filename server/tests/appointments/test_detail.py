from datetime import datetime

import pytest

from kivam.models import AppointmentStatus, Mode
from tests.support.clock import parse_istanbul

ADDRESS = "Cemal Gürsel Cad. No: 12"


async def get_detail(api, appointment):
    return (await api.get(f"/appointments/{appointment.id}")).json()


@pytest.mark.parametrize("mode", Mode)
@pytest.mark.parametrize("status", AppointmentStatus)
async def test_client_sees_the_address_of_a_confirmed_visit_only(client_api, factory, client, dietitian, status, mode):
    appointment = await factory.make_appointment(client, dietitian, status=status, mode=mode)

    expected_address = ADDRESS if mode == "in_person" and status in ("confirmed", "completed") else None
    assert (await get_detail(client_api, appointment))["clinicAddress"] == expected_address


async def test_only_the_dietitian_gets_the_record_id(client_api, dietitian_api, factory, client, dietitian):
    appointment = await factory.make_appointment(client, dietitian)
    record = await factory.make_record(client, dietitian)

    record_ids = [(await get_detail(api, appointment))["recordId"] for api in (client_api, dietitian_api)]

    assert record_ids == [None, str(record.id)]


async def test_appointment_of_another_pair_is_not_found(client_api, dietitian_api, factory):
    appointment = await factory.make_appointment(await factory.make_client(), await factory.make_dietitian())

    codes = [(await get_detail(api, appointment))["code"] for api in (client_api, dietitian_api)]

    assert codes == ["not_found", "not_found"]


@pytest.mark.parametrize(
    ("role", "status", "start", "expected_actions"),
    [
        ("client", "pending", "2027-03-03 10:00", ["reschedule", "cancel"]),
        ("client", "confirmed", "2027-03-01 19:00", ["reschedule", "cancel"]),
        ("client", "confirmed", "2027-03-01 13:00", []),
        ("client", "confirmed", "2027-02-28 10:00", ["book_again"]),
        ("client", "completed", "2027-02-28 10:00", ["review", "book_again"]),
        ("client", "declined", "2027-03-03 10:00", ["book_again"]),
        ("dietitian", "pending", "2027-03-03 10:00", ["confirm", "decline", "cancel"]),
        ("dietitian", "pending", "2027-03-01 07:30", ["decline", "cancel"]),
        ("dietitian", "confirmed", "2027-03-03 10:00", ["cancel", "follow_up"]),
        ("dietitian", "confirmed", "2027-03-01 07:00", ["complete", "no_show", "cancel", "follow_up"]),
        ("dietitian", "completed", "2027-02-28 10:00", ["follow_up"]),
        ("dietitian", "declined", "2027-03-03 10:00", []),
    ],
)
async def test_allowed_actions_follow_the_role_status_and_time(
    sign_in, factory, client, dietitian, role, status, start, expected_actions
):
    appointment = await factory.make_appointment(client, dietitian, start, status=AppointmentStatus(status))
    api = await sign_in(client if role == "client" else dietitian)

    assert (await get_detail(api, appointment))["allowedActions"] == expected_actions


async def test_window_states_when_an_action_closes(client_api, factory, client, dietitian):
    appointment = await factory.make_appointment(client, dietitian, "2027-03-03 10:00")

    windows = (await get_detail(client_api, appointment))["actionWindows"]

    [closes_at] = [window["closesAt"] for window in windows if window["action"] == "cancel"]
    assert datetime.fromisoformat(closes_at) == parse_istanbul("2027-03-02 22:00")


async def test_unpublished_dietitian_cannot_be_booked_again(client_api, factory, client):
    dietitian = await factory.make_dietitian(published=False)
    appointment = await factory.make_appointment(client, dietitian, status=AppointmentStatus.DECLINED)

    assert (await get_detail(client_api, appointment))["allowedActions"] == []


async def test_deleted_client_gets_no_follow_up(dietitian_api, factory, dietitian, clock):
    client = await factory.make_client("", deleted_at=clock.now)
    appointment = await factory.make_appointment(client, dietitian, status=AppointmentStatus.COMPLETED)

    assert (await get_detail(dietitian_api, appointment))["allowedActions"] == []
