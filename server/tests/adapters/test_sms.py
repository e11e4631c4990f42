import socket

import pytest

from kivam.adapters.sms import SmsDeliveryError, SmtpSmsSender
from tests.support.smtp import find_free_port, run_smtp_server

SMS = {"phone": "+905321234567", "text": "123456 Kıvam giriş kodunuzdur."}


def build_sender(settings, *, port, security="none", timeout_seconds=10):
    return SmtpSmsSender(settings.model_copy(update={"smtp_port": port, "smtp_security": security}), timeout_seconds)


async def test_sms_is_mailed_to_the_gateway_address(settings):
    with run_smtp_server() as server:
        await build_sender(settings, port=server.port).send_sms(**SMS)

    assert [(message["To"], message.get_content().strip()) for message in server.handler.messages] == [
        ("905321234567@sms.kivam.example", SMS["text"])
    ]


async def test_default_security_refuses_a_server_without_starttls(settings):
    with run_smtp_server() as server, pytest.raises(SmsDeliveryError):
        await build_sender(settings, port=server.port, security=settings.smtp_security).send_sms(**SMS)


async def test_refused_connection_raises_a_delivery_error(settings):
    with pytest.raises(SmsDeliveryError):
        await build_sender(settings, port=find_free_port()).send_sms(**SMS)


async def test_silent_server_raises_a_delivery_error_at_the_timeout(settings):
    with socket.create_server(("127.0.0.1", 0)) as silent_socket, pytest.raises(SmsDeliveryError):
        await build_sender(settings, port=silent_socket.getsockname()[1], timeout_seconds=0.05).send_sms(**SMS)
