"""Each socket is in the room of its login, and the database selects the rooms of each event.

A removed member or a revoked login thus receives nothing more, on any process.
"""

from uuid import UUID

from sqlmodel import Session, bindparam, col, select

from kvinta.auth.models import LoginRow
from kvinta.bands.models import MembershipRow
from kvinta.realtime.outbox import SocketEvent, queue_event
from kvinta.realtime.schemas import BandChangedEvent
from kvinta.schemas import ApiSchema

MEMBER_LOGIN_IDS = (
    select(LoginRow.id)
    .join(MembershipRow, col(MembershipRow.user_id) == LoginRow.user_id)
    .where(MembershipRow.band_id == bindparam("band_id"))
)


def get_login_room(login_id: UUID) -> str:
    return f"login:{login_id}"


def queue_band_event(session: Session, band_id: UUID, name: str, payload: ApiSchema) -> None:
    """The recipients are the band's members at the time of this call."""
    session.flush()
    login_ids = session.connection().scalars(MEMBER_LOGIN_IDS, {"band_id": band_id})
    queue_event(session, SocketEvent(name, payload, list(map(get_login_room, login_ids))))


def queue_band_changed(session: Session, band_id: UUID) -> None:
    queue_band_event(session, band_id, "band_changed", BandChangedEvent(band_id=band_id))
