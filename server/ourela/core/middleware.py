"""ASGI middleware for every HTTP request."""

from secrets import token_hex
from time import perf_counter

import structlog
from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from ourela.core.error_handlers import build_error_response
from ourela.core.errors import TooLargeError
from ourela.core.i18n import SOURCE_LANGUAGE, LanguageChoice, _, find_language, set_reader

logger = structlog.get_logger()

MEBIBYTE = 1024 * 1024


class RequestContextMiddleware:
    """Sets the language, adds a request id and the default headers, and logs the request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            await self.app(scope, receive, send)
            return
        # Authentication replaces this with the member's language.
        language = find_language(Headers(scope=scope).get("accept-language", "")) or SOURCE_LANGUAGE
        set_reader(LanguageChoice(language, language))
        request_id = token_hex(8)
        started_at = perf_counter()
        status_code = 500
        structlog.contextvars.bind_contextvars(request_id=request_id)

        async def send_with_headers(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers["X-Request-Id"] = request_id
                headers["X-Content-Type-Options"] = "nosniff"
                # The phone's HTTP cache would otherwise keep a member's data after sign-out.
                is_static = scope["path"].startswith("/static/")
                headers.setdefault("Cache-Control", "no-cache" if is_static else "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_headers)
        finally:
            # The path can hold a client link. The template lacks the prefix of a nested router.
            route = scope.get("route")
            logger.info(
                "request",
                method=scope["method"],
                route=getattr(route, "path", None),
                endpoint=getattr(route, "name", None),
                status=status_code,
                duration_ms=round((perf_counter() - started_at) * 1000, 1),
            )


class BodyLimitErrorMiddleware:
    """Replaces Starlette's plain-text 413 with an API error that names the route's limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http" or scope["method"] == "GET":
            await self.app(scope, receive, send)
            return
        is_replaced = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_replaced
            if message["type"] == "http.response.start" and message["status"] == 413:
                is_replaced = True
                limit = scope[MAX_BODY_SIZE_SCOPE_KEY] // MEBIBYTE
                error = TooLargeError(
                    "too_large", _("That is larger than the {limit} MB limit.", limit=limit)
                )
                await build_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_or_replace)
