from sqlmodel import col, exists, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.availability.service import lock_profile
from kivam.core.errors import InvalidFieldError
from kivam.core.locks import lock_active_user
from kivam.models import ClientRecord, DietitianProfile, Role, User, WorkingHours
from kivam.profiles.catalog import DISTRICTS_BY_CITY
from kivam.profiles.publishing import PUBLISH_REQUIREMENTS, check_profile_complete, find_missing_fields
from kivam.profiles.schemas import ProfileRead, ProfileUpdate

PROFILE_STATEMENT = select(DietitianProfile, exists().where(col(WorkingHours.dietitian_id) == DietitianProfile.user_id))


async def load_profile(session: AsyncSession, *, user: User) -> ProfileRead:
    profile, has_working_hours = (
        await session.exec(PROFILE_STATEMENT.where(DietitianProfile.user_id == user.id))
    ).one()
    return ProfileRead(
        **profile.model_dump(include=set(ProfileRead.model_fields)),
        full_name=user.full_name,
        has_working_hours=has_working_hours,
        missing_fields=find_missing_fields(profile),
        publish_requirements=PUBLISH_REQUIREMENTS,
    )


async def replace_profile(session: AsyncSession, *, user: User, data: ProfileUpdate) -> None:
    check_location(data.city, data.district)
    await rename_user(session, user=user, full_name=data.full_name or user.full_name)
    profile = await lock_profile(session, user.id)
    if data.license_no != profile.license_no:
        profile.license_verified = False
    profile.sqlmodel_update(data.model_dump(by_alias=False, exclude={"full_name"}))
    if profile.published:
        check_profile_complete(profile)


async def rename_user(session: AsyncSession, *, user: User, full_name: str) -> None:
    """Update the name's copies too. A license is verified for a name, so a new name clears `license_verified`."""
    if full_name == user.full_name:
        return
    await lock_active_user(session, user)
    user.full_name = full_name
    if user.role is Role.CLIENT:
        await session.exec(
            update(ClientRecord).where(col(ClientRecord.client_id) == user.id).values(client_name=full_name)
        )
    else:
        await session.exec(
            update(DietitianProfile)
            .where(col(DietitianProfile.user_id) == user.id)
            .values(dietitian_name=full_name, license_verified=False)
        )


def check_location(city: str | None, district: str | None) -> None:
    if city is not None and city not in DISTRICTS_BY_CITY:
        raise InvalidFieldError("city", "unknown_city", "city is not a province of GET /catalog")
    if district is not None and (city is None or district not in DISTRICTS_BY_CITY[city]):
        raise InvalidFieldError("district", "unknown_district", "district is not a district of city in GET /catalog")
