from fastapi import APIRouter

from ourela.web.showcase import editor, pages, preview, request_form, visitors

router = APIRouter()
for section in (pages, visitors, request_form, editor, preview):
    router.include_router(section.router)
