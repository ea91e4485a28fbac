from urllib.parse import urlencode

from fastapi import APIRouter

from ourela.accounts import passwords
from ourela.accounts.profile import adopt_device_region
from ourela.accounts.queries import get_profile
from ourela.accounts.schemas import (
    LoginRequest,
    LoginResponse,
    PasswordChange,
    WebSessionRequest,
    WebSessionResponse,
)
from ourela.accounts.sign_in import verify_credentials
from ourela.auth import service
from ourela.auth.dependencies import ClientAddress, CurrentCaller
from ourela.auth.tokens import encode_token
from ourela.core.database import WriteSession
from ourela.core.settings import get_settings
from ourela.notifications.preferences import clear_push_token
from ourela.privacy.notices import check_no_deletion_request

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def sign_in(
    session: WriteSession, client_address: ClientAddress, body: LoginRequest
) -> LoginResponse:
    member = await verify_credentials(
        username=body.username, password=body.password, client_address=client_address
    )
    await check_no_deletion_request(session, member)
    login_session = await service.start_session(session, member)
    await adopt_device_region(session, member.id, body)
    return LoginResponse(
        token=encode_token(login_session.id, "api"), member=await get_profile(session, member.id)
    )


@router.post("/logout", status_code=204)
async def sign_out(session: WriteSession, caller: CurrentCaller) -> None:
    await service.end_session(session, caller)
    await clear_push_token(session, caller.id)


@router.post("/password", status_code=204)
async def change_password(
    session: WriteSession, caller: CurrentCaller, body: PasswordChange
) -> None:
    await passwords.change_password(session, caller, body)


@router.post("/web-session")
async def create_web_session(
    session: WriteSession, caller: CurrentCaller, body: WebSessionRequest | None = None
) -> WebSessionResponse:
    code = service.create_web_session_code(session, caller)
    query = urlencode({"code": code, "next": (body or WebSessionRequest()).path})
    return WebSessionResponse(code=code, url=f"{get_settings().public_url}/web/session?{query}")
