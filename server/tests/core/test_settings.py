import re

import pytest
from cryptography.fernet import Fernet
from pydantic import ValidationError

from dev.settings import SERVER_DIRECTORY, create_dev_settings
from kivam.core.settings import Settings

DATABASE_URL = "postgresql:///unused"


@pytest.mark.parametrize("name", ["token_secret", "hash_secret", "encryption_keys"])
@pytest.mark.parametrize("value", ["", "secret", "changeme" * 8, "A" * 43 + "="])
def test_weak_secret_is_refused(name, value):
    with pytest.raises(ValidationError, match=name):
        create_dev_settings(DATABASE_URL, **{name: value})


def test_database_url_that_the_listener_cannot_use_is_refused():
    with pytest.raises(ValidationError, match="database_url"):
        create_dev_settings("postgresql+psycopg:///unused")


def test_encryption_keys_are_comma_separated():
    keys = [Fernet.generate_key().decode() for _ in range(2)]

    settings = create_dev_settings(DATABASE_URL, encryption_keys=", ".join(keys))

    assert [key.get_secret_value() for key in settings.encryption_keys] == keys


def test_env_example_lists_every_setting():
    listed_names = re.findall(r"^(?:# )?([A-Z_]+)=", (SERVER_DIRECTORY / ".env.example").read_text(), re.MULTILINE)

    assert {name.upper() for name in Settings.model_fields} - set(listed_names) == set()
