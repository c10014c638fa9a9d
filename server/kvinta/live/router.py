from typing import Annotated

from fastapi import APIRouter, Depends, Request, status

from kvinta.auth.dependencies import CurrentUser
from kvinta.bands.router import BandId
from kvinta.clock import Clock
from kvinta.database import SessionDependency
from kvinta.live import service
from kvinta.live.schemas import BandLiveSession, LiveSession, LiveSessionCreate

router = APIRouter(tags=["live"])


async def get_clock(request: Request) -> Clock:
    clock: Clock = request.app.state.clock
    return clock


@router.post("/live-sessions", status_code=status.HTTP_201_CREATED)
def start_live_session(
    session: SessionDependency,
    user: CurrentUser,
    clock: Annotated[Clock, Depends(get_clock)],
    body: LiveSessionCreate,
) -> LiveSession:
    """If the band already has a session with this `id`, that session is returned unchanged."""
    return service.start_live_session(session, user.id, body, clock())


@router.get("/bands/{id}/live-session")
def get_band_live_session(
    session: SessionDependency, user: CurrentUser, band_id: BandId
) -> BandLiveSession:
    return BandLiveSession(session=service.find_live_session(session, user.id, band_id))
