"""Factories for supplies, products and import files. The defaults are linen and an apron."""

import json
from datetime import timedelta
from io import BytesIO
from zipfile import ZIP_DEFLATED, ZipFile

import time_machine
from openpyxl import Workbook, load_workbook

from ourela.core.clock import get_now

LINEN = {"name": "Linen", "unit": "m", "purchaseQty": "2", "purchasePrice": "30.00"}
APRON = {
    "name": "Linen apron",
    "labourMinutes": 60,
    "hourlyRate": "20.00",
    "overheadPct": "10",
    "marginPct": "50",
}


def create_supply(member, **fields):
    response = member.post("/supplies", json=LINEN | fields)
    assert response.status_code == 201, response.text
    return response.json()


def create_product(member, supply=None, **fields):
    """Create a product with 1.5 of `supply`, if one is given."""
    lines = [{"supplyId": supply["id"], "qty": "1.5"}] if supply else []
    response = member.post("/products", json=APRON | {"supplies": lines} | fields)
    assert response.status_code == 201, response.text
    return response.json()


def get_pricing(member, product):
    return member.get(f"/products/{product['id']}").json()["pricing"]


def list_names(member, path, **params):
    return [item["name"] for item in member.get(path, params=params).json()["items"]]


def list_supply_values(member):
    fields = ("name", "unit", "purchaseQty", "purchasePrice", "category")
    supplies = member.get("/supplies").json()["items"]
    return [tuple(supply[field] for field in fields) for supply in supplies]


def post_import(member, content, *, mapping=None, path="/supplies/import", **params):
    content = content.encode() if isinstance(content, str) else content
    data = {"mapping": json.dumps(mapping)} if mapping else None
    return member.post(path, params=params, data=data, files={"file": ("supplies", content)})


def build_xlsx(rows):
    workbook = Workbook()
    for row in rows:
        workbook.active.append(row)
    content = BytesIO()
    workbook.save(content)
    return content.getvalue()


def build_xlsx_with_empty_cells(cell_count):
    source = ZipFile(BytesIO(build_xlsx([["Name", "Price"], ["Linen", 30]])))
    last_row = b"<row>" + b"<c/>" * cell_count + b"</row></sheetData>"
    content = BytesIO()
    with ZipFile(content, "w", ZIP_DEFLATED) as archive:
        for name in source.namelist():
            archive.writestr(name, source.read(name).replace(b"</sheetData>", last_row))
    return content.getvalue()


def open_worksheet(response):
    return load_workbook(BytesIO(response.content)).active


def build_component(product, qty="1", **fields):
    return {"productId": product["id"], "qty": qty} | fields


def create_older_supply(member, **fields):
    """Create a supply whose price entry is not today's, so that a change is no correction."""
    with time_machine.travel(get_now() - timedelta(days=40)):
        return create_supply(member, **fields)
