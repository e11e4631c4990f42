from datetime import datetime
from uuid import UUID

from sqlalchemy import bindparam, case
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.pagination import Keyset, Page
from kivam.core.schemas import Timestamp
from kivam.models import Appointment, Locale, Notification, Program, User
from kivam.notifications.messages import render_notification
from kivam.notifications.schemas import (
    MAX_UNDELIVERED_COUNT,
    NotificationQuery,
    NotificationRead,
    NotificationStatusRead,
)
from kivam.notifications.service import SMS_FALLBACK_DELAY

OTHER_PARTY_ID = case(
    (col(Appointment.dietitian_id) == Notification.user_id, Appointment.client_id),
    else_=Appointment.dietitian_id,
)
NOTIFICATION_STATEMENT = (
    select(Notification, User.full_name)
    .outerjoin(Appointment, col(Appointment.id) == Notification.appointment_id)
    .outerjoin(Program, col(Program.id) == Notification.program_id)
    .outerjoin(User, col(User.id) == func.coalesce(OTHER_PARTY_ID, Program.dietitian_id))
)
"""Each notification with the name of the other party."""

IS_OWN = col(Notification.user_id) == bindparam("user_id")
IS_UNREAD = col(Notification.read_at).is_(None)
INBOX_STATEMENT = NOTIFICATION_STATEMENT.where(IS_OWN)
INBOX_ORDER = Keyset(
    col(Notification.created_at), col(Notification.id), key_type=tuple[Timestamp, UUID], is_descending=True
)
UNREAD_COUNT_STATEMENT = select(func.count()).where(IS_OWN, IS_UNREAD)
UNDELIVERED_STATEMENT = (
    INBOX_STATEMENT.where(IS_UNREAD, col(Notification.acknowledged_at).is_(None))
    .where(col(Notification.pushed_at) > bindparam("pushed_after"))
    .order_by(col(Notification.pushed_at), col(Notification.created_at))
    .limit(MAX_UNDELIVERED_COUNT)
)


def build_notification_read(
    notification: Notification, other_party_name: str | None, locale: Locale
) -> NotificationRead:
    text = render_notification(
        notification.kind, locale, other_party_name=other_party_name, start=notification.appointment_start
    )
    return NotificationRead(
        id=notification.id,
        kind=notification.kind,
        title=text.title,
        body=text.body,
        appointment_id=notification.appointment_id,
        program_id=notification.program_id,
        ticket_id=notification.ticket_id,
        created_at=notification.created_at,
        is_read=notification.read_at is not None,
    )


async def find_inbox_page(session: AsyncSession, *, user: User, query: NotificationQuery) -> Page[NotificationRead]:
    rows = await session.exec(INBOX_ORDER.select_page(INBOX_STATEMENT, query), params={"user_id": user.id})
    page_rows, next_cursor = INBOX_ORDER.split_page(rows.all(), query, lambda row: (row[0].created_at, row[0].id))
    items = [build_notification_read(*row, query.locale or user.locale) for row in page_rows]
    return Page(items=items, next_cursor=next_cursor)


async def find_inbox_status(
    session: AsyncSession, *, user_id: UUID, locale: Locale, now: datetime
) -> NotificationStatusRead:
    unread_count = (await session.exec(UNREAD_COUNT_STATEMENT, params={"user_id": user_id})).one()
    rows = await session.exec(
        UNDELIVERED_STATEMENT, params={"user_id": user_id, "pushed_after": now - SMS_FALLBACK_DELAY}
    )
    undelivered = [build_notification_read(*row, locale) for row in rows]
    return NotificationStatusRead(unread_count=unread_count, undelivered=undelivered)
