"""Any sequence of writes agrees with a model that tracks each piece of an order."""

from decimal import Decimal

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tests.support import stock
from tests.support.members import create_member
from tests.support.pricing import create_product, create_supply
from tests.support.sales import create_order, patch_order, read_json

LINEN_PER_APRON = Decimal("1.5")
ACTIONS = ("count_linen", "count_aprons", "buy_linen", "undo_purchase", "make_batch")
ORDER_ACTIONS = ("advance_order", "edit_order", "undo_step", "cancel_order")
STATUSES = ("received", "in_production", "ready")


class Atelier:
    """Performs each action through the API, and updates the `expected` stock."""

    def __init__(self, member):
        self.member = member
        linen = create_supply(member)
        self.items = {"linen": linen, "apron": create_product(member, linen)}
        self.expected = {"linen": None, "apron": None}
        self.count_totals = {"linen": 0, "apron": 0}
        self.purchases = []
        self.open_order()

    def open_order(self):
        self.order = create_order(self.member, items=stock.build_items(self.items["apron"], 2))
        self.step, self.qty, self.pieces = 0, 2, []

    def move_stock(self, name, qty):
        if self.expected[name] is not None:
            self.expected[name] += qty
        return name, qty, self.count_totals[name]

    def reverse_movement(self, name, qty, count_total):
        if count_total == self.count_totals[name]:
            self.move_stock(name, -qty)

    def sync_pieces(self, piece_count):
        while len(self.pieces) > piece_count:
            self.reverse_movement(*self.pieces.pop())
        while len(self.pieces) < piece_count:
            movement = ("apron", -1) if self.expected["apron"] else ("linen", -LINEN_PER_APRON)
            self.pieces.append(self.move_stock(*movement))

    def count_item(self, name, qty):
        stock.record_count(self.member, self.items[name], qty)
        self.expected[name] = qty
        self.count_totals[name] += 1

    def count_linen(self, qty):
        self.count_item("linen", qty)

    def count_aprons(self, qty):
        self.count_item("apron", qty - 1)

    def buy_linen(self, qty):
        purchase_id = stock.record_purchase(self.member, self.items["linen"], qty)
        self.purchases.append((purchase_id, self.move_stock("linen", qty)))

    def undo_purchase(self, index):
        if self.purchases:
            purchase_id, movement = self.purchases.pop(index % len(self.purchases))
            stock.undo_purchase(self.member, self.items["linen"], purchase_id)
            self.reverse_movement(*movement)

    def make_batch(self, qty):
        stock.record_batch(self.member, self.items["apron"], qty)
        self.move_stock("linen", -LINEN_PER_APRON * qty)
        self.move_stock("apron", qty)

    def advance_order(self, _number):
        self.step = min(self.step + 1, len(STATUSES) - 1)
        read_json(patch_order(self.member, self.order, status=STATUSES[self.step]))
        self.sync_pieces(self.qty)

    def edit_order(self, qty):
        stock.change_quantity(self.member, self.order, qty)
        self.qty = qty
        self.sync_pieces(qty if self.step else 0)

    def undo_step(self, _number):
        if self.step:
            stock.undo_status(self.member, self.order)
            self.step -= 1
            self.sync_pieces(self.qty if self.step else 0)

    def cancel_order(self, number):
        fields = {"status": "cancelled", "shouldReturnStock": number % 2 == 0}
        read_json(patch_order(self.member, self.order, **fields))
        if fields["shouldReturnStock"]:
            self.sync_pieces(0)
        self.open_order()


STEPS = st.tuples(st.sampled_from(ACTIONS + ORDER_ACTIONS * 2), st.integers(1, 5))


@pytest.mark.slow
@settings(max_examples=20, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(steps=st.lists(STEPS, min_size=10, max_size=20), is_counted=st.booleans())
def test_stock_equals_its_movements_and_the_model(client, database, steps, is_counted):
    atelier = Atelier(create_member(client, database))
    if is_counted:
        atelier.count_linen(20)

    for action, number in steps:
        getattr(atelier, action)(number)

    for name, item in atelier.items.items():
        assert stock.get_on_hand(atelier.member, item) == atelier.expected[name]
        assert stock.sum_movements(atelier.member, item) == (atelier.expected[name] or 0)
