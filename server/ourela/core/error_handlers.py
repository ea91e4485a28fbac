"""Turns exceptions into responses: JSON for the API, a page for browsers."""

from collections.abc import Callable

import structlog
from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException
from starlette.requests import ClientDisconnect

from ourela.core.errors import (
    ConflictError,
    DomainError,
    NotFoundError,
    RuleError,
    UnavailableError,
)
from ourela.core.i18n import _
from ourela.core.validation_messages import describe_fields

logger = structlog.get_logger()

RenderErrorPage = Callable[[Request, DomainError], Response]

HANDLED_TYPES = (
    ClientDisconnect,
    DomainError,
    HTTPException,
    sqlalchemy_errors.DataError,
    sqlalchemy_errors.IntegrityError,
    sqlalchemy_errors.OperationalError,
    sqlalchemy_errors.TimeoutError,
    OSError,
    Exception,
)


def convert_to_domain_error(error: Exception) -> DomainError:
    match error:
        case DomainError():
            return error
        case ClientDisconnect():
            return RuleError(
                "incomplete_request", _("The connection ended before the request did.")
            )
        case HTTPException(status_code=404):
            return NotFoundError()
        case HTTPException():
            converted = DomainError("bad_request", _("We couldn’t read that request."))
            converted.status_code = error.status_code
            converted.headers = dict(error.headers or {})
            return converted
        case sqlalchemy_errors.DataError():
            return RuleError("invalid", _("Something you entered is out of range or not allowed."))
        case sqlalchemy_errors.IntegrityError():
            # Services check their rules first, so a violated constraint is a lost race.
            logger.warning(
                "constraint_violated", error_type=type(error.__cause__ or error).__name__
            )
            return ConflictError()
        case sqlalchemy_errors.OperationalError() | sqlalchemy_errors.TimeoutError() | OSError():
            logger.error("dependency_unavailable", error=str(error))
            return UnavailableError()
    unexpected = DomainError("internal", _("Something went wrong on our side. Please try again."))
    unexpected.status_code = 500
    return unexpected


def build_error_response(error: DomainError, fields: dict[str, str] | None = None) -> Response:
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.reason:
        body["reason"] = error.reason
    if error.field:
        fields = {error.field: error.message}
    if fields:
        body["fields"] = fields
    return JSONResponse(body, error.status_code, headers=error.headers)


def add_error_handlers(app: FastAPI, render_error_page: RenderErrorPage) -> None:
    def build_response(
        request: Request, error: DomainError, fields: dict[str, str] | None
    ) -> Response:
        if "text/html" in request.headers.get("accept", ""):
            return render_error_page(request, error)
        return build_error_response(error, fields)

    async def handle_error(request: Request, error: Exception) -> Response:
        return build_response(request, convert_to_domain_error(error), None)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(request: Request, error: RequestValidationError) -> Response:
        if any(detail["loc"][0] == "path" for detail in error.errors()):
            return build_response(request, NotFoundError(), None)
        fields = describe_fields(error.errors())
        return build_response(request, RuleError("invalid", next(iter(fields.values()))), fields)

    for error_type in HANDLED_TYPES:
        app.add_exception_handler(error_type, handle_error)
