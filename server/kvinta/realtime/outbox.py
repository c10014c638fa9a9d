"""Socket.IO events that are sent only if their transaction commits."""

from dataclasses import dataclass

from sqlmodel import Session

from kvinta.schemas import ApiSchema

SESSION_INFO_KEY = "socket_events"


@dataclass(frozen=True)
class SocketEvent:
    name: str
    payload: ApiSchema
    rooms: list[str]
    namespace: str = "/"


def queue_event(session: Session, event: SocketEvent) -> None:
    # Socket.IO would send an event with no rooms to every client.
    if event.rooms:
        session.info.setdefault(SESSION_INFO_KEY, []).append(event)


def pop_events(session: Session) -> list[SocketEvent]:
    events: list[SocketEvent] = session.info.pop(SESSION_INFO_KEY, [])
    return events
