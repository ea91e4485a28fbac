"""Domain exceptions. `error_handlers` turns each into a `{code, message}` response."""

from typing import Any

from ourela.core.i18n import _


class DomainError(Exception):
    """A refusal that the member can understand.

    `message` is shown to the member, under `field` (a camelCase path) when one is given.
    `context` names the parameters and values for logs and tracebacks, and is never sent.
    """

    status_code = 422
    # Narrows `code` where a client shows some cases differently.
    reason: str | None = None

    def __init__(
        self, code: str, message: str, *, field: str | None = None, **context: Any
    ) -> None:
        values = " ".join(f"{name}={value}" for name, value in context.items())
        super().__init__(f"{code} {values}".strip())
        self.code = code
        self.message = str(message)
        self.field = field
        self.headers: dict[str, str] = {}


class RuleError(DomainError):
    """The request is well formed but breaks a business rule."""


class UnauthenticatedError(DomainError):
    status_code = 401

    def __init__(self, code: str = "unauthenticated", message: str | None = None) -> None:
        super().__init__(code, message or _("Please sign in again."))
        self.headers = {"WWW-Authenticate": "Bearer"}


class ForbiddenError(DomainError):
    status_code = 403

    def __init__(self, code: str = "forbidden", message: str | None = None, **context: Any) -> None:
        super().__init__(code, message or _("You can’t do that."), **context)


class InactiveError(ForbiddenError):
    def __init__(
        self,
        message: str | None = None,
        *,
        reason: str | None = None,
        **context: Any,
    ) -> None:
        super().__init__("inactive", message or _("Your membership is not active."), **context)
        self.reason = reason


class NotFoundError(DomainError):
    status_code = 404

    def __init__(self, **context: Any) -> None:
        super().__init__(
            "not_found", _("We couldn’t find that. It may have been deleted."), **context
        )


class ConflictError(DomainError):
    status_code = 409

    def __init__(self, **context: Any) -> None:
        super().__init__("conflict", _("This was already saved with other details."), **context)


class TooLargeError(DomainError):
    status_code = 413


class RateLimitError(DomainError):
    status_code = 429

    def __init__(self, message: str, *, retry_after_seconds: int) -> None:
        super().__init__("rate_limited", message, retry_after_seconds=retry_after_seconds)
        self.headers = {"Retry-After": str(retry_after_seconds)}


class UnavailableError(DomainError):
    status_code = 503

    def __init__(self, **context: Any) -> None:
        super().__init__(
            "unavailable", _("Ourela can’t do that right now. Please try again."), **context
        )
