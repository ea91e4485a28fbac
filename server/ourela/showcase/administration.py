"""An administrator's changes to showcases."""

from uuid import UUID

from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.service import record_action
from ourela.core.errors import NotFoundError
from ourela.showcase.models import Showcase, ShowcaseSettings
from ourela.showcase.slugs import change_slug


async def update_settings(session: AsyncSession, *, product_limit: int, footer_text: str) -> None:
    await session.merge(ShowcaseSettings(product_limit=product_limit, footer_text=footer_text))


async def update_showcase(
    session: AsyncSession, *, actor_id: UUID, member_id: UUID, slug: str, is_blocked: bool
) -> None:
    """Blocking unpublishes. Unblocking does not publish: that stays the member's decision."""
    showcase = await session.get(Showcase, member_id, with_for_update=True)
    if showcase is None:
        raise NotFoundError(model=Showcase.__name__, member_id=member_id)
    if slug != showcase.slug:
        await change_slug(session, showcase, slug)
        record_action(session, actor_id, "showcase.slug_changed", member_id)
    if is_blocked != showcase.is_blocked:
        showcase.is_blocked = is_blocked
        showcase.is_published = False
        action = "showcase.blocked" if is_blocked else "showcase.unblocked"
        record_action(session, actor_id, action, member_id)
