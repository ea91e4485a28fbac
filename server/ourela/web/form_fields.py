"""WTForms fields, filters and validators that the pages share."""

from collections.abc import Callable
from typing import Any

from wtforms import (
    Field,
    Form,
    SelectChoice,
    SelectField,
    StringField,
    TextAreaField,
    ValidationError,
)
from wtforms.validators import DataRequired, Length

from ourela.core.i18n import LANGUAGES, SOURCE_LANGUAGE, _, get_language_name, lazy_gettext
from ourela.core.urls import normalize_url
from ourela.core.validation_messages import REQUIRED_MESSAGE
from ourela.members.display_names import normalize_display_name
from ourela.members.emails import normalize_email


def clean_text(value: object) -> str:
    """A field filter: trim, use LF line ends, and drop NUL, which PostgreSQL cannot store."""
    # A multipart body can carry a file under a text field's name.
    text = value if isinstance(value, str) else ""
    return text.replace("\x00", "").replace("\r\n", "\n").strip()


def require_value() -> DataRequired:
    return DataRequired(REQUIRED_MESSAGE)


def limit_length(max_length: int) -> Length:
    return Length(
        max=max_length, message=lazy_gettext("Use at most {limit} characters.", limit=max_length)
    )


def build_text_field(
    label: str, max_length: int, *, required: bool = True, multiline: bool = False, **options: Any
) -> Any:
    validators = (
        [require_value(), limit_length(max_length)] if required else [limit_length(max_length)]
    )
    field_type = TextAreaField if multiline else StringField
    return field_type(label, validators, filters=[clean_text], **options)


def _build_normalizer(
    normalize: Callable[[Any], str | None],
) -> Callable[[Form, StringField], None]:
    """Return a validator that replaces a field's data, or reports the ValueError of `normalize`."""

    def normalize_field(form: Form, field: StringField) -> None:
        try:
            field.data = normalize(field.data)
        except ValueError as error:
            raise ValidationError(str(error)) from error

    return normalize_field


def build_email_field(label: str, **options: Any) -> Any:
    """An optional address. Its data is None when it is blank."""
    attributes = {"inputmode": "email", "autocapitalize": "none", "autocomplete": "off"}
    validators = [_build_normalizer(normalize_email)]
    return StringField(label, validators, [clean_text], render_kw=attributes, **options)


def build_display_name_field(label: str) -> Any:
    validators = [require_value(), limit_length(80), _build_normalizer(normalize_display_name)]
    return StringField(label, validators, [clean_text])


def build_language_field(label: str, **options: Any) -> Any:
    choices = [SelectChoice(language, get_language_name(language)) for language in LANGUAGES]
    return SelectField(label, choices=choices, default=SOURCE_LANGUAGE, **options)


def _normalize_url(text: str) -> str:
    return text and normalize_url(text, _("Enter a link like https://example.com."))


def build_url_field(label: str, **options: Any) -> Any:
    """An optional HTTP or HTTPS link."""
    attributes = {"inputmode": "url", "autocapitalize": "none"}
    validators = [limit_length(1000), _build_normalizer(_normalize_url)]
    return StringField(label, validators, [clean_text], render_kw=attributes, **options)


def check_year(form: Form, field: Field) -> None:
    """A validator for a date or a date and time."""
    if field.data and field.data.year not in range(2000, 2101):
        raise ValidationError(_("Check the year."))
