from datetime import datetime

from pydantic.alias_generators import to_snake
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.auth.sessions import Principal
from kivam.auth.verifications import require_verification
from kivam.availability.service import lock_profile
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.models import DietitianProfile, Mode, VerificationAction
from kivam.profiles.schemas import PublishRequirement, RequiredField

PUBLISH_REQUIREMENTS = [
    PublishRequirement(field="bio", mode=None),
    PublishRequirement(field="specialties", mode=None),
    PublishRequirement(field="licenseNo", mode=None),
    PublishRequirement(field="city", mode=None),
    PublishRequirement(field="district", mode=None),
    PublishRequirement(field="modes", mode=None),
    PublishRequirement(field="priceOnline", mode=Mode.ONLINE),
    PublishRequirement(field="priceInPerson", mode=Mode.IN_PERSON),
    PublishRequirement(field="clinicAddress", mode=Mode.IN_PERSON),
]


def find_missing_fields(profile: DietitianProfile) -> list[RequiredField]:
    return [
        requirement.field
        for requirement in PUBLISH_REQUIREMENTS
        if requirement.mode in (None, *profile.modes)
        and getattr(profile, to_snake(requirement.field)) in (None, "", [])
    ]


def check_profile_complete(profile: DietitianProfile) -> None:
    if missing_fields := find_missing_fields(profile):
        raise ApiError(
            ErrorCode.PROFILE_INCOMPLETE,
            f"a published profile requires {', '.join(missing_fields)}",
            fields=dict.fromkeys(missing_fields, "missing"),
        )


async def set_published(session: AsyncSession, *, principal: Principal, published: bool, now: datetime) -> None:
    profile = await lock_profile(session, principal.user.id)
    if published and not profile.published:
        # Completeness comes first, so that no code is sent for a profile that would be refused.
        check_profile_complete(profile)
        await require_verification(session, principal=principal, action=VerificationAction.PUBLISH_PROFILE, now=now)
    profile.published = published
