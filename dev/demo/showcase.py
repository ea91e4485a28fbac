"""A published showcase for marina, with half a year of statistics and some quote requests."""

from datetime import timedelta
from random import Random
from uuid import uuid4

import time_machine

from dev.demo.context import DemoContext
from ourela.auth.caller import Caller
from ourela.core.clock import get_now
from ourela.pricing.products.schemas import ProductUpdate
from ourela.pricing.products.service import update_product
from ourela.showcase import quote_requests
from ourela.showcase.models import ShowcaseSettings, ShowcaseStat
from ourela.showcase.page_queries import find_own_showcase
from ourela.showcase.queries import list_product_choices
from ourela.showcase.schemas import QuoteRequestCreate, ShowcaseUpdate
from ourela.showcase.service import save_showcase
from ourela.showcase.visits import Visitor

PRICED_PRODUCTS = ("Cathedral veil", "Linen apron", "Market tote", "Zip pouch", "Wildflower hoop")
# Name: description, and the images after its first.
PRODUCT_PAGES = {
    "Cathedral veil": (
        "Three metres of silk tulle with a hand-rolled edge, on a silver comb. "
        "Your initials can be embroidered at the hem.",
        ["bridal-dress", "embroidery-hoop"],
    ),
    "Linen apron": ("Washed linen that softens with use, with a riveted pocket.", ["fabric-stack"]),
    "Market tote": ("A gingham tote with leather handles, made for the Saturday market.", []),
    "Wedding dress": (
        "Silk crepe and French lace, cut for you in three fittings.",
        ["bridal-veil"],
    ),
}
DAY_COUNT = 180
# Views and contact clicks of the last 7 days, oldest first.
LAST_WEEK = ((31, 2), (37, 3), (34, 1), (51, 5), (61, 6), (45, 3), (53, 4))
# Age in days, name, contact, product and message, oldest first.
REQUESTS = (
    (5, "Joana Reis", "joana@reis.example", "Market tote", "Could you make it in dark green?"),
    (3, "Teresa Lima", "+1 555 010 0142", None, "Six linen napkins with our initials, for May."),
    (2, "Marta Nunes", "marta@nunes.example", "Zip pouch", "Twelve, as gifts for my team."),
    (2, "Padaria Aurora", "ola@aurora.example", "Linen apron", "We need four, with our logo."),
    (
        0,
        "Beatriz Alves",
        "beatriz@alves.example",
        "Cathedral veil",
        "I’m getting married on 12 June and love this veil. Could it be 3 m long, in ivory?",
    ),
)
NEW_REQUEST_COUNT = 2


def _build_stats(caller: Caller) -> list[ShowcaseStat]:
    random = Random(7)
    earlier_days = [
        (10 + index // 7 + random.randint(0, 9), random.randint(0, 2 + index // 50))
        for index in range(DAY_COUNT - len(LAST_WEEK))
    ]
    return [
        ShowcaseStat(
            member_id=caller.id,
            day=caller.today - timedelta(days=age),
            views=views,
            contact_clicks=contact_clicks,
            quote_requests=0 if age < len(LAST_WEEK) else random.choice((0, 0, 1, 1, 2)),
        )
        for age, (views, contact_clicks) in enumerate(reversed([*earlier_days, *LAST_WEEK]))
    ]


async def _fill_product_pages(demo: DemoContext, caller: Caller) -> None:
    for product in await list_product_choices(demo.session, caller):
        if product.name in PRODUCT_PAGES:
            description, stems = PRODUCT_PAGES[product.name]
            photo_ids = [
                product.photo_id,
                *[await demo.upload_image(stem, caller) for stem in stems],
            ]
            body = ProductUpdate(description=description, photo_ids=photo_ids)
            await update_product(
                demo.session, member_id=caller.id, product_id=product.id, body=body
            )


async def load(demo: DemoContext) -> None:
    session, marina = demo.session, demo.callers["marina"]
    await _fill_product_pages(demo, marina)
    product_ids = {choice.name: choice.id for choice in await list_product_choices(session, marina)}
    priced_ids = [product_ids[name] for name in PRICED_PRODUCTS]
    body = ShowcaseUpdate(
        name="Ateliê Marina Costa",
        contact="marina@atelie.example, WhatsApp +1 202 555 0142",
        headline="Veils and linen goods",
        introduction="Cut and sewn by hand, one order at a time.",
        city="Curitiba",
        lead_time="3 weeks",
        cover_id=await demo.upload_image("atelier-cover", marina),
        product_ids=[*priced_ids, product_ids["Wedding dress"]],
        priced_product_ids=priced_ids,
        is_published=True,
    )
    await save_showcase(session, marina, body)
    session.add_all([ShowcaseSettings(footer_text="A member of Ourela"), *_build_stats(marina)])

    showcase = await find_own_showcase(session, marina.id)
    for index, (age, name, contact, product, message) in enumerate(REQUESTS):
        request_body = QuoteRequestCreate(
            client_name=name,
            client_contact=contact,
            message=message,
            product_id=product_ids.get(product),
        )
        visitor = Visitor(address=name, user_agent="", is_owner=False)
        with time_machine.travel(get_now() - timedelta(days=age)):
            request = await quote_requests.create_request(
                session, showcase, visitor, form_id=uuid4(), body=request_body
            )
        if index < len(REQUESTS) - NEW_REQUEST_COUNT:
            await quote_requests.mark_request_read(session, request)
