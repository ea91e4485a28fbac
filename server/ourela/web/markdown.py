import nh3
from markdown_it import MarkdownIt
from markupsafe import Markup

_parser = MarkdownIt("commonmark", {"html": False, "breaks": True}).enable(
    ["table", "strikethrough"]
)
# A table that is wider than the page scrolls inside its figure.
_parser.add_render_rule("table_open", lambda *_: "<figure><table>")
_parser.add_render_rule("table_close", lambda *_: "</table></figure>")


def render_markdown(text: str) -> Markup:
    """Render to sanitized HTML. HTML in `text` is shown as text."""
    return Markup(nh3.clean(_parser.render(text)))
