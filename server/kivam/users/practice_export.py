from collections import defaultdict
from collections.abc import Iterable
from typing import TypeVar
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.availability.working_hours import load_weekly_hours
from kivam.ledger.service import ENTRIES_WITH_CLIENTS, build_entry
from kivam.models import Block, ClientRecord, LedgerEntry, Measurement, Note, Review, StoredPdf, User
from kivam.profiles.service import load_profile
from kivam.records.queries import IS_RECORD_CLIENT
from kivam.search.reviews import abbreviate_name
from kivam.users.export_schemas import PracticeExport, RecordExport

RecordChild = TypeVar("RecordChild", Measurement, Note)


async def export_practice(session: AsyncSession, *, dietitian: User) -> PracticeExport:
    blocks = select(Block).where(Block.dietitian_id == dietitian.id).order_by(col(Block.start))
    reviews = (
        select(Review, User.full_name)
        .join(User, col(User.id) == Review.client_id)
        .where(Review.dietitian_id == dietitian.id)
        .order_by(col(Review.created_at))
    )
    entries = ENTRIES_WITH_CLIENTS.where(LedgerEntry.dietitian_id == dietitian.id).order_by(col(LedgerEntry.date))
    stored_pdfs = select(StoredPdf).where(StoredPdf.owner_id == dietitian.id).order_by(col(StoredPdf.created_at))
    return PracticeExport.model_validate(
        {
            "profile": await load_profile(session, user=dietitian),
            "working_hours": await load_weekly_hours(session, dietitian_id=dietitian.id),
            "blocks": (await session.exec(blocks)).all(),
            "reviews": [
                review.model_dump() | {"author_name": abbreviate_name(full_name)}
                for review, full_name in await session.exec(reviews)
            ],
            "records": await export_records(session, dietitian=dietitian),
            "ledger_entries": [build_entry(entry, client) for entry, client in await session.exec(entries)],
            "stored_pdfs": (await session.exec(stored_pdfs)).all(),
        }
    )


async def export_records(session: AsyncSession, *, dietitian: User) -> list[RecordExport]:
    is_own_record = col(ClientRecord.dietitian_id) == dietitian.id
    records = select(ClientRecord, User).join(User, IS_RECORD_CLIENT).where(is_own_record).order_by(col(User.full_name))
    measurements = select(Measurement).join(ClientRecord).where(is_own_record).order_by(col(Measurement.date))
    notes = select(Note).join(ClientRecord).where(is_own_record).order_by(col(Note.created_at))
    measurements_by_record = group_by_record(await session.exec(measurements))
    notes_by_record = group_by_record(await session.exec(notes))
    return [
        RecordExport.model_validate(
            record.model_dump()
            | {
                "client": client,
                "phone": client.phone if record.has_confirmed_booking else None,
                "measurements": measurements_by_record[record.id],
                "notes": notes_by_record[record.id],
            }
        )
        for record, client in await session.exec(records)
    ]


def group_by_record(rows: Iterable[RecordChild]) -> defaultdict[UUID, list[RecordChild]]:
    rows_by_record = defaultdict(list)
    for row in rows:
        rows_by_record[row.record_id].append(row)
    return rows_by_record
