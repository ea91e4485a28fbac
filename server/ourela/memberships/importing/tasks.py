"""Applies queued imports. A batch commits with its progress, so a stopped worker resumes."""

from datetime import timedelta
from time import monotonic

from sqlmodel import col, delete, func, select
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.service import record_action
from ourela.community.chat.notifications import delete_inaccessible_notifications
from ourela.core.clock import get_now
from ourela.core.database import open_transaction
from ourela.core.events import queue_reauthentication
from ourela.core.records import acquire_lock
from ourela.mail.models import MailKind
from ourela.mail.service import queue_mail
from ourela.members.models import Member
from ourela.members.service import rename_member
from ourela.members.usernames import generate_username
from ourela.memberships.importing.models import ImportStatus, MemberImport
from ourela.memberships.importing.schemas import Person
from ourela.memberships.renewals import set_paid_until
from ourela.operator.queries import get_operator_profile
from ourela.plans.queries import list_plans

BATCH_SIZE = 250
# A run then ends, so that a long import leaves the worker to other jobs.
MAX_RUN_SECONDS = 4
RETENTION = timedelta(days=1)


async def _invite_people(session: AsyncSession, job: MemberImport, people: list[Person]) -> None:
    """Skips whoever another import invited since the preview."""
    emails = [person.email.lower() for person in people]
    operator_email = func.lower(Member.operator_email)
    known_emails = set(await session.exec(select(operator_email).where(operator_email.in_(emails))))
    usernames = set(await session.exec(select(Member.username)))
    plan_names = {plan.id: plan.name for plan in await list_plans(session)}
    language = (await get_operator_profile(session)).language
    members = []
    for person in people:
        if person.email.lower() in known_emails or person.plan_id not in plan_names:
            continue
        name = person.display_name or person.email.partition("@")[0]
        username = person.username
        if username is None or username in usernames:
            username = generate_username(name, usernames)
        usernames.add(username)
        member = Member(
            username=username,
            display_name=name,
            email=person.email,
            operator_email=person.email,
            plan_id=person.plan_id,
            paid_until=person.paid_until,
            language=language,
        )
        rename_member(member, name)
        members.append(member)
    session.add_all(members)
    await session.flush()
    for member in members:
        record_action(
            session, job.actor_id, "member.invited", member.id, plan_names[member.plan_id]
        )
        queue_mail(session, member, MailKind.INVITATION)
    job.invited_count += len(members)


async def _update_members(session: AsyncSession, job: MemberImport, people: list[Person]) -> None:
    statement = (
        select(Member)
        .filter_by(erased_at=None)
        .where(col(Member.id).in_([person.member_id for person in people]))
        .order_by(col(Member.id))
        .with_for_update(key_share=True)
    )
    members = (await session.exec(statement)).all()
    people_by_id = {person.member_id: person for person in people}
    plan_ids = {plan.id for plan in await list_plans(session)}
    for member in members:
        person = people_by_id[member.id]
        rename_member(member, person.display_name or member.display_name)
        member.operator_email = person.email
        if person.plan_id in plan_ids:
            member.plan_id = person.plan_id
        await set_paid_until(session, member, person.paid_until or member.paid_until)
        record_action(session, job.actor_id, "member.imported", member.id)
    member_ids = [member.id for member in members]
    await delete_inaccessible_notifications(session, member_ids)
    queue_reauthentication(session, member_ids)
    job.updated_count += len(members)


async def _apply_next_batch(session: AsyncSession) -> bool:
    """Return False if no import is queued."""
    await acquire_lock(session, "member_imports")
    statement = select(MemberImport).filter_by(status=ImportStatus.QUEUED)
    job = (await session.exec(statement.order_by(col(MemberImport.created_at)).limit(1))).first()
    if job is None:
        return False
    people = [
        Person.model_validate(values) for values in job.people[job.processed_count :][:BATCH_SIZE]
    ]
    await _invite_people(session, job, [person for person in people if not person.member_id])
    await _update_members(session, job, [person for person in people if person.member_id])
    job.processed_count += len(people)
    if job.processed_count == job.total_count:
        job.status, job.people = ImportStatus.DONE, []
    return True


async def apply_queued_imports() -> None:
    deadline = monotonic() + MAX_RUN_SECONDS
    while monotonic() < deadline:
        async with open_transaction() as session:
            if not await _apply_next_batch(session):
                return


async def delete_old_imports(session: AsyncSession) -> None:
    await session.exec(
        delete(MemberImport).where(
            col(MemberImport.status) != ImportStatus.QUEUED,
            col(MemberImport.created_at) < get_now() - RETENTION,
        )
    )
