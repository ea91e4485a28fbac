"""The erasure of members whose deletion request is due."""

from collections.abc import Sequence
from uuid import UUID

from sqlmodel import SQLModel, col, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.community.privacy import erase_member_content
from ourela.core.clock import get_now
from ourela.core.database import open_transaction
from ourela.core.i18n import LanguageChoice, _, use_reader
from ourela.members.models import AccountStatus, Member
from ourela.operator.queries import get_operator_profile
from ourela.privacy.erased_members import record_erased_members
from ourela.privacy.models import DeletionRequest, DeletionStatus
from ourela.uploads import storage
from ourela.uploads.models import Upload


async def _delete_owned_rows(session: AsyncSession, member_id: UUID) -> None:
    """Do what deleting the member's row would cascade to: every `build_owner_field`."""
    for table in reversed(SQLModel.metadata.sorted_tables):
        for foreign_key in table.foreign_keys:
            if foreign_key.target_fullname == "members.id" and foreign_key.ondelete == "CASCADE":
                await session.exec(table.delete().where(foreign_key.parent == member_id))


def _anonymize_member(member: Member) -> None:
    """Reset every column but the keys, so that a new column cannot be forgotten."""
    anonymous = Member(
        id=member.id,
        # The hyphen is not valid in a username, so nobody can take or sign in with this one.
        username=f"erased-{member.id.hex}",
        display_name=_("Former member"),
        plan_id=member.plan_id,
        account_status=AccountStatus.INACTIVE,
        erased_at=get_now(),
    )
    member.sqlmodel_update(anonymous.model_dump())


async def _erase_member(session: AsyncSession, member_id: UUID) -> Sequence[UUID]:
    """Return the ids of the deleted uploads, whose files go after the commit."""
    upload_ids = (await session.exec(select(Upload.id).filter_by(member_id=member_id))).all()
    await erase_member_content(member_id)
    language = (await get_operator_profile(session)).language
    with use_reader(LanguageChoice(language, language)):
        _anonymize_member(await session.get_one(Member, member_id))
    await session.flush()
    await _delete_owned_rows(session, member_id)
    return upload_ids


async def erase_due_members() -> None:
    statement = (
        select(DeletionRequest)
        .filter_by(status=DeletionStatus.PENDING)
        .where(col(DeletionRequest.erases_at) <= get_now())
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while True:
        async with open_transaction() as session:
            request = (await session.exec(statement)).first()
            if request is None:
                break
            upload_ids = await _erase_member(session, request.member_id)
            request.status = DeletionStatus.DONE
            for upload_id in upload_ids:
                storage.mark_pending(upload_id)
        for upload_id in upload_ids:
            storage.delete_files(upload_id)
    await record_erased_members()
