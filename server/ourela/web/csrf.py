"""CSRF protection by Fetch Metadata and Origin, which needs no token and reads no body."""

from urllib.parse import urlsplit

from fastapi import Request

from ourela.core.errors import ForbiddenError
from ourela.core.i18n import _


async def verify_request_origin(request: Request) -> None:
    """Refuse an unsafe request that a browser sent on behalf of another origin."""
    if request.method in ("GET", "HEAD"):
        return
    fetch_site = request.headers.get("sec-fetch-site")
    origin = request.headers.get("origin")
    if fetch_site is None:
        is_same_origin = origin is not None and urlsplit(origin).netloc == request.url.netloc
    else:
        is_same_origin = fetch_site == "same-origin"
    if not is_same_origin:
        raise ForbiddenError(
            message=_("That form came from another site. Open the page again and resend it."),
            fetch_site=fetch_site,
            origin=origin,
        )
