"""Creates, migrates and drops whole databases."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from uuid import uuid4

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from sqlalchemy import make_url

from kvinta.database import CONNECT_TIMEOUT_SECONDS

PYPROJECT_PATH = Path(__file__).parents[2] / "server" / "pyproject.toml"
MAINTENANCE_DATABASE_NAME = "postgres"


def create_alembic_config(database_url: str) -> Config:
    return Config(toml_file=PYPROJECT_PATH, attributes={"database_url": database_url})


def migrate_database(database_url: str) -> None:
    command.upgrade(create_alembic_config(database_url), "head")


def create_database_if_missing(database_url: str) -> None:
    name = make_url(database_url).database
    if not name:
        raise ValueError("database_url has no database name")
    with _connect_to_server(database_url) as connection:
        if not connection.execute(
            "SELECT 1 FROM pg_database WHERE datname = %s", [name]
        ).fetchone():
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(
                    sql.Identifier(name)
                )
            )


@contextmanager
def create_temporary_database(server_url: str, database_id: str | None = None) -> Iterator[str]:
    """Yield the URL of a database on the server of `server_url`, then drop it.

    The database is new, unless a running or killed process has used the same `database_id`.
    """
    name = f"kvinta_temporary_{database_id or uuid4().hex}"
    database_url = _replace_database_name(server_url, name)
    create_database_if_missing(database_url)
    try:
        yield database_url
    finally:
        with _connect_to_server(server_url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
            )


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        _replace_database_name(database_url, MAINTENANCE_DATABASE_NAME),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    )


def _replace_database_name(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)
