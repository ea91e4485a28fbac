from wtforms import PasswordField, StringField

from ourela.auth.passwords import MAX_PASSWORD_LENGTH
from ourela.web.forms import PageForm, clean_text, limit_length, require_value


class CredentialsForm(PageForm):
    username = StringField("Username", [require_value(), limit_length(100)], filters=[clean_text])
    password = PasswordField("Password", [require_value(), limit_length(MAX_PASSWORD_LENGTH)])
