"""Who may download an upload: its uploader, and whoever may see a record that refers to it."""

from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.academy import upload_access as academy_access
from ourela.accounts import upload_access as member_access
from ourela.auth.caller import Caller
from ourela.catalog import upload_access as catalog_access
from ourela.community import upload_access as chat_access
from ourela.core.errors import NotFoundError
from ourela.uploads.models import Upload

DOMAIN_RULES = (member_access, chat_access, catalog_access, academy_access)


async def get_readable_upload(session: AsyncSession, caller: Caller, upload_id: UUID) -> Upload:
    is_readable = or_(
        col(Upload.member_id) == caller.id,
        *(rules.build_upload_condition(caller, upload_id) for rules in DOMAIN_RULES),
    )
    upload = (await session.exec(select(Upload).where(Upload.id == upload_id, is_readable))).first()
    if upload is None:
        raise NotFoundError(upload_id=upload_id, member_id=caller.id)
    return upload
