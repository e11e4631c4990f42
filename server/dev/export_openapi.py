"""Write `openapi.json` from the production routes."""

import json
from pathlib import Path
from tempfile import TemporaryDirectory

from dev.adapters import create_dev_adapters
from dev.settings import SERVER_DIRECTORY, create_dev_settings, get_database_url
from kivam.app import create_app
from kivam.core.clock import SystemClock
from kivam.core.database import Database

with TemporaryDirectory() as file_directory:
    settings = create_dev_settings(get_database_url(), file_directory=Path(file_directory))
    app = create_app(settings, create_dev_adapters(settings, Database(settings), SystemClock()))
document = json.dumps(app.openapi(), indent=2, ensure_ascii=False)
(SERVER_DIRECTORY / "openapi.json").write_text(document + "\n", encoding="utf-8")
