from enum import StrEnum, auto
from typing import ClassVar


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    NOT_AUTHENTICATED = auto()
    INVALID_CREDENTIALS = auto()
    EMAIL_TAKEN = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    ID_TAKEN = auto()
    SONG_LIMIT_REACHED = auto()
    PAYLOAD_TOO_LARGE = auto()
    INTERNAL_ERROR = auto()


class ApiError(Exception):
    """Sent as `{code, message}`. The app translates `code`; `message` is for developers."""

    code: ClassVar[ErrorCode]
    status_code: ClassVar[int]


class ValidationFailedError(ApiError):
    code = ErrorCode.VALIDATION_FAILED
    status_code = 422


class NotAuthenticatedError(ApiError):
    code = ErrorCode.NOT_AUTHENTICATED
    status_code = 401


class InvalidCredentialsError(ApiError):
    code = ErrorCode.INVALID_CREDENTIALS
    status_code = 401


class EmailTakenError(ApiError):
    code = ErrorCode.EMAIL_TAKEN
    status_code = 409


class ForbiddenError(ApiError):
    code = ErrorCode.FORBIDDEN
    status_code = 403


class NotFoundError(ApiError):
    code = ErrorCode.NOT_FOUND
    status_code = 404


class IdTakenError(ApiError):
    code = ErrorCode.ID_TAKEN
    status_code = 409


class SongLimitReachedError(ApiError):
    code = ErrorCode.SONG_LIMIT_REACHED
    status_code = 422


class PayloadTooLargeError(ApiError):
    code = ErrorCode.PAYLOAD_TOO_LARGE
    status_code = 413


class InternalError(ApiError):
    code = ErrorCode.INTERNAL_ERROR
    status_code = 500
