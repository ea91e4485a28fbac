"""What a client is asked to pay next, and its Pix code."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal

import segno

from ourela.ateliers.pix import PIX_CURRENCY, build_br_code
from ourela.ateliers.schemas import AtelierResponse
from ourela.core.i18n import _
from ourela.orders.models import IN_PROGRESS_STATUSES, Instalment, Order


@dataclass(frozen=True)
class NextPayment:
    label: str
    amount: Decimal
    due_on: date | None = None


@dataclass(frozen=True)
class PixCode:
    text: str
    image_uri: str


def label_instalments(instalments: Sequence[Instalment]) -> list[tuple[str, Instalment]]:
    numbered_ids = [instalment.id for instalment in instalments if not instalment.is_deposit]

    def get_label(instalment: Instalment) -> str:
        if instalment.is_deposit:
            return _("Deposit")
        number = numbered_ids.index(instalment.id) + 1
        return _("Instalment {number} of {total}", number=number, total=len(numbered_ids))

    return [(get_label(instalment), instalment) for instalment in instalments]


def find_next_payment(
    order: Order, instalments: Sequence[Instalment], today: date
) -> NextPayment | None:
    due_amounts = [item.unpaid for item in instalments if item.unpaid and item.due_on <= today]
    if len(due_amounts) > 1:
        return NextPayment(_("Due now"), sum(due_amounts, Decimal(0)))
    for label, instalment in label_instalments(instalments):
        if instalment.unpaid:
            return NextPayment(label, instalment.unpaid, instalment.due_on)
    if order.unpaid_deposit and order.status in IN_PROGRESS_STATUSES:
        return NextPayment(_("Deposit"), order.unpaid_deposit)
    return NextPayment(_("Left to pay"), order.balance) if order.balance else None


def build_pix_code(atelier: AtelierResponse, amount: Decimal, currency: str) -> PixCode | None:
    if currency != PIX_CURRENCY or not atelier.pix_key:
        return None
    text = build_br_code(
        key=atelier.pix_key, name=atelier.name, city=atelier.pix_city, amount=amount
    )
    return PixCode(text, segno.make_qr(text, error="M").png_data_uri(scale=8))
