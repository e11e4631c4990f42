import asyncio
from uuid import uuid4

import pytest

from kivam.models import Meal, Program
from kivam.programs import service
from tests.programs.support import build_days


async def test_90_days_of_6_meals_are_read_back_unchanged(put_program, dietitian_api, program_path):
    days = build_days(day_count=90, meal_count=6)

    await put_program(endDate="2027-05-29", days=days)

    assert (await dietitian_api.get(program_path)).json()["days"] == days


async def test_save_returns_what_a_read_returns(put_program, dietitian_api, program_path):
    assert (await put_program()).json() == (await dietitian_api.get(program_path)).json()


@pytest.mark.parametrize("day_count", [1, 90])
async def test_save_query_count_is_independent_of_the_length(put_program, executed_statements, day_count):
    executed_statements.clear()

    await put_program(endDate="2027-05-29", days=build_days(day_count, meal_count=6))

    assert len(executed_statements) == 9


async def test_edit_reorders_meals_and_empties_omitted_days(put_program, program_body, dietitian_api, program_path):
    await put_program()
    first_day, second_day, _ = program_body["days"]
    reordered_day = second_day | {"meals": second_day["meals"][::-1]}

    await put_program(days=[reordered_day, first_day])

    expected_days = [first_day, reordered_day, {"dayIndex": 2, "meals": []}]
    assert (await dietitian_api.get(program_path)).json()["days"] == expected_days


async def test_concurrent_retries_store_one_program(put_program, factory):
    responses = await asyncio.gather(*(put_program() for _ in range(5)))

    assert [response.status_code for response in responses] == [200] * 5
    assert (len(await factory.find_rows(Program)), len(await factory.find_rows(Meal))) == (1, 6)


async def test_failed_save_keeps_the_stored_version(put_program, dietitian_api, program_path, monkeypatch):
    stored_program = (await put_program()).json()

    async def raise_error(*arguments, **keywords):
        raise RuntimeError("publish_event failed")

    monkeypatch.setattr(service, "publish_event", raise_error)
    await put_program(title="Nisan", days=[])

    assert (await dietitian_api.get(program_path)).json() == stored_program


async def test_edit_of_a_changed_program_returns_409(put_program):
    base_updated_at = (await put_program()).json()["updatedAt"]
    await put_program(title="Nisan", baseUpdatedAt=base_updated_at)

    response = await put_program(title="Mayıs", baseUpdatedAt=base_updated_at)

    assert (response.status_code, response.json()["code"]) == (409, "program_conflict")


async def test_retried_edit_is_not_a_conflict(put_program):
    base_updated_at = (await put_program()).json()["updatedAt"]
    await put_program(title="Nisan", baseUpdatedAt=base_updated_at)

    assert (await put_program(title="Nisan", baseUpdatedAt=base_updated_at)).status_code == 200


async def test_program_cannot_move_to_another_record(put_program, factory, dietitian):
    await put_program()
    other_record = await factory.make_record(await factory.make_client("Can Öztürk"), dietitian)

    assert (await put_program(recordId=str(other_record.id))).json()["code"] == "id_conflict"


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"endDate": "2027-02-28"}, {"endDate": "end_before_start"}),
        ({"endDate": "2027-05-30"}, {"endDate": "too_many_days"}),
        ({"endDate": "2027-03-02"}, {"days.2.dayIndex": "day_index_invalid"}),
        ({"days": build_days(1, 1) * 2}, {"days.1.dayIndex": "day_index_invalid"}),
        ({"days": build_days(1, 13)}, {"days.0.meals": "too_long"}),
        ({"status": "assigned", "days": build_days(3, 0)}, {"days": "no_meals"}),
        ({"status": "archived"}, {"status": "literal_error"}),
        ({"title": " "}, {"title": "string_too_short"}),
    ],
)
async def test_save_names_the_invalid_field(put_program, changes, expected_fields):
    response = await put_program(**changes)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


async def test_edit_keeps_the_days_of_another_program(put_program, dietitian_api, program_body):
    other_path = f"/programs/{uuid4()}"
    await dietitian_api.put(other_path, json=program_body)
    await put_program()

    await put_program(days=[])

    assert (await dietitian_api.get(other_path)).json()["days"] == program_body["days"]
