"""The headings and unit names that an import recognizes, in five languages."""

import re
from enum import StrEnum
from functools import lru_cache
from typing import NamedTuple

from ourela.core.i18n import lazy_gettext
from ourela.pricing.spreadsheets.currencies import remove_currency
from ourela.pricing.spreadsheets.schemas import Meaning
from ourela.pricing.supplies.units import Unit
from ourela.spreadsheets.tables import build_word_key, index_synonyms

# The template's headings, by SupplyUpdate field.
HEADINGS = {
    "name": lazy_gettext("Name"),
    "unit": lazy_gettext("Unit"),
    "purchase_qty": lazy_gettext("Quantity"),
    "purchase_price": lazy_gettext("Price"),
    "category": lazy_gettext("Category"),
}


class Term(StrEnum):
    """What a heading says. Where two terms give one meaning, the first is the surer."""

    NAME = "name"
    DESCRIPTION = "description"
    UNIT = "unit"
    PACK_SIZE = "pack_size"
    QUANTITY = "quantity"
    SIZE = "size"
    PRICE = "price"
    COST = "cost"
    TOTAL = "total"
    UNIT_PRICE = "unit_price"
    CATEGORY = "category"
    TYPE = "type"


TERMS_BY_MEANING = {
    Meaning.NAME: (Term.NAME, Term.DESCRIPTION),
    Meaning.UNIT: (Term.UNIT,),
    Meaning.QUANTITY: (Term.PACK_SIZE, Term.QUANTITY),
    Meaning.UNIT_PRICE: (Term.UNIT_PRICE,),
    Meaning.CATEGORY: (Term.CATEGORY, Term.TYPE),
}

