from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kivam.auth.dependencies import CurrentUser
from kivam.core.context import DatabaseSession, Now
from kivam.core.pagination import Page, PageQuery
from kivam.support import service
from kivam.support.schemas import TicketCreate, TicketRead

router = APIRouter(tags=["support"])


@router.get("/tickets")
async def list_tickets(
    query: Annotated[PageQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[TicketRead]:
    return await service.list_tickets(session, user=user, query=query)


@router.post("/tickets", status_code=201)
async def create_ticket(data: TicketCreate, user: CurrentUser, session: DatabaseSession, now: Now) -> TicketRead:
    return TicketRead.model_validate(await service.create_ticket(session, user=user, data=data, now=now))


@router.get("/tickets/{ticket_id}")
async def get_ticket(ticket_id: UUID, user: CurrentUser, session: DatabaseSession) -> TicketRead:
    return TicketRead.model_validate(await service.get_ticket(session, user=user, ticket_id=ticket_id))
