from typing import Any
from uuid import UUID

from socketio import AsyncServer
from sqlmodel import Session, select
from starlette.requests import HTTPConnection

from kvinta.database import Database
from kvinta.errors import NotFoundError
from kvinta.live.models import IS_LIVE, LiveSessionRow
from kvinta.live.queries import lock_live_session
from kvinta.projector.events import PROJECTOR_NAMESPACE, get_projector_room, queue_slide
from kvinta.projector.schemas import ProjectorAuth
from kvinta.rate_limits.dependencies import get_client_ip
from kvinta.rate_limits.limiter import RateLimiter
from kvinta.rate_limits.limits import PROJECTOR_ID_PER_IP
from kvinta.realtime.server import parse_payload, refuse_handshake_on_error


class ProjectorNamespace:
    """The public namespace. It handles no client event."""

    def __init__(self, server: AsyncServer, database: Database, limiter: RateLimiter) -> None:
        self._server = server
        self._database = database
        self._limiter = limiter

    def register_handlers(self) -> None:
        self._server.on("connect", self._handle_connect, namespace=PROJECTOR_NAMESPACE)

    async def _handle_connect(self, sid: str, environ: dict[str, Any], auth: object) -> None:
        with refuse_handshake_on_error():
            # Engine.IO sets REMOTE_ADDR to a constant under ASGI.
            client_ip = await get_client_ip(HTTPConnection(environ["asgi.scope"]))
            async with self._limiter.limit_failures({PROJECTOR_ID_PER_IP: client_ip}):
                projector_id = parse_payload(ProjectorAuth, auth, NotFoundError).projector_id
                session_id = await self._database.run_transaction(_get_session_id, projector_id)

            # Entering the room before reading the slide leaves no interval for a missed change.
            await self._server.enter_room(sid, get_projector_room(session_id), PROJECTOR_NAMESPACE)
            await self._database.run_transaction(_queue_first_slide, session_id, sid)


def _get_session_id(session: Session, projector_id: str) -> UUID:
    query = select(LiveSessionRow.id).where(IS_LIVE, LiveSessionRow.projector_id == projector_id)
    session_id = session.exec(query).first()
    if session_id is None:
        raise NotFoundError("projector_id matches no live session")
    return session_id


def _queue_first_slide(session: Session, session_id: UUID, sid: str) -> None:
    queue_slide(session, lock_live_session(session, session_id), sid)
