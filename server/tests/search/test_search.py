from base64 import urlsafe_b64encode
from decimal import Decimal
from uuid import UUID

import pytest

from kivam.models import Mode, Specialty


async def test_search_requires_a_session(api):
    assert (await api.get("/dietitians")).status_code == 401


async def test_search_omits_unpublished_profiles(factory, search_names):
    await factory.make_dietitian("Elif Aydın")
    await factory.make_dietitian("Mert Kaya", published=False)

    assert await search_names() == ["Elif Aydın"]


@pytest.mark.parametrize(
    "parameters",
    [
        {"city": "Ankara"},
        {"mode": "in_person"},
        {"specialty": "diabetes"},
        {"minRating": 4.7},
        {"nameQuery": "mert"},
        {"city": "Ankara", "mode": "in_person", "specialty": "diabetes", "minRating": 4.7, "nameQuery": "mert"},
    ],
)
async def test_filter_keeps_only_the_matching_dietitian(factory, search_names, parameters):
    await factory.make_dietitian("Elif Aydın", modes=[Mode.ONLINE], rating_avg=Decimal("4.6"))
    await factory.make_dietitian(
        "Mert Kaya", city="Ankara", specialties=[Specialty.PCOS, Specialty.DIABETES], rating_avg=Decimal("4.7")
    )

    assert await search_names(**parameters) == ["Mert Kaya"]


async def test_minimum_rating_excludes_a_new_profile(factory, search_names):
    await factory.make_dietitian(rating_avg=None, rating_count=2)

    assert await search_names(minRating=1) == []


@pytest.mark.parametrize(
    ("name_query", "expected_names"),
    [
        ("ipek", ["İpek Demir"]),
        ("İPEK", ["İpek Demir"]),
        ("IPEK", ["İpek Demir"]),
        ("ışık", ["Gökçe Işık"]),
        ("isik", ["Gökçe Işık"]),
        ("  isik   gokce ", ["Gökçe Işık"]),
        ("Dyt. İpek", ["İpek Demir"]),
        ("dyt.ipek", ["İpek Demir"]),
        ("Uzm. Dyt. İpek Demir", ["İpek Demir"]),
        ("DİYETİSYEN İPEK", ["İpek Demir"]),
        ("ipek ışık", []),
        ("%", []),
        ("_", []),
        ("\\", []),
    ],
)
async def test_name_query_matches_as_people_type_it(factory, search_names, name_query, expected_names):
    await factory.make_dietitian("İpek Demir")
    await factory.make_dietitian("Gökçe Işık")

    assert await search_names(nameQuery=name_query) == expected_names


async def test_name_query_matches_the_new_name_after_a_rename(dietitian_api, search_names):
    await dietitian_api.patch("/users/me", json={"fullName": "Elif Işık"})

    assert await search_names(nameQuery="isik") == ["Elif Işık"]


async def test_default_order_is_by_rating_then_review_count_with_new_profiles_last(factory, search_names):
    await factory.make_dietitian("New", rating_count=2)
    await factory.make_dietitian("Few reviews", rating_avg=Decimal("4.9"), rating_count=3)
    await factory.make_dietitian("Lower rating", rating_avg=Decimal("4.2"), rating_count=90)
    await factory.make_dietitian("Many reviews", rating_avg=Decimal("4.9"), rating_count=40)

    assert await search_names() == ["Many reviews", "Few reviews", "Lower rating", "New"]


async def test_price_order_uses_the_lowest_price_of_the_offered_modes(factory, search_names):
    await factory.make_dietitian("In person", modes=[Mode.IN_PERSON], price_online=100, price_in_person=70_000)
    await factory.make_dietitian("Both", price_online=60_000, price_in_person=90_000)

    assert await search_names(sort="price") == ["Both", "In person"]


async def test_price_order_uses_the_price_of_the_filtered_mode(factory, search_names):
    await factory.make_dietitian("Higher", price_online=10_000, price_in_person=90_000)
    await factory.make_dietitian("Lower", price_online=60_000, price_in_person=70_000)

    assert await search_names(sort="price", mode="in_person") == ["Lower", "Higher"]


@pytest.mark.parametrize("sort", ["rating", "price"])
async def test_pages_cover_each_dietitian_once_despite_ties(factory, client_api, search_names, sort):
    for index, rating in enumerate([None, Decimal("4.5"), None, Decimal("4.5"), Decimal("4.5")]):
        await factory.make_dietitian(f"Dietitian {index}", rating_avg=rating, price_online=index % 2 * 100)
    names, cursor_parameter = [], {}

    for _ in range(3):
        page = (await client_api.get("/dietitians", params={"sort": sort, "limit": 2, **cursor_parameter})).json()
        names += [item["fullName"] for item in page["items"]]
        cursor_parameter = {"cursor": page["nextCursor"]}

    assert (names, page["nextCursor"], page["totalCount"]) == (await search_names(sort=sort), None, 5)


async def test_total_count_follows_the_filters(factory, client_api):
    for city in ["İzmir", "İzmir", "Ankara"]:
        await factory.make_dietitian(city=city)

    page = (await client_api.get("/dietitians", params={"city": "İzmir", "limit": 1})).json()

    assert page["totalCount"] == 2


async def test_each_card_has_its_own_next_three_free_slots(factory, client, client_api):
    booked = await factory.make_dietitian("Booked", hours=[(1, "09:00", "12:00")])
    await factory.make_appointment(client, booked, "2027-03-01 10:00")
    await factory.make_dietitian("Without hours", hours=[])

    items = (await client_api.get("/dietitians")).json()["items"]

    assert {item["fullName"]: item["nextSlots"] for item in items} == {
        "Booked": ["2027-03-01T09:00:00+03:00", "2027-03-01T11:00:00+03:00", "2027-03-08T09:00:00+03:00"],
        "Without hours": [],
    }


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("cursor", "broken"),
        ("cursor", urlsafe_b64encode(f'["1e999999", 1, "{UUID(int=1)}"]'.encode()).decode()),
        ("cursor", urlsafe_b64encode(f'["4.5", {2**70}, "{UUID(int=1)}"]'.encode()).decode()),
        ("nameQuery", "a\x00b"),
        ("nameQuery", "a" * 101),
        ("minRating", "nan"),
        ("specialty", "astrology"),
    ],
)
async def test_invalid_parameter_is_named(client_api, name, value):
    response = await client_api.get("/dietitians", params={name: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [name])


async def test_catalog_lists_every_province_and_district(api):
    cities = (await api.get("/catalog")).json()["cities"]

    assert (len(cities), sum(len(city["districts"]) for city in cities)) == (81, 973)
