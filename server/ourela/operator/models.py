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
    app_store_url: str = ""
    play_store_url: str = ""
    # How long a member stays active after her `paid_until`.
    grace_days: int = 3
    # Markdown. While it is empty, the rules page shows the default rules.
    rules: str = ""

    def format_contact(self) -> str:
        return ", ".join(filter(None, [self.name, self.contact_email, self.contact_phone]))

    def list_store_links(self) -> list[tuple[str, str]]:
        """The name and the URL of each store that has one."""
        links = [("App Store", self.app_store_url), ("Google Play", self.play_store_url)]
        return [(name, url) for name, url in links if url]
