from datetime import datetime
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession
from sqlmodel.sql.expression import SelectOfScalar

from kivam.core.errors import NotFoundError
from kivam.core.locks import lock_active_user
from kivam.core.pagination import Keyset, Page, PageQuery
from kivam.core.schemas import Timestamp
from kivam.models import Appointment, SupportTicket, TicketStatus, User
from kivam.support.schemas import TicketCreate, TicketRead

NEWEST_FIRST = Keyset(
    col(SupportTicket.created_at), col(SupportTicket.id), key_type=tuple[Timestamp, UUID], is_descending=True
)


def select_own_tickets(user: User) -> SelectOfScalar[SupportTicket]:
    return select(SupportTicket).where(SupportTicket.user_id == user.id)


async def list_tickets(session: AsyncSession, *, user: User, query: PageQuery) -> Page[TicketRead]:
    rows = (await session.exec(NEWEST_FIRST.select_page(select_own_tickets(user), query))).all()
    tickets, next_cursor = NEWEST_FIRST.split_page(rows, query, lambda ticket: (ticket.created_at, ticket.id))
    return Page(items=[TicketRead.model_validate(ticket) for ticket in tickets], next_cursor=next_cursor)


async def get_ticket(session: AsyncSession, *, user: User, ticket_id: UUID) -> SupportTicket:
    ticket = (await session.exec(select_own_tickets(user).where(SupportTicket.id == ticket_id))).first()
    if ticket is None:
        raise NotFoundError("ticket", ticket_id)
    return ticket


async def create_ticket(session: AsyncSession, *, user: User, data: TicketCreate, now: datetime) -> SupportTicket:
    """Return the user's open ticket with the same content, if any, so that a retry adds no second one."""
    await lock_active_user(session, user)
    values = data.model_dump(by_alias=False)
    open_tickets = await session.exec(select_own_tickets(user).filter_by(status=TicketStatus.OPEN, **values))
    if ticket := open_tickets.first():
        return ticket
    if data.appointment_id is not None:
        own_appointment = select(Appointment.id).where(
            Appointment.id == data.appointment_id,
            or_(Appointment.client_id == user.id, Appointment.dietitian_id == user.id),
        )
        if (await session.exec(own_appointment)).first() is None:
            raise NotFoundError("appointment", data.appointment_id)
    ticket = SupportTicket(user_id=user.id, created_at=now, **values)
    session.add(ticket)
    return ticket
