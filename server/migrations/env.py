from alembic import context
from sqlalchemy import NullPool, create_engine

from kvinta.database import build_driver_url
from kvinta.metadata import metadata
from kvinta.settings import DatabaseSettings, load_settings


def get_database_url() -> str:
    """A caller of Alembic's Python API passes the URL. The command line reads DATABASE_URL."""
    database_url = context.config.attributes.get("database_url")
    return str(database_url or load_settings(DatabaseSettings).database_url)


def run_migrations() -> None:
    engine = create_engine(build_driver_url(get_database_url()), poolclass=NullPool)
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=metadata)
        with context.begin_transaction():
            context.run_migrations()


run_migrations()
