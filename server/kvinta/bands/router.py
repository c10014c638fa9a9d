from fastapi import APIRouter, status

from kvinta.auth.dependencies import CurrentUser
from kvinta.bands import service
from kvinta.bands.schemas import Band, BandCreate, BandList
from kvinta.database import SessionDependency

router = APIRouter(prefix="/bands", tags=["bands"])


@router.get("")
def list_bands(session: SessionDependency, user: CurrentUser) -> BandList:
    return BandList(items=service.list_bands(session, user.id))


@router.post("", status_code=status.HTTP_201_CREATED)
def create_band(session: SessionDependency, user: CurrentUser, body: BandCreate) -> Band:
    return service.create_band(session, user.id, body)
