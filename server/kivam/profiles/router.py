from fastapi import APIRouter

from kivam.auth.dependencies import CurrentDietitian, CurrentPrincipal
from kivam.core.context import DatabaseSession, Now
from kivam.profiles.publishing import set_published
from kivam.profiles.schemas import ProfileRead, ProfileUpdate, PublishedUpdate
from kivam.profiles.service import load_profile, replace_profile

router = APIRouter(tags=["profiles"])


@router.get("/profile")
async def get_profile(user: CurrentDietitian, session: DatabaseSession) -> ProfileRead:
    return await load_profile(session, user=user)


@router.put("/profile")
async def update_profile(data: ProfileUpdate, user: CurrentDietitian, session: DatabaseSession) -> ProfileRead:
    await replace_profile(session, user=user, data=data)
    return await load_profile(session, user=user)


@router.put("/profile/published")
async def update_published(
    data: PublishedUpdate, user: CurrentDietitian, principal: CurrentPrincipal, session: DatabaseSession, now: Now
) -> ProfileRead:
    await set_published(session, principal=principal, published=data.published, now=now)
    return await load_profile(session, user=user)
