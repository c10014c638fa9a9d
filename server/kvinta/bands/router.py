from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path, status

from kvinta.auth.dependencies import CurrentUser
from kvinta.bands import service
from kvinta.bands.schemas import Band, BandCreate, BandList, BandUpdate
from kvinta.database import SessionDependency

router = APIRouter(prefix="/bands", tags=["bands"])

BandId = Annotated[UUID, Path(alias="id")]


@router.get("")
def list_bands(session: SessionDependency, user: CurrentUser) -> BandList:
    return BandList(items=service.list_bands(session, user.id))


@router.post("", status_code=status.HTTP_201_CREATED)
def create_band(session: SessionDependency, user: CurrentUser, body: BandCreate) -> Band:
    return service.create_band(session, user.id, body)


@router.patch("/{id}")
def update_band(
    session: SessionDependency, user: CurrentUser, band_id: BandId, body: BandUpdate
) -> Band:
    return service.rename_band(session, user.id, band_id, body.name)


@router.delete("/{id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_band(session: SessionDependency, user: CurrentUser, band_id: BandId) -> None:
    """Deletes the band with all of its content, memberships and invites."""
    service.delete_band(session, user.id, band_id)
