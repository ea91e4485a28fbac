from fastapi import APIRouter

from ourela.accounts.queries import get_profile
from ourela.accounts.schemas import MemberResponse
from ourela.auth.dependencies import CurrentCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.currencies import queries, service
from ourela.currencies.schemas import ConversionSample, CurrencyChange

router = APIRouter(tags=["members"])


@router.get("/me/currency/sample")
async def get_conversion_sample(
    session: ReadSession, caller: CurrentCaller
) -> ConversionSample | None:
    """One amount that a change of currency would affect. Null without supplies and products."""
    return await queries.find_sample(session, caller.id)


@router.post("/me/currency")
async def change_currency(
    session: WriteSession, caller: CurrentCaller, body: CurrencyChange
) -> MemberResponse:
    await service.change_currency(session, caller.id, body)
    return await get_profile(session, caller.id)
