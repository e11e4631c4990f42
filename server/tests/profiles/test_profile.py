import pytest

from kivam.models import VerificationAction

PROFILE = {
    "fullName": "Elif Aydın",
    "bio": "Sporcu beslenmesi üzerine çalışıyorum.",
    "specialties": ["sports_nutrition", "diabetes"],
    "city": "Ankara",
    "district": "Çankaya",
    "clinicAddress": "Tunalı Hilmi Cad. No: 8",
    "licenseNo": "35-12345",
    "modes": ["online", "in_person"],
    "priceOnline": 70_000,
    "priceInPerson": 90_000,
}


@pytest.fixture
async def dietitian(factory):
    return await factory.make_dietitian(published=False, license_verified=True)


@pytest.fixture
async def verified_api(sign_in, dietitian):
    return await sign_in(dietitian, VerificationAction.PUBLISH_PROFILE)


async def set_published(api, published=True):
    return await api.put("/profile/published", json={"published": published})


async def test_saved_profile_is_read_back(dietitian_api):
    await dietitian_api.put("/profile", json=PROFILE)

    profile = (await dietitian_api.get("/profile")).json()

    assert {field: profile[field] for field in PROFILE} == PROFILE


async def test_repeated_specialties_are_stored_once(dietitian_api):
    response = await dietitian_api.put("/profile", json={"specialties": ["pcos", "thyroid", "pcos"]})

    assert response.json()["specialties"] == ["pcos", "thyroid"]


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({}, []),
        ({"bio": "  "}, ["bio"]),
        ({"specialties": []}, ["specialties"]),
        ({"licenseNo": " "}, ["licenseNo"]),
        ({"city": None, "district": ""}, ["city", "district"]),
        ({"modes": []}, ["modes"]),
        ({"priceOnline": None}, ["priceOnline"]),
        ({"priceOnline": 0}, []),
        ({"priceInPerson": None, "clinicAddress": None}, ["priceInPerson", "clinicAddress"]),
        ({"modes": ["online"], "priceInPerson": None, "clinicAddress": None}, []),
    ],
)
async def test_missing_fields_lists_what_publishing_needs(dietitian_api, changes, expected_fields):
    response = await dietitian_api.put("/profile", json=PROFILE | changes)

    assert response.json()["missingFields"] == expected_fields


@pytest.mark.parametrize(
    ("changes", "expected_fields"),
    [
        ({"bio": "a" * 1001}, {"bio": "string_too_long"}),
        ({"priceOnline": -1}, {"priceOnline": "greater_than_equal"}),
        ({"priceInPerson": 10_000_001}, {"priceInPerson": "less_than_equal"}),
        ({"specialties": ["astrology"]}, {"specialties.0": "enum"}),
        ({"city": "Paris"}, {"city": "unknown_city"}),
        ({"district": "Karşıyaka"}, {"district": "unknown_district"}),
        ({"city": None}, {"district": "unknown_district"}),
    ],
)
async def test_invalid_field_is_named(dietitian_api, changes, expected_fields):
    response = await dietitian_api.put("/profile", json=PROFILE | changes)

    assert (response.status_code, response.json()["fields"]) == (422, expected_fields)


@pytest.mark.parametrize(
    ("changes", "expected_is_verified"),
    [
        ({}, True),
        ({"fullName": " Elif  Aydın"}, True),
        ({"licenseNo": "06-1"}, False),
        ({"fullName": "Elif Er"}, False),
    ],
)
async def test_new_name_or_license_number_clears_the_verification(dietitian_api, changes, expected_is_verified):
    response = await dietitian_api.put("/profile", json=PROFILE | changes)

    assert response.json()["licenseVerified"] is expected_is_verified


async def test_profile_reports_missing_working_hours(factory, sign_in):
    api = await sign_in(await factory.make_dietitian(hours=[]))

    assert (await api.get("/profile")).json()["hasWorkingHours"] is False


async def test_publishing_names_missing_fields_before_asking_for_a_code(dietitian_api):
    await dietitian_api.put("/profile", json=PROFILE | {"licenseNo": None})

    error = (await set_published(dietitian_api)).json()

    assert (error["code"], error["fields"]) == ("profile_incomplete", {"licenseNo": "missing"})


async def test_publishing_requires_verification(dietitian_api):
    assert (await set_published(dietitian_api)).json()["code"] == "verification_required"


async def test_verified_dietitian_publishes(verified_api):
    await set_published(verified_api)

    assert (await verified_api.get("/profile")).json()["published"] is True


async def test_unpublishing_requires_no_verification(verified_api, dietitian_api):
    await set_published(verified_api)

    assert (await set_published(dietitian_api, False)).json()["published"] is False


async def test_published_profile_cannot_become_incomplete(verified_api):
    published_profile = (await set_published(verified_api)).json()

    response = await verified_api.put("/profile", json=PROFILE | {"fullName": "Elif Er", "bio": ""})

    assert response.json()["fields"] == {"bio": "missing"}
    assert (await verified_api.get("/profile")).json() == published_profile


@pytest.mark.parametrize(("method", "path"), [("GET", "/profile"), ("PUT", "/profile"), ("PUT", "/profile/published")])
async def test_client_has_no_profile(client_api, method, path):
    assert (await client_api.request(method, path, json={"published": False})).status_code == 403
