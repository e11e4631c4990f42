import hmac
from datetime import datetime
from enum import StrEnum

import jwt

from kivam.core.error_codes import ErrorCode
from kivam.core.errors import ApiError
from kivam.core.settings import Settings

ALGORITHM = "HS256"


class TokenAudience(StrEnum):
    SESSION = "session"
    """The subject is a session id."""
    SIGN_UP = "sign_up"
    """The subject is a verified phone number."""


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.token_secret.get_secret_value(), ALGORITHM)


def encode_token(settings: Settings, *, audience: TokenAudience, subject: str, expires_at: datetime) -> str:
    claims = {"aud": audience, "sub": subject, "exp": expires_at}
    return jwt.encode(claims, load_signing_key(settings), ALGORITHM)


def decode_token(settings: Settings, token: str, *, audience: TokenAudience, now: datetime) -> str:
    """Return the subject. Expiry is checked against `now`, because PyJWT would read the system clock."""
    try:
        claims = jwt.decode(
            token,
            load_signing_key(settings),
            [ALGORITHM],
            audience=audience,
            options={"require": ["exp", "sub"], "verify_exp": False},
        )
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.UNAUTHENTICATED, f"bearer token is not a valid {audience} token") from error
    if claims["exp"] <= now.timestamp():
        raise ApiError(ErrorCode.UNAUTHENTICATED, "bearer token has expired")
    return str(claims["sub"])


def compute_keyed_hash(settings: Settings, value: str) -> str:
    return hmac.digest(settings.hash_secret.get_secret_value().encode(), value.encode(), "sha256").hex()
