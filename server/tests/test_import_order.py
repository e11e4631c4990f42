import re

import pytest

from dev.settings import SERVER_DIRECTORY

PACKAGE_DIRECTORY = SERVER_DIRECTORY / "kivam"
ARCHITECTURE_PAGE = (SERVER_DIRECTORY.parent / "docs/architecture.md").read_text()
FEATURES = re.search(r"earlier in this order: ([^.]+)\.", ARCHITECTURE_PAGE)[1].split(", ")


def test_documented_order_lists_every_feature():
    assert set(FEATURES) == {path.parent.name for path in PACKAGE_DIRECTORY.glob("*/router.py")}


@pytest.mark.parametrize("feature", FEATURES)
def test_only_the_router_imports_a_later_feature(feature):
    sources = [path.read_text() for path in (PACKAGE_DIRECTORY / feature).glob("*.py") if path.name != "router.py"]

    imported_packages = set(re.findall(r"^\s*(?:from|import) kivam\.(\w+)", "\n".join(sources), re.MULTILINE))

    assert imported_packages & set(FEATURES[FEATURES.index(feature) + 1 :]) == set()
