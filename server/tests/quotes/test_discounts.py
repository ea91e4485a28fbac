import pytest

from tests.support.sales import build_line, create_quote, get_order, read_json


@pytest.fixture
def quote(member):
    """A subtotal of 100.00, with 10% off."""
    return create_quote(member, discountPct="10")


def update_quote(member, quote, **fields):
    return read_json(member.patch(f"/quotes/{quote['id']}", json=fields))


def test_percentage_follows_the_subtotal(member, quote):
    assert (
        update_quote(member, quote, items=[build_line(), build_line("50")])["discount"] == "15.00"
    )


def test_amount_replaces_the_percentage(member, quote):
    updated_quote = update_quote(member, quote, discount="7")

    assert updated_quote.items() >= {"discount": "7.00", "discountPct": None}.items()


def test_removing_the_percentage_removes_the_discount(member, quote):
    assert update_quote(member, quote, discountPct=None)["total"] == "100.00"


def test_duplicate_keeps_the_percentage(member, quote):
    assert member.post(f"/quotes/{quote['id']}/duplicate").json()["discountPct"] == "10"


def test_order_keeps_the_percentage_of_its_quote(member):
    quote = create_quote(member, "accepted", discountPct="10")

    assert get_order(member, {"id": quote["orderId"]})["discountPct"] == "10"
