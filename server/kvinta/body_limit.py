from starlette import status
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_REQUEST_BODY_BYTES = 1_000_000


class BodyLimitMiddleware:
    """Stops reading a request body as soon as its declared or received size exceeds the limit.

    Starlette's RequestBodyLimitMiddleware answers in plain text, bypassing the error handlers.
    """

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return

        declared_bytes = int(Headers(scope=scope).get("content-length", 0))
        received_bytes = 0

        async def receive_within_limit() -> Message:
            nonlocal received_bytes
            _check_body_size(declared_bytes)
            message = await receive()
            received_bytes += len(message.get("body", b""))
            _check_body_size(received_bytes)
            return message

        await self.app(scope, receive_within_limit, send)


def _check_body_size(size_bytes: int) -> None:
    if size_bytes > MAX_REQUEST_BODY_BYTES:
        # FastAPI turns any other exception type into a 400 while it reads the body.
        raise HTTPException(
            status.HTTP_413_CONTENT_TOO_LARGE,
            f"request body exceeds {MAX_REQUEST_BODY_BYTES} bytes",
        )
