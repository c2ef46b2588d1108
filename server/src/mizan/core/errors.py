from enum import StrEnum, auto


class ErrorCode(StrEnum):
    """The app translates each code; `message` is for developers."""

    VALIDATION_FAILED = auto()
    UNAUTHORIZED = auto()
    INVALID_ID_TOKEN = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    ID_CONFLICT = auto()

    ONBOARDING_REQUIRED = auto()
    ACCOUNT_SUSPENDED = auto()
    ROLE_LOCKED = auto()
    NAME_LOCKED = auto()
    ACTIVE_JOBS_EXIST = auto()

    ACTION_NOT_ALLOWED = auto()
    TOO_MANY_OPEN_REQUESTS = auto()
    PROVIDER_UNAVAILABLE = auto()
    REQUEST_NOT_OPEN = auto()
    OFFER_ALREADY_PENDING = auto()
    OFFER_NOT_PENDING = auto()
    INVALID_STAGE = auto()
    PRICE_CONFLICT = auto()
    PRICE_APPROVAL_REQUIRED = auto()
    PRICE_CHANGE_NOT_PENDING = auto()
    ALREADY_REVIEWED = auto()
    REVIEW_LOCKED = auto()
    ALREADY_REPLIED = auto()
    THREAD_READ_ONLY = auto()

    APPLICATION_ALREADY_DECIDED = auto()
    REPORT_ALREADY_RESOLVED = auto()

    INVALID_IMAGE = auto()
    IMAGE_TOO_LARGE = auto()
    STORAGE_UNAVAILABLE = auto()


class ApiError(Exception):
    status_code = 500

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.field_errors: dict[str, str] = {}
        self.headers: dict[str, str] = {}


class UnauthorizedError(ApiError):
    status_code = 401


class ForbiddenError(ApiError):
    status_code = 403


class NotFoundError(ApiError):
    """Also raised for a row that the caller may not see, so that the two cases look alike."""

    status_code = 404

    def __init__(self, parameter: str, value: object) -> None:
        super().__init__(ErrorCode.NOT_FOUND, f"{parameter}={value} was not found")


class ConflictError(ApiError):
    status_code = 409


class ValidationError(ApiError):
    """`field` is the name on the wire, in camelCase."""

    status_code = 422

    def __init__(self, field: str, message: str, code: ErrorCode = ErrorCode.VALIDATION_FAILED) -> None:
        super().__init__(code, f"{field}: {message}")
        self.field_errors = {field: message}


class UnavailableError(ApiError):
    status_code = 503
