from fastapi import APIRouter

from kivam.auth.dependencies import CurrentUser
from kivam.auth.schemas import UserRead

router = APIRouter(tags=["users"])


@router.get("/users/me")
async def read_current_user(user: CurrentUser) -> UserRead:
    return UserRead.model_validate(user)
