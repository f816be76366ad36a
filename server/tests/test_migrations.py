from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from baari.core.database import Model, db
from tests.support.environment import get_app


def test_migrations_build_the_schema_of_the_models():
    with get_app().app_context():
        context = MigrationContext.configure(db.session.connection())

        assert compare_metadata(context, Model.metadata) == []
