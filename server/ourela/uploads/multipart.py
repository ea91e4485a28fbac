"""Reading a multipart body after authentication.

FastAPI reads the body of an `UploadFile` parameter before it resolves dependencies, so these
routes take the request instead and describe their body with `MULTIPART_BODY`.
"""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Request
from starlette.datastructures import UploadFile

from ourela.core.errors import RuleError
from ourela.core.i18n import _

MULTIPART_BODY = {
    "requestBody": {
        "required": True,
        "content": {
            "multipart/form-data": {
                "schema": {
                    "type": "object",
                    "required": ["file"],
                    "properties": {
                        "file": {"type": "string", "format": "binary"},
                        "name": {"type": "string", "description": "Overrides the file's name."},
                        "isDocument": {
                            "type": "boolean",
                            "description": "Keeps an upload intact unless it holds a position.",
                        },
                    },
                }
            }
        },
    }
}


@asynccontextmanager
async def receive_file(request: Request) -> AsyncIterator[UploadFile]:
    """Yield the `file` part. Hold no database connection meanwhile: a client can be slow."""
    async with request.form(max_files=1, max_fields=5) as form:
        file, name = form.get("file"), form.get("name")
        if not isinstance(file, UploadFile):
            raise RuleError("invalid", _("Choose a file."), field="file")
        # React Native corrupts non-ASCII file names in the part's header.
        if isinstance(name, str) and name:
            file.filename = name
        yield file
