from uuid import UUID

from fastapi import APIRouter

from kivam.auth.dependencies import CurrentUser
from kivam.core.context import DatabaseSession, Now
from kivam.core.schemas import ApiModel
from kivam.rooms.service import get_join_url

router = APIRouter(tags=["rooms"])


class JoinRead(ApiModel):
    url: str


@router.post("/appointments/{appointment_id}/join")
async def join_call(appointment_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> JoinRead:
    return JoinRead(url=await get_join_url(session, appointment_id=appointment_id, user_id=user.id, now=now))
