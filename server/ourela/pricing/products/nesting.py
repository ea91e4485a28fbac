"""Products inside products: no cycle, at most MAX_LEVEL_COUNT levels, and no loss of a part."""

from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.pricing.products.models import Product, ProductComponent

# The product itself is the first level.
MAX_LEVEL_COUNT = 5

Edges = dict[UUID, list[UUID]]


def _find_longest_path(edges: Edges, start_id: UUID) -> list[UUID]:
    """The path ends at `start_id` again if there is a cycle. Every cycle passes through it."""

    @cache
    def find_path(product_id: UUID) -> list[UUID]:
        paths = ([start_id] if id_ == start_id else find_path(id_) for id_ in edges[product_id])
        best = max(paths, key=lambda path: (path[-1] == start_id, len(path)), default=[])
        return [product_id, *best]

    return find_path(start_id)


async def _format_path(session: AsyncSession, path: Sequence[UUID]) -> str:
    statement = select(Product.id, Product.name).where(col(Product.id).in_(path))
    names = dict((await session.exec(statement)).all())
    return " → ".join(names[product_id] for product_id in path)


async def check_nesting(session: AsyncSession, product: Product) -> None:
    """Check the stored components after those of `product` were replaced."""
    statement = (
        select(ProductComponent.product_id, ProductComponent.component_id)
        .join(Product, col(Product.id) == ProductComponent.product_id)
        .where(Product.member_id == product.member_id)
    )
    components: Edges = defaultdict(list)
    parents: Edges = defaultdict(list)
    for parent_id, component_id in await session.exec(statement):
        components[parent_id].append(component_id)
        parents[component_id].append(parent_id)
    path = _find_longest_path(components, product.id)
    if product.id in path[1:]:
        message = _(
            "A product can’t contain itself: {products}.",
            products=await _format_path(session, path),
        )
        raise RuleError("component_cycle", message, field="components", path=path)
    path = [*reversed(_find_longest_path(parents, product.id)), *path[1:]]
    if len(path) > MAX_LEVEL_COUNT:
        message = _(
            "Products can be at most {limit} levels deep: {products}.",
            limit=MAX_LEVEL_COUNT,
            products=await _format_path(session, path),
        )
        raise RuleError("components_too_deep", message, field="components", path=path)


async def list_parent_names(session: AsyncSession, product_id: UUID) -> list[str]:
    """The names of the products that have `product_id` as a component."""
    statement = (
        select(Product.name)
        .join(ProductComponent, col(ProductComponent.product_id) == Product.id)
        .where(ProductComponent.component_id == product_id)
        .order_by(col(Product.search_text))
    )
    return list(await session.exec(statement))
