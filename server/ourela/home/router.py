from fastapi import APIRouter

from ourela.auth.dependencies import CurrentCaller
from ourela.core.database import ReadSession
from ourela.home import queries
from ourela.home.schemas import HomeResponse

router = APIRouter(tags=["home"])


@router.get("/home")
async def get_home(session: ReadSession, caller: CurrentCaller) -> HomeResponse:
    return await queries.get_home(session, caller)
