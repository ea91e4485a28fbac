import pytest

from tests.support.pricing import build_component, create_older_supply, create_product, list_names


@pytest.mark.parametrize(
    ("sort", "expected_names"),
    [
        ("name", ["Apron", "Pouch", "Veil"]),
        ("price", ["Veil", "Pouch", "Apron"]),
        ("profit", ["Pouch", "Apron", "Veil"]),
    ],
)
def test_pages_follow_sort(member, sort, expected_names):
    create_product(member, name="Apron")
    create_product(member, name="Pouch", customPrice="50")
    create_product(member, name="Veil", labourMinutes=600, customPrice="221")

    first_page = member.get("/products", params={"sort": sort, "limit": 1}).json()
    other_names = list_names(member, "/products", sort=sort, cursor=first_page["nextCursor"])

    assert [first_page["items"][0]["name"], *other_names] == expected_names


def test_search_finds_only_own_matching_products(member, other_member):
    create_product(member, name="Véu longo")
    create_product(member)
    create_product(other_member, name="Véu curto")

    assert list_names(member, "/products", q="VEU") == ["Véu longo"]


def test_search_matches_words_in_any_order(member):
    create_product(member, name="Apron, washed linen")
    create_product(member, name="Linen tote")

    assert list_names(member, "/products", q="linen apron") == ["Apron, washed linen"]


@pytest.fixture
def underpriced_apron(member):
    linen = create_older_supply(member)
    apron = create_product(member, linen, customPrice="70.13")
    create_product(member, linen, name="Tote at the suggested price")
    member.patch(f"/supplies/{linen['id']}", json={"purchasePrice": "36"})
    return apron


def test_supply_price_increase_puts_product_with_own_price_below_margin(member, underpriced_apron):
    assert list_names(member, "/products", belowMargin=True) == ["Linen apron"]


def test_margin_alert_names_the_supply_whose_price_increased(member, underpriced_apron):
    assert member.get("/products/margin-alert").json() == {
        "productCount": 1,
        "belowMarginCount": 1,
        "supplyName": "Linen",
        "priceChangePct": "20",
    }


def test_taking_suggested_price_clears_margin_alert(member, underpriced_apron):
    member.patch(f"/products/{underpriced_apron['id']}", json={"customPrice": None})

    assert member.get("/products/margin-alert").json()["productCount"] == 0


def test_margin_alert_omits_other_members(other_member, underpriced_apron):
    alert = other_member.get("/products/margin-alert").json()

    assert alert == {
        "productCount": 0,
        "belowMarginCount": 0,
        "supplyName": None,
        "priceChangePct": None,
    }


def test_margin_alert_counts_only_the_products_that_the_supply_affects(member, underpriced_apron):
    create_product(member, name="Without linen", customPrice="1")
    components = [build_component(underpriced_apron)]
    create_product(member, name="Set of aprons", components=components, customPrice="1")

    assert member.get("/products/margin-alert").json()["productCount"] == 2
