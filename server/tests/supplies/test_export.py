from tests.support.pricing import (
    create_product,
    create_supply,
    list_supply_values,
    open_worksheet,
    post_import,
)


def test_name_starting_with_equals_sign_stays_text(member):
    create_supply(member, name="=1+1")

    cell = open_worksheet(member.get("/supplies/export"))["A2"]

    assert cell.data_type == "s"


def test_exported_supplies_import_unchanged(member, other_member):
    create_supply(member, name="=1+1", purchaseQty="1.125", category="007")
    create_supply(member, name="Algodão", purchaseQty="99999999.9999", purchasePrice="0")

    post_import(other_member, member.get("/supplies/export").content, locale="pt-BR")

    assert list_supply_values(other_member) == list_supply_values(member)


def test_template_imports_without_refusal(member):
    report = post_import(member, member.get("/supplies/import-template").content).json()

    assert [row["status"] for row in report["rows"]] == ["new", "new"]


def test_price_list_holds_figures_of_own_products(member, other_member):
    create_product(
        member, create_supply(member), customPrice="69.90", feePct="10", wholesalePrice="55"
    )
    create_product(other_member)

    _, *rows = open_worksheet(member.get("/products/export")).values

    assert rows == [("Linen apron", 69.9, 77.92, 22.5, 20, 4.25, 46.75, 6.99, 16.16, 55)]
