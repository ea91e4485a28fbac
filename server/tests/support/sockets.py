from contextlib import contextmanager


@contextmanager
def open_socket(member):
    """Connect as `member` and consume the `ready` frame."""
    with member.client.websocket_connect(f"/ws?token={member.token}") as socket:
        assert socket.receive_json() == {"type": "ready"}
        yield socket
