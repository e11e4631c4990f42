from datetime import timedelta

import pytest

from tests.support.ledger import save_entry


@pytest.fixture
def make_appointment(factory, client, dietitian):
    async def make_and_return_id(start, **fields):
        return str((await factory.make_appointment(client, dietitian, start, **fields)).id)

    return make_and_return_id


async def read_dashboard(api):
    return (await api.get("/dashboard")).json()


async def test_today_is_the_istanbul_day_in_order(dietitian_api, make_appointment):
    await make_appointment("2027-02-28 23:00")
    late_id = await make_appointment("2027-03-01 23:00", status="pending")
    early_id = await make_appointment("2027-03-01 00:00", status="completed")
    await make_appointment("2027-03-02 00:00")

    assert [item["id"] for item in (await read_dashboard(dietitian_api))["today"]] == [early_id, late_id]


@pytest.mark.parametrize("status", ["declined", "cancelled_by_client", "cancelled_by_dietitian"])
async def test_today_omits_released_slots(dietitian_api, make_appointment, status):
    await make_appointment("2027-03-01 10:00", status=status)

    assert (await read_dashboard(dietitian_api))["today"] == []


async def test_next_appointment_is_the_earliest_confirmed_one(dietitian_api, make_appointment):
    await make_appointment("2027-03-01 10:00", status="pending")
    await make_appointment("2027-03-04 10:00")
    expected_id = await make_appointment("2027-03-03 10:00")

    assert (await read_dashboard(dietitian_api))["nextAppointment"]["id"] == expected_id


async def test_running_appointment_is_still_the_next_one(dietitian_api, make_appointment):
    running_id = await make_appointment("2027-03-01 06:01")

    assert (await read_dashboard(dietitian_api))["nextAppointment"]["id"] == running_id


async def test_ended_confirmed_appointment_awaits_an_outcome(dietitian_api, make_appointment):
    await make_appointment("2027-03-01 05:00", status="completed")
    ended_id = await make_appointment("2027-03-01 06:00")
    await make_appointment("2027-03-01 07:00")

    assert [item["id"] for item in (await read_dashboard(dietitian_api))["awaitingOutcome"]] == [ended_id]


async def test_awaiting_outcome_count_includes_unlisted_appointments(dietitian_api, make_appointment):
    for hour in range(10, 15):
        await make_appointment(f"2027-02-26 {hour}:00")

    dashboard = await read_dashboard(dietitian_api)

    assert (len(dashboard["awaitingOutcome"]), dashboard["awaitingOutcomeCount"]) == (3, 5)


async def test_pending_count_omits_requests_past_their_deadline(dietitian_api, make_appointment, clock):
    await make_appointment("2027-03-03 10:00", status="pending")
    await make_appointment("2027-03-03 11:00", status="pending", response_deadline=clock.now - timedelta(seconds=1))

    assert (await read_dashboard(dietitian_api))["pendingCount"] == 1


async def test_month_income_omits_expenses_and_other_months(dietitian_api):
    await save_entry(dietitian_api, amount=80_000)
    await save_entry(dietitian_api, type="expense")
    await save_entry(dietitian_api, date="2027-02-28")

    assert (await read_dashboard(dietitian_api))["monthIncome"] == 80_000
