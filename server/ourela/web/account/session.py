"""The exchange of the app's one-time code for a cookie."""

import re
from typing import Annotated

from fastapi import APIRouter, Query, Response

from ourela.auth.codes import redeem_code
from ourela.auth.models import CodePurpose
from ourela.core.database import WriteSession
from ourela.core.errors import UnauthenticatedError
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
    redeemed = await redeem_code(session, CodePurpose.WEB_SESSION, code)
    if redeemed is None or redeemed.login_session_id is None:
        raise UnauthenticatedError(message="This link has expired. Open the page again in the app.")
    response = redirect_to(path if LOCAL_PATH_PATTERN.fullmatch(path) else DEFAULT_PATH)
    set_session_cookie(response, redeemed.login_session_id)
    return response
