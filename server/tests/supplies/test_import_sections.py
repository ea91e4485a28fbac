import pytest

from tests.support.pricing import build_xlsx, create_supply, list_supply_values, post_import

HEADER = "Name,Unit,Quantity,Price\n"
SECTIONS = [
    ["Name", "Unit", "Quantity", "Price"],
    ["FABRICS"],
    ["Linen", "m", 2, 30],
    ["Total", None, None, 30],
    ["Trims"],
    ["Tape", "m", 5, 4],
    ["Total", None, None, 4],
]


def list_statuses(response):
    return [(row["name"], row["status"]) for row in response.json()["rows"]]


def test_workbook_with_sections_gives_only_its_supplies(member):
    response = post_import(member, build_xlsx(SECTIONS))

    assert list_statuses(response) == [("Linen", "new"), ("Tape", "new")]


def test_report_names_the_titles_and_totals(member):
    report = post_import(member, build_xlsx(SECTIONS)).json()

    assert report["ignoredRows"] == ["FABRICS", "Total", "Trims", "Total"]


def test_layout_counts_only_the_supplies(member):
    layout = post_import(member, build_xlsx(SECTIONS), path="/supplies/import/layout").json()

    assert layout["sheets"][0]["rowCount"] == 2


def test_layout_samples_only_the_supplies(member):
    layout = post_import(member, build_xlsx(SECTIONS), path="/supplies/import/layout").json()

    assert layout["sheets"][0]["columns"][0]["samples"] == ["Linen", "Tape"]


@pytest.mark.parametrize(
    "row",
    [
        "Prices checked in March",
        "TOTAL:,,2,30",
        "Grand total,,,30",
        "Total geral,,,30",
        "Zwischensumme,,,30",
        "Total fabrics,,2,30",
        "Fabric subtotal,,,30",
        ",,Total,30",
        ",,,30",
        ",,(m),(USD)",
    ],
)
def test_note_or_total_is_not_listed(member, row):
    response = post_import(member, f"{HEADER}Linen,m,2,30\n{row}")

    assert list_statuses(response) == [("Linen", "new")]


def test_title_in_the_category_column_is_not_listed(member):
    response = post_import(member, f"Category,{HEADER}Fabrics\n,Linen,m,2,30")

    assert list_statuses(response) == [("Linen", "new")]


def test_total_is_not_imported_from_a_file_with_one_unit_for_all(member):
    content = "Name,Quantity,Price\nLinen,2,30\nTotal,2,30"

    post_import(member, content, mapping={"unit": "m"})

    assert list_supply_values(member) == [("Linen", "m", "2", "30.00", None)]


@pytest.mark.parametrize(
    "content",
    [
        HEADER + "Silk,m,2,",
        HEADER + "Silk,m,,",
        "Name,Quantity,Price\nSilk,2 m,",
        "Name,Price per m\nSilk,",
        "Name,Unit,Quantity,Price,Shop\nSilk,,,,Mill",
    ],
)
def test_supply_without_its_price_is_refused(member, content):
    assert list_statuses(post_import(member, content)) == [("Silk", "refused")]


def test_supply_whose_name_starts_with_total_is_imported(member):
    response = post_import(member, HEADER + "Total Seal varnish,ml,250,12")

    assert list_statuses(response) == [("Total Seal varnish", "new")]


def test_name_and_price_alone_update_a_supply(member):
    create_supply(member)

    assert list_statuses(post_import(member, HEADER + "Linen,,,36")) == [("Linen", "updated")]


def test_repeated_headers_do_not_hide_rows_beyond_the_limit(member):
    pages = (
        HEADER + "".join(f"Supply {page} {index},m,1,9\n" for index in range(50))
        for page in range(210)
    )

    assert post_import(member, "".join(pages)).json()["code"] == "too_many_rows"
