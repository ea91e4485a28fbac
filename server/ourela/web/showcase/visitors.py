"""Recognizes the owner's browsers, and receives the pages' beacons."""

from contextlib import suppress
from datetime import timedelta
from typing import Annotated, Literal

from fastapi import APIRouter, Depends, Request, Response

from ourela.auth.dependencies import ClientAddress, get_web_caller
from ourela.core.database import WriteSession
from ourela.core.errors import InactiveError, UnauthenticatedError
from ourela.core.settings import get_settings
from ourela.showcase.models import Metric
from ourela.showcase.slugs import calculate_owner_key
from ourela.showcase.visits import Visitor, count_visit
from ourela.web.rendering import redirect_to
from ourela.web.showcase.pages import PublicShowcase

router = APIRouter(prefix="/s/{slug}")

OWNER_COOKIE = "ourela_showcase_owner"
# The longest lifetime that browsers allow.
OWNER_COOKIE_LIFETIME = timedelta(days=400)


async def get_visitor(
    request: Request, showcase: PublicShowcase, address: ClientAddress
) -> Visitor:
    is_owner = request.cookies.get(OWNER_COOKIE) == calculate_owner_key(showcase.member_id)
    with suppress(UnauthenticatedError, InactiveError):
        is_owner = is_owner or (await get_web_caller(request)).id == showcase.member_id
    return Visitor(address, request.headers.get("user-agent", ""), is_owner)


CurrentVisitor = Annotated[Visitor, Depends(get_visitor)]


@router.get("/owner")
async def mark_owner_browser(showcase: PublicShowcase, key: str = "") -> Response:
    """The app opens the system browser here. The redirect keeps `key` out of a copied address."""
    response = redirect_to(f"/s/{showcase.slug}")
    if key == calculate_owner_key(showcase.member_id):
        response.set_cookie(
            OWNER_COOKIE,
            key,
            max_age=int(OWNER_COOKIE_LIFETIME.total_seconds()),
            path="/s",
            httponly=True,
            secure=get_settings().uses_tls,
        )
    return response


@router.post("/visits/{metric}", status_code=204)
async def record_visit(
    session: WriteSession,
    showcase: PublicShowcase,
    visitor: CurrentVisitor,
    metric: Literal["views", "contact_clicks"],
) -> None:
    await count_visit(session, showcase, visitor, Metric(metric))
