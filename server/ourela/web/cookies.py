from uuid import UUID

from fastapi import Response

from ourela.auth.dependencies import SESSION_COOKIE
from ourela.auth.tokens import encode_token
from ourela.core.settings import get_settings


def set_session_cookie(response: Response, login_session_id: UUID) -> None:
    """The cookie names a stored session, so it stops working when that session ends."""
    response.set_cookie(
        SESSION_COOKIE,
        encode_token(login_session_id, "web"),
        httponly=True,
        samesite="lax",
        secure=get_settings().uses_tls,
    )
