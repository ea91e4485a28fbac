"""Release 1.1.0's demo database opens whole after every migration.

`database.sql` is its `pg_dump --column-inserts`, and `responses.json` holds what its API returned
to marina at RECORDED_AT.
"""

import json
import re
from datetime import UTC, datetime
from pathlib import Path

import psycopg
import pytest
import time_machine
from psycopg import sql
from psycopg.rows import dict_row

from ourela.core.database import dispose_engines
from ourela.core.settings import get_settings
from tests.support.databases import empty_tables, migrate_database
from tests.support.demo import sign_in_demo_member
from tests.support.sales import create_order

RELEASE_DIRECTORY = Path(__file__).parent / "releases" / "1.1.0"
RECORDED_AT = datetime(2027, 1, 10, 15, tzinfo=UTC)
RECORDED_RESPONSES = json.loads((RELEASE_DIRECTORY / "responses.json").read_text("utf-8"))

# Derived values that a migration drops, renames or recalculates, as `table.column` or `column`.
REPLACED_COLUMNS = {
    "alembic_version.version_num",
    "search_text",
    "client_search_text",
    "orders.notes",
    "showcase_products.position",
    "notifications.title",
    "quote_counters.sent_count",
    "quote_counters.accepted_count",
    "quote_counters.rejected_count",
}
# `ownerUrl` is signed with the deployment's SECRET_KEY. A finished course has no `nextLesson`.
# An order's notes became its private note. `/clients` goes on past the five latest clients.
CHANGED_FIELDS = re.compile(r"\.(ownerUrl|nextLesson)$|^\./orders/.*\.notes$|^\./clients\.items$")


def read_tables():
    with psycopg.connect(get_settings().database_url, row_factory=dict_row) as connection:
        tables = connection.execute("SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
        query = sql.SQL("SELECT * FROM {}")
        return {
            name: connection.execute(query.format(sql.Identifier(name))).fetchall()
            for name in [table["tablename"] for table in tables]
        }


@pytest.fixture
def released_changes():
    """SQL that a test runs on the dump before the upgrade."""
    return ""


@pytest.fixture
def released_tables(application_client, engine, released_changes):
    """Replace the test database with the dump, upgrade it, and return the rows from before."""
    url = get_settings().database_url
    with psycopg.connect(url) as connection:
        connection.execute("DROP SCHEMA public CASCADE; CREATE SCHEMA public")
        connection.execute((RELEASE_DIRECTORY / "database.sql").read_bytes())
        connection.execute(f"SET search_path TO public; {released_changes}")
    tables = read_tables()
    migrate_database(url)
    # Pooled connections hold prepared statements for the dropped schema.
    engine.dispose()
    application_client.portal.call(dispose_engines)
    yield tables
    empty_tables(engine)


def find_differences(expected, actual, location=""):
    """Return the locations where `actual` lacks a value of `expected`. It may have more fields."""
    if isinstance(expected, dict) and isinstance(actual, dict):
        pairs = [(key, value, actual.get(key, KeyError)) for key, value in expected.items()]
    elif isinstance(expected, list) and isinstance(actual, list) and len(expected) == len(actual):
        pairs = zip(range(len(expected)), expected, actual, strict=True)
    else:
        return [] if expected == actual else [location]
    return [
        difference
        for key, expected_value, actual_value in pairs
        for difference in find_differences(expected_value, actual_value, f"{location}.{key}")
    ]


def test_upgrade_keeps_every_stored_value(released_tables):
    upgraded_tables = read_tables()

    missing_rows = []
    for table, rows in released_tables.items():
        for row in rows:
            kept_values = {
                column: value
                for column, value in row.items()
                if not {column, f"{table}.{column}"} & REPLACED_COLUMNS
            }
            if not any(kept_values.items() <= other.items() for other in upgraded_tables[table]):
                missing_rows.append((table, kept_values))

    assert missing_rows == []


def test_upgraded_api_returns_the_released_responses(application_client, released_tables):
    with time_machine.travel(RECORDED_AT):
        member = sign_in_demo_member(application_client, "marina")
        responses = {path: member.get(path).json() for path in RECORDED_RESPONSES}

    differences = find_differences(RECORDED_RESPONSES, responses)

    assert [location for location in differences if not CHANGED_FIELDS.search(location)] == []


def test_upgraded_clients_start_with_the_released_suggestions(application_client, released_tables):
    member = sign_in_demo_member(application_client, "marina")

    clients = member.get("/clients?limit=5").json()["items"]

    assert find_differences(RECORDED_RESPONSES["/clients"]["items"], clients) == []


@pytest.mark.parametrize(
    ("table", "column", "list_table", "key"),
    [
        ("products", "photo_id", "product_photos", "product_id"),
        ("catalog_items", "image_id", "catalog_files", "item_id"),
    ],
)
def test_upgrade_lists_each_single_image(released_tables, table, column, list_table, key):
    expected_pairs = {(row["id"], row[column]) for row in released_tables[table] if row[column]}

    pairs = {(row[key], row["upload_id"]) for row in read_tables()[list_table]}

    assert pairs == expected_pairs != set()


def test_upgrade_makes_order_notes_private(released_tables):
    expected_notes = {order["id"]: (None, order["notes"]) for order in released_tables["orders"]}

    orders = read_tables()["orders"]

    assert {row["id"]: (row["notes"], row["private_note"]) for row in orders} == expected_notes


def test_upgrade_links_an_order_to_the_client_of_its_quote(released_tables):
    tables = read_tables()
    client_ids = {quote["id"]: quote["client_id"] for quote in tables["quotes"]}

    orders = [order for order in tables["orders"] if order["quote_id"]]

    assert all(order["client_id"] == client_ids[order["quote_id"]] is not None for order in orders)


def test_upgrade_fills_order_lines_from_their_quotes(released_tables):
    tables = read_tables()

    order_costs, quote_costs = (
        {line["unit_cost"] for line in tables[name] if line["description"] == "Cathedral veil"}
        for name in ("order_items", "quote_items")
    )

    assert order_costs == quote_costs != {None}


def test_upgrade_numbers_each_members_orders_by_creation(released_tables):
    orders = sorted(read_tables()["orders"], key=lambda order: (order["created_at"], order["id"]))

    for member_id in {order["member_id"] for order in orders}:
        numbers = [order["number"] for order in orders if order["member_id"] == member_id]
        assert numbers == list(range(1, len(numbers) + 1))


def test_new_order_continues_the_upgraded_numbers(application_client, released_tables):
    member = sign_in_demo_member(application_client, "marina")
    order_count = len(member.get("/orders").json()["items"])

    assert create_order(member)["number"] == order_count + 1


def test_link_of_an_upgraded_quote_shows_its_order(application_client, released_tables):
    quote = next(quote for quote in released_tables["quotes"] if quote["status"] == "accepted")

    assert "order-steps" in application_client.get(f"/q/{quote['link_token']}").text


@pytest.mark.parametrize(
    ("released_changes", "expected_count"),
    [
        (
            "UPDATE quotes SET client_name = 'ESTÚDIO SOL',"
            " client_contact = 'HELLO@estudiosol.example' WHERE client_name = 'Ana Ribeiro'",
            1,
        ),
        ("UPDATE quotes SET client_name = 'Estúdio Sol' WHERE client_name = 'Ana Ribeiro'", 2),
    ],
    ids=["other case", "other contact"],
)
def test_upgrade_builds_clients_by_name_and_contact(released_tables, expected_count):
    names = [client["client_name"].casefold() for client in read_tables()["clients"]]

    assert names.count("estúdio sol") == expected_count
