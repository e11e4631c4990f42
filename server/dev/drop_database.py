"""Drop the `DATABASE_URL` database and delete its files."""

import shutil

from dev.database import drop_database
from dev.settings import create_dev_settings, get_database_url

settings = create_dev_settings(get_database_url())
drop_database(settings.database_url)
shutil.rmtree(settings.file_directory, ignore_errors=True)