_TERMS_BY_KEY = index_synonyms(
    {
        Term.NAME: "name, supply name, material name, item name, product name, nome, nombre, nom",
        Term.DESCRIPTION: "supply, supplies, material, materials, item, items, product, "
        "description, ingredient, ingredients, insumo, insumos, materiais, materia prima, produto, "
        "descricao, ingrediente, producto, articulo, descripcion, materiales, bezeichnung, "
        "artikel, produkt, zutat, beschreibung, designation, article, produit, fourniture, matiere",
        Term.UNIT: "unit, units, uom, measure, unit of measure, unit of measurement, unidade, un, "
        "und, unid, um, medida, unidade de medida, unidad, unidad de medida, einheit, "
        "mengeneinheit, unite, unite de mesure",
        Term.PACK_SIZE: "quantity bought, qty bought, purchase quantity, purchase qty, "
        "quantity purchased, pack size, package size, quantidade comprada, qtd comprada, "
        "quantidade na embalagem, presentacion, cantidad comprada, packungsgrosse, "
        "gekaufte menge, quantite achetee, conditionnement",
        Term.QUANTITY: "quantity, qty, quantidade, qtd, qtde, quant, cantidad, cant, menge, "
        "anzahl, quantite, qte",
        Term.SIZE: "size, weight, tamanho, peso, embalagem, tamano, grosse, gewicht, poids",
        Term.PRICE: "price, preco, precio, preis, prix",
        Term.COST: "cost, valor, custo, costo, coste, kosten, cout, einkaufspreis",
        Term.TOTAL: "paid, price paid, amount paid, purchase price, purchase cost, total, "
        "total price, total cost, pack price, preco pago, valor pago, preco total, valor total, "
        "custo total, precio total, precio pagado, costo total, importe, gesamt, gesamtpreis, "
        "summe, prix total, prix paye, montant",
        Term.UNIT_PRICE: "unit price, unit cost, price each, cost each, price for one, "
        "preco unitario, valor unitario, custo unitario, valor unit, preco unit, precio unitario, "
        "costo unitario, einzelpreis, stuckpreis, prix unitaire, cout unitaire",
        Term.CATEGORY: "category, categories, categoria, kategorie, categorie",
        Term.TYPE: "type, group, kind, tipo, grupo, gruppe, famille",
    }
)
_UNITS_BY_KEY = index_synonyms(
    {
        "mm": "mm, millimetre, millimetres, millimeter, millimeters, milimetro, milimetros",
        "cm": "cm, cms, centimetre, centimetres, centimeter, centimeters, centimetro, centimetros, "
        "zentimeter",
        "m": "m, metre, metres, meter, meters, mt, mts, mtr, mtrs, metro, metros, lfm",
        "in": "in, inch, inches, polegada, polegadas, pulgada, pulgadas, zoll, pouce, pouces",
        "ft": "ft, foot, feet",
        "yd": "yd, yds, yard, yards, jarda, jardas, yarda, yardas",
        "g": "g, gr, grs, gm, gms, gram, grams, gramm, gramme, grammes, grama, gramas, "
        "gramo, gramos",
        "kg": "kg, kgs, kilo, kilos, kilogram, kilograms, kilogramm, kilogramme, kilogrammes, "
        "quilo, quilos, kilogramo, kilogramos",
        "oz": "oz, ounce, ounces, onza, onzas",
        "lb": "lb, lbs, pound, pounds, libra, libras",
        "ml": "ml, millilitre, millilitres, milliliter, milliliters, mililitro, mililitros",
        "l": "l, lt, ltr, litre, litres, liter, liters, litro, litros",
        "fl_oz": "fl oz, fluid ounce, fluid ounces",
        "gal": "gal, gallon, gallons",
        "cm2": "cm2, sq cm",
        "m2": "m2, sq m, square metre, square meter, metro quadrado, metros quadrados, qm",
        "in2": "in2, sq in, square inch, square inches",
        "ft2": "ft2, sq ft, square foot, square feet",
        # Whatever is counted. A dozen or a pack of unknown size would give a wrong cost per piece.
        "unit": "unit, units, u, un, und, unid, ud, uds, pc, pcs, piece, pieces, each, ea, ct, "
        "item, items, skein, skeins, ball, balls, sheet, sheets, roll, rolls, pair, pairs, "
        "spool, spools, unidade, unidades, peca, pecas, novelo, novelos, folha, folhas, rolo, "
        "rolos, par, pares, cone, cones, unidad, pieza, piezas, ovillo, ovillos, hoja, hojas, "
        "rollo, rollos, stuck, stueck, stk, knauel, blatt, rolle, paar, unite, unites, pelote, "
        "feuille, rouleau, paire",
    }
)
# As in `Quantity (g)`, `Menge in kg`, `Price per m` and `Preço/kg`.
_UNIT_SUFFIX_PATTERN = re.compile(
    r"(?i)(.+?)\s*(\(|\[|\s(?:in|em|en)\s|/|\s(?:per|por|pro|par)\s)(.+)"
)


class Heading(NamedTuple):
    term: Term
    unit: Unit | None = None


@lru_cache(maxsize=1024)
def find_unit(name: str) -> Unit | None:
    unit = _UNITS_BY_KEY.get(build_word_key(name))
    return Unit(unit) if unit else None


def _find_term(text: str) -> Term | None:
    term = _TERMS_BY_KEY.get(build_word_key(text))
    term = term or _TERMS_BY_KEY.get(build_word_key(remove_currency(text)))
    return Term(term) if term else None


@lru_cache(maxsize=1024)
def parse_heading(text: str) -> Heading | None:
    """Read a heading such as `QTY`, `Price (EUR)` or `Cost per kg`."""
    match = _UNIT_SUFFIX_PATTERN.fullmatch(text)
    unit = (find_unit(match[3]) or find_unit(remove_currency(match[3]))) if match else None
    term = _find_term(match[1]) if match and unit else _find_term(text)
    if term is None or not unit:
        return Heading(term) if term else None
    if term in (Term.PRICE, Term.COST, Term.UNIT_PRICE):
        # "Price per unit" means one of the row's own unit.
        return Heading(Term.UNIT_PRICE, None if unit == "unit" else unit)
    return Heading(term, unit)
