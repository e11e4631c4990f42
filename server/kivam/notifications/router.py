from typing import Annotated

from fastapi import APIRouter, Query

from kivam.auth.dependencies import CurrentUser
from kivam.core.context import DatabaseSession, Now
from kivam.core.pagination import Page
from kivam.models import Locale
from kivam.notifications import inbox, service
from kivam.notifications.schemas import (
    NotificationAcknowledgement,
    NotificationQuery,
    NotificationRead,
    NotificationReadUpdate,
    NotificationStatusRead,
)

router = APIRouter(prefix="/notifications", tags=["notifications"])


@router.get("")
async def list_notifications(
    query: Annotated[NotificationQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[NotificationRead]:
    return await inbox.find_inbox_page(session, user=user, query=query)


@router.get("/status")
async def get_notification_status(
    user: CurrentUser, session: DatabaseSession, now: Now, locale: Locale | None = None
) -> NotificationStatusRead:
    return await inbox.find_inbox_status(session, user_id=user.id, locale=locale or user.locale, now=now)


@router.post("/acknowledge", status_code=204)
async def acknowledge_notifications(
    data: NotificationAcknowledgement, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    await service.acknowledge_notifications(session, user_id=user.id, notification_ids=data.ids, now=now)


@router.post("/read", status_code=204)
async def mark_notifications_read(
    data: NotificationReadUpdate, user: CurrentUser, session: DatabaseSession, now: Now
) -> None:
    await service.mark_notifications_read(session, user_id=user.id, notification_id=data.id, now=now)
