from decimal import Decimal
from fractions import Fraction
from statistics import mean
from typing import Any
from uuid import UUID

from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.money import round_decimal
from ourela.core.pagination import MAX_PAGE_SIZE
from ourela.core.reads import select_columns
from ourela.pricing.products.defaults_schemas import PriceChange, RatePreview
from ourela.pricing.products.models import IS_SELLABLE, PricingDefaults, Product
from ourela.pricing.products.recipes import load_recipes
from ourela.pricing.products.repricing import price_recipes


async def get_defaults(session: AsyncSession, member_id: UUID) -> PricingDefaults:
    return await session.get(PricingDefaults, member_id) or PricingDefaults(member_id=member_id)


async def preview_rate(
    session: AsyncSession, caller: Caller, *, hourly_rate: Decimal, overhead_pct: Decimal
) -> RatePreview:
    statement = select_columns(
        Product.id,
        Product.name,
        Product.photo_id,
        Product.custom_price,
        Product.price,
        IS_SELLABLE.label("is_sellable"),
    ).where(col(Product.member_id) == caller.id)
    products: Any = (await session.exec(statement)).all()
    recipe_set = await load_recipes(session, (product.id for product in products))
    for recipe in recipe_set.recipes.values():
        recipe.settings.hourly_rate, recipe.settings.overhead_pct = hourly_rate, overhead_pct
    pricings = await price_recipes(recipe_set, caller.currency)
    changes = [
        PriceChange(**product._mapping, new_price=pricings[product.id].price)
        for product in products
        if product.is_sellable and pricings[product.id].price != product.price
    ]
    changes.sort(key=lambda change: abs(change.new_price - change.price), reverse=True)
    ratios = [change.new_price / change.price - 1 for change in changes if change.price]
    rise_count = sum(change.new_price > change.price for change in changes)
    return RatePreview(
        product_count=len(products),
        rise_count=rise_count,
        fall_count=len(changes) - rise_count,
        average_change_pct=round_decimal(Fraction(mean(ratios)) * 100, 0) if ratios else None,
        items=changes[:MAX_PAGE_SIZE],
    )
