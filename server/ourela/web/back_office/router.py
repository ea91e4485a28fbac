"""The back office, at /admin. Every section requires an administrator."""

from fastapi import APIRouter, Depends

from ourela.web.back_office import (
    activity,
    catalog,
    channels,
    course_lessons,
    courses,
    deletions,
    invitations,
    member_import,
    member_list,
    members,
    news,
    operator,
    overview,
    plans,
    reports,
    showcases,
    sign_in,
)
from ourela.web.back_office.page import get_administrator

SECTIONS = (
    overview,
    invitations,
    member_import,
    member_list,
    members,
    news,
    plans,
    channels,
    reports,
    catalog,
    courses,
    course_lessons,
    showcases,
    deletions,
    activity,
    operator,
)

router = APIRouter()
router.include_router(sign_in.router, prefix="/admin")
for section in SECTIONS:
    router.include_router(
        section.router, prefix="/admin", dependencies=[Depends(get_administrator)]
    )
