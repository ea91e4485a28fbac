"""Links for an atelier's contact, which is free text."""

import re
from typing import NamedTuple

from ourela.core.i18n import _

CONTACT_PATTERN = re.compile(
    r"(?P<website>(?i:https?://|\bwww\.)[^\s,;<>]*[^\s,;<>.!?)])"
    r"|(?P<email>[^\s@<>(),;:?&#%/]+@[\w-]+(?:\.[\w-]+)+)"
    r"|(?P<phone>\+?\(?\d(?:[ ().-]{0,2}\d){6,14})"
)


class ContactLink(NamedTuple):
    icon: str
    label: str
    url: str


def _build_link(match: re.Match[str]) -> ContactLink:
    if match["website"]:
        url = match[0] if "://" in match[0] else f"https://{match[0]}"
        return ContactLink("globe", _("Open the link"), url)
    if match["email"]:
        return ContactLink("mail", _("Send an email"), f"mailto:{match[0]}")
    return ContactLink("phone", _("Call"), "tel:" + re.sub(r"[^\d+]", "", match[0]))


def find_contact_links(contact: str) -> list[ContactLink]:
    return [_build_link(match) for match in CONTACT_PATTERN.finditer(contact)]
