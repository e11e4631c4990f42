from collections.abc import Sequence

from cryptography.fernet import Fernet, MultiFernet
from pydantic import SecretStr
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

# Column types are created at import time, before the settings exist, so the keys are process state.
_cipher: MultiFernet


def configure_encryption(keys: Sequence[SecretStr]) -> None:
    """The first of `keys` encrypts, and any of them decrypts."""
    global _cipher
    _cipher = MultiFernet(Fernet(key.get_secret_value()) for key in keys)


def encrypt_bytes(plaintext: bytes) -> bytes:
    return _cipher.encrypt(plaintext)


def decrypt_bytes(ciphertext: bytes) -> bytes:
    return _cipher.decrypt(ciphertext)


class EncryptedText(TypeDecorator[str]):
    impl = LargeBinary
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> bytes | None:
        return None if value is None else encrypt_bytes(value.encode())

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> str | None:
        return None if value is None else decrypt_bytes(value).decode()
