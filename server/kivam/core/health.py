from typing import Literal

from fastapi import APIRouter
from sqlmodel import select

from kivam.core.context import DatabaseSession
from kivam.core.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: DatabaseSession) -> HealthRead:
    await session.exec(select(1))
    return HealthRead(status="ok")
