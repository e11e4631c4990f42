"""Re-encrypt every value and PDF with the first of `ENCRYPTION_KEYS`: `python -m kivam.rotate_keys`.

It is safe beside a running server, and safe to repeat after an interruption.
"""

import asyncio
from typing import Any

from sqlalchemy import Column, bindparam, select, update
from sqlmodel import SQLModel, col

from kivam.adapters.file_storage import DiskFileStorage, FileStorage
from kivam.core.database import Database
from kivam.core.encryption import EncryptedText, configure_encryption, decrypt_bytes, encrypt_bytes
from kivam.core.settings import Settings
from kivam.models import StoredPdf

BATCH_SIZE = 500


def list_encrypted_columns() -> list[Column[Any]]:
    tables = SQLModel.metadata.sorted_tables
    return [column for table in tables for column in table.columns if isinstance(column.type, EncryptedText)]


async def rotate_column(database: Database, column: Column[Any]) -> None:
    """Read and write back each value. The column type decrypts with any key and encrypts with the first."""
    [row_id] = column.table.primary_key
    first_batch = select(row_id, column).where(column.is_not(None)).order_by(row_id).limit(BATCH_SIZE)
    write_value = update(column.table).where(row_id == bindparam("row_id")).values({column: bindparam("value")})
    batch = first_batch
    while True:
        async with database.engine.begin() as connection:
            rows = (await connection.execute(batch.with_for_update(key_share=True))).all()
            if not rows:
                return
            await connection.execute(write_value, [{"row_id": row[0], "value": row[1]} for row in rows])
        batch = first_batch.where(row_id > rows[-1][0])


async def rotate_file(storage: FileStorage, file_name: str) -> None:
    try:
        ciphertext = await storage.read_file(file_name)
    except FileNotFoundError:
        # A restored backup lacks a file that was replaced between its database dump and its file copy.
        print(f"Skipped the missing file {file_name}.")
        return
    await storage.write_file(file_name, encrypt_bytes(decrypt_bytes(ciphertext)))


async def rotate_pdfs(database: Database, storage: FileStorage) -> None:
    async with database.engine.begin() as connection:
        pdf_ids = (await connection.scalars(select(col(StoredPdf.id)))).all()
    for pdf_id in pdf_ids:
        async with database.begin_transaction() as session:
            # The lock keeps a concurrent deletion from being undone by the write.
            pdf = await session.get(StoredPdf, pdf_id, with_for_update=True)
            if pdf is not None:
                await rotate_file(storage, pdf.file_name)


async def rotate_keys(database: Database, storage: FileStorage) -> None:
    for column in list_encrypted_columns():
        await rotate_column(database, column)
    await rotate_pdfs(database, storage)


def main() -> None:
    settings = Settings()
    configure_encryption(settings.encryption_keys)
    asyncio.run(rotate_keys(Database(settings), DiskFileStorage(settings.file_directory)))
    print("All data is encrypted with the first key. The other keys can be removed.")


if __name__ == "__main__":
    main()
