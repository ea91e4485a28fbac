"""Decides what an import does with each row, without touching the database."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date
from uuid import UUID

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.core.search import normalize_search_text
from ourela.members.display_names import normalize_display_name
from ourela.members.emails import normalize_email
from ourela.members.usernames import USERNAME_MESSAGE, is_valid_username, normalize_username
from ourela.memberships.importing.dates import detect_date_order, find_ambiguous_date, parse_date
from ourela.memberships.importing.layout import Layout
from ourela.memberships.importing.schemas import (
    DateOrder,
    ImportOptions,
    KnownMember,
    Meaning,
    Person,
    PlannedRow,
    RowStatus,
)
from ourela.memberships.invitation_list import MAX_NAME_LENGTH
from ourela.spreadsheets.files import format_cell
from ourela.spreadsheets.tables import check_row_count


@dataclass(frozen=True)
class Community:
    members: list[KnownMember]
    plan_names: dict[UUID, str]
    today: date


def _check_columns(layout: Layout) -> None:
    meanings = [meaning for meaning in layout.columns if meaning]
    if len(meanings) > len(set(meanings)):
        raise RuleError("repeated_meaning", _("Two columns have the same meaning. Leave one out."))
    if Meaning.EMAIL not in meanings:
        raise RuleError("no_email_column", _("Choose the column with the email addresses."))
    check_row_count([layout.table])


def _resolve_date_order(layout: Layout, options: ImportOptions) -> DateOrder | None:
    cells = layout.list_cells(Meaning.PAID_UNTIL)
    order = options.date_order or detect_date_order(cells)
    if order is None and (text := find_ambiguous_date(cells)):
        message = _("Does “{text}” start with the day or the month? Choose below.", text=text)
        raise RuleError("ambiguous_date", message, text=text)
    return order


def _is_unchanged(person: Person, member: KnownMember) -> bool:
    names = ("display_name", "plan_id", "paid_until")
    return all(getattr(person, name) in (None, getattr(member, name)) for name in names)


class RowPlanner:
    def __init__(self, layout: Layout, options: ImportOptions, community: Community) -> None:
        _check_columns(layout)
        self._layout = layout
        self._today = community.today
        self._date_order = _resolve_date_order(layout, options)
        self._default_plan_id = options.plan_id if options.plan_id in community.plan_names else None
        self._plan_ids = {
            normalize_search_text(name): plan_id for plan_id, name in community.plan_names.items()
        }
        self._usernames = {member.username for member in community.members}
        self._row_numbers_by_email: dict[str, int] = {}
        self._members_by_email: dict[str, list[KnownMember]] = defaultdict(list)
        for member in community.members:
            for email in {
                email.lower() for email in (member.email, member.operator_email) if email
            }:
                self._members_by_email[email].append(member)

    def _read_text(self, number: int, *meanings: Meaning) -> str:
        cells = (self._layout.get_cell(number, meaning) for meaning in meanings)
        return " ".join(map(format_cell, cells)).replace("\x00", "").strip()

    def _find_plan_id(self, name: str) -> UUID | None:
        plan_id = self._plan_ids.get(normalize_search_text(name))
        if name and plan_id is None:
            raise ValueError(_("There is no plan called “{name}”.", name=name))
        return plan_id

    def _read_person(self, number: int) -> Person:
        email = normalize_email(self._read_text(number, Meaning.EMAIL))
        if email is None:
            raise ValueError(_("This row has no email address."))
        first_number = self._row_numbers_by_email.setdefault(email.lower(), number)
        if first_number != number:
            raise ValueError(_("Row {row} has the same email address.", row=first_number))
        name = self._read_text(number, Meaning.NAME, Meaning.SURNAME)
        if len(name) > MAX_NAME_LENGTH:
            raise ValueError(_("Use at most {limit} characters in a name.", limit=MAX_NAME_LENGTH))
        username = self._read_text(number, Meaning.USERNAME).removeprefix("@")
        date_cell = self._layout.get_cell(number, Meaning.PAID_UNTIL)
        return Person(
            email=email,
            display_name=normalize_display_name(name) if name else None,
            username=normalize_username(username) or None,
            plan_id=self._find_plan_id(self._read_text(number, Meaning.PLAN)),
            paid_until=None if date_cell == "" else parse_date(date_cell, self._date_order),
        )

    def _prepare_invitation(self, person: Person) -> None:
        if person.paid_until and person.paid_until < self._today:
            raise ValueError(_("The paid-until date has passed, so this person isn’t invited."))
        person.plan_id = person.plan_id or self._default_plan_id
        if person.plan_id is None:
            raise ValueError(_("This row has no plan."))
        if person.username:
            if not is_valid_username(person.username):
                raise ValueError(f"{person.username}: {USERNAME_MESSAGE}")
            if person.username in self._usernames:
                raise ValueError(_("That username is taken."))
            self._usernames.add(person.username)

    def _classify_person(self, person: Person, matches: list[KnownMember]) -> RowStatus:
        if not matches:
            self._prepare_invitation(person)
            return RowStatus.NEW
        member = matches[0]
        if len(matches) > 1 or (member.operator_email or "").lower() != person.email.lower():
            return RowStatus.UNCONFIRMED
        person.member_id = member.id
        return RowStatus.UNCHANGED if _is_unchanged(person, member) else RowStatus.UPDATED

    def _plan_row(self, number: int) -> PlannedRow:
        name = self._read_text(number, Meaning.NAME, Meaning.SURNAME)
        label = (name or self._read_text(number, Meaning.EMAIL))[:MAX_NAME_LENGTH]
        try:
            person = self._read_person(number)
            matches = self._members_by_email.get(person.email.lower(), [])
            status = self._classify_person(person, matches)
        except ValueError as error:
            return PlannedRow(
                number=number, label=label, status=RowStatus.REFUSED, reason=str(error)
            )
        return PlannedRow(number=number, label=label, status=status, person=person, matches=matches)

    def plan_rows(self) -> list[PlannedRow]:
        return [
            self._plan_row(number)
            for number in self._layout.table.rows
            if self._read_text(number, *Meaning)
        ]


def plan_import(layout: Layout, options: ImportOptions, community: Community) -> list[PlannedRow]:
    """Raises RuleError if the columns or the date order need the administrator's choice."""
    return RowPlanner(layout, options, community).plan_rows()
