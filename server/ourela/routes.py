"""Every router of the server."""

from fastapi import FastAPI

from ourela.academy import upload_access as academy_access
from ourela.academy.router import router as academy_router
from ourela.accounts import upload_access as avatar_access
from ourela.accounts.plan_router import router as plans_router
from ourela.accounts.profile_router import router as members_router
from ourela.announcements import upload_access as announcement_access
from ourela.announcements.router import router as announcements_router
from ourela.ateliers.router import router as ateliers_router
from ourela.catalog import upload_access as catalog_access
from ourela.catalog.router import router as catalog_router
from ourela.client_history.router import router as clients_router
from ourela.community import upload_access as chat_access
from ourela.community.chat.router import router as chat_router
from ourela.community.moderation.router import router as moderation_router
from ourela.contacts.router import router as contacts_router
from ourela.core.middleware import MEBIBYTE
from ourela.core.schemas import ErrorResponse
from ourela.currencies.router import router as currencies_router
from ourela.currencies.service import relabel_currency
from ourela.expenses.router import router as expenses_router
from ourela.finances.router import router as finances_router
from ourela.health.router import router as health_router
from ourela.home.router import router as home_router
from ourela.memberships.session_router import router as auth_router
from ourela.notifications.router import router as notifications_router
from ourela.orders.router import router as orders_router
from ourela.pricing.router import router as pricing_router
from ourela.privacy.router import router as privacy_router
from ourela.purchasing.router import router as purchasing_router
from ourela.quotes.order_link_router import router as order_link_router
from ourela.quotes.router import router as quotes_router
from ourela.realtime.router import router as realtime_router
from ourela.showcase.page_queries import select_public_showcases
from ourela.showcase.router import router as showcase_router
from ourela.stock.router import router as stock_router
from ourela.uploads.router import router as uploads_router
from ourela.web.account.unsubscribe import router as unsubscribe_router
from ourela.web.client_order.document_router import router as order_document_router
from ourela.web.client_quote.document_router import router as quote_document_router
from ourela.web.router import router as web_router
from ourela.web.showcase.qr_card import router as qr_card_router

MAX_BODY_SIZE = MEBIBYTE
ERROR_RESPONSE = {"model": ErrorResponse, "description": "The request was refused."}

# Routes are matched in this order, so the most requested come first.
ROUTERS = (
    chat_router,
    pricing_router,
    home_router,
    quotes_router,
    orders_router,
    order_link_router,
    clients_router,
    stock_router,
    purchasing_router,
    finances_router,
    expenses_router,
    uploads_router,
    catalog_router,
    academy_router,
    showcase_router,
    notifications_router,
    announcements_router,
    members_router,
    currencies_router,
    ateliers_router,
    contacts_router,
    moderation_router,
    plans_router,
    auth_router,
    privacy_router,
    realtime_router,
    health_router,
    quote_document_router,
    order_document_router,
    qr_card_router,
    unsubscribe_router,
    web_router,
)

UPLOAD_ACCESS_RULES = (
    avatar_access.build_upload_condition,
    chat_access.build_upload_condition,
    catalog_access.build_upload_condition,
    academy_access.build_upload_condition,
    announcement_access.build_upload_condition,
)


def add_routes(app: FastAPI) -> None:
    app.state.upload_access_rules = UPLOAD_ACCESS_RULES
    app.state.select_public_showcases = select_public_showcases
    app.state.relabel_currency = relabel_currency
    for router in ROUTERS:
        app.include_router(router, max_body_size=MAX_BODY_SIZE, responses={"4XX": ERROR_RESPONSE})
