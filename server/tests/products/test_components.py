import pytest

from tests.support.pricing import (
    APRON,
    build_component,
    create_product,
    create_supply,
    get_pricing,
    list_names,
)
from tests.support.sales import build_line


@pytest.fixture
def wax(member):
    return create_supply(member, name="Wax", unit="g", purchaseQty="1000", purchasePrice="10")


@pytest.fixture
def blend(member, wax):
    lines = [{"supplyId": wax["id"], "qty": "2", "unit": "kg"}]
    return create_product(member, name="Blend", supplies=lines, batchSize=2000, batchUnit="g")


@pytest.fixture
def candle(member, blend):
    return create_product(member, name="Candle", components=[build_component(blend, "200")])


@pytest.fixture
def gift_set(member, candle):
    return create_product(member, name="Gift set", components=[build_component(candle, "3")])


def update_product(member, product, **fields):
    return member.patch(f"/products/{product['id']}", json=fields)


def create_chain(member, level_count):
    """Return the products from the innermost to the outermost."""
    products = []
    for index in range(level_count):
        components = [build_component(product) for product in products[-1:]]
        products.append(create_product(member, name=f"Level {index}", components=components))
    return products


def test_supply_change_reprices_every_level(member, wax, gift_set):
    member.patch(f"/supplies/{wax['id']}", json={"purchasePrice": "20"})

    assert get_pricing(member, gift_set)["material"] == "12.00"


def test_component_change_reprices_every_level(member, blend, gift_set):
    update_product(member, blend, batchSize="1", batchUnit="kg")

    assert get_pricing(member, gift_set)["material"] == "12.00"


def test_supply_preview_includes_products_that_use_it_through_components(member, wax, gift_set):
    usage = member.get(f"/supplies/{wax['id']}/products?purchasePrice=20").json()["items"]

    member.patch(f"/supplies/{wax['id']}", json={"purchasePrice": "20"})
    assert usage[-1]["newPrice"] == get_pricing(member, gift_set)["price"]


def test_direct_cost_is_exact(member, blend):
    update_product(member, blend, batchSize=2100)

    assert member.get(f"/products/{blend['id']}/direct-cost").json()["material"] == "1/105"


def test_measured_product_has_the_cost_of_its_batch(blend):
    assert blend["batchCost"] == "40.00"


def test_cycle_is_refused_with_its_products(member, blend, gift_set):
    response = update_product(member, blend, components=[build_component(gift_set)])

    assert "Blend → Gift set → Candle → Blend" in response.json()["message"]


def test_product_cannot_be_its_own_component(member, candle):
    response = update_product(member, candle, components=[build_component(candle)])

    assert response.json()["code"] == "component_cycle"


def test_sixth_level_on_top_is_refused(member):
    components = [build_component(create_chain(member, 5)[-1])]

    response = member.post("/products", json=APRON | {"components": components})

    assert response.json()["code"] == "components_too_deep"


def test_sixth_level_at_the_bottom_is_refused_with_its_products(member, blend):
    innermost = create_chain(member, 5)[0]

    response = update_product(member, innermost, components=[build_component(blend)])

    assert "Level 4 → Level 3 → Level 2 → Level 1 → Level 0 → Blend" in response.json()["message"]


def test_product_in_use_cannot_be_deleted(member, candle, gift_set):
    message = member.delete(f"/products/{candle['id']}").json()["message"]

    assert message == "Candle is used in Gift set. Remove it from that product first."


def test_product_in_use_cannot_change_dimension(member, blend, candle):
    assert update_product(member, blend, batchUnit="ml").json()["code"] == "unit_in_use"


def test_component_needs_a_unit_of_its_dimension(member, blend, candle):
    response = update_product(member, candle, components=[build_component(blend, unit="ml")])

    assert response.json()["code"] == "unit_mismatch"


def test_component_of_another_member_is_refused(other_member, blend):
    response = other_member.post("/products", json=APRON | {"components": [build_component(blend)]})

    assert response.json()["code"] == "component_not_found"


def test_measured_batch_takes_four_decimals(member, blend):
    assert update_product(member, blend, batchSize="0.1255").json()["batchSize"] == 0.1255


def test_batch_of_pieces_must_be_whole(member, candle):
    assert list(update_product(member, candle, batchSize="1.5").json()["fields"]) == ["batchSize"]


def test_measured_product_cannot_be_sold(member, blend):
    response = member.post("/quotes", json={"items": [build_line("5", productId=blend["id"])]})

    assert response.json()["code"] == "product_not_sellable"


def test_sellable_list_omits_measured_products(member, candle):
    assert list_names(member, "/products", isSellable=True) == ["Candle"]


def test_duplicate_keeps_the_components(member, gift_set):
    copy = member.post(f"/products/{gift_set['id']}/duplicate").json()

    assert copy["components"] == gift_set["components"]
