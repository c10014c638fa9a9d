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
    FOLDER_TOO_DEEP = auto()
    PASSWORD_RESET_REQUIRED = auto()
    INVALID_RESET_CODE = auto()
    LAST_ADMIN = auto()
    INVITE_UNKNOWN = auto()
    INVITE_EXPIRED = auto()
    INVITE_USED = auto()
    ALREADY_MEMBER = auto()
    LIVE_SESSION_EXISTS = auto()
    NOT_LEADER = auto()
    SESSION_ENDED = auto()
    LEADER_CONNECTED = auto()
    RATE_LIMITED = auto()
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


class FolderTooDeepError(ApiError):
    code = ErrorCode.FOLDER_TOO_DEEP
    status_code = 422


class PasswordResetRequiredError(ApiError):
    code = ErrorCode.PASSWORD_RESET_REQUIRED
    status_code = 403


class InvalidResetCodeError(ApiError):
    code = ErrorCode.INVALID_RESET_CODE
    status_code = 400


class LastAdminError(ApiError):
    code = ErrorCode.LAST_ADMIN
    status_code = 409


class InviteUnknownError(ApiError):
    code = ErrorCode.INVITE_UNKNOWN
    status_code = 404


class InviteExpiredError(ApiError):
    code = ErrorCode.INVITE_EXPIRED
    status_code = 410


class InviteUsedError(ApiError):
    code = ErrorCode.INVITE_USED
    status_code = 410


class AlreadyMemberError(ApiError):
    code = ErrorCode.ALREADY_MEMBER
    status_code = 409


class LiveSessionExistsError(ApiError):
    code = ErrorCode.LIVE_SESSION_EXISTS
    status_code = 409


class NotLeaderError(ApiError):
    code = ErrorCode.NOT_LEADER
    status_code = 403


class SessionEndedError(ApiError):
    code = ErrorCode.SESSION_ENDED
    status_code = 410


class LeaderConnectedError(ApiError):
    code = ErrorCode.LEADER_CONNECTED
    status_code = 409


class RateLimitedError(ApiError):
    code = ErrorCode.RATE_LIMITED
    status_code = 429

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__(message)
        self.retry_after_seconds = retry_after_seconds


class PayloadTooLargeError(ApiError):
    code = ErrorCode.PAYLOAD_TOO_LARGE
    status_code = 413


class InternalError(ApiError):
    code = ErrorCode.INTERNAL_ERROR
    status_code = 500
