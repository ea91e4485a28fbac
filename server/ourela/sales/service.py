from collections.abc import Sequence
from dataclasses import asdict
from decimal import Decimal
from typing import TypeVar
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.auth.caller import Caller
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.money import check_decimal_places, format_money
from ourela.core.records import load_records
from ourela.core.schemas import MONEY_LIMIT
from ourela.core.search import normalize_search_text
from ourela.sales.clients import link_client
from ourela.sales.models import Line, Sale
from ourela.sales.products import get_line_product, load_products
from ourela.sales.schemas import LineInput, LineResponse, SaleInput
from ourela.sales.totals import calculate_line_amount, calculate_totals

LineT = TypeVar("LineT", bound=Line)
ResponseT = TypeVar("ResponseT", bound=LineResponse)


def format_sale_number(number: int) -> str:
    return f"#{number:04}"


async def load_lines(session: AsyncSession, model: type[LineT], **parent: UUID) -> list[LineT]:
    """Return the lines whose foreign key equals `parent`, such as `quote_id=…`, in order."""
    return await load_records(session, model, order_by=("position",), **parent)


def build_line_responses(
    model: type[ResponseT], lines: Sequence[Line], currency: str
) -> list[ResponseT]:
    return [
        model(
            **line.model_dump(),
            amount=calculate_line_amount(line, currency),
            photo_url=line.photo_url,
        )
        for line in lines
    ]


async def merge_lines(
    session: AsyncSession,
    caller: Caller,
    model: type[LineT],
    inputs: Sequence[LineInput] | None,
    currency: str,
    **parent: UUID,
) -> list[LineT]:
    """Return one line for each of `inputs`, and delete the other lines of `parent`.

    With `inputs` None, return the stored lines unchanged.
    """
    stored_lines = await load_lines(session, model, **parent)
    if inputs is None:
        return stored_lines
    products = await load_products(session, caller, (line.product_id for line in inputs))
    # A new line keeps the client's id, so a retried edit adds it once. A taken id is replaced.
    free_ids = {line.id for line in inputs if line.id}
    free_ids -= set(await session.exec(select(model.id).where(col(model.id).in_(free_ids))))
    unused_lines = {line.id: line for line in stored_lines}
    lines = []
    for position, line_input in enumerate(inputs):
        check_decimal_places(line_input.unit_price, currency, field=f"items.{position}.unitPrice")
        stored = unused_lines.pop(line_input.id, None) if line_input.id else None
        line = stored or model().sqlmodel_update(dict(parent))
        if line_input.id in free_ids:
            line.id = line_input.id
            free_ids.remove(line.id)
        if not stored and (product := get_line_product(caller, products, line_input)):
            line.take_snapshot(product, has_cost=currency == caller.currency)
            line.details = product.description
        line.position = position
        line.sqlmodel_update(
            line_input.model_dump(exclude={"id", "product_id"}, exclude_unset=True, by_alias=False)
        )
        lines.append(line)
    for line in unused_lines.values():
        await session.delete(line)
    return lines


async def apply_changes(session: AsyncSession, sale: Sale, body: SaleInput) -> None:
    """Copy the columns that `body` sent, and link the client.

    Either discount field replaces a stored percentage.
    """
    # First, because it flushes, and a changed amount breaks a constraint until `refresh_sale`.
    await link_client(session, sale, body)
    if sale.discount_pct is not None and body.model_fields_set & {"discount", "discount_pct"}:
        sale.discount, sale.discount_pct = Decimal(0), None
    changes = body.get_changes()
    changes.pop("client_id", None)
    sale.sqlmodel_update(changes)


def _check_totals(sale: Sale, lines: Sequence[Line], locale: str) -> None:
    check_decimal_places(sale.shipping, sale.currency, field="shipping")
    # With the optional lines, so that no selection can exceed the limit.
    highest = calculate_totals(lines, sale)
    if max(highest.subtotal, highest.total) >= MONEY_LIMIT:
        message = _("The items must add up to less than {limit}.", limit=MONEY_LIMIT)
        raise RuleError("total_too_large", message, field="items", subtotal=highest.subtotal)
    check_decimal_places(sale.discount, sale.currency, field="discount")
    if sale.discount > sale.subtotal:
        limit = format_money(sale.subtotal, sale.currency, locale)
        raise RuleError(
            "discount_too_large",
            _("The discount can’t be more than the subtotal of {limit}.", limit=limit),
            field="discount",
            discount=sale.discount,
            subtotal=sale.subtotal,
        )


def write_totals(sale: Sale, included_lines: Sequence[Line]) -> None:
    sale.sqlmodel_update(asdict(calculate_totals(included_lines, sale)))
    sale.first_item_description = included_lines[0].description if included_lines else None
    sale.first_item_qty = included_lines[0].qty if included_lines else None
    sale.item_count = len(included_lines)


def write_search_text(sale: Sale, lines: Sequence[Line], *, number: int | None) -> None:
    sale.search_text = normalize_search_text(
        sale.client_name,
        sale.client_contact,
        format_sale_number(number) if number else None,
        *(line.description for line in lines),
    )


def refresh_sale(sale: Sale, lines: Sequence[Line], *, number: int | None, locale: str) -> None:
    """Check the totals of `sale`, and write the columns that derive from `lines`."""
    write_totals(sale, [line for line in lines if line.is_included])
    _check_totals(sale, lines, locale)
    write_search_text(sale, lines, number=number)


async def store_sale(session: AsyncSession, sale: Sale, lines: Sequence[Line]) -> None:
    session.add(sale)
    # The lines refer to `sale`, and without a relationship the ORM does not order the inserts.
    await session.flush()
    session.add_all(lines)
    await session.flush()
