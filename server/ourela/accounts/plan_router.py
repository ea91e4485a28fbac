from fastapi import APIRouter

from ourela.auth.dependencies import CurrentCaller
from ourela.core.database import ReadSession
from ourela.core.pagination import Page
from ourela.plans import queries
from ourela.plans.models import Plan
from ourela.plans.schemas import PlanResponse

router = APIRouter(prefix="/plans", tags=["plans"])


@router.get("")
async def list_plans(session: ReadSession, caller: CurrentCaller) -> Page[PlanResponse]:
    plans = [PlanResponse.model_validate(plan) for plan in await queries.list_plans(session)]
    return Page(items=plans, next_cursor=None)


@router.get("/current", response_model=PlanResponse)
async def get_current_plan(session: ReadSession, caller: CurrentCaller) -> Plan:
    return await session.get_one(Plan, caller.plan_id)
