import csv
from io import BytesIO, StringIO

import pytest
from openpyxl import load_workbook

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
    "currency codes": PLAIN.replace("price", "Price (USD)").replace("30.00", "30.00 USD"),
}


def import_in_own_currency(member, content, *, is_euro):
    member.patch("/me", json={"currency": "EUR" if is_euro else "USD"}).raise_for_status()
    post_import(member, content)


def list_supplies_in_grams(member):
    return [
        (name, "g", "1000", *rest)
        if (unit, quantity) == ("kg", "1")
        else (name, unit, quantity, *rest)
        for name, unit, quantity, *rest in list_supply_values(member)
    ]


@pytest.mark.parametrize("file_name", [name for name, _, _ in CASE_FILES])
def test_case_file_gives_expected_supplies(member, file_name):
    import_in_own_currency(
        member, (IMPORT_DIRECTORY / file_name).read_bytes(), is_euro="euro" in file_name
    )

    assert list_supplies_in_grams(member) == EXPECTED_SUPPLIES


@pytest.mark.parametrize(("file_name", "encoding", "delimiter"), CASE_FILES)
def test_case_file_saved_as_xlsx_gives_expected_supplies(member, file_name, encoding, delimiter):
    text = (IMPORT_DIRECTORY / file_name).read_text(encoding)

    content = build_xlsx(csv.reader(StringIO(text), delimiter=delimiter))

    import_in_own_currency(member, content, is_euro="€" in text)

    assert list_supplies_in_grams(member) == EXPECTED_SUPPLIES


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


def test_workbook_with_three_million_empty_cells_is_read(member):
    report = post_import(member, build_xlsx_with_empty_cells(3_000_000)).json()

    assert [row["name"] for row in report["rows"]] == ["Linen"]


def test_workbook_with_a_value_in_its_last_cell_is_refused(member):
    workbook = load_workbook(BytesIO(build_xlsx([["Name", "Price"], ["Linen", 30]])))
    workbook.active["XFD1048576"] = "x"
    content = BytesIO()
    workbook.save(content)

    assert "stray value" in post_import(member, content.getvalue()).json()["message"]


def test_empty_rows_do_not_count_towards_the_limit(member):
    content = "Name,Unit,Quantity,Price\n" + ",,,\n" * 150_000 + "Linen,m,2,30"

    assert post_import(member, content).json()["newCount"] == 1


def test_file_of_5_mb_is_imported(member):
    rows = [f"Supply {index},m,1,9,{'x' * 5220}" for index in range(1000)]
    content = "\n".join(["name,unit,quantity,price,remarks", *rows]).ljust(5 * 1024 * 1024, "x")

    assert post_import(member, content).json()["newCount"] == 1000


def test_unknown_locale_is_refused(member):
    assert list(post_import(member, PLAIN, locale="xx-nope").json()["fields"]) == ["locale"]
