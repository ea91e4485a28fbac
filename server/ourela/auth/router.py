from fastapi import APIRouter

from ourela.auth import password_service, service
from ourela.auth.dependencies import ClientAddress, CurrentCaller
from ourela.auth.schemas import (
    LoginRequest,
    LoginResponse,
    PasswordChange,
    WebSessionRequest,
    WebSessionResponse,
)
from ourela.auth.tokens import encode_token
from ourela.core.database import ReadSession, WriteSession
from ourela.members.service import build_member_response
from ourela.notifications.preferences import clear_push_token

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login")
async def sign_in(
    autocommit_session: ReadSession,
    session: WriteSession,
    client_address: ClientAddress,
    body: LoginRequest,
) -> LoginResponse:
    member = await service.verify_credentials(
        autocommit_session,
        username=body.username,
        password=body.password,
        client_address=client_address,
    )
    login_session = await service.start_session(session, member)
    await service.adopt_device_region(session, member.id, body)
    return LoginResponse(
        token=encode_token(login_session.id, "api"),
        member=await build_member_response(session, member.id),
    )


@router.post("/logout", status_code=204)
async def sign_out(session: WriteSession, caller: CurrentCaller) -> None:
    await service.end_session(session, caller)
    await clear_push_token(session, caller.id)


@router.post("/password", status_code=204)
async def change_password(
    autocommit_session: ReadSession,
    session: WriteSession,
    caller: CurrentCaller,
    body: PasswordChange,
) -> None:
    await password_service.PASSWORD_CHANGE_LIMIT.consume(autocommit_session, caller.id)
    await password_service.change_password(
        session, caller, current_password=body.current_password, new_password=body.new_password
    )


@router.post("/web-session")
async def create_web_session(
    session: WriteSession, caller: CurrentCaller, body: WebSessionRequest | None = None
) -> WebSessionResponse:
    return service.create_web_session_code(session, caller, (body or WebSessionRequest()).path)
