import pytest

from dev.seed import seed_if_empty
from dev.seed.state import DEMO_DIETITIAN_PHONE
from kivam.models import User
from tests.support.clock import parse_istanbul


@pytest.mark.parametrize("now", ["2027-03-07 12:00", "2027-12-31 23:59", "2028-02-29 00:00"])
async def test_demo_dietitian_has_requests_and_a_next_appointment_on_any_date(context, clock, factory, sign_in, now):
    clock.now = parse_istanbul(now)

    await seed_if_empty(context)

    [dietitian] = await factory.find_rows(User, User.phone == DEMO_DIETITIAN_PHONE)
    dashboard = (await (await sign_in(dietitian)).get("/dashboard")).json()
    assert dashboard["pendingCount"] > 0
    assert dashboard["nextAppointment"] is not None


async def test_seed_leaves_a_used_database_unchanged(context, factory, client):
    await seed_if_empty(context)

    assert [user.id for user in await factory.find_rows(User)] == [client.id]
