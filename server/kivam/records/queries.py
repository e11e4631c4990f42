from datetime import datetime
from uuid import UUID

from sqlalchemy import ScalarSelect, bindparam
from sqlmodel import col, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.errors import NotFoundError
from kivam.core.pagination import Keyset, Page
from kivam.core.people import PersonRead, build_name_filter
from kivam.core.schemas import PlainText
from kivam.models import ACTIVE_STATUSES, Appointment, AppointmentStatus, ClientRecord, User
from kivam.models.users import build_photo_url
from kivam.records.schemas import RecordListQuery, RecordSummary

IS_OWN_RECORD = col(ClientRecord.dietitian_id) == bindparam("dietitian_id")
IS_RECORD_CLIENT = col(User.id) == ClientRecord.client_id
IS_RECORD_APPOINTMENT = (col(Appointment.client_id) == ClientRecord.client_id) & (
    col(Appointment.dietitian_id) == ClientRecord.dietitian_id
)

RECORD_STATEMENT = select(ClientRecord).where(IS_OWN_RECORD, ClientRecord.id == bindparam("record_id"))
LOCKED_RECORD_STATEMENT = RECORD_STATEMENT.with_for_update(key_share=True)

LAST_START: ScalarSelect[datetime] = (
    select(func.max(Appointment.start))
    .where(
        IS_RECORD_APPOINTMENT,
        Appointment.start <= bindparam("now"),
        col(Appointment.status).in_((AppointmentStatus.CONFIRMED, AppointmentStatus.COMPLETED)),
    )
    .scalar_subquery()
)
NEXT_START: ScalarSelect[datetime] = (
    select(func.min(Appointment.start))
    .where(IS_RECORD_APPOINTMENT, Appointment.start > bindparam("now"), col(Appointment.status).in_(ACTIVE_STATUSES))
    .scalar_subquery()
)

# PostgreSQL evaluates the subqueries after the sort and the limit, so only for the rows of the page.
SUMMARY_STATEMENT = (
    select(col(ClientRecord.id), col(ClientRecord.client_id), col(ClientRecord.client_name))
    .add_columns(
        select(User.photo_name).where(IS_RECORD_CLIENT).scalar_subquery().label("photo_name"),
        LAST_START.label("last_start"),
        NEXT_START.label("next_start"),
    )
    .where(IS_OWN_RECORD)
)
NAME_ORDER = Keyset(col(ClientRecord.client_name), col(ClientRecord.id), key_type=tuple[PlainText, UUID])


def select_record_client_id(record_id: UUID) -> ScalarSelect[UUID]:
    """Narrows a practice's list to the rows of one client, which are indexed."""
    return select(ClientRecord.client_id).where(ClientRecord.id == record_id).correlate(None).scalar_subquery()


async def get_own_record(
    session: AsyncSession, *, dietitian_id: UUID, record_id: UUID, for_update: bool = False
) -> ClientRecord:
    """`for_update` serializes the writes to the record's measurements and notes."""
    statement = LOCKED_RECORD_STATEMENT if for_update else RECORD_STATEMENT
    record = (await session.exec(statement, params={"dietitian_id": dietitian_id, "record_id": record_id})).first()
    if record is None:
        raise NotFoundError("record", record_id)
    return record


async def find_record_summaries(
    session: AsyncSession, *, dietitian_id: UUID, query: RecordListQuery, now: datetime
) -> Page[RecordSummary]:
    name_filter = build_name_filter(col(ClientRecord.client_search_name), query.name_query)
    statement = NAME_ORDER.select_page(SUMMARY_STATEMENT.where(name_filter), query)
    connection = await session.connection()
    rows = (await connection.execute(statement, {"dietitian_id": dietitian_id, "now": now})).all()
    page_rows, next_cursor = NAME_ORDER.split_page(rows, query, lambda row: (row.client_name, row.id))
    summaries = [
        RecordSummary(
            id=row.id,
            client=PersonRead(
                id=row.client_id, full_name=row.client_name, photo_url=build_photo_url(row.photo_name), is_deleted=False
            ),
            last_appointment_start=row.last_start,
            next_appointment_start=row.next_start,
        )
        for row in page_rows
    ]
    return Page(items=summaries, next_cursor=next_cursor)
