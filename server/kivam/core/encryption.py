from collections.abc import Sequence

from cryptography.fernet import Fernet, MultiFernet
from pydantic import SecretStr
from sqlalchemy import Dialect, LargeBinary, TypeDecorator
from sqlalchemy.orm import class_mapper, defer
from sqlalchemy.orm.interfaces import ORMOption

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


def defer_encrypted_columns(*models: type) -> list[ORMOption]:
    """Loader options for a job's batch, which one value that fails to decrypt would otherwise fail as a whole."""
    return [
        defer(attribute.class_attribute)
        for model in models
        for attribute in class_mapper(model).column_attrs.values()
        if isinstance(attribute.class_attribute.type, EncryptedText)
    ]
