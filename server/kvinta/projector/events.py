from uuid import UUID

from sqlmodel import Session

from kvinta.live.models import LiveSessionRow
from kvinta.projector.slides import build_slide
from kvinta.realtime.outbox import SocketEvent, queue_event
from kvinta.schemas import ApiSchema

PROJECTOR_NAMESPACE = "/projector"


def get_projector_room(live_session_id: UUID) -> str:
    return f"live_session:{live_session_id}"


def queue_slide(session: Session, live_session: LiveSessionRow, sid: str | None = None) -> None:
    """Send the current slide to the socket `sid`, or by default to all projectors."""
    room = sid or get_projector_room(live_session.id)
    slide = build_slide(session, live_session)
    queue_event(session, SocketEvent("slide", slide, [room], PROJECTOR_NAMESPACE))


def queue_projector_end(session: Session, live_session: LiveSessionRow) -> None:
    room = get_projector_room(live_session.id)
    queue_event(session, SocketEvent("end_session", ApiSchema(), [room], PROJECTOR_NAMESPACE))
