import pytest

from tests.support.pricing import create_supply, list_names


@pytest.mark.parametrize("query", ["algodao", "ALGODÃO", "%"])
def test_search_ignores_case_and_accents_and_takes_wildcards_literally(member, query):
    create_supply(member, name="Algodão 100%")
    create_supply(member, name="Linen")

    assert list_names(member, "/supplies", q=query) == ["Algodão 100%"]


def test_pages_continue_in_name_order(member):
    for name in ("Zip", "élastic", "Bias"):
        create_supply(member, name=name)

    cursor = member.get("/supplies?limit=1").json()["nextCursor"]

    assert list_names(member, "/supplies", cursor=cursor) == ["élastic", "Zip"]


def test_sort_by_last_change_puts_edited_supply_first(member):
    zip_supply = create_supply(member, name="Zip")
    create_supply(member, name="Bias")

    member.patch(f"/supplies/{zip_supply['id']}", json={"purchasePrice": "1"})

    assert list_names(member, "/supplies", sort="updated") == ["Zip", "Bias"]


def test_category_filters_list(member):
    create_supply(member, category="Fabric")
    create_supply(member, name="Zip", category="Hardware")

    assert list_names(member, "/supplies", category="Fabric") == ["Linen"]


def test_categories_count_only_own_supplies(member, other_member):
    create_supply(member, category="Fabric")
    create_supply(member, name="Zip", category=" ")
    create_supply(other_member, category="Private")

    assert member.get("/supplies/categories").json() == {
        "items": [{"name": "Fabric", "supplyCount": 1}],
        "supplyCount": 2,
    }


def test_list_omits_supplies_of_other_members(member, other_member):
    create_supply(other_member)

    assert list_names(member, "/supplies") == []


@pytest.mark.parametrize("query", ["washed linen", "tecidos linen", "CRUS"])
def test_search_matches_name_and_category_words_in_any_order(member, query):
    create_supply(member, name="Linen, washed", category="Tecidos crús")
    create_supply(member, name="Linen thread")

    assert list_names(member, "/supplies", q=query) == ["Linen, washed"]
