"""Ateliers with quotes in every status, and the orders and payments that follow from them."""

from dataclasses import dataclass
from datetime import date, time, timedelta
from decimal import Decimal
from typing import Any

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from dev.demo.context import DemoContext
from ourela.ateliers.schemas import AtelierUpdate
from ourela.ateliers.service import update_atelier
from ourela.auth.caller import Caller
from ourela.core.clock import get_now
from ourela.orders.appointments import create_appointment
from ourela.orders.instalments import plan_instalments
from ourela.orders.models import Order, OrderStatus
from ourela.orders.payments import record_payment
from ourela.orders.schemas import AppointmentCreate, InstalmentPlan, OrderCreate, PaymentCreate
from ourela.orders.service import create_order
from ourela.pricing.products.models import Product
from ourela.quotes.models import Quote
from ourela.quotes.schemas import QuoteCreate, QuoteLineInput
from ourela.quotes.service import create_quote
from ourela.quotes.transitions import accept_quote, reject_quote, send_quote

# Description, quantity and unit price. A description that names a product refers to it.
Line = tuple[str, int, str]


@dataclass
class Workspace:
    """One member's records. Every `days` argument counts from today, negative for the past."""

    session: AsyncSession
    caller: Caller

    def get_date(self, days: int) -> date:
        return self.caller.today + timedelta(days=days)

    async def build_line(self, description: str, qty: int, unit_price: str) -> QuoteLineInput:
        statement = select(Product.id).filter_by(member_id=self.caller.id, name=description)
        product_id = (await self.session.exec(statement)).first()
        return QuoteLineInput(
            product_id=product_id, description=description, qty=qty, unit_price=unit_price
        )

    async def add_draft(self, client_name: str, *lines: Line, **fields: Any) -> Quote:
        items = [await self.build_line(*line) for line in lines]
        body = QuoteCreate(client_name=client_name, items=items, **fields)
        return await create_quote(self.session, self.caller, body)

    async def add_sent(self, client_name: str, days: int, *lines: Line, **fields: Any) -> Quote:
        valid_until = self.get_date(days + 14)
        quote = await self.add_draft(client_name, *lines, valid_until=valid_until, **fields)
        send_quote(quote, self.get_date(days))
        quote.created_at = quote.sent_at = get_now() + timedelta(days=days)
        return quote

    async def add_order(
        self, client_name: str, status: str, due_days: int, *lines: Line, **fields: Any
    ) -> Order:
        sent_days = min(due_days - 18, -2)
        quote = await self.add_sent(client_name, sent_days, *lines, **fields)
        order = await accept_quote(
            self.session, quote, self.get_date(sent_days), self.get_date(due_days)
        )
        order.created_at = quote.answered_at = quote.created_at + timedelta(days=1)
        order.status = OrderStatus(status)
        return order

    async def add_payment(self, order: Order, amount: Decimal, days: int, note: str) -> None:
        body = PaymentCreate(
            amount=amount, paid_on=self.get_date(days), note=note, method="transfer"
        )
        await record_payment(self.session, self.caller, order, body)


async def _load_history(workspace: Workspace) -> None:
    for client_name, days, line in [
        ("Marta Reis", -70, ("Cathedral veil", 1, "350")),
        ("Casa Oliveira", -45, ("Patchwork cushion", 4, "57.50")),
        ("Mercado do Bairro", -20, ("Market tote", 10, "42")),
    ]:
        order = await workspace.add_order(client_name, "delivered", days, line)
        await workspace.add_payment(order, order.total, days, "On delivery")
    rejected = await workspace.add_sent("Hotel Miradouro", -40, ("Linen apron", 20, "75.60"))
    reject_quote(rejected, workspace.get_date(-38))
    rejected.answered_at = rejected.created_at + timedelta(days=2)
    await workspace.add_sent("Teresa Pinto", -25, ("Wildflower hoop", 2, "65.60"))
    market_sale = OrderCreate(
        client_name="Saturday market",
        items=[await workspace.build_line("Zip pouch", 5, "17.64")],
        due_date=workspace.get_date(-1),
        is_delivered_and_paid=True,
    )
    await create_order(workspace.session, workspace.caller, market_sale)


async def _load_active_orders(workspace: Workspace) -> None:
    days_to_sunday = 6 - workspace.caller.today.weekday()
    rita = await workspace.add_order("Rita Moura", "ready", -3, ("Wildflower hoop", 1, "65.60"))
    await workspace.add_payment(rita, rita.total, -12, "Paid in advance")
    helena = await workspace.add_order(
        "Helena Prado",
        "in_production",
        min(2, days_to_sunday),
        ("Cathedral veil", 1, "350"),
        ("Embroidered initials", 1, "35"),
        client_contact="+1 202 555 0142",
        notes="Ivory tulle, comb sewn in. Initials H & T in pale blue.",
        deposit_pct=50,
    )
    await workspace.add_payment(helena, Decimal(150), -15, "Deposit")
    await workspace.add_payment(helena, Decimal(50), -6, "At the fitting")
    cafe = await workspace.add_order(
        "Café Aurora", "in_production", days_to_sunday, ("Linen apron", 6, "75.60"), deposit_pct=50
    )
    await workspace.add_payment(cafe, Decimal("226.80"), -5, "Deposit")
    await workspace.add_order("Loja Trama", "received", 10, ("Zip pouch", 12, "17.64"))
    clara = await workspace.add_order(
        "Clara Dias", "received", 17, ("Market tote", 4, "42"), deposit_pct=30
    )
    plan = InstalmentPlan(count=2, first_due_on=workspace.get_date(17))
    await plan_instalments(workspace.session, workspace.caller, clara, plan)
    meeting = AppointmentCreate(
        title="Choose the fabric", starts_on=workspace.get_date(4), start_time=time(10)
    )
    await create_appointment(workspace.session, clara, meeting)


async def _load_open_quotes(workspace: Workspace) -> None:
    await workspace.add_sent("Joana Neves", -1, ("Patchwork cushion", 4, "57.50"))
    bakery = await workspace.add_sent(
        "Padaria Vila", -6, ("Linen apron", 6, "75.60"), ("Delivery", 1, "20")
    )
    bakery.opened_at = get_now() - timedelta(days=5)
    await workspace.add_draft("Ana Ribeiro", ("Market tote", 1, "42"), ("Monogram", 1, "29"))
    await workspace.add_draft(
        "Estúdio Sol",
        ("Linen apron", 2, "75.60"),
        ("Embroidered logo", 2, "12"),
        client_contact="hello@estudiosol.example",
        discount="15.20",
        deposit_pct=50,
        notes="Ready 10 days after the deposit.",
    )


async def load(demo: DemoContext) -> None:
    marina = Workspace(demo.session, demo.callers["marina"])
    atelier = AtelierUpdate(
        name="Ateliê Marina Costa",
        logo_id=await demo.upload_image("thread-spools", marina.caller),
        contact="marina@atelie.example",
        payment_instructions="Bank transfer, or by card when you collect.",
        payment_url="https://pay.example/marina",
    )
    await update_atelier(demo.session, member_id=marina.caller.id, body=atelier)
    await _load_history(marina)
    await _load_active_orders(marina)
    await _load_open_quotes(marina)

    paula = Workspace(demo.session, demo.callers["paula"])
    await paula.add_order("Sara Melo", "received", 6, ("Crochet blanket", 1, "140"))
    await paula.add_sent("Livraria Norte", -2, ("Fabric book cover", 15, "9.50"))
