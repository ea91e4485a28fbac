"""The order as a client sees it: her page, the summary PDF and a payment's receipt."""

from typing import Any
from uuid import UUID

from fastapi.responses import HTMLResponse
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.ateliers.service import get_atelier
from ourela.core.clock import get_today
from ourela.core.dates import format_date_part, format_near_date, format_time
from ourela.core.i18n import set_reader
from ourela.members.models import Member
from ourela.orders.appointments import load_appointments
from ourela.orders.instalments import load_instalments
from ourela.orders.models import METHOD_NAMES, Order, OrderItem, OrderStatus, Payment
from ourela.orders.payments import load_payments
from ourela.sales.service import format_sale_number, load_lines
from ourela.web.client_order.next_payment import (
    build_pix_code,
    find_next_payment,
    label_instalments,
)
from ourela.web.client_quote.document import build_sale_context, collect_image_ids, render_printable
from ourela.web.rendering import render_page

ORDER_TEMPLATE = "client_order/order.html"


async def load_order_image_ids(session: AsyncSession, order: Order) -> set[UUID]:
    return collect_image_ids(
        await get_atelier(session, order.member_id),
        await load_lines(session, OrderItem, order_id=order.id),
    )


async def _build_base_context(
    session: AsyncSession, order: Order, member: Member, image_path: str | None = None
) -> dict[str, Any]:
    lines = await load_lines(session, OrderItem, order_id=order.id)
    context = await build_sale_context(session, order, lines, member, image_path=image_path)
    return context | {
        "number": format_sale_number(order.number),
        "today": get_today(member.time_zone),
        "method_names": METHOD_NAMES,
    }


async def _build_order_context(
    session: AsyncSession, order: Order, member: Member, image_path: str | None = None
) -> dict[str, Any]:
    context = await _build_base_context(session, order, member, image_path)
    today = context["today"]
    instalments = await load_instalments(session, order)
    is_cancelled = order.status == OrderStatus.CANCELLED
    appointments = [] if is_cancelled else await load_appointments(session, order)
    due = find_next_payment(order, instalments, today)
    return context | {
        "appointments": [item for item in appointments if item.starts_on >= today],
        "instalments": label_instalments(instalments),
        "payments": [item for item in await load_payments(session, order) if not item.voided_at],
        "due": due,
        "pix": due and build_pix_code(context["atelier"], due.amount, order.currency),
        "format_date_part": format_date_part,
        "format_near_date": format_near_date,
        "format_time": format_time,
    }


async def render_order_page(session: AsyncSession, order: Order, member: Member) -> HTMLResponse:
    set_reader(member)
    context = await _build_order_context(session, order, member, f"/q/{order.link_token}/images")
    return render_page(ORDER_TEMPLATE, embedded_styles=None, **context)


async def render_summary(session: AsyncSession, order: Order, member: Member) -> HTMLResponse:
    return render_printable(ORDER_TEMPLATE, **await _build_order_context(session, order, member))


async def render_receipt(
    session: AsyncSession, order: Order, member: Member, payment: Payment
) -> HTMLResponse:
    context = await _build_base_context(session, order, member)
    return render_printable("client_order/receipt.html", payment=payment, **context)
