"""What some members say about themselves."""

from dev.demo.context import DemoContext
from ourela.accounts.profile import update_profile
from ourela.accounts.schemas import ProfileUpdate

# Username: craft, city and about.
CARDS = {
    "marina": (
        "Bridal sewing",
        "Curitiba",
        "Veils since 2014. Ask me anything about tulle.",
    ),
    "paula": (
        "Patchwork and crochet",
        "Porto",
        "Find me at the Saturday market.",
    ),
    "tereza": ("Hand embroidery", "São Paulo", None),
    "ines": (
        "Pattern cutting",
        "Lisbon",
        "Twenty years in theatre costume.",
    ),
}


async def load(demo: DemoContext) -> None:
    for username, (craft, city, about) in CARDS.items():
        body = ProfileUpdate(craft=craft, city=city, about=about)
        await update_profile(demo.session, member_id=demo.callers[username].id, body=body)
