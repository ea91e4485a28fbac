"""The ways to reach someone whose contact is free text."""

import re
import unicodedata

import phonenumbers
from phonenumbers import PhoneNumber, PhoneNumberFormat, PhoneNumberMatcher, PhoneNumberType

from ourela.contacts.schemas import ContactLink, LinkKind

ADDRESS_PATTERN = re.compile(
    r"(?P<email>[^\s@<>(),;:?&#%/]+@[\w-]+(?:\.[\w-]+)+)"
    # Without a scheme or `www.`, only a path tells an address from an abbreviation.
    r"|(?:(?i:https?://|\bwww\.)|\b(?=[a-z][a-z0-9.-]*\.[a-z]{2,}/))[^\s,;<>]*[^\s,;<>.!?)]"
)
WHATSAPP_URL_PATTERN = re.compile(r"https?://wa\.me/(\d+)")
WHATSAPP_LABEL_PATTERN = re.compile(r"(?i)\b(whats\w*|zap|wpp)\b")
MOBILE_TYPES = (PhoneNumberType.MOBILE, PhoneNumberType.FIXED_LINE_OR_MOBILE)


def _remove_format_characters(text: str) -> str:
    """A number copied from a contacts app is wrapped in invisible direction marks."""
    return "".join(character for character in text if unicodedata.category(character) != "Cf")


def _build_address_link(match: re.Match[str]) -> ContactLink:
    if match["email"]:
        return ContactLink(kind=LinkKind.MAIL, address=match[0], url=f"mailto:{match[0]}")
    url = match[0] if re.match(r"(?i)https?://", match[0]) else f"https://{match[0]}"
    if whatsapp_match := WHATSAPP_URL_PATTERN.fullmatch(url):
        return ContactLink(kind=LinkKind.WHATSAPP, address=f"+{whatsapp_match[1]}", url=url)
    return ContactLink(kind=LinkKind.WEBSITE, address=url.partition("://")[2], url=url)


def _build_number_link(kind: LinkKind, number: PhoneNumber, region: str | None) -> ContactLink:
    is_local = phonenumbers.region_code_for_number(number) == region
    shown_format = PhoneNumberFormat.NATIONAL if is_local else PhoneNumberFormat.INTERNATIONAL
    digits = phonenumbers.format_number(number, PhoneNumberFormat.E164).removeprefix("+")
    prefixes = {LinkKind.CALL: "tel:+", LinkKind.SMS: "sms:+", LinkKind.WHATSAPP: "https://wa.me/"}
    address = phonenumbers.format_number(number, shown_format)
    return ContactLink(kind=kind, address=address, url=prefixes[kind] + digits)


def _split_contact(contact: str) -> tuple[str, list[ContactLink]]:
    """Return `contact` without its email and web addresses, and the links of those."""
    text = _remove_format_characters(contact)
    links = [_build_address_link(match) for match in ADDRESS_PATTERN.finditer(text)]
    return ADDRESS_PATTERN.sub(";", text), links


def find_public_links(contact: str, region: str | None) -> list[ContactLink]:
    """One link for each number or address. A number that follows "WhatsApp" opens WhatsApp."""
    text, address_links = _split_contact(contact)
    links, label_start = [], 0
    for match in PhoneNumberMatcher(text, region):
        is_whatsapp = WHATSAPP_LABEL_PATTERN.search(text[label_start : match.start])
        kind = LinkKind.WHATSAPP if is_whatsapp else LinkKind.CALL
        links.append(_build_number_link(kind, match.number, region))
        label_start = match.end
    return links + address_links


def find_client_links(contact: str, region: str | None) -> list[ContactLink]:
    """Every way that a member can reach a client: a mobile number gives three links."""
    text, address_links = _split_contact(contact)
    links = []
    for match in PhoneNumberMatcher(text, region):
        is_mobile = phonenumbers.number_type(match.number) in MOBILE_TYPES
        kinds = [LinkKind.WHATSAPP, LinkKind.CALL, LinkKind.SMS] if is_mobile else [LinkKind.CALL]
        links += [_build_number_link(kind, match.number, region) for kind in kinds]
    return links + address_links
