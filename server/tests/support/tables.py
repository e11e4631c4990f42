from sqlmodel import SQLModel


async def read_tables(database):
    """Return every table's rows by table name. The column types decrypt the encrypted values."""
    async with database.engine.connect() as connection:
        tables = SQLModel.metadata.tables
        return {name: (await connection.execute(table.select())).all() for name, table in tables.items()}
