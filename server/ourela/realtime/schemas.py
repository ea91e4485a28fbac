from typing import Literal

from ourela.core.schemas import RequestModel, SocketFrame


class PingFrame(SocketFrame, RequestModel):
    type: Literal["ping"]


class PongFrame(SocketFrame):
    type: Literal["pong"] = "pong"


class ReadyFrame(SocketFrame):
    """The first frame. Every event committed after it reaches this socket or closes it."""

    type: Literal["ready"] = "ready"


class MemberUpdatedFrame(SocketFrame):
    """The member's plan, role or profile changed."""

    type: Literal["member.updated"] = "member.updated"


class ErrorFrame(SocketFrame):
    type: Literal["error"] = "error"
    code: str
    message: str
    client_message_id: str | None = None
