from wtforms import PasswordField, StringField

from ourela.auth.hashing import MAX_PASSWORD_LENGTH
from ourela.core.i18n import lazy_gettext
from ourela.web.form_fields import clean_text, limit_length, require_value
from ourela.web.forms import PageForm


class CredentialsForm(PageForm):
    username = StringField(
        lazy_gettext("Username"), [require_value(), limit_length(100)], filters=[clean_text]
    )
    password = PasswordField(
        lazy_gettext("Password"), [require_value(), limit_length(MAX_PASSWORD_LENGTH)]
    )
