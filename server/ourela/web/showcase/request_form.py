"""The visitor's quote request."""

from typing import Any
from uuid import UUID, uuid4

from fastapi import APIRouter, Request, Response
from wtforms import SelectChoice, SelectField, StringField, ValidationError

from ourela.contacts.links import find_public_links
from ourela.contacts.regions import find_region
from ourela.core.database import ReadSession, WriteSession
from ourela.core.errors import RateLimitError
from ourela.core.i18n import _, lazy_gettext
from ourela.showcase.quote_requests import create_request
from ourela.showcase.schemas import QuoteRequestCreate
from ourela.web.form_fields import build_text_field
from ourela.web.forms import PageForm
from ourela.web.rendering import redirect_to, render_page
from ourela.web.showcase.pages import PublicShowcase, load_page_context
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

    def validate_client_contact(self, field: StringField) -> None:
        if not find_public_links(field.data or "", self.region):
            raise ValidationError(
                _("Enter an email address, or a phone number with its area or country code.")
            )


def _render_form(
    form: RequestForm, form_id: UUID, context: dict[str, Any], status_code: int = 200
) -> Response:
    form.product_id.choices = [
        SelectChoice("", _("Something made for me")),
        *(SelectChoice(str(product.id), product.name) for product in context["products"]),
    ]
    return render_page(
        "showcase/request.html", status_code=status_code, form=form, form_id=form_id, **context
    )


@router.get("")
async def show_request_form(
    session: ReadSession, showcase: PublicShowcase, product: UUID | None = None
) -> Response:
    context = await load_page_context(session, showcase)
    return _render_form(RequestForm(product_id=product), uuid4(), context)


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
    status_code = 422
    if form.validate():
        try:
            body = QuoteRequestCreate(**form.data)
            await create_request(session, showcase, visitor, form_id=form_id, body=body)
            return redirect_to(f"/s/{showcase.slug}/request/sent")
        except RateLimitError as error:
            form.add_error(error)
            status_code = error.status_code
    return _render_form(form, form_id, await load_page_context(session, showcase), status_code)


@router.get("/sent")
async def show_confirmation(session: ReadSession, showcase: PublicShowcase) -> Response:
    return render_page("showcase/sent.html", **await load_page_context(session, showcase))
