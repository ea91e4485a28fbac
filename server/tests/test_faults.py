"""Service resumes after each fault without a restart, and nothing confirmed is lost or doubled."""

import errno
import shutil
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress
from dataclasses import replace
from uuid import uuid4

import httpx2
import psycopg
import pytest
from sqlmodel import func, select

from ourela.core import connection as monitored_connection
from ourela.core.database import open_read_session
from ourela.core.settings import get_settings
from tests.support.pricing import LINEN, create_product, create_supply, list_names
from tests.support.processes import create_api_process, create_redis_process, wait_until
from tests.support.proxy import FreezableProxy
from tests.support.sales import create_order, create_quote, get_order, post_payment
from tests.support.uploads import post_upload

pytestmark = pytest.mark.slow

PAYMENT_COUNT = 60


@contextmanager
def connect_member(member, server):
    with httpx2.Client(base_url=f"http://127.0.0.1:{server.port}", timeout=10) as client:
        yield replace(member, client=client)


@contextmanager
def interrupt_database(engine):
    """Close every connection to the test database and refuse new ones, as a restart does."""
    settings = get_settings()
    name = settings.sqlalchemy_url.database
    with psycopg.connect(settings.database_url, dbname="postgres", autocommit=True) as connection:
        connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        try:
            connection.execute(
                "SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = %s",
                [name],
            )
            yield
        finally:
            connection.execute(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
            engine.dispose()


@pytest.fixture
def redis_server():
    with create_redis_process() as server:
        yield server


@pytest.fixture
def remote_member(member, redis_server):
    """The member, on an API process that has its own Redis."""
    with (
        create_api_process(REDIS_URL=f"redis://127.0.0.1:{redis_server.port}") as server,
        connect_member(member, server) as remote_member,
    ):
        yield remote_member


def test_payments_retried_across_a_killed_api_are_stored_once(member):
    order = create_order(member)
    confirmed_ids = []

    with create_api_process() as server, connect_member(member, server) as remote_member:

        def pay_until_confirmed(payment_id):
            def is_confirmed():
                with suppress(httpx2.TransportError):
                    return post_payment(remote_member, order, "1", id=payment_id).is_success

            wait_until(is_confirmed)
            confirmed_ids.append(payment_id)

        with ThreadPoolExecutor(8) as executor:
            executor.map(pay_until_confirmed, [str(uuid4()) for _ in range(PAYMENT_COUNT)])
            wait_until(lambda: len(confirmed_ids) >= 5)
            server.kill()
            server.start()

    assert get_order(member, order)["paid"] == f"{PAYMENT_COUNT}.00"


def test_database_outage_gives_a_retryable_error(engine, member):
    with interrupt_database(engine):
        responses = [member.get("/supplies"), member.post("/supplies", json=LINEN)]

    assert {(response.status_code, response.json()["code"]) for response in responses} == {
        (503, "unavailable")
    }


def test_frozen_database_gives_503_within_the_apps_timeout(member):
    url = get_settings().sqlalchemy_url.set(drivername="postgresql")
    requests = [("GET", "/health"), ("GET", "/supplies"), ("POST", "/me/accept-rules")]
    with FreezableProxy((url.host, url.port or 5432)) as proxy:
        proxy_url = url.set(host="127.0.0.1", port=proxy.server_address[1])
        with (
            create_api_process(DATABASE_URL=proxy_url.render_as_string(False)) as server,
            connect_member(member, server) as remote_member,
            ThreadPoolExecutor() as executor,
        ):
            remote_member.post("/me/accept-rules").raise_for_status()
            proxy.forwarding.clear()
            responses = list(executor.map(lambda pair: remote_member.request(*pair), requests))

    assert {response.status_code for response in responses} == {503}


def test_slow_query_on_a_responding_database_completes(run_async, monkeypatch):
    monkeypatch.setattr(monitored_connection, "PROBE_INTERVAL_SECONDS", 0.05)

    async def run_slow_query():
        async with open_read_session() as session:
            return (await session.exec(select(1, func.pg_sleep(0.3)))).one()[0]

    assert run_async(run_slow_query) == 1


def test_health_reports_a_database_outage(client, engine):
    with interrupt_database(engine):
        response = client.get("/health")

    assert (response.status_code, response.json()) == (503, {"postgresql": False, "redis": True})


def test_service_resumes_after_a_database_outage(engine, member):
    create_supply(member, name="Before")
    with interrupt_database(engine):
        member.get("/supplies")

    create_supply(member, name="After")

    assert list_names(member, "/supplies") == ["After", "Before"]


def test_first_read_after_an_unnoticed_database_restart_succeeds(engine, member):
    create_supply(member, name="Linen")
    member.get("/supplies")
    with interrupt_database(engine):
        pass

    assert list_names(member, "/supplies") == ["Linen"]


def test_first_write_after_an_unnoticed_database_restart_succeeds(engine, member):
    create_supply(member, name="Before")
    with interrupt_database(engine):
        pass

    assert member.post("/supplies", json=LINEN).status_code == 201


def test_pricing_quotes_and_orders_work_without_redis(remote_member, redis_server):
    redis_server.kill()

    remote_member.patch("/me", json={"currency": "EUR"}).raise_for_status()
    create_product(remote_member, create_supply(remote_member))
    quote = create_quote(remote_member, "sent")
    order = remote_member.post(f"/quotes/{quote['id']}/accept").json()

    assert post_payment(remote_member, order, "10").json()["paid"] == "10.00"


def test_health_reports_a_redis_outage(remote_member, redis_server):
    redis_server.kill()

    assert remote_member.get("/health").json()["redis"] is False


def test_health_recovers_after_a_redis_restart(remote_member, redis_server):
    redis_server.kill()
    remote_member.get("/health")

    redis_server.start()

    assert remote_member.get("/health").json()["redis"] is True


def test_full_upload_directory_gives_a_retryable_error(member, monkeypatch):
    def fail_to_write(*arguments):
        raise OSError(errno.ENOSPC, "No space left on device")

    with monkeypatch.context() as patch:
        patch.setattr(shutil, "copyfileobj", fail_to_write)
        status_while_full = post_upload(member, "notes.txt", b"notes").status_code

    assert (status_while_full, post_upload(member, "notes.txt", b"notes").status_code) == (503, 201)
