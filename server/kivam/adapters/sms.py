import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from typing import Protocol

import aiosmtplib

from kivam.core.settings import Settings

# Shorter than the app's 15 s request timeout, so that the user sees the real cause.
SEND_TIMEOUT_SECONDS = 10


class SmsDeliveryError(Exception):
    pass


class SmsSender(Protocol):
    async def send_sms(self, *, phone: str, text: str) -> None:
        """Raise `SmsDeliveryError` unless the gateway accepts the message."""


class SmtpSmsSender:
    """Sends through an email-to-SMS gateway, to `<phone without +>@<sms_gateway_domain>`."""

    def __init__(self, settings: Settings, timeout_seconds: float = SEND_TIMEOUT_SECONDS) -> None:
        self._settings = settings
        self._timeout_seconds = timeout_seconds

    async def send_sms(self, *, phone: str, text: str) -> None:
        settings = self._settings
        message = EmailMessage()
        message["From"] = settings.smtp_sender
        message["To"] = f"{phone.removeprefix('+')}@{settings.sms_gateway_domain}"
        message["Date"] = formatdate()
        message["Message-ID"] = make_msgid(domain=settings.smtp_sender.rpartition("@")[2])
        message.set_content(text)
        try:
            async with asyncio.timeout(self._timeout_seconds):
                await aiosmtplib.send(
                    message,
                    hostname=settings.smtp_host,
                    port=settings.smtp_port,
                    username=settings.smtp_username,
                    password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
                    use_tls=settings.smtp_security == "tls",
                    start_tls=settings.smtp_security == "starttls",
                )
        except (aiosmtplib.SMTPException, OSError) as error:
            raise SmsDeliveryError(f"SMTP server {settings.smtp_host} did not accept the message") from error
