import pytest
from fastapi import Request

from tests.support.pricing import (
    create_product,
    create_supply,
    get_pricing,
    list_names,
    list_supply_values,
    post_import,
)

HEADER = "Name,Unit,Quantity,Price,Category\n"


def list_reasons(response):
    return [row["reason"] for row in response.json()["rows"] if row["status"] == "refused"]


def test_dry_run_reports_the_status_of_each_row(member):
    create_supply(member)
    create_supply(member, name="Tape")
    content = HEADER + "Linen,m,2,36,\nTape,m,2,30,\nSilk,m,1,9,\nWool,bag,1,9,"

    rows = post_import(member, content, dryRun=True).json()["rows"]

    assert [row["status"] for row in rows] == ["updated", "unchanged", "new", "refused"]


def test_dry_run_saves_nothing(member):
    create_supply(member)

    post_import(member, HEADER + "Linen,m,2,36,\nSilk,m,1,9,", dryRun=True)

    assert list_supply_values(member) == [("Linen", "m", "2", "30.00", None)]


def test_importing_twice_makes_no_duplicates(member):
    post_import(member, HEADER + "Linen,m,2,30,")
    post_import(member, HEADER + " LINEN ,m,2,30,")

    assert list_names(member, "/supplies") == ["Linen"]


def test_absent_columns_keep_their_values(member):
    create_supply(member, category="Fabric")

    post_import(member, "Name,Price\nLinen,36")

    assert list_supply_values(member) == [("Linen", "m", "2", "36.00", "Fabric")]


@pytest.mark.parametrize(
    ("name", "expected_headings"),
    [("missingColumns", ["Price"]), ("ignoredColumns", ["Shop"])],
)
def test_report_names_unmatched_columns(member, name, expected_headings):
    report = post_import(member, "Name,Unit,Quantity,Shop,Category\nLinen,m,2,Mill,").json()

    assert report[name] == expected_headings


def test_import_reprices_products(member):
    apron = create_product(member, create_supply(member))

    post_import(member, HEADER + "Linen,m,3,30,")

    assert get_pricing(member, apron)["cost"] == "38.50"


def test_import_does_not_change_same_named_supply_of_another_member(member, other_member):
    create_supply(other_member)

    post_import(member, HEADER + "Linen,m,2,99,")

    assert list_supply_values(other_member) == [("Linen", "m", "2", "30.00", None)]


@pytest.mark.parametrize(
    ("content", "expected_start"),
    [
        (HEADER + 'Silk,m,"1,500",9,', "Row 2, Quantity: “1,500” could mean 1500 or 1.5."),
        ("Name;Unit;Qty;Price\nSilk;g;1.000;3,50", "Row 2, Qty: “1.000” could mean 1000 or 1."),
        (HEADER + "Silk,m,two,9,", "Row 2, Quantity: “two” isn’t a number."),
        (HEADER + "Silk,g,2 KGS,9,", "Row 2, Unit: The quantity names another unit."),
        (HEADER + "Silk,m,2,€9,", "Row 2, Price: This is in €, and your currency is USD."),
        ("Name,Unit,Qty,Price (R$)\nSilk,m,2,9", "Row 2, Price (R$): This is in R$"),
        (HEADER + "Silk,m,0,9,", "Row 2, Quantity: Enter more than 0."),
        (HEADER + "Silk,m,1,-9,", "Row 2, Price: “-9” is below zero."),
        (HEADER + "Silk,m,1,0.0034,", "Row 2, Price: This rounds to zero."),
        (HEADER + "Silk,m,1", "Row 2, Price: This is empty."),
        (HEADER + "\n,m,1,9,", "Row 3, Name: Please fill this in."),
        (HEADER + "Silk,dozen,1,9,", "Row 2, Unit: “dozen” isn’t a unit we know."),
        (HEADER + "Silk,m,1,9,50,Fabric", "Row 2: This row has more cells than headings."),
        (HEADER + "Silk,m,1,9,50,", "Row 2: This row has more cells than headings."),
        ("Name,Unit,Quantity\nSilk,m,1", "Row 2, Price: The file has no such column"),
    ],
)
def test_refusal_names_row_column_and_cause(member, content, expected_start):
    [reason] = list_reasons(post_import(member, content))

    assert reason.startswith(expected_start)


def test_repeated_name_is_refused_and_other_rows_are_saved(member):
    post_import(member, HEADER + "Silk,m,1,9,\nTape,m,1,2,\nsilk,m,1,8,")

    assert list_names(member, "/supplies") == ["Tape"]


def test_used_supply_cannot_change_dimension(member):
    create_product(member, create_supply(member))

    [reason] = list_reasons(post_import(member, HEADER + "Linen,g,2,30,"))

    assert reason.startswith("Row 2, Unit:")


def test_failure_while_saving_stores_no_row(member):
    create_product(member, create_supply(member))

    response = post_import(member, HEADER + "Silk,m,1,9,\nLinen,m,0.0001,99999999,")

    assert response.json()["code"] == "price_too_large"
    assert list_names(member, "/supplies") == ["Linen"]


def test_import_saves_10000_rows(member):
    post_import(member, HEADER + "".join(f"Supply {index},m,1,9,\n" for index in range(10_000)))

    assert member.get("/supplies/categories").json()["supplyCount"] == 10_000


def test_category_in_another_case_takes_the_stored_spelling(member):
    create_supply(member, category="Fabric")

    post_import(member, HEADER + "Silk,m,1,9,FABRIC")

    assert list_names(member, "/supplies", category="Fabric") == ["Linen", "Silk"]


def test_row_with_only_an_ignored_cell_is_skipped(member):
    content = "Name,Unit,Quantity,Price,Notes\nSilk,m,1,9,\n,,,,Order more in May"

    assert list_reasons(post_import(member, content)) == []


def test_empty_cells_keep_the_stored_values(member):
    create_supply(member, category="Fabric")

    post_import(member, HEADER + "Linen,,,36,")

    assert list_supply_values(member) == [("Linen", "m", "2", "36.00", "Fabric")]


def test_curly_and_straight_apostrophes_name_the_same_supply(member):
    create_supply(member, name="Tailor’s chalk")

    post_import(member, HEADER + "Tailor's chalk,m,2,36,")

    assert list_names(member, "/supplies") == ["Tailor’s chalk"]


def test_import_whose_client_disconnects_stores_nothing(member, monkeypatch):
    async def report_disconnection(request):
        return True

    monkeypatch.setattr(Request, "is_disconnected", report_disconnection)

    post_import(member, HEADER + "Silk,m,1,9,")

    assert list_names(member, "/supplies") == []
