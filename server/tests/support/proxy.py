"""A loopback TCP proxy that can stop forwarding, as a frozen server stops answering."""

import socket
import threading
from contextlib import suppress
from socketserver import BaseRequestHandler, ThreadingTCPServer

MAX_FREEZE_SECONDS = 60


class _ProxyHandler(BaseRequestHandler):
    def handle(self):
        with socket.create_connection(self.server.target_address) as upstream:
            arguments = (upstream, self.request)
            threading.Thread(target=self._forward_bytes, args=arguments, daemon=True).start()
            self._forward_bytes(self.request, upstream)

    def _forward_bytes(self, source, destination):
        with suppress(OSError):
            while data := source.recv(65536):
                self.server.forwarding.wait(MAX_FREEZE_SECONDS)
                destination.sendall(data)
            destination.shutdown(socket.SHUT_RDWR)


class FreezableProxy(ThreadingTCPServer):
    """Clear `forwarding` to freeze every connection, and set it to resume."""

    daemon_threads = True

    def __init__(self, target_address):
        super().__init__(("127.0.0.1", 0), _ProxyHandler)
        self.target_address = target_address
        self.forwarding = threading.Event()
        self.forwarding.set()
        threading.Thread(target=self.serve_forever, daemon=True).start()

    def __exit__(self, *error):
        self.forwarding.set()
        self.shutdown()
        self.server_close()
