import psycopg
import pytest

from tests.audit.factories import create_audit_entry
from tests.support.environment import execute_sql
from tests.support.factories import create_member, create_patient


@pytest.mark.parametrize(
    "statement",
    ["UPDATE audit_entry SET device = ''", "DELETE FROM audit_entry", "TRUNCATE audit_entry"],
)
def test_database_refuses_modification(clinic, statement):
    create_audit_entry(create_member(clinic), create_patient(clinic))

    with pytest.raises(psycopg.Error, match="append-only"):
        execute_sql(statement)
