"""Tells the tests of command-line tools which temporary database the server uses."""

from fastapi import APIRouter

from kvinta.database import DatabaseDependency

router = APIRouter(prefix="/dev", include_in_schema=False)


@router.get("/database-name")
def get_database_name(database: DatabaseDependency) -> str | None:
    return database.engine.url.database
