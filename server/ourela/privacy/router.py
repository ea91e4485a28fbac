from collections.abc import AsyncIterator
from datetime import timedelta
from typing import Annotated

from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse

from ourela.auth.caller import Caller
from ourela.auth.dependencies import CurrentCaller
from ourela.core.database import WriteSession, open_transaction
from ourela.core.i18n import lazy_gettext
from ourela.core.rate_limits import RateLimit
from ourela.privacy import service
from ourela.privacy.export import stream_export_archive
from ourela.privacy.models import DeletionRequest
from ourela.privacy.schemas import DeletionRequestResponse

router = APIRouter(tags=["privacy"])

# The window frees the member if a process dies during her export.
EXPORT_LIMIT = RateLimit(
    "export", 1, timedelta(minutes=15), lazy_gettext("Your export is already running.")
)


async def get_exporting_caller(caller: CurrentCaller) -> AsyncIterator[Caller]:
    """Refuse a second export until the response of the first has ended."""
    await EXPORT_LIMIT.consume_attempt(caller.id)
    try:
        yield caller
    finally:
        async with open_transaction() as session:
            await EXPORT_LIMIT.reset(session, caller.id)


@router.get("/me/export", response_class=StreamingResponse)
async def export_data(
    caller: Annotated[Caller, Depends(get_exporting_caller)],
) -> StreamingResponse:
    """A ZIP of the member's records and files, including those of modules outside the plan."""
    return StreamingResponse(
        stream_export_archive(caller.id),
        media_type="application/zip",
        headers={"Content-Disposition": 'attachment; filename="ourela-export.zip"'},
    )


@router.post("/me/deletion-request", status_code=201, response_model=DeletionRequestResponse)
async def request_deletion(session: WriteSession, caller: CurrentCaller) -> DeletionRequest:
    return await service.request_deletion(session, caller.id)
