"""The ASGI application."""

import asyncio
import gc
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager, suppress

from fastapi import FastAPI
from fastapi.staticfiles import StaticFiles
from starlette.middleware.gzip import GZipMiddleware

from ourela.community.chat.socket_handlers import FRAME_HANDLERS, SIGNAL_HANDLERS
from ourela.core.database import dispose_engines
from ourela.core.error_handlers import add_error_handlers
from ourela.core.events import close_redis
from ourela.core.logging import configure_logging
from ourela.core.middleware import BodyLimitErrorMiddleware, RequestContextMiddleware
from ourela.core.openapi import get_operation_id
from ourela.core.settings import get_settings
from ourela.mail.transport import SendMail, create_smtp_sender, set_sender
from ourela.realtime.frames import PING_HANDLERS
from ourela.realtime.hub import Hub
from ourela.routes import add_routes
from ourela.web.rendering import STATIC_DIRECTORY, render_error_page

SUBSCRIBE_TIMEOUT_SECONDS = 2
# At the default of 700, the collector runs during every list request.
GARBAGE_COLLECTION_THRESHOLD = 50_000
COMPRESSION_LEVEL = 4
# A download keeps its Content-Length, and its ETag stays valid for range requests.
UNCOMPRESSED_TYPES = (
    "application/octet-stream",
    "application/zip",
    "audio/*",
    "font/*",
    "image/*",
    "video/*",
)


def create_app(*, send_mail: SendMail | None = None) -> FastAPI:
    """`send_mail` replaces SMTP. The worker delivers; the API only queues."""

    @asynccontextmanager
    async def run_lifespan(app: FastAPI) -> AsyncIterator[None]:
        settings = get_settings()
        configure_logging()
        gc.set_threshold(GARBAGE_COLLECTION_THRESHOLD)
        set_sender(send_mail or create_smtp_sender(settings))
        app.state.frame_handlers = PING_HANDLERS | FRAME_HANDLERS
        app.state.hub = hub = Hub(SIGNAL_HANDLERS)
        relay_task = asyncio.create_task(hub.relay_events())
        # The API also starts without Redis; sockets are refused until it is back.
        with suppress(TimeoutError):
            await asyncio.wait_for(hub.subscribed.wait(), SUBSCRIBE_TIMEOUT_SECONDS)
        yield
        relay_task.cancel()
        await asyncio.wait([relay_task])
        await close_redis()
        await dispose_engines()

    app = FastAPI(
        title="Ourela",
        version="2.0.0",
        lifespan=run_lifespan,
        generate_unique_id_function=get_operation_id,
        docs_url=None,
        redoc_url=None,
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    add_routes(app)
    app.mount("/static", StaticFiles(directory=STATIC_DIRECTORY), name="static")
    add_error_handlers(app, render_error_page)
    app.add_middleware(BodyLimitErrorMiddleware)
    app.add_middleware(
        GZipMiddleware, compresslevel=COMPRESSION_LEVEL, exclude_content_types=UNCOMPRESSED_TYPES
    )
    app.add_middleware(RequestContextMiddleware)
    return app


app = create_app()
