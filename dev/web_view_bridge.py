"""Lets the browser preview frame the server's pages, in place of a native WebView."""

import gzip
from pathlib import Path

from fastapi import FastAPI, Request, Response
from fastapi.responses import FileResponse
from starlette.middleware.base import RequestResponseEndpoint

SCRIPT_PATH = Path(__file__).parent / "browser" / "web-view-bridge.js"
SCRIPT_TAG = b'<script src="/dev/web-view-bridge.js"></script>'


def add_web_view_bridge(app: FastAPI) -> None:
    @app.get("/dev/web-view-bridge.js", include_in_schema=False)
    async def get_script() -> FileResponse:
        return FileResponse(SCRIPT_PATH)

    @app.middleware("http")
    async def inject_script(request: Request, call_next: RequestResponseEndpoint) -> Response:
        response = await call_next(request)
        policy = response.headers.get("content-security-policy", "")
        if "frame-ancestors" not in policy:
            return response
        body = b"".join([chunk async for chunk in response.body_iterator])
        if response.headers.get("content-encoding") == "gzip":
            body = gzip.decompress(body)
            del response.headers["content-encoding"]
        framed = Response(body.replace(b"<head>", b"<head>" + SCRIPT_TAG), response.status_code)
        framed.raw_headers += [
            pair for pair in response.raw_headers if pair[0] != b"content-length"
        ]
        framed.headers["content-security-policy"] = policy.replace("frame-ancestors 'none'", "")
        return framed
