"""Maps every kind of failure to a status code and an ErrorBody."""

import logging
from collections.abc import Iterable, Mapping
from http import HTTPStatus
from typing import Any

import asyncpg
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy.exc import DBAPIError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from clearstart.database import get_driver_error
from clearstart.errors import DomainError, ErrorBody, InvalidFieldsError, ServiceUnavailableError

logger = logging.getLogger(__name__)

# Keys are Pydantic error types; placeholders are filled from the error's context.
VALIDATION_MESSAGES = {
    "missing": "This field is required.",
    "string_too_short": "This field is required.",
    "string_too_long": "Use at most {max_length} characters.",
    "too_long": "Use at most {max_length} entries.",
    "greater_than_equal": "Enter {ge} or more.",
    "less_than_equal": "Enter {le} or less.",
    "decimal_max_places": "Use at most {decimal_places} decimal places.",
    "decimal_parsing": "Enter a number.",
    "int_parsing": "Enter a whole number.",
    "json_invalid": "The request body is not valid JSON.",
    "value_error": "{error}",
}

HTTP_ERROR_CODES = {404: "not_found", 405: "method_not_allowed", 413: "payload_too_large"}

# SQLAlchemy passes a socket error through without wrapping it.
DATABASE_ERRORS = (DBAPIError, PoolTimeoutError, OSError)
DRIVER_OUTAGE_ERRORS = (
    asyncpg.PostgresConnectionError,
    asyncpg.InsufficientResourcesError,
    asyncpg.OperatorInterventionError,
    asyncpg.DeadlockDetectedError,
)


def build_error_response(error: DomainError) -> JSONResponse:
    return JSONResponse(error.body.model_dump(), error.status_code)


def _get_field_name(validation_error: Mapping[str, Any]) -> str:
    return str([part for part in validation_error["loc"] if isinstance(part, str)][-1])


def _get_field_message(validation_error: Mapping[str, Any]) -> str:
    template = VALIDATION_MESSAGES.get(validation_error["type"])
    if template is None:
        return f"{validation_error['msg']}."
    return template.format_map(validation_error.get("ctx", {}))


def get_field_messages(validation_errors: Iterable[Mapping[str, Any]]) -> dict[str, str]:
    return {_get_field_name(error): _get_field_message(error) for error in validation_errors}


def is_database_outage(error: Exception) -> bool:
    """Tell an outage from a faulty statement, among DATABASE_ERRORS."""
    if not isinstance(error, DBAPIError):
        return True
    return error.connection_invalidated or isinstance(get_driver_error(error), DRIVER_OUTAGE_ERRORS)


async def handle_domain_error(_request: Request, error: DomainError) -> JSONResponse:
    return build_error_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    fields = get_field_messages(error.errors())
    message = " ".join(
        f"{name.replace('_', ' ').capitalize()}: {text}" for name, text in fields.items()
    )
    return build_error_response(InvalidFieldsError(fields, message))


async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
    code = HTTP_ERROR_CODES.get(error.status_code, "bad_request")
    body = ErrorBody(code=code, message=error.detail, fields={})
    return JSONResponse(body.model_dump(), error.status_code, error.headers)


async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    if not is_database_outage(error):
        raise error
    logger.warning("The database is unavailable: %r", error)
    return build_error_response(
        ServiceUnavailableError(
            "database_unavailable", "The service is unavailable right now. Try again shortly."
        )
    )


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    body = ErrorBody(code="internal_error", message="Something went wrong. Try again.", fields={})
    return JSONResponse(body.model_dump(), HTTPStatus.INTERNAL_SERVER_ERROR)


def register_error_handlers(app: FastAPI) -> None:
    app.exception_handler(DomainError)(handle_domain_error)
    app.exception_handler(RequestValidationError)(handle_validation_error)
    app.exception_handler(HTTPException)(handle_http_error)
    for error_type in DATABASE_ERRORS:
        app.exception_handler(error_type)(handle_database_error)
    app.exception_handler(Exception)(handle_unexpected_error)
