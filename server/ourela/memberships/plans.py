"""An administrator's changes to plans. Each is recorded in the audit log."""

from uuid import UUID

from sqlmodel import col, select, update
from sqlmodel.ext.asyncio.session import AsyncSession

from ourela.audit.service import record_action
from ourela.core.errors import RuleError
from ourela.core.events import queue_reauthentication
from ourela.core.i18n import _, ngettext
from ourela.members.models import Member
from ourela.memberships.queries import count_plan_members
from ourela.plans.models import Module, Plan
from ourela.plans.queries import find_plan_by_name


async def save_plan(
    session: AsyncSession,
    plan: Plan,
    *,
    actor_id: UUID,
    name: str,
    description: str,
    modules: list[str],
) -> None:
    """Store a new or changed `plan`."""
    existing_plan = await find_plan_by_name(session, name)
    if existing_plan is not None and existing_plan is not plan:
        raise RuleError("name_taken", _("There is already a plan with this name."), field="name")
    values = name, description, [module.value for module in Module if module in modules]
    if values == (plan.name, plan.description, plan.modules):
        return
    action = "plan.changed" if plan in session else "plan.created"
    plan.name, plan.description, plan.modules = values
    session.add(plan)
    detail = f"{name}: {', '.join(plan.modules) or '-'}"
    record_action(session, actor_id, action, None, detail)
    queue_reauthentication(
        session, await session.exec(select(Member.id).filter_by(plan_id=plan.id))
    )


async def check_plan_unused(session: AsyncSession, plan: Plan) -> None:
    if member_count := (await count_plan_members(session)).get(plan.id):
        message = ngettext(
            "{count} member is on {plan}. Move them to another plan first.",
            "{count} members are on {plan}. Move them to another plan first.",
            member_count,
            plan=plan.name,
        )
        raise RuleError("plan_in_use", message, plan_id=plan.id, member_count=member_count)


async def delete_plan(session: AsyncSession, plan_id: UUID, *, actor_id: UUID) -> None:
    """Does nothing for a plan that is already deleted."""
    plan = await session.get(Plan, plan_id, with_for_update=True)
    if plan is None:
        return
    await check_plan_unused(session, plan)
    # Only erased members can still refer to the plan, and theirs has no meaning.
    actor = await session.get_one(Member, actor_id)
    await session.exec(
        update(Member)
        .where(col(Member.plan_id) == plan.id, col(Member.erased_at).is_not(None))
        .values(plan_id=actor.plan_id)
    )
    await session.delete(plan)
    record_action(session, actor_id, "plan.deleted", None, plan.name)
