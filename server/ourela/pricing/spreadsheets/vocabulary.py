"""The headings and unit names that an import recognizes."""

import re

from babel.numbers import list_currencies

from ourela.core.i18n import lazy_gettext
from ourela.core.search import normalize_search_text
from ourela.pricing.spreadsheets.numbers import CURRENCY_SIGN

# The template's headings, by SupplyUpdate field.
HEADINGS = {
    "name": lazy_gettext("Name"),
    "unit": lazy_gettext("Unit"),
    "purchase_qty": lazy_gettext("Quantity"),
    "purchase_price": lazy_gettext("Price"),
    "category": lazy_gettext("Category"),
}

# "Unit price" and "Cost per unit" are absent on purpose: they are not the price of the purchase.
_HEADING_SYNONYMS = {
    "name": "name, supply, supplies, supply name, material, materials, material name, item, "
    "items, item name, product, product name, description, ingredient, nome, nombre, insumo",
    "unit": "unit, units, uom, measure, unit of measure, unit of measurement, unidade, unidad",
    "purchase_qty": "quantity, qty, quantity bought, qty bought, purchase quantity, purchase qty, "
    "quantity purchased, pack size, package size, quantidade, qtd, qtde, cantidad",
    "purchase_price": "price, cost, paid, price paid, amount paid, purchase price, purchase cost, "
    "total, total price, total cost, pack price, preco, preco pago, valor, custo, precio",
    "category": "category, categories, type, group, kind, categoria, tipo",
}
_UNIT_SYNONYMS = {
    "m": "m, metre, metres, meter, meters, mt, mts, mtr, mtrs, metro, metros",
    "cm": "cm, cms, centimetre, centimetres, centimeter, centimeters, centimetro, centimetros",
    "kg": "kg, kgs, kilo, kilos, kilogram, kilograms, kilogramme, kilogrammes, quilo, quilos",
    "g": "g, gr, grs, gm, gms, gram, grams, gramme, grammes, grama, gramas, gramo, gramos",
    "l": "l, lt, ltr, litre, litres, liter, liters, litro, litros",
    "ml": "ml, millilitre, millilitres, milliliter, milliliters, mililitro, mililitros",
    "unit": "unit, units, u, un, und, pc, pcs, piece, pieces, each, ea, item, items, unidade, "
    "unidades, unidad, peca, pecas",
}

CURRENCY_CODE = re.compile(rf"\b(?:{'|'.join(sorted(list_currencies()))})\b", re.IGNORECASE)


def _build_key(text: str) -> str:
    return re.sub("[^a-z0-9]", "", normalize_search_text(text))


def _index_synonyms(synonyms: dict[str, str]) -> dict[str, str]:
    return {_build_key(word): key for key, words in synonyms.items() for word in words.split(",")}


_FIELDS_BY_HEADING = _index_synonyms(_HEADING_SYNONYMS)
_UNITS_BY_NAME = _index_synonyms(_UNIT_SYNONYMS)


def find_field(heading: str) -> str | None:
    """Return the field of a heading such as `QTY` or `Price (EUR)`."""
    without_currency = CURRENCY_CODE.sub("", re.sub(CURRENCY_SIGN, "", heading))
    return _FIELDS_BY_HEADING.get(_build_key(without_currency))


def find_unit(name: str) -> str | None:
    return _UNITS_BY_NAME.get(_build_key(name))
