"""A pasted list of people to invite, one on each line."""

import csv

from ourela.core.errors import RuleError
from ourela.core.i18n import _
from ourela.members.display_names import normalize_display_name
from ourela.members.emails import normalize_email
from ourela.members.usernames import normalize_username
from ourela.memberships.schemas import Invitee

MAX_LINE_COUNT = 200
MAX_NAME_LENGTH = 80


def build_line_error(line_number: int, message: str) -> RuleError:
    return RuleError(
        "invalid",
        _("Line {line_number}: {message}", line_number=line_number, message=message),
        field="people",
        line=line_number,
    )


def _parse_line(line_number: int, line: str) -> Invitee:
    # A spreadsheet pastes tabs, and a name in one of its cells may hold a comma.
    delimiter = next((character for character in "\t;" if character in line), ",")
    [cells] = csv.reader([line], delimiter=delimiter, skipinitialspace=True)
    username, *others = (cell.strip() for cell in cells)
    emails = [cell for cell in others if "@" in cell]
    names = [cell for cell in others if cell and "@" not in cell]
    if len(emails) > 1 or len(names) > 1:
        raise build_line_error(
            line_number, _("Write a username, then a name and an email address.")
        )
    if names and len(names[0]) > MAX_NAME_LENGTH:
        raise build_line_error(
            line_number, _("Use at most {limit} characters in a name.", limit=MAX_NAME_LENGTH)
        )
    try:
        email = normalize_email(emails[0] if emails else None)
        display_name = normalize_display_name(names[0]) if names else None
    except ValueError as error:
        raise build_line_error(line_number, str(error)) from error
    return Invitee(
        username=normalize_username(username.removeprefix("@")),
        display_name=display_name,
        email=email,
    )


def parse_invitation_list(text: str) -> dict[int, Invitee]:
    """Map line numbers to invitees: a username, then optionally a name and an email address."""
    lines = [(number, line) for number, line in enumerate(text.splitlines(), 1) if line.strip()]
    if len(lines) > MAX_LINE_COUNT:
        message = _("Invite at most {limit} people at a time.", limit=MAX_LINE_COUNT)
        raise RuleError("invalid", message, field="people", line_count=len(lines))
    invitees: dict[int, Invitee] = {}
    for line_number, line in lines:
        invitee = _parse_line(line_number, line)
        if any(other.username == invitee.username for other in invitees.values()):
            raise build_line_error(line_number, _("That username is already in this list."))
        invitees[line_number] = invitee
    return invitees
