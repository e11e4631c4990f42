from datetime import datetime
from uuid import UUID, uuid4

from anyio import to_thread
from sqlalchemy import ColumnElement
from sqlmodel import col, delete, select
from sqlmodel.ext.asyncio.session import AsyncSession

from kivam.adapters.file_storage import FileStorage
from kivam.core.encryption import decrypt_bytes, encrypt_bytes
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError, NotFoundError
from kivam.core.locks import lock_active_user
from kivam.files.cleanup import FileCleaner
from kivam.files.storage import read_stored_file, write_stored_file
from kivam.models import Program, StoredPdf, User

PDF_SIGNATURE = b"%PDF-"


async def store_pdf(
    session: AsyncSession,
    storage: FileStorage,
    cleaner: FileCleaner,
    *,
    owner: User,
    content: bytes,
    now: datetime,
    program_id: UUID | None = None,
    report_month: str | None = None,
) -> None:
    """Replace `owner`'s export of either `program_id` or `report_month`."""
    if not content.startswith(PDF_SIGNATURE):
        raise ApiError(ErrorCode.PDF_INVALID, f"file does not start with {PDF_SIGNATURE!r}")
    ciphertext = await to_thread.run_sync(encrypt_bytes, content)
    await lock_active_user(session, owner)
    if program_id is not None:
        await lock_own_program(session, owner=owner, program_id=program_id)
    await delete_stored_pdfs(session, cleaner, *build_pdf_conditions(owner, program_id, report_month))
    file_name = f"{uuid4().hex}.pdf.enc"
    session.add(
        StoredPdf(
            owner_id=owner.id, program_id=program_id, report_month=report_month, file_name=file_name, created_at=now
        )
    )
    await session.flush()
    await write_stored_file(storage, file_name=file_name, content=ciphertext)


async def read_pdf(
    session: AsyncSession,
    storage: FileStorage,
    *,
    owner: User,
    program_id: UUID | None = None,
    report_month: str | None = None,
) -> bytes:
    statement = select(StoredPdf.file_name).where(*build_pdf_conditions(owner, program_id, report_month))
    file_name = (await session.exec(statement)).first()
    if file_name is None:
        raise NotFoundError("stored PDF of", str(program_id or report_month))
    return await to_thread.run_sync(decrypt_bytes, await read_stored_file(storage, file_name=file_name))


async def delete_stored_pdfs(session: AsyncSession, cleaner: FileCleaner, *conditions: ColumnElement[bool]) -> None:
    """Delete the `StoredPdf` rows that match `conditions`, and their files after the commit."""
    result = await session.exec(delete(StoredPdf).where(*conditions).returning(col(StoredPdf.file_name)))
    for file_name in result.scalars():
        cleaner.delete_after_commit(file_name)


async def lock_own_program(session: AsyncSession, *, owner: User, program_id: UUID) -> None:
    statement = select(Program.id).where(Program.id == program_id, Program.dietitian_id == owner.id)
    if (await session.exec(statement.with_for_update(key_share=True))).first() is None:
        raise NotFoundError("program", program_id)


def build_pdf_conditions(owner: User, program_id: UUID | None, report_month: str | None) -> list[ColumnElement[bool]]:
    return [
        col(StoredPdf.owner_id) == owner.id,
        col(StoredPdf.program_id) == program_id,
        col(StoredPdf.report_month) == report_month,
    ]
