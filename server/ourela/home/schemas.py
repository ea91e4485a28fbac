from ourela.academy.summary import AcademySummary
from ourela.announcements.schemas import NewsSummary
from ourela.community.chat.summary import CommunitySummary
from ourela.core.schemas import ApiModel
from ourela.finances.schemas import MoneySummary
from ourela.orders.summary import OrdersSummary
from ourela.pricing.summary import PricingSummary
from ourela.quotes.summary import QuotesSummary
from ourela.showcase.summary import NetworkSummary


class HomeResponse(ApiModel):
    """A module that the plan lacks is null."""

    has_unread_notifications: bool
    news: NewsSummary
    pricing: PricingSummary | None = None
    quotes: QuotesSummary | None = None
    orders: OrdersSummary | None = None
    money: MoneySummary | None = None
    community: CommunitySummary | None = None
    academy: AcademySummary | None = None
    network: NetworkSummary | None = None
