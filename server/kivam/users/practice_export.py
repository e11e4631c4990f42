from collections import defaultdict
from collections.abc import AsyncIterator
from typing import Any
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.availability.working_hours import load_weekly_hours
from kivam.core.schemas import ApiModel
from kivam.ledger.service import ENTRIES_WITH_CLIENTS, build_entry
from kivam.models import Block, ClientRecord, LedgerEntry, Measurement, Note, Review, StoredPdf, User
from kivam.profiles.service import load_profile
from kivam.records.queries import IS_RECORD_CLIENT
from kivam.records.schemas import MeasurementRead, NoteRead
from kivam.search.reviews import REVIEWS_WITH_AUTHORS, build_public_review
from kivam.users.batches import stream_rows
from kivam.users.export_schemas import PracticeExport, RecordExport


async def export_practice(session: AsyncSession, *, dietitian: User) -> PracticeExport:
    blocks = select(Block).where(Block.dietitian_id == dietitian.id).order_by(col(Block.start))
    reviews = REVIEWS_WITH_AUTHORS.where(Review.dietitian_id == dietitian.id).order_by(col(Review.created_at))
    entries = ENTRIES_WITH_CLIENTS.where(LedgerEntry.dietitian_id == dietitian.id).order_by(col(LedgerEntry.date))
    stored_pdfs = select(StoredPdf).where(StoredPdf.owner_id == dietitian.id).order_by(col(StoredPdf.created_at))
    return PracticeExport.model_validate(
        {
            "profile": await load_profile(session, user=dietitian),
            "working_hours": await load_weekly_hours(session, dietitian_id=dietitian.id),
            "blocks": (await session.exec(blocks)).all(),
            "reviews": [build_public_review(*row) async for row in stream_rows(session, reviews)],
            "records": await export_records(session, dietitian=dietitian),
            "ledger_entries": [build_entry(*row) async for row in stream_rows(session, entries)],
            "stored_pdfs": (await session.exec(stored_pdfs)).all(),
        }
    )


async def export_records(session: AsyncSession, *, dietitian: User) -> list[RecordExport]:
    is_own_record = col(ClientRecord.dietitian_id) == dietitian.id
    records = select(ClientRecord, User).join(User, IS_RECORD_CLIENT).where(is_own_record).order_by(col(User.full_name))
    measurements = select(Measurement).join(ClientRecord).where(is_own_record).order_by(col(Measurement.date))
    notes = select(Note).join(ClientRecord).where(is_own_record).order_by(col(Note.created_at))
    measurements_by_record = await group_by_record(stream_rows(session, measurements), MeasurementRead)
    notes_by_record = await group_by_record(stream_rows(session, notes), NoteRead)
    return [
        RecordExport.model_validate(
            record.model_dump()
            | {
                "client": client,
                "phone": record.get_visible_phone(client),
                "measurements": measurements_by_record[record.id],
                "notes": notes_by_record[record.id],
            }
        )
        async for record, client in stream_rows(session, records)
    ]


async def group_by_record(rows: AsyncIterator[Any], schema: type[ApiModel]) -> defaultdict[UUID, list[ApiModel]]:
    items_by_record = defaultdict(list)
    async for [item] in rows:
        items_by_record[item.record_id].append(schema.model_validate(item))
    return items_by_record
