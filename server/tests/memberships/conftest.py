import pytest

from tests.support.back_office import create_administrator


@pytest.fixture(autouse=True)
def administrator(client, database):
    return create_administrator(client, database)
