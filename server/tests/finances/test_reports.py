from datetime import UTC, datetime
from decimal import Decimal
from io import BytesIO

import pytest
import time_machine
from openpyxl import load_workbook

from tests.support.members import update_member
from tests.support.orders import create_expense, post_refund, post_void
from tests.support.sales import (
    build_line,
    create_order,
    get_home_summary,
    get_order,
    post_payment,
    store_product,
)


@pytest.fixture(autouse=True)
def clock(database, member):
    """It is 23:00 on 31 March for her, and already April in UTC."""
    update_member(database, member, time_zone="America/Sao_Paulo")
    with time_machine.travel(datetime(2040, 4, 1, 2, tzinfo=UTC)) as traveller:
        yield traveller


@pytest.fixture
def order(clock, member):
    """220.00 with tax: 110.00 and a voided 50.00 in March, then a refund of 22.00 in April."""
    order = create_order(member, taxPct="10", clientName="=1+1", dueDate="2040-03-31")
    post_payment(member, order, "110")
    post_payment(member, order, "50")
    create_expense(member, spentOn="2040-03-31", amount="30.05")
    clock.shift(2 * 60 * 60)
    post_void(member, get_order(member, order), 1).raise_for_status()
    post_refund(member, order, "22").raise_for_status()
    return get_order(member, order)


def get_report(member, **parameters):
    return member.get("/finances/summary", params=parameters).json()


def read_export(member):
    response = member.get("/finances/export", params={"from": "2040-03-01", "to": "2040-04-30"})
    return load_workbook(BytesIO(response.content))


def sell_product(member, product, qty, unit_price, **fields):
    line = build_line(unit_price, qty, product.name, productId=str(product.id))
    sale = {"isDeliveredAndPaid": True, "dueDate": "2040-03-31", "items": [line]}
    return create_order(member, **sale | fields)


@pytest.mark.parametrize(
    ("month", "expected_amounts"),
    [
        ("2040-03", ["110.00", "10.00", "30.05", "69.95"]),
        ("2040-04", ["-22.00", "-2.00", "0.00", "-20.00"]),
    ],
)
def test_month_counts_its_own_dates(member, order, month, expected_amounts):
    report = get_report(member, month=month)

    names = ("receivedAmount", "taxAmount", "expenseAmount", "netAmount")
    assert [report[name] for name in names] == expected_amounts


def test_received_agrees_with_the_order(member, order):
    months = get_report(member)["months"]

    assert sum(Decimal(month["receivedAmount"]) for month in months) == Decimal(order["paid"])


def test_home_agrees_with_the_report(member, order):
    expected_summary = {"hasSales": True, "netAmount": "-20.00", "owedAmount": order["balance"]}

    assert get_home_summary(member, "money") == expected_summary


def test_export_summary_agrees_with_the_report(member, order):
    _, *rows = read_export(member)["Summary"].values

    assert rows == [
        (datetime.fromisoformat("2040-03-01"), "USD", 110, 10, 30.05, 69.95),
        (datetime.fromisoformat("2040-04-01"), "USD", -22, -2, 0, -20),
    ]


def test_export_lists_the_payments_that_count(member, order):
    _, *rows = read_export(member)["Payments"].values

    assert [row[5] for row in rows] == [110, -22]


def test_export_stores_her_text_as_text(member, order):
    assert read_export(member)["Orders"]["C2"].data_type == "s"


def test_export_takes_a_control_character(member):
    create_expense(member, spentOn="2040-03-31", description="Rent\x07due")

    assert read_export(member)["Expenses"]["B2"].value == "Rent due"


def test_currencies_are_not_added_together(database, member):
    create_expense(member, spentOn="2040-03-31", amount="10")
    update_member(database, member, currency="EUR")
    create_expense(member, spentOn="2040-03-31", amount="7")

    reports = [get_report(member, currency=code) for code in get_report(member)["currencies"]]

    assert [report["expenseAmount"] for report in reports] == ["7.00", "10.00"]


def test_earlier_currency_is_offered_while_an_order_in_it_is_owed(database, member):
    create_order(member)
    update_member(database, member, currency="EUR")

    assert get_report(member)["currencies"] == ["EUR", "USD"]


def test_another_members_money_is_left_out(other_member, order):
    assert {month["netAmount"] for month in get_report(other_member)["months"]} == {"0.00"}


def test_chart_ends_with_a_month_that_is_older_than_a_year(member):
    assert get_report(member, month="2038-05")["months"][-1]["month"] == "2038-05-01"


def test_profit_deducts_the_discount_the_included_tax_and_the_fee(database, member):
    product = store_product(database, member, cost=40, fee_pct=10, minutes=90)
    sell_product(member, product, "2", "121", discount="22", taxPct="10", isTaxIncluded=True)

    [item] = member.get("/finances/products").json()["items"]

    assert (item["profit"], item["hourlyProfit"]) == ("100.00", "33.33")


@pytest.mark.parametrize(("sort", "expected_name"), [("profit", "Gown"), ("hourly", "Pouch")])
def test_products_are_ranked(database, member, sort, expected_name):
    for name, minutes, price in (("Gown", 600, "100"), ("Pouch", 10, "20")):
        product = store_product(database, member, name=name, cost=10, minutes=minutes)
        sell_product(member, product, "1", price)

    assert member.get(f"/finances/products?sort={sort}").json()["items"][0]["name"] == expected_name


def test_quick_sale_offers_the_most_sold_first(database, member):
    store_product(database, member, name="Apron", search_text="apron")
    sell_product(member, store_product(database, member, name="Tote", search_text="tote"), "1", "5")

    products = member.get("/orders/quick-sale").json()["products"]

    assert [product["name"] for product in products] == ["Tote", "Apron"]


def test_quick_sale_gives_the_stock_of_counted_products(database, member):
    store_product(database, member, name="Apron", search_text="apron", on_hand=7)
    store_product(database, member, name="Tote", search_text="tote")

    products = member.get("/orders/quick-sale").json()["products"]

    assert [product["onHand"] for product in products] == ["7", None]


def test_quick_sale_totals_her_day(database, member):
    product = store_product(database, member)
    sell_product(member, product, "2", "18")
    sell_product(member, product, "1", "18", dueDate="2040-03-30")

    assert member.get("/orders/quick-sale").json()["todayTotal"] == "36.00"


def test_market_sale_stores_its_payment_method(database, member):
    sale = sell_product(member, store_product(database, member), "1", "18", paymentMethod="card")

    assert sale["payments"][0]["method"] == "card"
