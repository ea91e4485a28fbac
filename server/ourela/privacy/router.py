from fastapi import APIRouter
from fastapi.responses import FileResponse
from starlette.background import BackgroundTask

from ourela.auth.dependencies import CurrentCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.privacy import service
from ourela.privacy.export import create_export_archive
from ourela.privacy.models import DeletionRequest
from ourela.privacy.schemas import DeletionRequestResponse

router = APIRouter(tags=["privacy"])


@router.get("/me/export", response_class=FileResponse)
async def export_data(session: ReadSession, caller: CurrentCaller) -> FileResponse:
    """A ZIP of the member's records and files, including those of modules outside the plan."""
    path = await create_export_archive(session, caller.id)
    return FileResponse(
        path,
        filename="ourela-export.zip",
        headers={"Cache-Control": "no-store"},
        background=BackgroundTask(path.unlink),
    )


@router.post("/me/deletion-request", status_code=201, response_model=DeletionRequestResponse)
async def request_deletion(session: WriteSession, caller: CurrentCaller) -> DeletionRequest:
    return await service.request_deletion(session, caller.id)
