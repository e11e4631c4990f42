from collections.abc import Sequence
from datetime import timedelta
from math import ceil

from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.core.settings import Settings
from kivam.models import VerificationAction, VerificationCode

RESEND_INTERVAL = timedelta(seconds=60)
HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


def check_code_limits(settings: Settings, new_code: VerificationCode, codes: Sequence[VerificationCode]) -> None:
    """Raise unless `new_code` may be sent, given the earlier `codes`."""

    def compute_wait_seconds(counted_codes: list[VerificationCode], limit: int, window: timedelta) -> int:
        if len(counted_codes) < limit:
            return 0
        oldest_within_limit = sorted(code.created_at for code in counted_codes)[-limit]
        return ceil((oldest_within_limit + window - new_code.created_at).total_seconds())

    phone_codes = [code for code in codes if code.phone_hash == new_code.phone_hash]
    group_codes = [code for code in phone_codes if get_limit_group(code) == get_limit_group(new_code)]
    ip_codes = [code for code in codes if code.ip_hash == new_code.ip_hash]
    wait_seconds = max(
        compute_wait_seconds(group_codes, settings.codes_per_phone_per_hour, HOUR),
        compute_wait_seconds(group_codes, settings.codes_per_phone_per_day, DAY),
        compute_wait_seconds(ip_codes, settings.codes_per_ip_per_hour, HOUR),
    )
    if wait_seconds > 0:
        raise ApiError(ErrorCode.RATE_LIMITED, "code request limit reached", retry_after_seconds=wait_seconds)

    action_codes = [code for code in phone_codes if code.action == new_code.action]
    wait_seconds = compute_wait_seconds(action_codes, 1, RESEND_INTERVAL)
    if wait_seconds > 0:
        raise ApiError(
            ErrorCode.CODE_RESEND_TOO_SOON,
            f"a code for action {new_code.action} can be resent in {wait_seconds} seconds",
            retry_after_seconds=wait_seconds,
        )


def get_limit_group(code: VerificationCode) -> VerificationAction | None:
    """An action that anyone can request for any number is counted alone, so that it can't block the owner's actions."""
    return code.action if code.action in (VerificationAction.SIGN_IN, VerificationAction.CONFIRM_NEW_PHONE) else None
