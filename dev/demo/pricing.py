"""Supplies and products: a full atelier for marina and a small one for paula."""

from datetime import timedelta
from typing import Any
from uuid import UUID

import time_machine

from dev.demo.context import DemoContext
from ourela.auth.caller import Caller
from ourela.core.clock import get_now
from ourela.pricing.products.defaults import update_defaults
from ourela.pricing.products.defaults_schemas import DefaultsUpdate
from ourela.pricing.products.schemas import ProductCreate
from ourela.pricing.products.service import create_product
from ourela.pricing.supplies.schemas import SupplyCreate, SupplyUpdate
from ourela.pricing.supply_service import create_supply, update_supply

DEFAULTS = {"hourly_rate": 20, "overhead_pct": 10, "margin_pct": 50}
MONTH = {
    "monthly_pay": 2800,
    "monthly_hours": 140,
    "monthly_bills": 380,
    "monthly_supply_spending": 1000,
}

# Name: unit, quantity bought, price paid, category.
SUPPLIES = {
    "Brass rivets": ("unit", "100", "35.00", "Hardware"),
    "Cotton tape": ("m", "25", "20.00", "Trims"),
    "French lace": ("m", "3", "84.00", "Trims"),
    "Linen": ("m", "2", "24.00", "Fabric"),
    "Merino yarn": ("g", "100", "8.90", "Yarn"),
    "Polyester filling": ("kg", "1", "3.50", "Filling"),
    "Silk tulle": ("m", "5", "110.00", "Fabric"),
    "Zip, 20 cm": ("unit", "20", "13.00", "Hardware"),
    "Quilting cotton": ("m", "4", "48.00", "Fabric"),
    "Silk crepe": ("m", "6", "252.00", "Fabric"),
    "Silver comb": ("unit", "10", "32.00", "Hardware"),
    "Stranded cotton": ("m", "96", "14.40", "Yarn"),
    "Tan leather strap": ("m", "10", "42.00", "Trims"),
    "Waxed canvas": ("m", "3", "54.00", "Fabric"),
    "Wooden hoop": ("unit", "6", "15.00", "Hardware"),
    "Woven labels": ("unit", "200", "46.00", "Trims"),
}

# Name: image, lines as "supply|quantity|unit", and the settings that differ from DEFAULTS.
PRODUCTS: dict[str, tuple[str, list[str], dict[str, Any]]] = {
    "Linen apron": (
        "linen-apron",
        ["Linen|1.5|m", "Cotton tape|240|cm", "Brass rivets|4|unit"],
        {"labour_minutes": 60},
    ),
    "Cathedral veil": (
        "bridal-veil",
        ["Silk tulle|3|m", "French lace|85|cm", "Silver comb|1|unit"],
        {"labour_minutes": 246, "overhead_pct": 25, "margin_pct": 60},
    ),
    "Market tote": (
        "market-tote",
        ["Linen|80|cm", "Tan leather strap|105|cm", "Brass rivets|8|unit"],
        {"labour_minutes": 30, "custom_price": "42.00"},
    ),
    "Patchwork cushion": (
        "patchwork-cushion",
        ["Quilting cotton|75|cm", "Polyester filling|100|g", "Zip, 20 cm|1|unit"],
        {"labour_minutes": 60, "overhead_pct": 20, "margin_pct": 60},
    ),
    "Zip pouch": (
        "zip-pouch",
        ["Waxed canvas|1|m", "Zip, 20 cm|6|unit", "Woven labels|6|unit"],
        {
            "labour_minutes": 87,
            "batch_size": 6,
            "waste_pct": 5,
            "margin_pct": 80,
            "wholesale_price": "14.00",
        },
    ),
    "Wildflower hoop": (
        "embroidery-hoop",
        ["Wooden hoop|1|unit", "Stranded cotton|24|m", "Quilting cotton|25|cm"],
        {"labour_minutes": 120, "fee_pct": "6.5", "custom_price": "90.00"},
    ),
    "Wedding dress": (
        "bridal-dress",
        ["Silk crepe|5.5|m", "French lace|2|m", "Zip, 20 cm|1|unit"],
        {"labour_minutes": 1500, "hourly_rate": 25, "waste_pct": 10},
    ),
    "Winter scarf": ("yarn-balls", ["Merino yarn|180|g"], {"labour_minutes": 150}),
}


async def _load_atelier(demo: DemoContext, caller: Caller, product_names: list[str]) -> None:
    await update_defaults(demo.session, caller.id, DefaultsUpdate(**DEFAULTS, **MONTH))
    supply_ids: dict[str, UUID] = {}
    with time_machine.travel(get_now() - timedelta(days=160)):
        for name, (unit, quantity, price, category) in SUPPLIES.items():
            supply = SupplyCreate(
                name=name, unit=unit, purchase_qty=quantity, purchase_price=price, category=category
            )
            await create_supply(demo.session, member_id=caller.id, body=supply)
            supply_ids[name] = supply.id
    for name in product_names:
        image, lines, settings = PRODUCTS[name]
        product = ProductCreate(
            name=name,
            photo_id=await demo.upload_image(image, caller),
            supplies=[
                {"supply_id": supply_ids[supply_name], "qty": quantity, "unit": unit}
                for supply_name, quantity, unit in (line.split("|") for line in lines)
            ],
            **DEFAULTS | settings,
        )
        await create_product(demo.session, member_id=caller.id, body=product)
    for day_count, price in ((70, "25.00"), (6, "30.00")):
        with time_machine.travel(get_now() - timedelta(days=day_count)):
            body = SupplyUpdate(purchase_price=price)
            await update_supply(
                demo.session, member_id=caller.id, supply_id=supply_ids["Linen"], body=body
            )


async def _load_candles(demo: DemoContext, caller: Caller) -> None:
    """A blend that is measured in grams, in a batch of candles, in a gift set."""
    wax = SupplyCreate(
        name="Soy wax", unit="lb", purchase_qty=10, purchase_price=28, category="Wax"
    )
    jars = SupplyCreate(
        name="Amber jars",
        unit="unit",
        purchase_qty=12,
        purchase_price="17.40",
        category="Packaging",
    )
    blend = ProductCreate(
        name="Wax blend",
        supplies=[{"supply_id": wax.id, "qty": 2, "unit": "kg"}],
        batch_size=2000,
        batch_unit="g",
        labour_minutes=40,
        **DEFAULTS,
    )
    candle = ProductCreate(
        name="Workroom candle",
        description="Soy wax in an amber jar. Burns for about 40 hours.",
        supplies=[{"supply_id": jars.id, "qty": 6}],
        components=[{"product_id": blend.id, "qty": 45, "unit": "oz"}],
        batch_size=6,
        labour_minutes=25,
        wholesale_price="8.50",
        **DEFAULTS,
    )
    gift_set = ProductCreate(
        name="Three-candle gift set",
        components=[{"product_id": candle.id, "qty": 3}],
        labour_minutes=10,
        **DEFAULTS,
    )
    for supply in (wax, jars):
        await create_supply(demo.session, member_id=caller.id, body=supply)
    for product in (blend, candle, gift_set):
        await create_product(demo.session, member_id=caller.id, body=product)


async def load(demo: DemoContext) -> None:
    await _load_atelier(demo, demo.callers["marina"], list(PRODUCTS))
    await _load_candles(demo, demo.callers["marina"])
    await _load_atelier(demo, demo.callers["paula"], ["Patchwork cushion", "Zip pouch"])
