from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from dev.server.provisioning import (
    create_alembic_config,
    create_temporary_database,
    migrate_database,
)
from kvinta.database import build_driver_url
from kvinta.metadata import metadata


def test_migrations_match_the_models(session):
    context = MigrationContext.configure(session.connection())

    assert compare_metadata(context, metadata) == []


def test_downgrade_drops_every_table(server_url):
    with create_temporary_database(server_url) as url:
        migrate_database(url)

        command.downgrade(create_alembic_config(url), "base")

        engine = create_engine(build_driver_url(url), poolclass=NullPool)
        assert inspect(engine).get_table_names() == ["alembic_version"]
