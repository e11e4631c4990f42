from uuid import uuid4

import pytest

from kivam.records import measurements

MEASUREMENT = {"id": str(uuid4()), "date": "2027-03-01", "weightKg": 72.5, "waistCm": None}


@pytest.fixture
def post_measurement(dietitian_api, record_path):
    return lambda **changes: dietitian_api.post(f"{record_path}/measurements", json=MEASUREMENT | changes)


@pytest.fixture
def measurement_path(record_path):
    return f"{record_path}/measurements/{MEASUREMENT['id']}"


async def get_measurements(api, record_path):
    return (await api.get(record_path)).json()["measurements"]


async def test_retried_create_stores_one_measurement(post_measurement, dietitian_api, record_path):
    await post_measurement()

    await post_measurement()

    assert await get_measurements(dietitian_api, record_path) == [MEASUREMENT]


async def test_measurements_sort_by_date_then_entry_newest_first(post_measurement, dietitian_api, record_path):
    for date, weight_kg in [("2027-03-01", 72), ("2027-02-01", 73), ("2027-03-01", 71)]:
        await post_measurement(id=str(uuid4()), date=date, weightKg=weight_kg)

    assert [item["weightKg"] for item in await get_measurements(dietitian_api, record_path)] == [71, 72, 73]


@pytest.mark.parametrize("changes", [{"weightKg": 2, "waistCm": 20}, {"weightKg": 400, "waistCm": 300}])
async def test_create_accepts_the_range_limits(post_measurement, changes):
    assert (await post_measurement(**changes)).status_code == 201


@pytest.mark.parametrize(
    ("field", "value", "expected_reason"),
    [
        ("weightKg", 1.9, "greater_than_equal"),
        ("weightKg", 400.1, "less_than_equal"),
        ("waistCm", 19.9, "greater_than_equal"),
        ("waistCm", 300.1, "less_than_equal"),
        ("weightKg", None, "value_required"),
        ("date", "2027-03-02", "date_in_future"),
    ],
)
async def test_create_names_the_invalid_field(post_measurement, field, value, expected_reason):
    response = await post_measurement(**{field: value})

    assert (response.status_code, response.json()["fields"]) == (422, {field: expected_reason})


async def test_today_is_the_istanbul_date(post_measurement, clock):
    clock.advance_time(hours=17, minutes=30)

    assert (await post_measurement(date="2027-03-02")).status_code == 201


async def test_create_refuses_a_measurement_past_the_limit(post_measurement, monkeypatch):
    monkeypatch.setattr(measurements, "MAX_MEASUREMENT_COUNT", 1)
    await post_measurement()

    assert (await post_measurement(id=str(uuid4()))).json()["fields"] == {"measurements": "too_long"}


async def test_update_replaces_the_values(post_measurement, dietitian_api, record_path, measurement_path):
    await post_measurement()
    changes = {"date": "2027-02-28", "weightKg": None, "waistCm": 86.5}

    await dietitian_api.put(measurement_path, json=changes)

    assert await get_measurements(dietitian_api, record_path) == [MEASUREMENT | changes]


async def test_update_of_a_deleted_measurement_returns_404(dietitian_api, measurement_path):
    assert (await dietitian_api.put(measurement_path, json=MEASUREMENT)).status_code == 404


async def test_delete_removes_the_measurement(post_measurement, dietitian_api, record_path, measurement_path):
    await post_measurement()

    await dietitian_api.delete(measurement_path)

    assert await get_measurements(dietitian_api, record_path) == []
