from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Query

from kivam.auth.dependencies import CurrentUser
from kivam.core.context import DatabaseSession, Now
from kivam.core.pagination import Page
from kivam.files.cleanup import FileCleanup
from kivam.programs import queries, service
from kivam.programs.schemas import ProgramListQuery, ProgramRead, ProgramSummary, ProgramUpdate

router = APIRouter(prefix="/programs", tags=["programs"])


@router.get("")
async def list_programs(
    query: Annotated[ProgramListQuery, Query()], user: CurrentUser, session: DatabaseSession
) -> Page[ProgramSummary]:
    """A dietitian's own programs, or those assigned to a client, by descending start date."""
    return await queries.find_programs(session, viewer=user, query=query)


@router.get("/{program_id}")
async def get_program(program_id: UUID, user: CurrentUser, session: DatabaseSession) -> ProgramRead:
    return await queries.read_program(session, viewer=user, program_id=program_id)


@router.put("/{program_id}")
async def save_program(
    program_id: UUID, data: ProgramUpdate, user: CurrentUser, session: DatabaseSession, now: Now
) -> ProgramRead:
    """Create or replace a program, atomically and idempotently. Only a draft can be saved as a draft."""
    return await service.save_program(session, dietitian=user, program_id=program_id, data=data, now=now)


@router.post("/{program_id}/archive")
async def archive_program(program_id: UUID, user: CurrentUser, session: DatabaseSession, now: Now) -> ProgramRead:
    """Hide an assigned program from the client. Saving it as assigned restores it."""
    await service.archive_program(session, dietitian_id=user.id, program_id=program_id, now=now)
    return await queries.read_program(session, viewer=user, program_id=program_id)


@router.delete("/{program_id}", status_code=204)
async def delete_program(program_id: UUID, user: CurrentUser, cleaner: FileCleanup, session: DatabaseSession) -> None:
    """Delete a draft and its stored PDF."""
    await service.delete_draft(session, cleaner, dietitian_id=user.id, program_id=program_id)
