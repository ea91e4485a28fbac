"""Server-rendered pages. Every unsafe request passes the CSRF check."""

from fastapi import APIRouter, Depends

from ourela.web.account.deletion import router as deletion_router
from ourela.web.account.information import router as information_router
from ourela.web.account.passwords import router as passwords_router
from ourela.web.account.session import router as session_router
from ourela.web.back_office.router import router as back_office_router
from ourela.web.client_order.router import router as client_order_router
from ourela.web.client_quote.router import router as client_quote_router
from ourela.web.csrf import verify_request_origin
from ourela.web.forms import close_form_files
from ourela.web.lessons.router import router as lessons_router
from ourela.web.showcase.router import router as showcase_router
from ourela.web.stylesheet import router as stylesheet_router

router = APIRouter(
    include_in_schema=False,
    dependencies=[Depends(verify_request_origin), Depends(close_form_files)],
)

for page_router in (
    stylesheet_router,
    showcase_router,
    client_quote_router,
    client_order_router,
    lessons_router,
    session_router,
    information_router,
    passwords_router,
    deletion_router,
    back_office_router,
):
    router.include_router(page_router)
