"""Public pages that explain the service."""

from fastapi import APIRouter, Response

from ourela.core.database import ReadSession
from ourela.operator.queries import get_operator_profile
from ourela.plans.queries import list_plans
from ourela.web.rendering import redirect_to, render_page

router = APIRouter()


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
