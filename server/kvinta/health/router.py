from typing import Literal

from fastapi import APIRouter
from sqlmodel import literal, select

from kvinta.database import SessionDependency
from kvinta.schemas import ApiSchema

router = APIRouter(tags=["health"])


class Health(ApiSchema):
    status: Literal["ok"]


@router.get("/health")
def check_health(session: SessionDependency) -> Health:
    """Succeeds only if the database answers a query."""
    session.exec(select(literal(1))).one()
    return Health(status="ok")
