import asyncio
import json
from unittest.mock import patch

import pytest
from starlette.websockets import WebSocketDisconnect

from ourela.auth.caller import load_caller
from ourela.members.models import AccountStatus
from ourela.realtime.router import MAX_FRAME_SIZE
from tests.support.members import update_member
from tests.support.sockets import open_socket, receive_frame


def receive_close_code(socket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        receive_frame(socket)
    return disconnect.value.code


def build_ping(size):
    frame = json.dumps({"type": "ping"})
    return frame + " " * (size - len(frame))


def test_invalid_token_is_accepted_then_closed(client):
    with client.websocket_connect("/ws?token=invalid") as socket:
        assert receive_close_code(socket) == 4401


def test_frame_at_the_size_limit_is_answered(member):
    with open_socket(member) as socket:
        socket.send_text(build_ping(MAX_FRAME_SIZE))

        assert receive_frame(socket) == {"type": "pong"}


def test_frame_past_the_size_limit_closes_the_socket(member):
    with open_socket(member) as socket:
        socket.send_text(build_ping(MAX_FRAME_SIZE + 1))

        assert receive_close_code(socket) == 1009


def test_sign_out_closes_the_socket(member):
    with open_socket(member) as socket:
        member.post("/auth/logout")

        assert receive_close_code(socket) == 4401


def test_sign_out_during_the_handshake_closes_the_socket(client, member):
    async def load_then_sign_out(session, login_session_id):
        caller = await load_caller(session, login_session_id)
        await asyncio.to_thread(member.post, "/auth/logout")
        await asyncio.to_thread(receive_close_code, earlier_socket)
        return caller

    with (
        open_socket(member) as earlier_socket,
        patch("ourela.realtime.hub.load_caller", load_then_sign_out),
        client.websocket_connect(f"/ws?token={member.token}") as socket,
    ):
        assert receive_close_code(socket) == 4401


def test_heartbeat_closes_the_socket_of_a_suspended_member(database, member):
    with open_socket(member) as socket:
        update_member(database, member, account_status=AccountStatus.SUSPENDED)
        socket.send_json({"type": "ping"})

        assert receive_close_code(socket) == 4403


@pytest.mark.parametrize("text", ["not json", "[]", '{"type": "unknown"}'])
def test_malformed_frame_gets_an_error(member, text):
    with open_socket(member) as socket:
        socket.send_text(text)

        assert receive_frame(socket)["type"] == "error"
