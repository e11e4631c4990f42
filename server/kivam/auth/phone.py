from typing import Annotated

import phonenumbers
from pydantic import Field

from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.core.schemas import PlainText

TypedPhone = Annotated[PlainText, Field(max_length=40)]
"""A phone number as it was typed. Pass it to `normalize_phone`."""


def normalize_phone(typed_phone: str) -> str:
    """Return the E.164 form of a Turkish mobile number."""
    try:
        number = phonenumbers.parse(typed_phone, "TR")
    except phonenumbers.NumberParseException as error:
        raise build_phone_error(ErrorCode.PHONE_INVALID, "phone is not a phone number") from error
    if not phonenumbers.is_valid_number_for_region(number, "TR"):
        raise build_phone_error(ErrorCode.PHONE_INVALID, "phone is not a valid Turkish number")
    if phonenumbers.number_type(number) != phonenumbers.PhoneNumberType.MOBILE:
        raise build_phone_error(ErrorCode.PHONE_NOT_MOBILE, "phone is not a mobile number")
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def build_phone_error(code: ErrorCode, message: str) -> ApiError:
    return ApiError(code, message, fields={"phone": code})
