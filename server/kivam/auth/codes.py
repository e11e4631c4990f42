"""Sending and checking SMS codes. Call these without holding a database connection: `CodeStore` takes its own."""

import hmac
from datetime import timedelta
from functools import partial

from kivam.adapters.sms import SmsDeliveryError
from kivam.auth.messages import render_code_sms
from kivam.auth.rate_limits import check_code_limits
from kivam.auth.tokens import compute_keyed_hash
from kivam.core.context import AppContext
from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.models import Locale, VerificationAction, VerificationCode

CODE_LIFETIME = timedelta(minutes=5)
MAX_ATTEMPT_COUNT = 5


async def send_code(
    context: AppContext, *, phone: str, action: VerificationAction, locale: Locale, ip_address: str
) -> None:
    settings, adapters = context.settings, context.adapters
    code = adapters.generate_code()
    stored_code = VerificationCode(
        phone_hash=compute_keyed_hash(settings, phone),
        ip_hash=compute_keyed_hash(settings, ip_address),
        action=action,
        code_hash=compute_keyed_hash(settings, phone + code),
        created_at=adapters.clock.get_now(),
    )
    await adapters.code_store.reserve_code(stored_code, partial(check_code_limits, settings, stored_code))
    try:
        await adapters.sms_sender.send_sms(phone=phone, text=render_code_sms(code=code, action=action, locale=locale))
    except SmsDeliveryError as error:
        await adapters.code_store.release_code(stored_code.id)
        raise ApiError(ErrorCode.SMS_UNAVAILABLE, "the SMS gateway did not accept the code") from error
    # A released code escapes the rate limits, so a code accepts attempts only once it is sent.
    await adapters.code_store.mark_code_sent(stored_code.id)


async def redeem_code(context: AppContext, *, phone: str, action: VerificationAction, code: str) -> None:
    """Raise unless `code` is the current code of `phone` and `action`. Each call uses one attempt."""
    settings, code_store = context.settings, context.adapters.code_store
    expired_error = ApiError(ErrorCode.CODE_EXPIRED, f"phone has no unexpired, unused code for action {action}")
    attempts_error = ApiError(ErrorCode.CODE_ATTEMPTS_EXCEEDED, f"all {MAX_ATTEMPT_COUNT} attempts are used")

    phone_hash = compute_keyed_hash(settings, phone)
    stored_code = await code_store.find_latest_sent_code(phone_hash, action)
    now = context.adapters.clock.get_now()
    if stored_code is None or stored_code.is_used or now >= stored_code.created_at + CODE_LIFETIME:
        raise expired_error
    is_correct = hmac.compare_digest(stored_code.code_hash, compute_keyed_hash(settings, phone + code))
    attempt_count = await code_store.count_attempt(stored_code.id, MAX_ATTEMPT_COUNT, is_correct=is_correct)
    if attempt_count is None:
        # The error must not depend on `is_correct`. A concurrent request may have used the code.
        current_code = await code_store.find_latest_sent_code(phone_hash, action)
        raise expired_error if current_code is None or current_code.is_used else attempts_error
    if not is_correct:
        raise ApiError(ErrorCode.CODE_INCORRECT, "code is incorrect", attempts_left=MAX_ATTEMPT_COUNT - attempt_count)
