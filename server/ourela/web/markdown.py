import nh3
from markdown_it import MarkdownIt
from markupsafe import Markup

_parser = MarkdownIt("commonmark", {"html": False}).enable(["table", "strikethrough"])


def render_markdown(text: str) -> Markup:
    """Render to sanitized HTML. HTML in `text` is shown as text."""
    return Markup(nh3.clean(_parser.render(text)))
