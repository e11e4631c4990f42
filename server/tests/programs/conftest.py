from uuid import uuid4

import pytest

from tests.programs.support import build_days


@pytest.fixture
def program_path():
    return f"/programs/{uuid4()}"


@pytest.fixture
def program_body(record):
    return {
        "recordId": str(record.id),
        "title": "Mart dengesi",
        "startDate": "2027-03-01",
        "endDate": "2027-03-03",
        "status": "draft",
        "days": build_days(day_count=3, meal_count=2),
    }


@pytest.fixture
def put_program(dietitian_api, program_path, program_body):
    return lambda **changes: dietitian_api.put(program_path, json=program_body | changes)
