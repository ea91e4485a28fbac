"""Dispatch of the frames that a client sends."""

from collections.abc import Awaitable, Callable
from typing import Any

from pydantic import BaseModel, ValidationError

from ourela.core.error_handlers import convert_to_domain_error
from ourela.core.errors import DomainError, RuleError
from ourela.core.i18n import _, set_reader
from ourela.core.validation_messages import describe_error
from ourela.realtime.connection import Connection
from ourela.realtime.hub import reauthenticate_connections
from ourela.realtime.schemas import ErrorFrame, PingFrame, PongFrame

# The model and the handler of each frame type.
FrameHandlers = dict[str, tuple[type[BaseModel], Callable[[Connection, Any], Awaitable[None]]]]


class FrameHeader(BaseModel):
    type: str
    clientMessageId: str | None = None  # noqa: N815


async def handle_ping(connection: Connection, frame: PingFrame) -> None:
    await reauthenticate_connections([connection])
    connection.send_frame(PongFrame())


PING_HANDLERS: FrameHandlers = {"ping": (PingFrame, handle_ping)}


def _convert_error(error: Exception) -> DomainError:
    if isinstance(error, ValidationError):
        return RuleError("invalid", describe_error(error.errors()[0]))
    return convert_to_domain_error(error)


async def handle_frame(handlers: FrameHandlers, connection: Connection, text: str) -> None:
    """Run the frame's handler. A refusal is answered with an `error` frame."""
    set_reader(connection.caller)
    client_message_id = None
    try:
        header = FrameHeader.model_validate_json(text)
        client_message_id = header.clientMessageId
        if header.type not in handlers:
            raise RuleError("unknown_frame", _("Please update the app."), frame_type=header.type)
        frame_model, handler = handlers[header.type]
        await handler(connection, frame_model.model_validate_json(text))
    except Exception as error:
        refusal = _convert_error(error)
        if refusal.status_code == 500:
            raise
        connection.send_frame(
            ErrorFrame(
                code=refusal.code, message=refusal.message, client_message_id=client_message_id
            )
        )
