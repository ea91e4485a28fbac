import pytest

from tests.support.academy import create_course, create_lesson
from tests.support.back_office import create_administrator


@pytest.fixture(autouse=True)
def administrator(client, database):
    return create_administrator(client, database, modules=[])


@pytest.fixture
def course_id(client, administrator):
    return create_course(client)


@pytest.fixture
def lessons(client, database, course_id):
    return [create_lesson(client, database, course_id, title) for title in ("One", "Two", "Three")]
