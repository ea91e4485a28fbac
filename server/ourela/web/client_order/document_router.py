"""Self-contained HTML, which the app prints to PDF."""

from uuid import UUID

from fastapi import APIRouter
from fastapi.responses import HTMLResponse

from ourela.core.database import ReadSession
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.members.models import Member
from ourela.orders.dependencies import OwnOrder
from ourela.orders.payments import get_payment
from ourela.web.client_order.rendering import render_receipt, render_summary

router = APIRouter(prefix="/orders/{order_id}", tags=["orders"])


@router.get("/document")
async def get_order_document(session: ReadSession, order: OwnOrder) -> HTMLResponse:
    return await render_summary(session, order, await session.get_one(Member, order.member_id))


@router.get("/payments/{payment_id}/document")
async def get_receipt_document(
    session: ReadSession, order: OwnOrder, payment_id: UUID
) -> HTMLResponse:
    payment = await get_payment(session, order, payment_id)
    if payment.voided_at:
        message = _("A voided payment has no receipt.")
        raise RuleError("payment_voided", message, payment_id=payment_id)
    member = await session.get_one(Member, order.member_id)
    return await render_receipt(session, order, member, payment)
