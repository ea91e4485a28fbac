"""Updates each catalog with the messages in the source: `python -m tools.catalogs`."""

from babel.messages.catalog import Catalog
from babel.messages.extract import extract_from_dir
from babel.messages.pofile import write_po

from ourela.core.i18n import CATALOG_DIRECTORY, LANGUAGES, SOURCE_LANGUAGE, read_catalog

SOURCE_DIRECTORY = CATALOG_DIRECTORY.parent
TRANSLATED_LANGUAGES = [language for language in LANGUAGES if language != SOURCE_LANGUAGE]
EXTRACTORS = [("**.py", "python"), ("**.html", "jinja2"), ("**.txt", "jinja2")]
EXTRACTOR_OPTIONS = {"**.html": {"silent": "false"}, "**.txt": {"silent": "false"}}
KEYWORDS = {
    "_": None,
    "lazy_gettext": None,
    "mark_message": None,
    "ngettext": (1, 2),
    "pgettext": ((1, "c"), 2),
}


def extract_messages() -> Catalog:
    template = Catalog()
    for *_, message, _, context in extract_from_dir(
        SOURCE_DIRECTORY, EXTRACTORS, EXTRACTOR_OPTIONS, KEYWORDS
    ):
        template.add(message, context=context)
    return template


def write_catalog(language: str, catalog: Catalog) -> None:
    """Sorted, and without a header or line numbers, so that only real changes make a diff."""
    for message in catalog:
        message.flags.clear()
    with (CATALOG_DIRECTORY / f"{language}.po").open("wb") as file:
        write_po(file, catalog, width=0, omit_header=True, sort_output=True, ignore_obsolete=True)


def update_catalogs() -> None:
    template = extract_messages()
    for language in TRANSLATED_LANGUAGES:
        catalog = read_catalog(language)
        catalog.update(template, no_fuzzy_matching=True)
        write_catalog(language, catalog)


if __name__ == "__main__":
    update_catalogs()
