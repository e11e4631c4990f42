from uuid import uuid4

import pytest

from kivam.models import Mode
from kivam.search.reviews import abbreviate_name

PROFILE_PATHS = ["/dietitians/{id}", "/dietitians/{id}/reviews", "/dietitians/{id}/slots"]


async def test_profile_has_exactly_the_public_fields(client_api, dietitian, client, make_review):
    for stars in (5, 3, 5):
        await make_review(client, dietitian, stars)

    profile = (await client_api.get(f"/dietitians/{dietitian.id}")).json()

    assert profile == {
        "id": str(dietitian.id),
        "fullName": "Elif Aydın",
        "photoUrl": None,
        "bio": "Ev mutfağına uyan programlarla çalışıyorum.",
        "city": "İzmir",
        "district": "Karşıyaka",
        "specialties": ["weight_management"],
        "licenseVerified": False,
        "modes": ["online", "in_person"],
        "priceOnline": 60_000,
        "priceInPerson": 80_000,
        "slotMinutes": 60,
        "ratingAvg": None,
        "ratingCount": 0,
        "firstSlot": "2027-03-01T10:00:00+03:00",
        "starCounts": [{"stars": stars, "count": count} for stars, count in [(5, 2), (4, 0), (3, 1), (2, 0), (1, 0)]],
    }


async def test_price_of_a_mode_that_is_not_offered_is_null(factory, client_api):
    dietitian = await factory.make_dietitian(modes=[Mode.ONLINE], price_in_person=80_000)

    assert (await client_api.get(f"/dietitians/{dietitian.id}")).json()["priceInPerson"] is None


@pytest.mark.parametrize("path", ["/dietitians", *PROFILE_PATHS])
async def test_public_response_has_no_private_value(factory, client_api, client, make_review, path):
    dietitian = await factory.make_dietitian(license_no="LICENSE-77", clinic_address="Gizli Sokak 5")
    await make_review(client, dietitian)
    private_values = ["LICENSE-77", "Gizli", dietitian.phone[3:], client.phone[3:], "Yılmaz", str(client.id)]

    response = (await client_api.get(path.format(id=dietitian.id))).raise_for_status()

    assert [value for value in private_values if value in response.text] == []


@pytest.mark.parametrize("path", PROFILE_PATHS)
async def test_unpublished_profile_is_not_found_for_others(factory, client_api, path):
    dietitian = await factory.make_dietitian(published=False)

    assert (await client_api.get(path.format(id=dietitian.id))).status_code == 404


@pytest.mark.parametrize("path", PROFILE_PATHS)
async def test_unpublished_profile_is_visible_to_its_owner(factory, sign_in, path):
    dietitian = await factory.make_dietitian(published=False, city=None, district=None, modes=[], specialties=[])
    owner_api = await sign_in(dietitian)

    assert (await owner_api.get(path.format(id=dietitian.id))).status_code == 200


@pytest.mark.parametrize("path", PROFILE_PATHS)
async def test_unknown_dietitian_is_not_found(client_api, path):
    assert (await client_api.get(path.format(id=uuid4()))).status_code == 404


async def test_reviews_are_paged_newest_first(client_api, client, dietitian, make_review):
    for comment in ("first", "second", "third"):
        await make_review(client, dietitian, comment=comment)
    path = f"/dietitians/{dietitian.id}/reviews"

    first_page = (await client_api.get(path, params={"limit": 2})).json()
    second_page = (await client_api.get(path, params={"limit": 2, "cursor": first_page["nextCursor"]})).json()

    comments = [[review["comment"] for review in page["items"]] for page in (first_page, second_page)]
    assert comments == [["third", "second"], ["first"]]


async def test_reviews_of_another_dietitian_are_omitted(factory, client_api, client, dietitian, make_review):
    await make_review(client, await factory.make_dietitian("Mert Kaya"))

    assert (await client_api.get(f"/dietitians/{dietitian.id}/reviews")).json()["items"] == []


@pytest.mark.parametrize(
    ("full_name", "expected_name"),
    [("Deniz Yılmaz", "Deniz Y."), ("Ayşe Nur Çelik", "Ayşe Ç."), ("Ali inan", "Ali İ."), ("Ece", "Ece"), ("", None)],
)
def test_author_name_hides_the_surname(full_name, expected_name):
    assert abbreviate_name(full_name) == expected_name
