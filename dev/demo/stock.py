"""A year of counts, purchases and batches for marina. paula counts nothing."""

from datetime import timedelta

import time_machine
from sqlmodel import select

from dev.demo.context import DemoContext
from ourela.core.clock import get_now
from ourela.pricing.products.models import Product
from ourela.pricing.supplies.models import Supply
from ourela.pricing.supplies.schemas import SupplyUpdate
from ourela.pricing.supply_service import update_supply
from ourela.purchasing.schemas import PurchaseCreate
from ourela.purchasing.service import record_purchase
from ourela.stock.schemas import BatchCreate, CountCreate
from ourela.stock.service import record_batch, record_count

# Name: on hand at the first count, and "Warn below".
COUNTS = {
    "Silk tulle": ("1.5", "2"),
    "French lace": ("0.5", "1"),
    "Cotton tape": ("3", "10"),
    "Waxed canvas": ("2", "1"),
    "Zip, 20 cm": ("60", "10"),
}
BATCH_DAY_COUNTS = (330, 270, 210, 150, 90, 30)


async def load(demo: DemoContext) -> None:
    session, caller = demo.session, demo.callers["marina"]
    supplies = await session.exec(select(Supply.name, Supply.id).filter_by(member_id=caller.id))
    supply_ids = dict(supplies.all())
    statement = select(Product.id).filter_by(member_id=caller.id, name="Zip pouch")
    pouch_id = (await session.exec(statement)).one()

    with time_machine.travel(get_now() - timedelta(days=360)):
        for name, (qty, minimum_qty) in COUNTS.items():
            count, warning = CountCreate(qty=qty), SupplyUpdate(minimum_qty=minimum_qty)
            supply_id = supply_ids[name]
            await record_count(session, Supply, member_id=caller.id, item_id=supply_id, body=count)
            await update_supply(session, member_id=caller.id, supply_id=supply_id, body=warning)
    for index, day_count in enumerate(BATCH_DAY_COUNTS):
        with time_machine.travel(get_now() - timedelta(days=day_count)):
            if index % 2 == 0:
                purchase = PurchaseCreate(qty=3, price=54)
                await record_purchase(session, caller, supply_ids["Waxed canvas"], purchase)
            count, batch = CountCreate(qty=index % 3), BatchCreate(qty=6)
            await record_count(session, Product, member_id=caller.id, item_id=pouch_id, body=count)
            await record_batch(session, member_id=caller.id, product_id=pouch_id, body=batch)
