"""What an administrator reads and changes."""

from uuid import UUID

from sqlalchemy import bindparam, or_
from sqlmodel import col
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.models import AuditEntry
from ourela.core.errors import NotFoundError
from ourela.core.reads import select_columns
from ourela.core.search import build_search_pattern
from ourela.core.untyped_rows import Row, RowPageQuery
from ourela.members.models import Member
from ourela.plans.models import Plan
from ourela.showcase.models import Showcase, ShowcaseSettings
from ourela.showcase.queries import IS_PUBLIC
from ourela.showcase.slugs import change_slug

_SHOWCASES_PAGE = RowPageQuery(
    select_columns(Showcase, Member.display_name, Member.search_text, IS_PUBLIC.label("is_public"))
    .join_from(Showcase, Member)
    .join(Plan)
    .where(
        or_(
            col(Member.search_text).like(bindparam("pattern")),
            col(Showcase.slug).like(bindparam("pattern")),
        )
    ),
    [Member.search_text, Showcase.member_id],
)


async def get_showcase_settings(session: AsyncSession) -> ShowcaseSettings:
    """Return the stored settings, or unsaved ones with the defaults."""
    return await session.get(ShowcaseSettings, 1) or ShowcaseSettings()


async def list_showcases(
    session: AsyncSession, *, query: str, cursor: str | None, limit: int
) -> Row:
    return await _SHOWCASES_PAGE.fetch_page(
        session, cursor=cursor, limit=limit, pattern=build_search_pattern(query)
    )


async def update_showcase(
    session: AsyncSession, *, actor_id: UUID, member_id: UUID, slug: str, is_blocked: bool
) -> None:
    """Blocking unpublishes. Unblocking does not publish: that stays the member's decision."""
    showcase = await session.get(Showcase, member_id, with_for_update=True)
    if showcase is None:
        raise NotFoundError(model="Showcase", member_id=member_id)
    actions = []
    if slug != showcase.slug:
        await change_slug(session, showcase, slug)
        actions.append("showcase.slug_changed")
    if is_blocked != showcase.is_blocked:
        showcase.is_blocked = is_blocked
        showcase.is_published = False
        actions.append("showcase.blocked" if is_blocked else "showcase.unblocked")
    session.add_all(
        AuditEntry(actor_id=actor_id, subject_member_id=member_id, action=action)
        for action in actions
    )
