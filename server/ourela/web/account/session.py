"""The exchange of the app's one-time code for a cookie."""

import re
from typing import Annotated

from fastapi import APIRouter, Query, Response

from ourela.auth.service import start_web_session
from ourela.core.database import WriteSession
from ourela.web.cookies import set_session_cookie
from ourela.web.rendering import redirect_to

router = APIRouter()

DEFAULT_PATH = "/membership"
# Browsers read `//host` and `/\host` as other origins, and drop tabs and line breaks.
LOCAL_PATH_PATTERN = re.compile(r"/(?!/)[^\\\s\x00-\x1f]*")


@router.get("/web/session")
async def exchange_code(
    session: WriteSession, code: str = "", path: Annotated[str, Query(alias="next")] = DEFAULT_PATH
) -> Response:
    login_session = await start_web_session(session, code)
    response = redirect_to(path if LOCAL_PATH_PATTERN.fullmatch(path) else DEFAULT_PATH)
    set_session_cookie(response, login_session.id)
    return response
