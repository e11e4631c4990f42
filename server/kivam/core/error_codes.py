from enum import StrEnum
from typing import Self


class ErrorCode(StrEnum):
    """The `code` of an error response. The app translates each one."""

    status_code: int

    def __new__(cls, value: str, status_code: int) -> Self:
        member = str.__new__(cls, value)
        member._value_ = value
        member.status_code = status_code
        return member

    BAD_REQUEST = "bad_request", 400
    UNAUTHENTICATED = "unauthenticated", 401
    ROLE_FORBIDDEN = "role_forbidden", 403
    VERIFICATION_REQUIRED = "verification_required", 403
    NOT_FOUND = "not_found", 404
    METHOD_NOT_ALLOWED = "method_not_allowed", 405
    PHONE_TAKEN = "phone_taken", 409
    SLOT_TAKEN = "slot_taken", 409
    ID_CONFLICT = "id_conflict", 409
    CLIENT_OVERLAP = "client_overlap", 409
    TOO_MANY_PENDING = "too_many_pending", 409
    INVALID_TRANSITION = "invalid_transition", 409
    CANCEL_DEADLINE_PASSED = "cancel_deadline_passed", 409
    FOLLOW_UP_NOT_ALLOWED = "follow_up_not_allowed", 409
    REVIEW_NOT_ALLOWED = "review_not_allowed", 409
    REVIEW_LOCKED = "review_locked", 409
    JOIN_WINDOW_CLOSED = "join_window_closed", 409
    ROOM_NOT_READY = "room_not_ready", 409
    NOTE_CONFLICT = "note_conflict", 409
    PROGRAM_CONFLICT = "program_conflict", 409
    PAYLOAD_TOO_LARGE = "payload_too_large", 413
    VALIDATION_FAILED = "validation_failed", 422
    PHONE_INVALID = "phone_invalid", 422
    PHONE_NOT_MOBILE = "phone_not_mobile", 422
    CODE_INCORRECT = "code_incorrect", 422
    CODE_EXPIRED = "code_expired", 422
    SLOT_INVALID = "slot_invalid", 422
    MODE_NOT_OFFERED = "mode_not_offered", 422
    PROFILE_INCOMPLETE = "profile_incomplete", 422
    IMAGE_INVALID = "image_invalid", 422
    IMAGE_TOO_MANY_PIXELS = "image_too_many_pixels", 422
    PDF_INVALID = "pdf_invalid", 422
    CODE_ATTEMPTS_EXCEEDED = "code_attempts_exceeded", 429
    CODE_RESEND_TOO_SOON = "code_resend_too_soon", 429
    RATE_LIMITED = "rate_limited", 429
    INTERNAL_ERROR = "internal_error", 500
    SMS_UNAVAILABLE = "sms_unavailable", 503
    STORAGE_UNAVAILABLE = "storage_unavailable", 503
    SERVICE_UNAVAILABLE = "service_unavailable", 503
