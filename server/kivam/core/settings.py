from pathlib import Path
from typing import Annotated, Literal

from cryptography.fernet import Fernet
from pydantic import AfterValidator, BeforeValidator, Field, SecretStr
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict

MIN_SECRET_LENGTH = 32
MIN_DISTINCT_CHARACTER_COUNT = 12


def validate_secret(secret: SecretStr) -> SecretStr:
    value = secret.get_secret_value()
    if len(value) < MIN_SECRET_LENGTH or len(set(value)) < MIN_DISTINCT_CHARACTER_COUNT:
        raise ValueError(f"must be a random value of at least {MIN_SECRET_LENGTH} characters")
    return secret


def validate_fernet_key(key: SecretStr) -> SecretStr:
    Fernet(key.get_secret_value())
    return key


def split_on_commas(value: object) -> object:
    return [item.strip() for item in value.split(",")] if isinstance(value, str) else value


RequiredText = Annotated[str, Field(min_length=1)]
StrongSecret = Annotated[SecretStr, AfterValidator(validate_secret)]
FernetKey = Annotated[StrongSecret, AfterValidator(validate_fernet_key)]


class Settings(BaseSettings):
    """Read from the environment. `.env.example` describes each variable."""

    model_config = SettingsConfigDict(hide_input_in_errors=True, env_ignore_empty=True)

    host: str = "127.0.0.1"
    port: int = 8000
    worker_count: int = Field(default=1, ge=1)

    database_url: str = Field(pattern=r"^postgres(ql)?://")
    database_pool_size: int = Field(default=20, ge=2)
    database_pool_timeout_seconds: float = 5
    file_directory: Path

    token_secret: StrongSecret
    hash_secret: StrongSecret
    encryption_keys: Annotated[list[FernetKey], NoDecode, BeforeValidator(split_on_commas), Field(min_length=1)]

    codes_per_phone_per_hour: int = 10
    codes_per_phone_per_day: int = 30
    codes_per_ip_per_hour: int = 200

    smtp_host: RequiredText
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    smtp_sender: RequiredText
    sms_gateway_domain: RequiredText

    galene_url: RequiredText
    galene_username: RequiredText
    galene_password: SecretStr

    controller_name: RequiredText
    controller_address: RequiredText
    support_email: RequiredText
