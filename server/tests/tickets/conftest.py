import re
from uuid import uuid4

import psycopg
import pytest
from psycopg.rows import dict_row

from dev.settings import SERVER_DIRECTORY
from kivam.models import SupportTicket

ROLE_SCRIPT = (SERVER_DIRECTORY / "sql/create_support_role.sql").read_text()
OPERATIONS_PAGE = (SERVER_DIRECTORY.parent / "docs/operations.md").read_text()
DOCUMENTED_STATEMENTS = dict(re.findall(r"### ([^\n]+)\n[^#]*?```sql\n(.*?)```", OPERATIONS_PAGE, re.DOTALL))


@pytest.fixture
async def ticket(factory, client, clock):
    return await factory.save_row(
        SupportTicket(user_id=client.id, subject="Kamera", message="Kameram açılmıyor.", created_at=clock.now)
    )


@pytest.fixture
def operator_connection(app, settings):
    """A connection under the operator's role. Roles are cluster-wide, so each test uses a unique role name."""
    role_name = f"kivam_support_{uuid4().hex[:12]}"
    with psycopg.connect(settings.database_url, autocommit=True, row_factory=dict_row) as connection:
        try:
            connection.execute(ROLE_SCRIPT.replace("kivam_support", role_name))
        except psycopg.errors.InsufficientPrivilege:
            pytest.skip("the DATABASE_URL user lacks CREATEROLE")
        connection.execute(f"GRANT {role_name} TO CURRENT_USER; SET ROLE {role_name}")
        yield connection
        connection.execute(f"RESET ROLE; DROP OWNED BY {role_name}; DROP ROLE {role_name}")


@pytest.fixture
def run_documented_sql(operator_connection):
    """Run the statement under `heading` in docs/operations.md, with `variables` as its psql variables."""

    def run_statement(heading, **variables):
        return operator_connection.execute(re.sub(r":'(\w+)'", r"%(\1)s", DOCUMENTED_STATEMENTS[heading]), variables)

    return run_statement
