"""Database access for the operator's commands."""

import sys
from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.exc import DBAPIError
from sqlmodel import Session

from kvinta.database import Database


@contextmanager
def begin_command_transaction(database_url: str) -> Iterator[Session]:
    """Commit when the block ends. On a database error, roll back and exit with one line."""
    engine = Database(database_url).engine
    try:
        with Session(engine) as session, session.begin():
            yield session
    except DBAPIError as error:
        sys.exit(
            "Nothing was changed. DATABASE_URL must name a reachable, migrated database "
            f"({str(error.orig).splitlines()[0]})"
        )
    finally:
        engine.dispose()
