import pytest


async def test_update_stores_the_details(dietitian_api, record_path):
    await dietitian_api.put(record_path, json={"birthYear": 1993, "heightCm": 168, "goal": " 72 kg "})

    body = (await dietitian_api.get(record_path)).json()
    assert (body["birthYear"], body["age"], body["heightCm"], body["goal"]) == (1993, 34, 168, "72 kg")


async def test_update_clears_a_blank_goal(dietitian_api, record_path):
    await dietitian_api.put(record_path, json={"goal": "72 kg"})

    assert (await dietitian_api.put(record_path, json={"goal": " "})).json()["goal"] is None


@pytest.mark.parametrize("body", [{"birthYear": 1900, "heightCm": 50}, {"birthYear": 2027, "heightCm": 250}])
async def test_update_accepts_the_range_limits(dietitian_api, record_path, body):
    assert (await dietitian_api.put(record_path, json=body)).status_code == 200


@pytest.mark.parametrize(
    ("field", "value"),
    [("birthYear", 1899), ("birthYear", 2028), ("heightCm", 49), ("heightCm", 251), ("goal", "a" * 501)],
)
async def test_update_names_a_field_outside_its_range(dietitian_api, record_path, field, value):
    response = await dietitian_api.put(record_path, json={field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_phone_is_hidden_before_a_confirmed_booking(dietitian_api, record_path):
    body = (await dietitian_api.get(record_path)).json()

    assert (body["phone"], body["canBookFollowUp"]) == (None, False)


async def test_phone_is_shown_after_a_confirmed_booking(dietitian_api, record_path, factory, client, dietitian):
    await factory.make_appointment(client, dietitian)

    body = (await dietitian_api.get(record_path)).json()

    assert (body["phone"], body["canBookFollowUp"]) == (client.phone, True)


async def test_bmi_uses_the_latest_measurement_with_a_weight(dietitian_api, record_path):
    for measurement in [
        {"date": "2027-02-20", "weightKg": 78.4},
        {"date": "2027-01-10", "weightKg": 90},
        {"date": "2027-03-01", "waistCm": 86},
    ]:
        await dietitian_api.post(f"{record_path}/measurements", json=measurement)

    assert (await dietitian_api.put(record_path, json={"heightCm": 168})).json()["bmi"] == 27.8


async def test_bmi_is_null_without_a_height(dietitian_api, record_path):
    await dietitian_api.post(f"{record_path}/measurements", json={"date": "2027-03-01", "weightKg": 78.4})

    assert (await dietitian_api.get(record_path)).json()["bmi"] is None
