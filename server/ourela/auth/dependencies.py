"""Authentication and plan gating for routes."""

from typing import Annotated, Any

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from ourela.auth.caller import Caller
from ourela.auth.caller_batch import caller_batcher
from ourela.auth.tokens import decode_token
from ourela.core.errors import ForbiddenError, UnauthenticatedError
from ourela.plans.models import Module

SESSION_COOKIE = "ourela_session"

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


async def get_current_caller(credentials: BearerCredentials) -> Caller:
    if credentials is None:
        raise UnauthenticatedError
    return await caller_batcher.load_caller(decode_token(credentials.credentials, "api"))


async def get_web_caller(request: Request) -> Caller:
    return await caller_batcher.load_caller(
        decode_token(request.cookies.get(SESSION_COOKIE, ""), "web")
    )


async def get_download_caller(request: Request, credentials: BearerCredentials) -> Caller:
    """Accept the bearer token or the web cookie. For GET routes only: there is no CSRF check."""
    if credentials is None:
        return await get_web_caller(request)
    return await get_current_caller(credentials)


CurrentCaller = Annotated[Caller, Depends(get_current_caller)]
WebCaller = Annotated[Caller, Depends(get_web_caller)]
DownloadCaller = Annotated[Caller, Depends(get_download_caller)]


def require_module(module: Module) -> Any:
    """Return a dependency that gives the caller, or refuses a plan without `module`."""

    async def get_module_caller(credentials: BearerCredentials) -> Caller:
        caller = await get_current_caller(credentials)
        caller.check_module(module)
        return caller

    return Depends(get_module_caller)


PricingCaller = Annotated[Caller, require_module(Module.PRICING)]
QuotesCaller = Annotated[Caller, require_module(Module.QUOTES)]
OrdersCaller = Annotated[Caller, require_module(Module.ORDERS)]
CommunityCaller = Annotated[Caller, require_module(Module.COMMUNITY)]
AcademyCaller = Annotated[Caller, require_module(Module.ACADEMY)]
NetworkCaller = Annotated[Caller, require_module(Module.NETWORK)]


async def get_moderator(caller: CommunityCaller) -> Caller:
    if not caller.is_moderator:
        raise ForbiddenError(member_id=caller.id, role=caller.role)
    return caller


ModeratorCaller = Annotated[Caller, Depends(get_moderator)]


async def get_client_address(request: Request) -> str:
    """The peer address. Behind a proxy, uvicorn takes it from X-Forwarded-For."""
    return request.client.host if request.client else ""


ClientAddress = Annotated[str, Depends(get_client_address)]
