"""JSON logs on standard error, with no query strings."""

import logging
import re

import structlog

# `/ws?token=…` and the one-time links carry secrets in the query string.
QUERY_STRING_PATTERN = re.compile(r"\?[^\s\"]+")


def strip_query_strings(
    _logger: object, _method_name: str, entry: structlog.typing.EventDict
) -> structlog.typing.EventDict:
    entry["event"] = QUERY_STRING_PATTERN.sub("", str(entry["event"]))
    return entry


def configure_logging() -> None:
    shared_processors: list[structlog.typing.Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.processors.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    renderer = structlog.processors.JSONRenderer()
    structlog.configure(
        processors=[*shared_processors, renderer],
        wrapper_class=structlog.make_filtering_bound_logger(logging.INFO),
        logger_factory=structlog.WriteLoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=[*shared_processors, strip_query_strings], processor=renderer
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    for name in ("uvicorn", "uvicorn.error", "uvicorn.access"):
        logging.getLogger(name).handlers.clear()
        logging.getLogger(name).propagate = True
        logging.getLogger(name).setLevel(logging.WARNING)
    # RequestContextMiddleware logs each request by its route template instead.
    logging.getLogger("uvicorn.access").disabled = True
