import secrets

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine, inspect

from ourela.tables import metadata
from tests.support.databases import build_alembic_config, create_database, drop_database


@pytest.fixture
def alembic_config():
    url = create_database(f"ourela_test_{secrets.token_hex(4)}")
    yield build_alembic_config(url)
    drop_database(url)


def connect_database(alembic_config):
    return create_engine(alembic_config.attributes["url"], poolclass=NullPool).connect()


def test_migrations_build_the_schema_of_the_models(alembic_config):
    command.upgrade(alembic_config, "head")

    with connect_database(alembic_config) as connection:
        differences = compare_metadata(MigrationContext.configure(connection), metadata)

    assert differences == []


def test_downgrade_to_base_removes_every_table(alembic_config):
    command.upgrade(alembic_config, "head")

    command.downgrade(alembic_config, "base")

    with connect_database(alembic_config) as connection:
        assert inspect(connection).get_table_names() == ["alembic_version"]
