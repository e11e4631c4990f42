from datetime import datetime
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError, NotFoundError
from kivam.files.cleanup import FileCleaner
from kivam.files.pdfs import delete_stored_pdfs
from kivam.models import ClientRecord, NotificationKind, Program, ProgramStatus, StoredPdf, User
from kivam.notifications.service import create_notification
from kivam.programs.days import MealsByDayIndex, find_meals, replace_meals
from kivam.programs.queries import read_program
from kivam.programs.schemas import ProgramRead, ProgramUpdate
from kivam.programs.validation import validate_program
from kivam.realtime.service import publish_event
from kivam.records.queries import IS_OWN_RECORD, IS_RECORD_CLIENT
from kivam.records.versions import get_next_version

EDITABLE_FIELDS = ("title", "start_date", "end_date", "status")


async def lock_record_client(session: AsyncSession, *, dietitian_id: UUID, record_id: UUID) -> UUID:
    """Serializes two first saves of one program, and a save with the deletion of the client's account."""
    statement = (
        select(User.id)
        .join(ClientRecord, IS_RECORD_CLIENT)
        .where(IS_OWN_RECORD, ClientRecord.id == record_id, col(User.deleted_at).is_(None))
        .with_for_update(key_share=True, of=User)
    )
    client_id = (await session.exec(statement, params={"dietitian_id": dietitian_id})).first()
    if client_id is None:
        raise NotFoundError("record", record_id)
    return client_id


async def lock_program(session: AsyncSession, *, dietitian_id: UUID, program_id: UUID) -> Program | None:
    """Return None for an unused `program_id`. Another dietitian's program is 404."""
    program = await session.get(Program, program_id, with_for_update={"key_share": True})
    if program is not None and program.dietitian_id != dietitian_id:
        raise NotFoundError("program", program_id)
    return program


def build_transition_error(program: Program, action: str) -> ApiError:
    return ApiError(ErrorCode.INVALID_TRANSITION, f"program {program.id} is {program.status}, so it cannot {action}")


def check_edit(program: Program, data: ProgramUpdate) -> None:
    if data.base_updated_at not in (None, program.updated_at):
        message = f"program {program.id} changed after baseUpdatedAt {data.base_updated_at}"
        raise ApiError(ErrorCode.PROGRAM_CONFLICT, message)
    if data.status is ProgramStatus.DRAFT and program.status is not ProgramStatus.DRAFT:
        raise build_transition_error(program, "become a draft")


async def publish_change(session: AsyncSession, program: Program) -> None:
    user_ids = [program.dietitian_id] + ([] if program.status is ProgramStatus.DRAFT else [program.client_id])
    await publish_event(session, user_ids=user_ids, resource="program", resource_id=program.id)


async def save_program(
    session: AsyncSession, *, dietitian: User, program_id: UUID, data: ProgramUpdate, now: datetime
) -> ProgramRead:
    meals = validate_program(data)
    client_id = await lock_record_client(session, dietitian_id=dietitian.id, record_id=data.record_id)
    program = await lock_program(session, dietitian_id=dietitian.id, program_id=program_id)
    values = {name: getattr(data, name) for name in EDITABLE_FIELDS}
    stored_meals: MealsByDayIndex = {}
    kind = NotificationKind.PROGRAM_ASSIGNED
    if program is None:
        program = Program(id=program_id, dietitian_id=dietitian.id, client_id=client_id, updated_at=now, **values)
        session.add(program)
    else:
        if program.client_id != client_id:
            raise ApiError(ErrorCode.ID_CONFLICT, f"program {program_id} does not belong to record {data.record_id}")
        stored_meals = await find_meals(session, program_id=program_id)
        # Equal content is a retry of a save whose response was lost, and notifies nobody again.
        if stored_meals == meals and all(getattr(program, name) == value for name, value in values.items()):
            return await read_program(session, viewer=dietitian, program_id=program_id, meals=meals)
        check_edit(program, data)
        if program.status is ProgramStatus.ASSIGNED:
            kind = NotificationKind.PROGRAM_UPDATED
        program.sqlmodel_update(values | {"updated_at": get_next_version(program.updated_at, now)})
    await session.flush()
    await replace_meals(session, program_id=program_id, stored_meals=stored_meals, new_meals=meals)
    if program.status is ProgramStatus.ASSIGNED:
        await create_notification(session, user_id=client_id, kind=kind, now=now, program_id=program_id)
    await publish_change(session, program)
    return await read_program(session, viewer=dietitian, program_id=program_id, meals=meals)


async def archive_program(session: AsyncSession, *, dietitian_id: UUID, program_id: UUID, now: datetime) -> None:
    program = await lock_program(session, dietitian_id=dietitian_id, program_id=program_id)
    if program is None:
        raise NotFoundError("program", program_id)
    if program.status is ProgramStatus.DRAFT:
        raise build_transition_error(program, "be archived")
    if program.status is ProgramStatus.ASSIGNED:
        program.status = ProgramStatus.ARCHIVED
        program.updated_at = get_next_version(program.updated_at, now)
        await publish_change(session, program)


async def delete_draft(session: AsyncSession, cleaner: FileCleaner, *, dietitian_id: UUID, program_id: UUID) -> None:
    program = await lock_program(session, dietitian_id=dietitian_id, program_id=program_id)
    if program is None:
        raise NotFoundError("program", program_id)
    if program.status is not ProgramStatus.DRAFT:
        raise build_transition_error(program, "be deleted")
    await delete_stored_pdfs(session, cleaner, col(StoredPdf.program_id) == program_id)
    await session.delete(program)
    await publish_change(session, program)
