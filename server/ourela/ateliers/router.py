from fastapi import APIRouter

from ourela.ateliers import service
from ourela.ateliers.schemas import AtelierResponse, AtelierUpdate
from ourela.auth.dependencies import CurrentCaller
from ourela.core.database import ReadSession, WriteSession

router = APIRouter(tags=["ateliers"])


@router.get("/me/atelier")
async def get_atelier(session: ReadSession, caller: CurrentCaller) -> AtelierResponse:
    return await service.get_atelier(session, caller.id)


@router.patch("/me/atelier")
async def update_atelier(
    session: WriteSession, caller: CurrentCaller, body: AtelierUpdate
) -> AtelierResponse:
    await service.update_atelier(session, member_id=caller.id, body=body)
    return await service.get_atelier(session, caller.id)
