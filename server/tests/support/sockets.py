from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager

RECEIVE_TIMEOUT_SECONDS = 30

_receivers = ThreadPoolExecutor(max_workers=32)


def receive_frame(socket):
    """The test client's own `receive_json` has no timeout."""
    return _receivers.submit(socket.receive_json).result(RECEIVE_TIMEOUT_SECONDS)


@contextmanager
def open_socket(member):
    """Connect as `member` and consume the `ready` frame."""
    with member.client.websocket_connect(f"/ws?token={member.token}") as socket:
        assert receive_frame(socket) == {"type": "ready"}
        yield socket
