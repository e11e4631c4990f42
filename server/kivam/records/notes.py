from datetime import datetime
from uuid import UUID

from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError, NotFoundError
from kivam.core.pagination import Keyset, Page, PageQuery
from kivam.core.schemas import Timestamp
from kivam.models import Note
from kivam.records.schemas import NoteRead, NoteUpdate
from kivam.records.versions import get_next_version

NEWEST_FIRST_KEYSET = Keyset(col(Note.created_at), col(Note.id), key_type=tuple[Timestamp, UUID], is_descending=True)


class NoteConflictError(ApiError):
    def __init__(self, reason: str, message: str) -> None:
        super().__init__(ErrorCode.NOTE_CONFLICT, message, fields={"baseUpdatedAt": reason})


async def find_notes(session: AsyncSession, *, record_id: UUID, query: PageQuery) -> Page[NoteRead]:
    statement = NEWEST_FIRST_KEYSET.select_page(select(Note).where(Note.record_id == record_id), query)
    rows = (await session.exec(statement)).all()
    notes, next_cursor = NEWEST_FIRST_KEYSET.split_page(rows, query, lambda note: (note.created_at, note.id))
    return Page(items=[NoteRead.model_validate(note) for note in notes], next_cursor=next_cursor)


async def save_note(session: AsyncSession, *, record_id: UUID, note_id: UUID, data: NoteUpdate, now: datetime) -> Note:
    """The caller holds the record's lock."""
    note = await session.get(Note, note_id)
    if note is None:
        if data.base_updated_at is not None:
            raise NoteConflictError("note_deleted", f"note {note_id} was deleted")
        created_at = min(data.created_at or now, now)
        note = Note(id=note_id, record_id=record_id, body=data.body, created_at=created_at, updated_at=created_at)
        session.add(note)
        return note
    if note.record_id != record_id:
        raise NotFoundError("note", note_id)
    # An equal body is a retry of a save whose response was lost.
    if note.body == data.body:
        return note
    if note.updated_at != data.base_updated_at:
        raise NoteConflictError("note_changed", f"note {note_id} changed after baseUpdatedAt {data.base_updated_at}")
    note.body = data.body
    note.updated_at = get_next_version(note.updated_at, now)
    return note


async def delete_note(session: AsyncSession, *, record_id: UUID, note_id: UUID) -> None:
    await session.exec(delete(Note).where(col(Note.id) == note_id, col(Note.record_id) == record_id))
