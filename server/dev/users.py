from datetime import datetime
from typing import Any

from kivam.legal.versions import NOTICE_VERSION, TERMS_VERSION
from kivam.models import Role, User


def build_user(*, phone: str, role: Role, full_name: str, created_at: datetime, **fields: Any) -> User:
    """A user who accepted the current legal texts at `created_at`, for seeds, tests and benchmarks."""
    return User(
        phone=phone,
        role=role,
        full_name=full_name,
        accepted_terms_at=created_at,
        terms_version=TERMS_VERSION,
        acknowledged_notice_at=created_at,
        notice_version=NOTICE_VERSION,
        created_at=created_at,
        **fields,
    )
