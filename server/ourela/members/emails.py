"""The email address format."""

from email_validator import EmailNotValidError, validate_email

from ourela.core.i18n import _


def normalize_email(text: str | None) -> str | None:
    """Return the normalized address, or None for blank `text`. Raises ValueError if invalid."""
    if not text:
        return None
    try:
        return validate_email(text, check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise ValueError(_("Enter an email address like name@example.com.")) from error
