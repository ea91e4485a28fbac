"""Fixtures. Each pytest process creates its own database on the server at DATABASE_URL."""

import os
import secrets
import shutil
import tempfile

import pytest
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import create_engine
from sqlmodel import Session

from ourela.core.settings import get_settings
from ourela.main import create_app
from tests.support.databases import create_database, drop_database, empty_tables, migrate_database
from tests.support.members import create_member

hypothesis_settings.register_profile("seeded", derandomize=True, max_examples=60, deadline=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(scope="session", autouse=True)
def environment():
    database_url = create_database(f"ourela_test_{secrets.token_hex(4)}")
    upload_directory = tempfile.mkdtemp(prefix="ourela-uploads-")
    os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379")
    os.environ.update(
        DATABASE_URL=database_url,
        SECRET_KEY=secrets.token_hex(32),
        UPLOAD_DIRECTORY=upload_directory,
        PUBLIC_URL="http://testserver",
    )
    get_settings.cache_clear()
    migrate_database(database_url)
    yield
    drop_database(database_url)
    shutil.rmtree(upload_directory)


@pytest.fixture(scope="session")
def engine(environment):
    engine = create_engine(get_settings().sqlalchemy_url)
    yield engine
    engine.dispose()


@pytest.fixture(scope="session")
def application_client(environment):
    async def discard_mail(recipient, content):
        pass

    with TestClient(create_app(send_mail=discard_mail)) as client:
        yield client


@pytest.fixture
def database(engine):
    """A synchronous session for arranging and inspecting rows. Tables are emptied afterwards."""
    with Session(engine, expire_on_commit=False) as session:
        yield session
    empty_tables(engine)


@pytest.fixture
def client(application_client, database):
    """A client with no credentials."""
    application_client.cookies.clear()
    return application_client


@pytest.fixture
def run_async(client):
    """Run a coroutine function, such as a job, on the application's event loop."""
    return client.portal.call


@pytest.fixture
def member(client, database):
    """A signed-in member whose plan has every module."""
    return create_member(client, database, username="marina", display_name="Marina Costa")


@pytest.fixture
def other_member(client, database):
    return create_member(client, database, username="paula", display_name="Paula Rocha")
