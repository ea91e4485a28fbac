from fastapi import APIRouter

from ourela.web.showcase import editor, pages, request_form, visitors

router = APIRouter()
for section in (pages, visitors, request_form, editor):
    router.include_router(section.router)
