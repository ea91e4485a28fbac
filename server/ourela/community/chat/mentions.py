import re
from collections.abc import Collection
from uuid import UUID

from sqlmodel import col, or_, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.chat.access import build_participant_condition
from ourela.community.chat.frames import MAX_MENTION_COUNT
from ourela.community.chat.models import Channel
from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.members.models import Member
from ourela.members.usernames import normalize_username

# An "@" inside an email address or a URL path starts no mention.
MENTION_PATTERN = re.compile(r"(?<![\w/@])@([\w.]+)")
MAX_USERNAME_LENGTH = 30


def _list_candidates(token: str) -> list[str]:
    """Return the usernames that `token` can mean, longest first: final dots may be punctuation."""
    shortest = len(token.rstrip("."))
    longest = min(len(token), MAX_USERNAME_LENGTH)
    return [token[:length] for length in range(longest, shortest - 1, -1)]


async def resolve_mentions(
    session: AsyncSession, channel: Channel, text: str | None, member_ids: Collection[UUID] = ()
) -> list[UUID]:
    """Return the members of `channel` who are named in `text` or listed in `member_ids`."""
    tokens = set(MENTION_PATTERN.findall(normalize_username(text or "")))
    if not tokens and not member_ids:
        return []
    candidate_lists = [_list_candidates(token) for token in tokens]
    usernames = [username for candidates in candidate_lists for username in candidates]
    statement = select(Member.username, Member.id).where(
        build_participant_condition(channel.id),
        or_(col(Member.username).in_(usernames), col(Member.id).in_(member_ids)),
    )
    id_by_username = dict((await session.exec(statement)).all())

    mentioned_ids = set(member_ids) & set(id_by_username.values())
    for candidates in candidate_lists:
        matches = [id_by_username[name] for name in candidates if name in id_by_username]
        mentioned_ids.update(matches[:1])
    if len(mentioned_ids) > MAX_MENTION_COUNT:
        message = _("A message can mention up to {limit} members.", limit=MAX_MENTION_COUNT)
        raise RuleError("too_many_mentions", message, mention_count=len(mentioned_ids))
    return sorted(mentioned_ids)
