from babel.numbers import get_currency_name
from fastapi import APIRouter, Request

from ourela.accounts import profile, queries
from ourela.accounts.schemas import CurrencyResponse, MemberResponse, ProfileUpdate, RegionsResponse
from ourela.auth.dependencies import CurrentCaller
from ourela.core.database import ReadSession, WriteSession
from ourela.core.i18n import get_locale
from ourela.core.money import get_decimal_places
from ourela.members.regions import get_currency_codes, get_time_zones

router = APIRouter(tags=["members"])


@router.get("/me")
async def get_profile(session: ReadSession, caller: CurrentCaller) -> MemberResponse:
    return await queries.get_profile(session, caller.id)


@router.patch("/me")
async def update_profile(
    request: Request, session: WriteSession, caller: CurrentCaller, body: ProfileUpdate
) -> MemberResponse:
    if body.currency:
        await request.app.state.relabel_currency(session, caller.id, body.currency)
    await profile.update_profile(session, member_id=caller.id, body=body)
    return await queries.get_profile(session, caller.id)


@router.post("/me/accept-rules")
async def accept_rules(session: WriteSession, caller: CurrentCaller) -> MemberResponse:
    await profile.accept_rules(session, caller.id)
    return await queries.get_profile(session, caller.id)


@router.get("/regions")
async def list_regions(caller: CurrentCaller) -> RegionsResponse:
    return RegionsResponse(
        currencies=[
            CurrencyResponse(
                code=code,
                name=get_currency_name(code, locale=get_locale()),
                decimals=get_decimal_places(code),
            )
            for code in sorted(get_currency_codes())
        ],
        time_zones=sorted(get_time_zones()),
    )
