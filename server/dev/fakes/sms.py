from dataclasses import dataclass

from kivam.adapters.sms import SmsDeliveryError


@dataclass(frozen=True)
class RecordedSms:
    phone: str
    text: str


class FakeSmsSender:
    def __init__(self) -> None:
        self.messages: list[RecordedSms] = []
        self.is_available = True

    async def send_sms(self, *, phone: str, text: str) -> None:
        if not self.is_available:
            raise SmsDeliveryError("FakeSmsSender.is_available is False")
        self.messages.append(RecordedSms(phone, text))
