"""The visitor's quote request."""

from typing import Any
from uuid import UUID, uuid4

from fastapi import APIRouter, Request, Response
from sqlmodel.ext.asyncio.session import AsyncSession
from wtforms import SelectChoice, SelectField, StringField, ValidationError

from ourela.contacts.links import find_public_links
from ourela.contacts.regions import find_region
from ourela.core.database import ReadSession, WriteSession
from ourela.core.errors import RateLimitError
from ourela.core.i18n import _, lazy_gettext
from ourela.pricing.supplies.names import MAX_NAME_LENGTH
from ourela.showcase.page_queries import list_displayed_products
from ourela.showcase.quote_requests import create_request
from ourela.showcase.schemas import QuoteRequestCreate, ShowcaseView
from ourela.web.form_fields import build_text_field, clean_text
from ourela.web.forms import PageForm
from ourela.web.rendering import redirect_to
from ourela.web.showcase.pages import PublicShowcase
from ourela.web.showcase.rendering import render_showcase_page
from ourela.web.showcase.visitors import CurrentVisitor

router = APIRouter(prefix="/s/{slug}/request")


def _parse_product_id(value: Any) -> UUID | None:
    return UUID(str(value)) if value else None


class RequestForm(PageForm):
    product_id = SelectField(
        lazy_gettext("What are you interested in?"), coerce=_parse_product_id, validate_choice=False
    )
    message = build_text_field(
        lazy_gettext("What would you like made?"),
        2000,
        multiline=True,
        description=lazy_gettext("Sizes, colours, how many, and when you need it."),
        render_kw={"rows": 4},
    )
    client_name = build_text_field(
        lazy_gettext("Your name"), 80, render_kw={"autocomplete": "name"}
    )
    client_contact = build_text_field(
        lazy_gettext("Email or phone"),
        200,
        description=lazy_gettext("Only the atelier sees it, to answer you."),
        render_kw={"autocomplete": "email", "inputmode": "email", "autocapitalize": "none"},
    )

    region: str | None = None
    # The name that the form showed for the chosen product, which may have been deleted since.
    product_name: str | None = None

    def validate_client_contact(self, field: StringField) -> None:
        if not find_public_links(field.data or "", self.region):
            raise ValidationError(
                _("Enter an email address, or a phone number with its area or country code.")
            )


async def _render_form(
    session: AsyncSession,
    showcase: ShowcaseView,
    form: RequestForm,
    form_id: UUID,
    status_code: int = 200,
) -> Response:
    products = await list_displayed_products(session, showcase)
    product_names = {product.id: product.name for product in products}
    if form.product_name:
        product_names.setdefault(form.product_id.data, form.product_name)
    form.product_id.choices = [
        SelectChoice("", _("Something made for me")),
        *(SelectChoice(str(product_id), name) for product_id, name in product_names.items()),
    ]
    return render_showcase_page(
        "request.html",
        showcase,
        status_code=status_code,
        form=form,
        form_id=form_id,
        product_names=product_names,
    )


@router.get("")
async def show_request_form(
    session: ReadSession, showcase: PublicShowcase, product: UUID | None = None
) -> Response:
    return await _render_form(session, showcase, RequestForm(product_id=product), uuid4())


@router.post("")
async def submit_request(
    request: Request,
    session: WriteSession,
    showcase: PublicShowcase,
    visitor: CurrentVisitor,
    form_id: UUID,
) -> Response:
    form = await RequestForm.read_request(request)
    form.region = find_region(time_zone=showcase.time_zone, locale=showcase.locale)
    if form.product_id.data:
        shown_name = (await request.form()).get(f"product_name_{form.product_id.data}")
        form.product_name = " ".join(clean_text(shown_name).split())[:MAX_NAME_LENGTH] or None
    status_code = 422
    if form.validate():
        try:
            body = QuoteRequestCreate(**form.data, product_name=form.product_name)
            await create_request(session, showcase, visitor, form_id=form_id, body=body)
            return redirect_to(f"/s/{showcase.slug}/request/sent")
        except RateLimitError as error:
            form.add_error(error)
            status_code = error.status_code
    return await _render_form(session, showcase, form, form_id, status_code)


@router.get("/sent")
async def show_confirmation(showcase: PublicShowcase) -> Response:
    return render_showcase_page("sent.html", showcase)
