from uuid import UUID, uuid4

from sqlmodel import select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.search import build_word_list, normalize_search_text
from ourela.members.models import Member, Role
from ourela.members.usernames import USERNAME_MESSAGE, is_valid_username, normalize_username


async def find_member_by_username(session: AsyncSession, username: str) -> Member | None:
    username = normalize_username(username)
    if not is_valid_username(username):
        return None
    return (await session.exec(select(Member).filter_by(username=username))).first()


async def create_member(
    session: AsyncSession,
    *,
    username: str,
    plan_id: UUID,
    display_name: str | None = None,
    email: str | None = None,
    role: Role = Role.MEMBER,
    password_hash: str | None = None,
    member_id: UUID | None = None,
) -> Member:
    username = normalize_username(username)
    if not is_valid_username(username):
        raise RuleError("invalid", USERNAME_MESSAGE, field="username", username=username)
    if await find_member_by_username(session, username):
        raise RuleError(
            "username_taken", _("That username is taken."), field="username", username=username
        )
    member = Member(
        id=member_id or uuid4(),
        username=username,
        display_name=display_name or username,
        search_text=normalize_search_text(display_name, username),
        email=email,
        operator_email=email,
        plan_id=plan_id,
        role=role,
        password_hash=password_hash,
    )
    session.add(member)
    await session.flush()
    return member


def rename_member(member: Member, display_name: str) -> None:
    member.display_name = display_name
    member.search_text = normalize_search_text(display_name, member.username)


def index_card(member: Member) -> None:
    """Call it after a change of `craft`, `city` or `about`, for the directory's search."""
    member.card_words = build_word_list(member.craft, member.city, member.about)
