from contextlib import suppress

from fastapi import APIRouter, Request, Response

from ourela.accounts.profile import adopt_browser_language
from ourela.accounts.sign_in import verify_credentials
from ourela.auth import service
from ourela.auth.dependencies import SESSION_COOKIE, ClientAddress, get_web_caller
from ourela.core.database import WriteSession
from ourela.core.errors import UnauthenticatedError
from ourela.web.account.credentials_form import CredentialsForm
from ourela.web.back_office.page import check_administrator
from ourela.web.cookies import set_session_cookie
from ourela.web.forms import roll_back_on_refusal
from ourela.web.rendering import redirect_to, render_page

router = APIRouter()

TEMPLATE = "back_office/sign_in.html"


@router.get("/sign-in")
async def show_sign_in_form() -> Response:
    return render_page(TEMPLATE, form=CredentialsForm())


@router.post("/sign-in")
async def sign_in_administrator(
    request: Request,
    session: WriteSession,
    client_address: ClientAddress,
) -> Response:
    form = await CredentialsForm.read_request(request)
    if form.validate():
        async with roll_back_on_refusal(session, form):
            member = await verify_credentials(**form.data, client_address=client_address)
            check_administrator(member.role)
            await adopt_browser_language(session, member.id)
            login_session = await service.start_session(
                session, member, lifetime=service.WEB_SESSION_LIFETIME
            )
            response = redirect_to("/admin")
            set_session_cookie(response, login_session.id)
            return response
    return render_page(TEMPLATE, form=form, status_code=422)


@router.post("/sign-out")
async def sign_out_administrator(request: Request, session: WriteSession) -> Response:
    with suppress(UnauthenticatedError):
        await service.end_session(session, await get_web_caller(request))
    response = redirect_to("/admin/sign-in")
    response.delete_cookie(SESSION_COOKIE)
    return response
