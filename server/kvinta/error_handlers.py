"""Converts every exception to an `ErrorResponse`."""

from fastapi import FastAPI, Request, status
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic import ValidationError
from starlette.exceptions import HTTPException

from kvinta.errors import (
    ApiError,
    InternalError,
    NotFoundError,
    PayloadTooLargeError,
    RateLimitedError,
    ValidationFailedError,
)
from kvinta.schemas import ErrorResponse

MAX_REPORTED_FIELD_COUNT = 5


def register_error_handlers(app: FastAPI) -> None:
    for exception_type in (ApiError, RequestValidationError, HTTPException, Exception):
        app.add_exception_handler(exception_type, _handle_exception)


async def _handle_exception(request: Request, exception: Exception) -> JSONResponse:
    error = _convert_exception(request, exception)
    body = ErrorResponse(code=error.code, message=str(error))
    response = JSONResponse(body.model_dump(mode="json"), status_code=error.status_code)
    if error.status_code == status.HTTP_401_UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    if isinstance(error, RateLimitedError):
        response.headers["Retry-After"] = str(error.retry_after_seconds)
    return response


def _convert_exception(request: Request, exception: Exception) -> ApiError:
    match exception:
        case ApiError():
            return exception
        case RequestValidationError():
            return ValidationFailedError(format_validation_error(exception))
        case HTTPException(status_code=status.HTTP_400_BAD_REQUEST):
            return ValidationFailedError(exception.detail)
        case HTTPException(
            status_code=status.HTTP_404_NOT_FOUND | status.HTTP_405_METHOD_NOT_ALLOWED
        ):
            return NotFoundError(f"no route matches {request.method} {request.url.path}")
        case HTTPException(status_code=status.HTTP_413_CONTENT_TOO_LARGE):
            return PayloadTooLargeError(exception.detail)
        case _:
            return InternalError("unexpected server error")


def format_validation_error(error: RequestValidationError | ValidationError) -> str:
    """Name the fields but not their values, which can be passwords."""
    messages = []
    for detail in error.errors()[:MAX_REPORTED_FIELD_COUNT]:
        field_path = ".".join(map(str, detail["loc"]))
        messages.append(f"{field_path}: {detail['msg']}" if field_path else detail["msg"])
    return "; ".join(messages)
