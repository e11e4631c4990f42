from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query

from kivam.auth.dependencies import CurrentDietitian, CurrentUser
from kivam.core.context import DatabaseSession, Now
from kivam.core.pagination import Page, PageQuery
from kivam.models import ClientRecord
from kivam.records import details, measurements, notes, queries
from kivam.records.schemas import (
    MeasurementCreate,
    MeasurementRead,
    MeasurementUpdate,
    NoteRead,
    NoteUpdate,
    RecordListQuery,
    RecordRead,
    RecordSummary,
    RecordUpdate,
)

router = APIRouter(prefix="/records", tags=["records"])


async def load_record(record_id: UUID, user: CurrentUser, session: DatabaseSession) -> ClientRecord:
    return await queries.get_own_record(session, dietitian_id=user.id, record_id=record_id)


async def lock_record(record_id: UUID, user: CurrentUser, session: DatabaseSession) -> ClientRecord:
    return await queries.get_own_record(session, dietitian_id=user.id, record_id=record_id, for_update=True)


# A client owns no record, so these answer 404 for a client as they do for another dietitian.
OwnRecord = Annotated[ClientRecord, Depends(load_record)]
LockedRecord = Annotated[ClientRecord, Depends(lock_record)]


@router.get("")
async def list_records(
    query: Annotated[RecordListQuery, Query()], user: CurrentDietitian, session: DatabaseSession, now: Now
) -> Page[RecordSummary]:
    """The dietitian's clients in Turkish alphabetical order."""
    return await queries.find_record_summaries(session, dietitian_id=user.id, query=query, now=now)


@router.get("/{record_id}")
async def get_record(record: OwnRecord, session: DatabaseSession, now: Now) -> RecordRead:
    return await details.build_record_read(session, record=record, now=now)


@router.put("/{record_id}")
async def update_record(data: RecordUpdate, record: LockedRecord, session: DatabaseSession, now: Now) -> RecordRead:
    details.apply_details(record, data=data, now=now)
    return await details.build_record_read(session, record=record, now=now)


@router.post("/{record_id}/measurements", status_code=201)
async def create_measurement(
    data: MeasurementCreate, record: LockedRecord, session: DatabaseSession, now: Now
) -> MeasurementRead:
    return await measurements.create_measurement(session, record_id=record.id, data=data, now=now)


@router.put("/{record_id}/measurements/{measurement_id}")
async def update_measurement(
    measurement_id: UUID, data: MeasurementUpdate, record: LockedRecord, session: DatabaseSession, now: Now
) -> MeasurementRead:
    return await measurements.update_measurement(
        session, record_id=record.id, measurement_id=measurement_id, data=data, now=now
    )


@router.delete("/{record_id}/measurements/{measurement_id}", status_code=204)
async def delete_measurement(measurement_id: UUID, record: LockedRecord, session: DatabaseSession) -> None:
    """Idempotent."""
    await measurements.delete_measurement(session, record_id=record.id, measurement_id=measurement_id)


@router.get("/{record_id}/notes")
async def list_notes(
    query: Annotated[PageQuery, Query()], record: OwnRecord, session: DatabaseSession
) -> Page[NoteRead]:
    """Newest first."""
    return await notes.find_notes(session, record_id=record.id, query=query)


@router.put("/{record_id}/notes/{note_id}")
async def save_note(
    note_id: UUID, data: NoteUpdate, record: LockedRecord, session: DatabaseSession, now: Now
) -> NoteRead:
    """Create or edit a note, idempotently. An edit of a note that has since changed or been deleted is 409."""
    return NoteRead.model_validate(
        await notes.save_note(session, record_id=record.id, note_id=note_id, data=data, now=now)
    )


@router.delete("/{record_id}/notes/{note_id}", status_code=204)
async def delete_note(note_id: UUID, record: LockedRecord, session: DatabaseSession) -> None:
    """Idempotent."""
    await notes.delete_note(session, record_id=record.id, note_id=note_id)
