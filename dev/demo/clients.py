"""A client with notes and measurements, and a proposal with photos and optional items."""

from datetime import timedelta
from uuid import uuid4

from sqlmodel import func, select, update

from dev.demo.context import DemoContext
from dev.demo.quotes import Workspace
from ourela.clients.measurements import save_measurement_set
from ourela.clients.models import Client
from ourela.clients.schemas import ClientUpdate, MeasurementSetInput
from ourela.clients.service import update_client
from ourela.core.clock import get_now
from ourela.quotes.models import Quote, QuoteItem
from ourela.sales.service import load_lines, refresh_sale

# By days from today, in centimetres.
MEASUREMENTS = {
    -40: {"Bust": "92", "Waist": "72", "Hip": "98"},
    -6: {"Bust": "92", "Waist": "70", "Hip": "98"},
}


async def _load_client(demo: DemoContext, workspace: Workspace) -> None:
    caller = workspace.caller
    statement = select(Client).filter_by(member_id=caller.id, client_name="Helena Prado")
    client = (await demo.session.exec(statement)).one()
    changes = ClientUpdate(
        notes="Allergic to nickel. The wedding is outdoors.",
        photo_ids=[await demo.upload_image("fabric-stack", caller)],
    )
    await update_client(demo.session, client, changes)
    for days, values in MEASUREMENTS.items():
        body = MeasurementSetInput(
            measured_on=workspace.get_date(days),
            measurements=[{"label": label, "value": value} for label, value in values.items()],
        )
        await save_measurement_set(demo.session, caller, client, uuid4(), body)


async def _load_proposal(demo: DemoContext, workspace: Workspace) -> None:
    caller = workspace.caller
    quote = await workspace.add_sent(
        "Beatriz Lima",
        -13,
        ("A-line gown", 1, "1840"),
        ("Cathedral veil", 1, "350"),
        ("Zip pouch", 1, "18"),
        client_contact="+1 202 555 0178",
        shipping=20,
        tax_pct=5,
        tax_label="Sales tax",
        deposit_pct=30,
        delivery_date=workspace.get_date(67),
        private_note="Her mother pays the deposit.",
        photo_ids=[
            await demo.upload_image(stem, caller) for stem in ("sewing-pattern", "fabric-stack")
        ],
    )
    quote.opened_at = get_now() - timedelta(days=10)
    gown, *options = await load_lines(demo.session, QuoteItem, quote_id=quote.id)
    gown.details = "Silk crepe and tulle, made to your measurements."
    gown.photo_id = await demo.upload_image("bridal-dress", caller)
    for line in options:
        line.is_optional = True
    refresh_sale(quote, [gown, *options], number=quote.number, locale=caller.locale)


async def _backdate_clients(demo: DemoContext) -> None:
    quoted_at = select(func.min(Quote.created_at)).where(Quote.client_id == Client.id)
    date = func.coalesce(quoted_at.scalar_subquery(), Client.created_at)
    await demo.session.exec(update(Client).values(created_at=date, last_sale_at=date))


async def load(demo: DemoContext) -> None:
    marina = Workspace(demo.session, demo.callers["marina"])
    await _load_client(demo, marina)
    await _load_proposal(demo, marina)
    await _backdate_clients(demo)
