from fastapi import APIRouter

from ourela.academy import summary as academy_summary
from ourela.announcements import queries as news_queries
from ourela.auth.dependencies import CurrentCaller
from ourela.community.chat import summary as chat_summary
from ourela.core.database import ReadSession
from ourela.finances import queries as money_queries
from ourela.home.schemas import HomeResponse
from ourela.notifications.queries import has_unread_notifications
from ourela.orders import summary as orders_summary
from ourela.plans.models import Module
from ourela.pricing import summary as pricing_summary
from ourela.quotes import summary as quotes_summary
from ourela.showcase import summary as showcase_summary

router = APIRouter(tags=["home"])

SUMMARY_SOURCES = {
    Module.PRICING: pricing_summary,
    Module.QUOTES: quotes_summary,
    Module.ORDERS: orders_summary,
    Module.COMMUNITY: chat_summary,
    Module.ACADEMY: academy_summary,
    Module.NETWORK: showcase_summary,
}


@router.get("/home")
async def get_home(session: ReadSession, caller: CurrentCaller) -> HomeResponse:
    summaries = {
        module.value: await source.get_summary(session, caller)
        for module, source in SUMMARY_SOURCES.items()
        if module in caller.modules
    }
    if Module.ORDERS in caller.modules:
        summaries["money"] = await money_queries.get_summary(session, caller)
    has_unread = await has_unread_notifications(session, caller.id)
    news = await news_queries.get_summary(session, caller)
    return HomeResponse(has_unread_notifications=has_unread, news=news, **summaries)
