"""Turkey's provinces and their districts, in Turkish alphabetical order. See data/LICENSE for the source."""

import json
from importlib.resources import files

DISTRICTS_BY_CITY: dict[str, list[str]] = json.loads(
    files("kivam.profiles").joinpath("data/districts.json").read_bytes()
)
