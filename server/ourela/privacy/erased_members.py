"""The ids of erased members, in a file that a restore of the database does not roll back."""

from pathlib import Path
from uuid import UUID

from sqlmodel import col, select

from ourela.core.clock import get_now
from ourela.core.database import open_read_session, open_transaction
from ourela.core.settings import get_settings
from ourela.members.models import AccountStatus, Member
from ourela.privacy.models import DeletionRequest
from ourela.privacy.queries import find_deletion_request

DEFAULT_FILE_NAME = "erased-members.txt"


def get_list_path() -> Path:
    settings = get_settings()
    return settings.erased_members_file or settings.upload_directory / DEFAULT_FILE_NAME


def _read_member_ids() -> set[UUID]:
    path = get_list_path()
    return set(map(UUID, path.read_text("ascii").split())) if path.exists() else set()


async def record_erased_members() -> None:
    """Append the ids that the file lacks."""
    async with open_read_session() as session:
        erased_ids = await session.exec(select(Member.id).where(col(Member.erased_at).is_not(None)))
    if new_ids := set(erased_ids) - _read_member_ids():
        with get_list_path().open("a", encoding="ascii") as file:
            file.writelines(f"{member_id}\n" for member_id in new_ids)


async def request_repeated_erasures() -> int:
    """Make every listed member that a restore brought back due now. Return their count."""
    statement = (
        select(Member).filter_by(erased_at=None).where(col(Member.id).in_(_read_member_ids()))
    )
    async with open_transaction() as session:
        members = (await session.exec(statement)).all()
        for member in members:
            request = await find_deletion_request(session, member.id) or DeletionRequest(
                member_id=member.id,
                previous_account_status=member.account_status,
                erases_at=get_now(),
            )
            request.erases_at = get_now()
            member.account_status = AccountStatus.INACTIVE
            session.add(request)
    return len(members)
