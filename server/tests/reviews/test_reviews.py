import asyncio
from decimal import Decimal

import pytest

from kivam.models import AppointmentStatus, DietitianProfile, Review


@pytest.fixture
def make_review_sender(factory, sign_in, dietitian):
    """Return a function that reviews a new client's appointment with `dietitian`."""

    async def create_sender(status=AppointmentStatus.COMPLETED):
        client = await factory.make_client()
        appointment = await factory.make_appointment(client, dietitian, "2027-02-20 10:00", status=status)
        api = await sign_in(client)
        return lambda **body: api.put(f"/appointments/{appointment.id}/review", json=body)

    return create_sender


async def get_rating(factory):
    [profile] = await factory.find_rows(DietitianProfile)
    return profile.rating_avg, profile.rating_count


async def test_review_is_returned_with_its_appointment(make_review_sender):
    send_review = await make_review_sender()

    review = (await send_review(stars=4, comment=" Çok ilgili. ")).json()["review"]

    assert (review["stars"], review["comment"]) == (4, "Çok ilgili.")


@pytest.mark.parametrize(
    ("all_stars", "expected_mean"),
    [([5, 5], None), ([5, 5, 4], Decimal("4.7")), ([5, 4, 4, 4], Decimal("4.3")), ([1, 1, 1, 2], Decimal("1.3"))],
)
async def test_mean_rounds_half_up_from_the_third_review(make_review_sender, factory, all_stars, expected_mean):
    for stars in all_stars:
        await (await make_review_sender())(stars=stars)

    assert await get_rating(factory) == (expected_mean, len(all_stars))


async def test_edit_replaces_the_stars_in_the_mean(make_review_sender, factory):
    senders = [await make_review_sender() for _ in range(3)]
    for send_review in senders:
        await send_review(stars=5)

    await senders[0](stars=2)

    assert await get_rating(factory) == (Decimal("4.0"), 3)


async def test_concurrent_reviews_are_all_counted(make_review_sender, factory):
    senders = [await make_review_sender() for _ in range(10)]

    await asyncio.gather(*(send_review(stars=index % 5 + 1) for index, send_review in enumerate(senders)))

    assert await get_rating(factory) == (Decimal("3.0"), 10)


async def test_double_submit_stores_one_review(make_review_sender, factory):
    send_review = await make_review_sender()

    responses = await asyncio.gather(send_review(stars=5), send_review(stars=5))

    assert [response.status_code for response in responses] == [200, 200]
    assert [review.stars for review in await factory.find_rows(Review)] == [5]


@pytest.mark.parametrize(("extra_seconds", "expected_result"), [(0, (200, None)), (1, (409, "review_locked"))])
async def test_review_is_editable_for_7_days_from_creation(make_review_sender, clock, extra_seconds, expected_result):
    send_review = await make_review_sender()
    await send_review(stars=5)
    clock.advance_time(days=6)
    await send_review(stars=4)
    clock.advance_time(days=1, seconds=extra_seconds)

    response = await send_review(stars=3)

    assert (response.status_code, response.json().get("code")) == expected_result


@pytest.mark.parametrize("status", [status for status in AppointmentStatus if status != "completed"])
async def test_only_a_completed_appointment_takes_a_review(make_review_sender, status):
    response = await (await make_review_sender(status))(stars=5)

    assert (response.status_code, response.json()["code"]) == (409, "review_not_allowed")


@pytest.mark.parametrize(("field", "value"), [("stars", 0), ("stars", 6), ("stars", 4.5), ("comment", "a" * 501)])
async def test_review_names_the_invalid_field(make_review_sender, field, value):
    response = await (await make_review_sender())(**{"stars": 5, field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


async def test_only_the_client_of_the_appointment_may_review(client_api, dietitian_api, factory, dietitian):
    other_client = await factory.make_client()
    appointment = await factory.make_appointment(other_client, dietitian, status=AppointmentStatus.COMPLETED)

    path = f"/appointments/{appointment.id}/review"
    statuses = [(await api.put(path, json={"stars": 5})).status_code for api in (client_api, dietitian_api)]

    assert statuses == [404, 403]


async def test_appointment_does_not_show_its_review_to_the_dietitian(make_review_sender, dietitian_api):
    send_review = await make_review_sender()

    appointment = (await send_review(stars=2)).json()

    assert (await dietitian_api.get(f"/appointments/{appointment['id']}")).json()["review"] is None
