import pytest

from kivam.models import DietitianProfile


@pytest.mark.parametrize(
    ("body", "expected_values"),
    [
        ({"fullName": "  Deniz   Kaya "}, ("Deniz Kaya", "tr")),
        ({"locale": "en"}, ("Deniz Yılmaz", "en")),
        ({"fullName": "Deniz Kaya", "locale": "en"}, ("Deniz Kaya", "en")),
        ({}, ("Deniz Yılmaz", "tr")),
    ],
)
async def test_patch_stores_only_the_given_fields(client_api, body, expected_values):
    await client_api.patch("/users/me", json=body)

    user = (await client_api.get("/users/me")).json()
    assert (user["fullName"], user["locale"]) == expected_values


async def test_patch_ignores_role_and_phone(client_api, client):
    user = (await client_api.patch("/users/me", json={"role": "dietitian", "phone": "+905329998877"})).json()

    assert (user["role"], user["phone"]) == ("client", client.phone)


@pytest.mark.parametrize("body", [{"fullName": " "}, {"fullName": "a" * 101}, {"locale": "de"}])
async def test_invalid_value_names_its_field(client_api, body):
    response = await client_api.patch("/users/me", json=body)

    assert (response.status_code, list(response.json()["fields"])) == (422, list(body))


@pytest.mark.parametrize(("full_name", "expected_verified"), [("Selin Kaya", True), ("Selin Demir", False)])
async def test_only_a_new_name_clears_the_license_verification(factory, sign_in, full_name, expected_verified):
    api = await sign_in(await factory.make_dietitian("Selin Kaya", license_verified=True))

    await api.patch("/users/me", json={"fullName": full_name})

    [profile] = await factory.find_rows(DietitianProfile)
    assert profile.license_verified is expected_verified
