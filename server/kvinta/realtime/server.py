import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import TypeVar

from pydantic import ValidationError
from socketio import AsyncRedisManager, AsyncServer
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError

from kvinta.body_limit import MAX_REQUEST_BODY_BYTES
from kvinta.error_handlers import format_validation_error
from kvinta.errors import ApiError, InternalError
from kvinta.realtime.outbox import SocketEvent
from kvinta.schemas import ApiSchema

# Their sum is the time in which either side detects a connection that was lost silently.
PING_INTERVAL_SECONDS = 5
PING_TIMEOUT_SECONDS = 5
REDIS_CHANNEL = "kvinta"
# An acknowledgement waits for its events to be published, also when Redis does not respond.
REDIS_TIMEOUT_SECONDS = 0.5

SchemaT = TypeVar("SchemaT", bound=ApiSchema)

logger = logging.getLogger(__name__)


def create_socket_server(redis_url: str | None) -> AsyncServer:
    return AsyncServer(
        client_manager=_create_redis_manager(redis_url) if redis_url else None,
        async_mode="asgi",
        async_handlers=False,  # Keeps the events of one client in order.
        # No cookie authenticates a socket, so the origin grants nothing. The empty list leaves
        # CORS to the middleware.
        cors_allowed_origins=[],
        max_http_buffer_size=MAX_REQUEST_BODY_BYTES,
        ping_interval=PING_INTERVAL_SECONDS,
        ping_timeout=PING_TIMEOUT_SECONDS,
    )


async def emit_event(server: AsyncServer, event: SocketEvent) -> None:
    payload = serialize_payload(event.payload)
    await server.emit(event.name, payload, to=event.rooms, namespace=event.namespace)


def serialize_payload(payload: ApiSchema) -> dict[str, object]:
    return payload.model_dump(mode="json", by_alias=True)


def parse_payload(schema: type[SchemaT], data: object, error_type: type[ApiError]) -> SchemaT:
    try:
        return schema.model_validate(data)
    except ValidationError as error:
        raise error_type(format_validation_error(error)) from error


def convert_exception(exception: Exception) -> ApiError:
    if isinstance(exception, ApiError):
        return exception
    logger.error("Socket.IO handler failed", exc_info=exception)
    return InternalError("unexpected server error")


@contextmanager
def refuse_handshake_on_error() -> Iterator[None]:
    """The client's `connect_error` gets the error code as its message."""
    try:
        yield
    except Exception as exception:
        raise HandshakeRefusedError(convert_exception(exception).code.value) from exception


def _create_redis_manager(redis_url: str) -> AsyncRedisManager:
    options = {
        "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        "socket_timeout": REDIS_TIMEOUT_SECONDS,
    }
    return AsyncRedisManager(redis_url, channel=REDIS_CHANNEL, redis_options=options)
