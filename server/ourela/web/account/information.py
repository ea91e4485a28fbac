"""Public pages that explain the service."""

from contextlib import suppress

from fastapi import APIRouter, Depends, Request, Response

from ourela.auth.dependencies import get_web_caller
from ourela.core.database import ReadSession
from ourela.core.errors import DomainError
from ourela.operator.queries import get_operator_profile
from ourela.plans.queries import list_plans
from ourela.web.rendering import redirect_to, render_page


async def apply_member_language(request: Request) -> None:
    """These pages are public, but a member who opens them in the app has a session."""
    with suppress(DomainError):
        await get_web_caller(request)


router = APIRouter(dependencies=[Depends(apply_member_language)])


@router.get("/")
async def redirect_to_membership() -> Response:
    return redirect_to("/membership")


@router.get("/membership")
async def show_membership(session: ReadSession, platform: str = "") -> Response:
    return render_page(
        "account/membership.html",
        # The App Store allows no invitation to buy outside it.
        may_invite_purchase=platform != "ios",
        plans=await list_plans(session),
        operator=await get_operator_profile(session),
    )


@router.get("/rules")
async def show_rules(session: ReadSession) -> Response:
    return render_page("account/rules.html", operator=await get_operator_profile(session))


@router.get("/privacy")
async def show_privacy(session: ReadSession) -> Response:
    return render_page("account/privacy.html", operator=await get_operator_profile(session))
