"""Pix keys, and the static BR Code that the Central Bank of Brazil specifies."""

import re
from binascii import crc_hqx
from decimal import Decimal

import phonenumbers
from anyascii import anyascii
from stdnum.br import cnpj, cpf

from ourela.core.i18n import _

PIX_CURRENCY = "BRL"
MAX_KEY_LENGTH = 77
MAX_NAME_LENGTH = 25
MAX_CITY_LENGTH = 15
# The code requires a name and a city. The payer's bank shows the key's registered owner instead.
DEFAULT_NAME = "PIX"
DEFAULT_CITY = "BRASIL"
RANDOM_KEY_PATTERN = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}")
EMAIL_KEY_PATTERN = re.compile(r"[a-z0-9.!#$&'*+/=?^_`{|}~-]+@[a-z0-9-]+(\.[a-z0-9-]+)+")


def _find_phone_key(text: str) -> str | None:
    try:
        number = phonenumbers.parse(text, "BR")
    except phonenumbers.NumberParseException:
        return None
    if phonenumbers.number_type(number) != phonenumbers.PhoneNumberType.MOBILE:
        return None
    return phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164)


def normalize_pix_key(text: str | None) -> str | None:
    """Return the key in an unambiguous form. Raise ValueError if `text` is no key, or two."""
    if not text:
        return None
    if RANDOM_KEY_PATTERN.fullmatch(text.lower()) or EMAIL_KEY_PATTERN.fullmatch(text.lower()):
        return text.lower()
    if cnpj.is_valid(text):
        return str(cnpj.format(text))
    phone_key = _find_phone_key(text)
    if cpf.is_valid(text):
        cpf_key = str(cpf.format(text))
        if phone_key and text != cpf_key:
            raise ValueError(
                _("Write {cpf} for a CPF, or {phone} for a phone.", cpf=cpf_key, phone=phone_key)
            )
        return cpf_key
    if phone_key is None:
        raise ValueError(_("Enter a CPF, CNPJ, mobile number, email or random key."))
    return phone_key


def _encode_fields(fields: dict[str, str]) -> str:
    return "".join(f"{tag}{len(value):02}{value}" for tag, value in fields.items() if value)


def _shorten_text(text: str, max_length: int) -> str:
    return " ".join(re.findall(r"[A-Za-z0-9]+", anyascii(text)))[:max_length].strip()


def build_br_code(*, key: str, name: str, city: str | None, amount: Decimal | None) -> str:
    """Return the "Pix copia e cola" text. `key` is an output of `normalize_pix_key`."""
    bare_key = re.sub(r"[./-]", "", key) if cpf.is_valid(key) or cnpj.is_valid(key) else key
    fields = {
        "00": "01",  # Format version.
        "26": _encode_fields({"00": "br.gov.bcb.pix", "01": bare_key}),
        "52": "0000",  # No merchant category.
        "53": "986",  # ISO 4217 number of BRL.
        "54": f"{amount:.2f}" if amount else "",
        "58": "BR",
        "59": _shorten_text(name, MAX_NAME_LENGTH) or DEFAULT_NAME,
        "60": _shorten_text(city or "", MAX_CITY_LENGTH) or DEFAULT_CITY,
        "62": _encode_fields({"05": "***"}),  # No transaction id.
    }
    # The CRC-16/CCITT-FALSE checksum also covers its own tag and length.
    payload = _encode_fields(fields) + "6304"
    return f"{payload}{crc_hqx(payload.encode(), 0xFFFF):04X}"
