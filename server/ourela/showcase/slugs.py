"""A showcase's address, `/s/<slug>`."""

import re
from itertools import count
from uuid import UUID

from sqlmodel import col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.i18n import _, lazy_gettext
from ourela.core.records import acquire_lock
from ourela.core.search import normalize_search_text
from ourela.core.settings import get_settings
from ourela.core.signing import calculate_keyed_hash
from ourela.showcase.models import Showcase

SLUG_PATTERN = re.compile(r"[a-z0-9]+(-[a-z0-9]+)*")
SLUG_MESSAGE = lazy_gettext(
    "Use letters without accents, digits and single hyphens, like atelier-rosa."
)
MAX_SLUG_LENGTH = 60
# The rest of MAX_SLUG_LENGTH is for a numeric suffix.
MAX_STEM_LENGTH = 50
LOCK_KEY = "showcase-slugs"


def build_showcase_url(slug: str) -> str:
    return f"{get_settings().public_url}/s/{slug}"


def calculate_owner_key(member_id: UUID) -> str:
    """The key excludes a browser from the member's statistics, and grants no access."""
    return calculate_keyed_hash(f"showcase-owner:{member_id}")


async def generate_slug(session: AsyncSession, name: str) -> str:
    """Derive an unused slug from `name`, and reserve it until the transaction ends."""
    words = re.findall(r"[a-z0-9]+", normalize_search_text(name))
    stem = "-".join(words)[:MAX_STEM_LENGTH].rstrip("-") or "atelier"
    await acquire_lock(session, LOCK_KEY)
    used_slugs = set(
        await session.exec(select(Showcase.slug).where(col(Showcase.slug).startswith(stem)))
    )
    candidates = (stem if number == 1 else f"{stem}-{number}" for number in count(1))
    return next(slug for slug in candidates if slug not in used_slugs)


async def change_slug(session: AsyncSession, showcase: Showcase, slug: str) -> None:
    if not SLUG_PATTERN.fullmatch(slug):
        raise RuleError("invalid", SLUG_MESSAGE, field="slug", slug=slug)
    await acquire_lock(session, LOCK_KEY)
    if (await session.exec(select(Showcase.member_id).filter_by(slug=slug))).first():
        raise RuleError(
            "slug_taken", _("Another showcase has that address."), field="slug", slug=slug
        )
    showcase.slug = slug
