"""The form fields that choose one plan, or several."""

from typing import Any
from uuid import UUID

from wtforms import SelectChoice, SelectField, SelectMultipleField

from ourela.core.database import ReadSession
from ourela.core.i18n import _, lazy_gettext
from ourela.plans.queries import list_plans
from ourela.web.back_office.page import BackOfficePage
from ourela.web.forms import PageForm


def _parse_plan_id(value: object) -> UUID:
    return UUID(str(value))


class PlanChoiceForm(PageForm):
    plan_id = SelectField(lazy_gettext("Plan"), coerce=_parse_plan_id)

    async def load_plans(self, session: ReadSession) -> None:
        self.plan_id.choices = [
            SelectChoice(str(plan.id), plan.name) for plan in await list_plans(session)
        ]


def build_plans_field(description: str) -> Any:
    """Its choices come from `load_plan_choices`."""
    return SelectMultipleField(
        lazy_gettext("For these plans"),
        coerce=_parse_plan_id,
        description=description,
    )


async def load_plan_choices(page: BackOfficePage, field: SelectMultipleField) -> None:
    """A deleted plan stays chosen. Dropping the only one would open the record to everyone."""
    names = {plan.id: plan.name for plan in await list_plans(page.session)}
    names |= {plan_id: _("A deleted plan") for plan_id in field.data or [] if plan_id not in names}
    field.choices = [SelectChoice(str(plan_id), name) for plan_id, name in names.items()]
