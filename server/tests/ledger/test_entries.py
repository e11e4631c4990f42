from uuid import uuid4

import pytest

from tests.support.ledger import ENTRY, read_ledger, save_entry


@pytest.fixture
async def automatic_entry(factory, client, dietitian, dietitian_api):
    appointment = await factory.make_appointment(client, dietitian, "2027-03-01 06:00")
    await dietitian_api.post(f"/appointments/{appointment.id}/complete")
    [entry] = (await read_ledger(dietitian_api))["items"]
    return entry


async def test_saved_entry_is_listed(dietitian_api):
    entry_id = str(uuid4())

    await save_entry(dietitian_api, entry_id)

    assert (await read_ledger(dietitian_api))["items"] == [
        ENTRY | {"id": entry_id, "appointmentId": None, "client": None}
    ]


async def test_retried_save_adds_no_second_entry(dietitian_api):
    entry_id = uuid4()
    await save_entry(dietitian_api, entry_id)

    await save_entry(dietitian_api, entry_id)

    assert [entry["id"] for entry in (await read_ledger(dietitian_api))["items"]] == [str(entry_id)]


async def test_list_holds_only_the_month_newest_first(dietitian_api):
    for date in ["2027-02-28", "2027-03-01", "2027-03-31", "2027-04-01"]:
        await save_entry(dietitian_api, date=date)

    assert [entry["date"] for entry in (await read_ledger(dietitian_api))["items"]] == ["2027-03-31", "2027-03-01"]


async def test_next_page_continues_the_list(dietitian_api):
    for day in (1, 2, 3):
        await save_entry(dietitian_api, date=f"2027-03-0{day}")
    first_page = await read_ledger(dietitian_api, limit=2)

    second_page = await read_ledger(dietitian_api, limit=2, cursor=first_page["nextCursor"])

    assert ([entry["date"] for entry in second_page["items"]], second_page["nextCursor"]) == (["2027-03-01"], None)


async def test_totals_cover_entries_beyond_the_page_and_32_bits(dietitian_api):
    for _ in range(3):
        await save_entry(dietitian_api, amount=1_000_000_000)
    await save_entry(dietitian_api, type="expense", amount=50)

    totals = (await read_ledger(dietitian_api, limit=1))["totals"]

    assert totals == {"month": "2027-03", "income": 3_000_000_000, "expense": 50, "net": 2_999_999_950}


@pytest.mark.parametrize("amount", [-1, 1_000_000_001, 12.5])
async def test_amount_outside_the_range_is_refused(dietitian_api, amount):
    assert list((await save_entry(dietitian_api, amount=amount)).json()["fields"]) == ["amount"]


async def test_automatic_entry_names_its_client(automatic_entry):
    assert automatic_entry["client"]["fullName"] == "Deniz Yılmaz"


async def test_edited_automatic_entry_keeps_its_appointment(dietitian_api, automatic_entry):
    await save_entry(dietitian_api, automatic_entry["id"], amount=45_000, category="session")

    assert (await read_ledger(dietitian_api))["items"] == [automatic_entry | {"amount": 45_000}]


async def test_automatic_entry_can_be_deleted(dietitian_api, automatic_entry):
    await dietitian_api.delete(f"/ledger-entries/{automatic_entry['id']}")

    assert (await read_ledger(dietitian_api))["items"] == []


async def test_another_dietitian_sees_no_entries(automatic_entry, factory, sign_in):
    ledger = await read_ledger(await sign_in(await factory.make_dietitian()))

    assert (ledger["items"], ledger["totals"]["income"]) == ([], 0)


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
async def test_another_dietitian_cannot_change_an_entry(automatic_entry, factory, sign_in, method):
    other_api = await sign_in(await factory.make_dietitian())

    response = await other_api.request(method, f"/ledger-entries/{automatic_entry['id']}", json=ENTRY)

    assert response.status_code == 404
