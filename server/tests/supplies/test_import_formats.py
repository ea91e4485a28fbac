import csv
from io import StringIO

import pytest

from tests.support.cases import CASES_DIRECTORY
from tests.support.pricing import (
    build_xlsx,
    build_xlsx_with_empty_cells,
    list_supply_values,
    post_import,
)

IMPORT_DIRECTORY = CASES_DIRECTORY / "import"
PLAIN = (IMPORT_DIRECTORY / "plain.csv").read_text("utf-8")
CASE_FILES = [
    ("plain.csv", "utf-8", ","),
    ("semicolon-windows-1252.csv", "windows-1252", ";"),
    ("title-and-spelled-units.csv", "utf-8-sig", ","),
    ("utf-8-euro.csv", "utf-8", "\t"),
]
EXPECTED_SUPPLIES = [
    ("Algodão cru", "m", "1.5", "12.90", "Fabric"),
    ("Brass rivets", "unit", "100", "35.00", None),
    ("Linen", "m", "2", "30.00", "Fabric"),
    ("Polyester filling", "g", "1000", "3.50", "Filling"),
    ("Silk roll", "m", "50", "1250.00", "Fabric"),
]
VARIANTS = {
    "utf-16": PLAIN.encode("utf-16"),
    "carriage returns": PLAIN.replace("\n", "\r"),
    "pipes": PLAIN.replace(",", "|"),
    "separator hint": "sep=;\n" + PLAIN.replace(",", ";"),
    "quoted cells": "".join(f'"{line}"\n'.replace(",", '";"') for line in PLAIN.splitlines()),
    "decomposed accents": PLAIN.replace("ã", "a\u0303"),
    "currency codes": PLAIN.replace("price", "Price (EUR)").replace("30.00", "30.00 EUR"),
}


@pytest.mark.parametrize("file_name", [name for name, _, _ in CASE_FILES])
def test_case_file_gives_expected_supplies(member, file_name):
    post_import(member, (IMPORT_DIRECTORY / file_name).read_bytes())

    assert list_supply_values(member) == EXPECTED_SUPPLIES


@pytest.mark.parametrize(("file_name", "encoding", "delimiter"), CASE_FILES)
def test_case_file_saved_as_xlsx_gives_expected_supplies(member, file_name, encoding, delimiter):
    text = (IMPORT_DIRECTORY / file_name).read_text(encoding)

    post_import(member, build_xlsx(csv.reader(StringIO(text), delimiter=delimiter)))

    assert list_supply_values(member) == EXPECTED_SUPPLIES


@pytest.mark.parametrize("variant", VARIANTS)
def test_variant_gives_expected_supplies(member, variant):
    post_import(member, VARIANTS[variant])

    assert list_supply_values(member) == EXPECTED_SUPPLIES


def test_numeric_xlsx_cells_are_never_ambiguous(member):
    rows = [["Name", "Unit", "Quantity", "Price"], [501, "m", 1.125, 0.1 + 0.2]]

    post_import(member, build_xlsx(rows), locale="pt-BR")

    assert list_supply_values(member) == [("501", "m", "1.125", "0.30", None)]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"", "header_not_found"),
        (b"\x89PNG\r\n\x1a\n\x00\x00", "header_not_found"),
        (b"Linen,m,2,30", "header_not_found"),
        (b"name,price\n", "no_rows"),
        (b"name,cost,paid\nLinen,1,2", "ambiguous_column"),
        (b'name,price\n"Linen,1\nSilk,2', "unreadable_file"),
        (b"PK\x03\x04damaged", "unreadable_file"),
        (b"name,price\n" + b"Linen,1\n" * 10_001, "too_many_rows"),
        (b"x" * (5 * 1024 * 1024 + 1), "too_large"),
    ],
    ids=lambda value: str(value[:24]),
)
def test_unusable_file_is_refused(member, content, expected_code):
    assert post_import(member, content).json()["code"] == expected_code


def test_workbook_with_three_million_empty_cells_is_refused(member):
    response = post_import(member, build_xlsx_with_empty_cells(3_000_000))

    assert "too many cells" in response.json()["message"]


def test_file_of_5_mb_is_imported(member):
    rows = [f"Supply {index},m,1,9,{'x' * 5220}" for index in range(1000)]
    content = "\n".join(["name,unit,quantity,price,remarks", *rows]).ljust(5 * 1024 * 1024, "x")

    assert post_import(member, content).json()["newCount"] == 1000


def test_unknown_locale_is_refused(member):
    assert list(post_import(member, PLAIN, locale="xx-nope").json()["fields"]) == ["locale"]
