from fastapi import APIRouter

from ourela.auth.dependencies import CurrentCaller
from ourela.core.database import ReadSession
from ourela.core.pagination import Page
from ourela.core.untyped_rows import Row
from ourela.plans import service
from ourela.plans.models import Plan
from ourela.plans.schemas import PlanResponse

router = APIRouter(prefix="/plans", tags=["plans"])


@router.get("", response_model=Page[PlanResponse])
async def list_plans(session: ReadSession, caller: CurrentCaller) -> Row:
    return {"items": await service.list_plans(session), "next_cursor": None}


@router.get("/current", response_model=PlanResponse)
async def get_current_plan(session: ReadSession, caller: CurrentCaller) -> Plan:
    return await session.get_one(Plan, caller.plan_id)
