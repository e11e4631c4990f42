import pytest

from kivam.models import DietitianProfile

CHECKED_VALUES = {"full_name": "Elif Aydın", "license_no": "35-12345"}


async def is_license_verified(factory):
    [profile] = await factory.find_rows(DietitianProfile)
    return profile.license_verified


async def test_list_shows_only_unverified_license_numbers(run_documented_sql, factory, dietitian):
    await factory.make_dietitian("Selin Kaya", license_verified=True)
    await factory.make_dietitian("Mert Arslan", license_no=None, published=False)

    assert run_documented_sql("List unverified licenses").fetchall() == [
        CHECKED_VALUES | {"user_id": dietitian.id, "phone": dietitian.phone, "published": True}
    ]


async def test_operator_verifies_a_license(run_documented_sql, factory, dietitian):
    run_documented_sql("Verify a license", user_id=dietitian.id, **CHECKED_VALUES)

    assert await is_license_verified(factory)


@pytest.mark.parametrize("field", CHECKED_VALUES)
async def test_outdated_check_verifies_nothing(run_documented_sql, factory, dietitian, field):
    run_documented_sql("Verify a license", user_id=dietitian.id, **CHECKED_VALUES | {field: "previous value"})

    assert not await is_license_verified(factory)


async def test_operator_revokes_a_verification(run_documented_sql, factory):
    dietitian = await factory.make_dietitian(license_verified=True)

    run_documented_sql("Revoke a verification", user_id=dietitian.id)

    assert not await is_license_verified(factory)
