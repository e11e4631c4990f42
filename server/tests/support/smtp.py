import socket
from contextlib import contextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as server_socket:
        return server_socket.getsockname()[1]


class RecordingSmtpHandler:
    def __init__(self):
        self.messages = []

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return "250 OK"


@contextmanager
def run_smtp_server():
    """Yield a plain-text SMTP server on loopback, with `port` and `handler.messages`."""
    controller = Controller(RecordingSmtpHandler(), hostname="127.0.0.1", port=find_free_port())
    controller.start()
    try:
        yield controller
    finally:
        controller.stop()
