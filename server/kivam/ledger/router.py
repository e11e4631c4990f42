from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kivam.auth.dependencies import CurrentDietitian
from kivam.core.context import DatabaseSession
from kivam.ledger import service
from kivam.ledger.schemas import LedgerEntryWrite, LedgerPage, LedgerQuery

router = APIRouter(prefix="/ledger-entries", tags=["ledger"])


@router.get("")
async def list_ledger_entries(
    query: Annotated[LedgerQuery, Query()], dietitian: CurrentDietitian, session: DatabaseSession
) -> LedgerPage:
    return await service.list_entries(session, dietitian_id=dietitian.id, query=query)


@router.put("/{entry_id}", status_code=204)
async def save_ledger_entry(
    entry_id: UUID, data: LedgerEntryWrite, dietitian: CurrentDietitian, session: DatabaseSession
) -> None:
    """The app generates `entry_id`, so that a retry after a timeout adds no second entry."""
    await service.save_entry(session, dietitian=dietitian, entry_id=entry_id, data=data)


@router.delete("/{entry_id}", status_code=204)
async def delete_ledger_entry(entry_id: UUID, dietitian: CurrentDietitian, session: DatabaseSession) -> None:
    await service.delete_entry(session, dietitian_id=dietitian.id, entry_id=entry_id)
