"""An audit entry as text in the reader's language."""

import re
from collections.abc import Mapping
from datetime import date
from typing import Any

from ourela.audit.queries import ActivityItem
from ourela.core.dates import format_date
from ourela.core.i18n import _, lazy_gettext, mark_message
from ourela.members.models import ROLE_NAMES, STATUS_NAMES
from ourela.plans.models import MODULE_NAMES

_SENTENCES = {
    "member.invited": mark_message("{actor} invited {subject}"),
    "member.link_created": mark_message("{actor} made a sign-in link for {subject}"),
    "member.plan_changed": mark_message("{actor} changed the plan of {subject}"),
    "member.status_changed": mark_message("{actor} changed the status of {subject}"),
    "member.role_changed": mark_message("{actor} changed the role of {subject}"),
    "member.profile_changed": mark_message("{actor} edited the name or email of {subject}"),
    "member.card_changed": mark_message("{actor} edited the card of {subject}"),
    "member.paid_until_changed": mark_message("{actor} changed the paid-until date of {subject}"),
    "member.invitation_resent": mark_message("{actor} invited {subject} again"),
    "member.imported": mark_message("{actor} updated {subject} from a spreadsheet"),
    "member.muted": mark_message("{actor} muted {subject}"),
    "member.unmuted": mark_message("{actor} unmuted {subject}"),
    "message.removed": mark_message("{actor} removed a message by {subject}"),
    "report.dismissed": mark_message("{actor} dismissed a report about {subject}"),
    "deletion.cancelled": mark_message("{actor} cancelled the deletion of {subject}"),
    "deletion.expedited": mark_message("{actor} erased the data of {subject}"),
    "showcase.slug_changed": mark_message("{actor} changed the showcase address of {subject}"),
    "showcase.blocked": mark_message("{actor} unpublished the showcase of {subject}"),
    "showcase.unblocked": mark_message("{actor} allowed the showcase of {subject}"),
    "plan.created": mark_message("{actor} created a plan"),
    "plan.changed": mark_message("{actor} changed a plan"),
    "plan.deleted": mark_message("{actor} deleted a plan"),
}
_MUTE_DURATIONS = {
    "hour": lazy_gettext("an hour"),
    "day": lazy_gettext("a day"),
    "week": lazy_gettext("a week"),
}
# The actions whose `detail` holds enum values.
_VALUE_NAMES: dict[str, Mapping[Any, str]] = {
    "member.status_changed": STATUS_NAMES,
    "member.role_changed": ROLE_NAMES,
    "member.muted": _MUTE_DURATIONS,
    "plan.created": MODULE_NAMES,
    "plan.changed": MODULE_NAMES,
}


def format_action(entry: ActivityItem) -> str:
    return _(_SENTENCES[entry.action], actor=entry.actor_name, subject=entry.subject_name)


def format_detail(entry: ActivityItem) -> str:
    if entry.action == "member.paid_until_changed":
        return re.sub(
            r"\d{4}-\d\d-\d\d", lambda day: format_date(date.fromisoformat(day[0])), entry.detail
        )
    names = _VALUE_NAMES.get(entry.action, {})
    return re.sub(r"\w+", lambda word: str(names.get(word[0], word[0])), entry.detail)
