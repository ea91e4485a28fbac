import pytest

from tests.support.cases import CASES_DIRECTORY, load_cases
from tests.support.pricing import build_xlsx, list_supply_values, post_import

LAYOUT_DIRECTORY = CASES_DIRECTORY / "import-layouts"
LAYOUT_PATH = "/supplies/import/layout"
CURRENCIES = {"en-US": "USD", "pt-BR": "BRL", "pl-PL": "PLN"}
# What each case's `memberChoice` describes.
MAPPINGS = {
    "used-and-bought-quantities.xlsx": {
        "sheets": [{"index": 0, "columns": ["name", "quantity", "pricePaid"]}],
        "unit": "unit",
    },
    "windows-1250.csv": {"encoding": "windows-1250"},
}


@pytest.mark.parametrize(
    "case", load_cases("import-layouts/expected.json"), ids=lambda case: case["file"]
)
def test_layout_gives_the_expected_supplies(member, case):
    member.patch("/me", json={"currency": CURRENCIES.get(case["locale"], "EUR")})
    content = (LAYOUT_DIRECTORY / case["file"]).read_bytes()

    post_import(member, content, mapping=MAPPINGS.get(case["file"]), locale=case["locale"])

    supplies = member.get("/supplies").json()["items"]
    assert [{name: supply[name] for name in case["expected"][0]} for supply in supplies] == sorted(
        case["expected"], key=lambda supply: supply["name"]
    )


@pytest.mark.parametrize(
    ("content", "expected_purchase"),
    [
        ("Name,Unit,Qty,Price,Amount due\nWax,kg,5,9.00,45.00", ("kg", "5", "45.00")),
        ("Name,Unit,Qty,Price,Packs,Total\nWax,g,500,7.50,2,15.00", ("g", "500", "7.50")),
        ("Name,Quantity (g),Price per kg\nWax,500,15.00", ("g", "500", "7.50")),
        ("Name,Unit,Qty,Unit cost,Price paid\nWax,g,500,15.00,7.50", ("g", "500", "7.50")),
        ("Name,Unit,Unit cost\nWax,g,0.035", ("g", "10", "0.35")),
        ("Name,Sold by,Units,Cost\nWax,lb,10,28", ("lb", "10", "28.00")),
        ("Name,Qty,Price\nWax,2½ lb,7", ("lb", "2.5", "7.00")),
        ("Item,Size,Cost,On hand\nWax,45 lb,112.50,20 lb", ("lb", "45", "112.50")),
        ("Item,Size,Qty,Cost\nWax,9 oz,12 ct,15", ("unit", "12", "15.00")),
        ("Item,Qty,Cost\nWax,Case of 12,15", ("unit", "12", "15.00")),
    ],
)
def test_guess_reads_the_price_paid(member, content, expected_purchase):
    post_import(member, content)

    assert list_supply_values(member) == [("Wax", *expected_purchase, None)]


def test_guess_takes_the_quantity_that_links_both_prices(member):
    content = (LAYOUT_DIRECTORY / "used-and-bought-quantities.xlsx").read_bytes()

    [sheet] = post_import(member, content, path=LAYOUT_PATH).json()["sheets"]

    meanings = [column["meaning"] for column in sheet["columns"]]
    assert meanings == ["name", "quantity", "pricePaid", "unitPrice", None, None]


def test_row_whose_total_contradicts_its_unit_price_is_refused(member):
    content = "Name,Unit,Qty,Price,Total\nA,m,3,2,6\nB,m,2,4,8\nC,m,2,5,99"

    rows = post_import(member, content).json()["rows"]

    assert [row["name"] for row in rows if row["status"] == "refused"] == ["C"]


def test_price_for_one_may_be_rounded_in_its_own_unit(member):
    content = "Item,Qty,Cost,Cost per oz\nWax,45 lb,112.50,0.16"
    columns = ["name", "quantity", "pricePaid", "unitPrice"]

    post_import(member, content, mapping={"sheets": [{"index": 0, "columns": columns}]})

    assert list_supply_values(member) == [("Wax", "lb", "45", "112.50", None)]


def test_sheet_names_become_the_categories_of_new_supplies(member):
    post_import(member, (LAYOUT_DIRECTORY / "sheet-per-category.xlsx").read_bytes())

    assert [values[-1] for values in list_supply_values(member)] == [
        "Notions",
        "Fabrics",
        "Candles",
    ]


def test_report_names_the_sheets_that_are_not_read(member):
    content = (LAYOUT_DIRECTORY / "sheet-per-category.xlsx").read_bytes()
    mapping = {"sheets": [{"index": 1, "columns": ["name", "unit", "quantity", "pricePaid"]}]}

    report = post_import(member, content, mapping=mapping).json()

    assert report["ignoredSheets"] == ["Fabrics", "Notions"]


def test_layout_shows_the_first_row_as_it_would_be_saved(member):
    content = (LAYOUT_DIRECTORY / "price-and-total.csv").read_bytes()

    layout = post_import(member, content, path=LAYOUT_PATH).json()

    assert layout["firstRow"]["current"]["purchasePrice"] == "36.00"


def test_first_row_of_a_layout_is_not_a_section_title(member):
    content = "Item,Qty,Cost\nWAXES,,\nSoy wax,45 lb,112.50"

    layout = post_import(member, content, path=LAYOUT_PATH).json()

    assert layout["firstRow"]["name"] == "Soy wax"


def test_layout_lists_the_columns_of_a_file_without_headings(member):
    [sheet] = post_import(member, "Linen,m,2,30", path=LAYOUT_PATH).json()["sheets"]

    assert [column["heading"] for column in sheet["columns"]] == [f"Column {x}" for x in "ABCD"]


def test_mapping_imports_a_file_without_headings(member):
    mapping = {"sheets": [{"index": 0, "columns": ["name", "unit", "quantity", "pricePaid"]}]}

    post_import(member, build_xlsx([["Linen", "m", 2, 30]]), mapping=mapping)

    assert list_supply_values(member) == [("Linen", "m", "2", "30.00", None)]


def test_invalid_mapping_is_refused(member):
    response = post_import(member, "Name,Price\nLinen,30", mapping={"unit": "furlong"})

    assert list(response.json()["fields"]) == ["mapping"]
