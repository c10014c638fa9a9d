from collections.abc import Callable
from dataclasses import dataclass
from uuid import UUID

from anyio import Semaphore
from socketio import AsyncServer
from sqlmodel import Session

from kvinta.auth.service import get_login_user
from kvinta.auth.tokens import TokenCodec
from kvinta.clock import Clock
from kvinta.database import Database
from kvinta.errors import NotAuthenticatedError, ValidationFailedError
from kvinta.live.commands import LiveCommands
from kvinta.live.deadlines import record_heartbeat
from kvinta.live.schemas import (
    LiveAck,
    LiveSession,
    PositionCommand,
    SessionReference,
    SessionUpdate,
)
from kvinta.realtime.band_events import get_login_room
from kvinta.realtime.schemas import SocketAuth
from kvinta.realtime.server import (
    SchemaT,
    convert_exception,
    parse_payload,
    refuse_handshake_on_error,
    serialize_payload,
)
from kvinta.schemas import ErrorResponse

# More threads only compete with the event loop for the GIL.
MAX_CONCURRENT_COMMAND_COUNT = 4


@dataclass(frozen=True)
class SocketIdentity:
    login_id: UUID
    user_id: UUID


class MemberNamespace:
    """The default namespace. A socket outlives its access token, but not its login."""

    def __init__(
        self, server: AsyncServer, database: Database, codec: TokenCodec, clock: Clock
    ) -> None:
        self._server = server
        self._database = database
        self._codec = codec
        self._clock = clock
        self._command_semaphore = Semaphore(MAX_CONCURRENT_COMMAND_COUNT)
        self.identity_by_sid: dict[str, SocketIdentity] = {}

    def register_handlers(self) -> None:
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self._register_command("join_session", SessionReference, LiveCommands.join_session)
        self._register_command("position", PositionCommand, LiveCommands.publish_position)
        self._register_command("update_session", SessionUpdate, LiveCommands.update_session)
        self._register_command("end_session", SessionReference, LiveCommands.end_session)
        self._register_command("takeover", SessionReference, LiveCommands.take_over_session)

    async def disconnect_logins(self, login_ids: set[UUID]) -> None:
        for sid, identity in list(self.identity_by_sid.items()):
            if identity.login_id in login_ids:
                await self._server.disconnect(sid, ignore_queue=True)

    async def _handle_connect(self, sid: str, _environ: object, auth: object) -> None:
        with refuse_handshake_on_error():
            token = parse_payload(SocketAuth, auth, NotAuthenticatedError).token
            login_id = self._codec.decode_access_token(token)
            identity = await self._database.run_transaction(self._accept_login, login_id)
        self.identity_by_sid[sid] = identity
        await self._server.enter_room(sid, get_login_room(login_id))

    def _accept_login(self, session: Session, login_id: UUID) -> SocketIdentity:
        user_id = get_login_user(session, login_id).id
        record_heartbeat(session, [user_id], self._clock())
        return SocketIdentity(login_id, user_id)

    def _handle_disconnect(self, sid: str, _reason: str) -> None:
        self.identity_by_sid.pop(sid, None)

    def _register_command(
        self,
        event_name: str,
        schema: type[SchemaT],
        command: Callable[[LiveCommands, SchemaT], LiveSession],
    ) -> None:
        def run_command(session: Session, login_id: UUID, event: SchemaT) -> LiveSession:
            return command(LiveCommands(session, login_id, self._clock()), event)

        async def handle_event(sid: str, data: object = None, *_: object) -> dict[str, object]:
            try:
                event = parse_payload(schema, data, ValidationFailedError)
                login_id = self.identity_by_sid[sid].login_id
                async with self._command_semaphore:
                    result = await self._database.run_transaction(run_command, login_id, event)
            except Exception as exception:
                return serialize_payload(_build_error_ack(exception))
            return serialize_payload(LiveAck(session=result, error=None))

        self._server.on(event_name, handle_event)


def _build_error_ack(exception: Exception) -> LiveAck:
    error = convert_exception(exception)
    return LiveAck(session=None, error=ErrorResponse(code=error.code, message=str(error)))
