import os
from base64 import urlsafe_b64encode
from hashlib import sha256
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

from kivam.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL", "postgresql:///kivam_dev")


def derive_dev_secret(name: str) -> str:
    return urlsafe_b64encode(sha256(f"kivam-dev-{name}".encode()).digest()).decode()


def create_dev_settings(database_url: str, **overrides: Any) -> Settings:
    """Settings with publicly known secrets. The stand-ins never contact the SMTP and video addresses."""
    values: dict[str, Any] = {
        "database_url": database_url,
        "file_directory": SERVER_DIRECTORY / ".data" / str(make_url(database_url).database),
        "token_secret": derive_dev_secret("token"),
        "hash_secret": derive_dev_secret("hash"),
        "encryption_keys": [derive_dev_secret("encryption")],
        "smtp_host": "127.0.0.1",
        "smtp_sender": "sms@kivam.example",
        "sms_gateway_domain": "sms.kivam.example",
        "galene_url": "https://video.kivam.example",
        "galene_username": "kivam",
        "galene_password": derive_dev_secret("galene"),
        "controller_name": "Kıvam Sağlık Teknolojileri A.Ş.",
        "controller_address": "Örnek Mah. Deneme Sok. No: 1, Konak, İzmir",
        "support_email": "destek@kivam.example",
    }
    return Settings(**values | overrides)
