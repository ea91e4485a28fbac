"""Jinja2 rendering, with the security headers of every page."""

from pathlib import Path
from typing import Any

from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from ourela.core.dates import format_date
from ourela.core.errors import DomainError
from ourela.core.i18n import _, format_number, get_language, ngettext, pgettext
from ourela.core.money import format_money
from ourela.members.models import ROLE_NAMES, STATUS_NAMES
from ourela.plans.models import MODULE_NAMES
from ourela.uploads.urls import build_upload_url
from ourela.web.markdown import render_markdown
from ourela.web.stylesheet import STYLESHEET_URL

STATIC_DIRECTORY = Path(__file__).parent / "static"

PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data:; media-src 'self' blob:; object-src 'none'; "
        "base-uri 'none'; form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
}


def get_initials(name: str) -> str:
    words = name.split()
    return "".join(word[0] for word in words[:1] + words[1:][-1:]).upper()


templates = Environment(
    loader=PackageLoader("ourela.web"),
    autoescape=True,
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
    auto_reload=False,
)
templates.globals.update(
    stylesheet_url=STYLESHEET_URL,
    _=_,
    ngettext=ngettext,
    pgettext=pgettext,
    get_language=get_language,
    format_date=format_date,
    format_number=format_number,
    module_names=MODULE_NAMES,
    role_names=ROLE_NAMES,
    status_names=STATUS_NAMES,
)
templates.filters.update(
    money=format_money, markdown=render_markdown, initials=get_initials, upload_url=build_upload_url
)


def render_page(template: str, *, status_code: int = 200, **context: Any) -> HTMLResponse:
    html = templates.get_template(template).render(**context)
    return HTMLResponse(html, status_code, headers=PAGE_HEADERS)


def render_notice(*, icon: str, title: str, message: str, status_code: int = 200) -> HTMLResponse:
    """A page that only reports an outcome."""
    return render_page(
        "notice.html", status_code=status_code, icon=icon, title=title, message=message
    )


def render_error_page(request: Request, error: DomainError) -> HTMLResponse:
    icon, title = {
        401: ("lock", _("You are signed out")),
        403: ("lock", _("This page isn’t available to you")),
        404: ("link-2-off", _("Page not found")),
        429: ("clock", _("One moment")),
    }.get(error.status_code, ("circle-alert", _("That didn’t work")))
    response = render_notice(
        icon=icon, title=title, message=error.message, status_code=error.status_code
    )
    response.headers.update(error.headers)
    return response


def redirect_to(path: str) -> RedirectResponse:
    return RedirectResponse(path, status_code=303)
