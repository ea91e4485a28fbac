from sqlalchemy import CheckConstraint
from sqlmodel import Field, SQLModel

from ourela.core.i18n import SOURCE_LANGUAGE


class OperatorProfile(SQLModel, table=True):
    """The organization that runs this community. The table has at most one row."""

    __tablename__ = "operator_profile"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: int = Field(default=1, primary_key=True)
    name: str = "Ourela"
    # The language of new members until their first sign-in, and so of their invitations.
    language: str = SOURCE_LANGUAGE
    contact_email: str | None = None
    contact_phone: str | None = None
    # Markdown. While it is empty, the rules page shows the default rules.
    rules: str = ""
