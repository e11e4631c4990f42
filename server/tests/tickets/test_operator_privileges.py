import psycopg
import pytest


def test_operator_reads_no_other_table(operator_connection):
    rows = operator_connection.execute(
        "SELECT relname FROM pg_class WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'v') "
        "AND has_any_column_privilege(oid, 'SELECT') ORDER BY relname"
    )

    assert [row["relname"] for row in rows] == [
        "dietitian_profiles",
        "license_details",
        "support_tickets",
        "ticket_details",
    ]


@pytest.mark.parametrize(
    "statement",
    [
        "SELECT * FROM notes",
        "SELECT * FROM measurements",
        "SELECT * FROM programs",
        "SELECT note FROM appointments",
        "SELECT phone FROM users",
        "SELECT clinic_address FROM dietitian_profiles",
        "UPDATE dietitian_profiles SET license_no = '1'",
        "UPDATE support_tickets SET message = 'edited'",
        "DELETE FROM support_tickets",
    ],
)
def test_statement_is_denied(operator_connection, statement):
    with pytest.raises(psycopg.errors.InsufficientPrivilege):
        operator_connection.execute(statement)
