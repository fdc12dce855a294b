"""Domain errors. Each message is a sentence that a client can show to its user."""

from http import HTTPStatus

from pydantic import BaseModel


class ErrorBody(BaseModel):
    """The body of every error response. `fields` maps a field name to its message."""

    code: str
    message: str
    fields: dict[str, str]


class DomainError(Exception):
    status_code: HTTPStatus

    def __init__(self, code: str, message: str, fields: dict[str, str] | None = None) -> None:
        super().__init__(message)
        self.body = ErrorBody(code=code, message=message, fields=fields or {})


class UnauthorizedError(DomainError):
    status_code = HTTPStatus.UNAUTHORIZED


class ForbiddenError(DomainError):
    status_code = HTTPStatus.FORBIDDEN


class NotFoundError(DomainError):
    """Also raised for a record of another organization or driver."""

    status_code = HTTPStatus.NOT_FOUND

    def __init__(self, record_name: str) -> None:
        super().__init__("not_found", f"This {record_name} was not found.")


class ConflictError(DomainError):
    status_code = HTTPStatus.CONFLICT


class UnsupportedMediaTypeError(DomainError):
    status_code = HTTPStatus.UNSUPPORTED_MEDIA_TYPE


class PayloadTooLargeError(DomainError):
    status_code = HTTPStatus.REQUEST_ENTITY_TOO_LARGE


class InvalidFieldsError(DomainError):
    status_code = HTTPStatus.UNPROCESSABLE_ENTITY

    def __init__(self, fields: dict[str, str], message: str | None = None) -> None:
        super().__init__("invalid_fields", message or " ".join(fields.values()), fields)


class TooManyRequestsError(DomainError):
    status_code = HTTPStatus.TOO_MANY_REQUESTS


class ServiceUnavailableError(DomainError):
    status_code = HTTPStatus.SERVICE_UNAVAILABLE
