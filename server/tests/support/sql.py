from sqlalchemy import text


async def execute_sql(database, statement):
    async with database.begin_transaction() as session:
        await session.exec(text(statement))


async def terminate_connections(database, condition="pid <> pg_backend_pid()"):
    await execute_sql(
        database,
        "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity "
        f"WHERE datname = current_database() AND backend_type = 'client backend' AND {condition}",
    )
