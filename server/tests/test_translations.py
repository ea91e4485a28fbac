"""Every text that a person sees comes from the catalogs, and every catalog is complete."""

import ast
import re
from string import Formatter

import pytest
from jinja2 import Environment, nodes

from ourela.core.i18n import read_catalog
from tools.catalogs import KEYWORDS, SOURCE_DIRECTORY, TRANSLATED_LANGUAGES, extract_messages

# A capitalized word with more words after it, or the end of a sentence.
SENTENCE_PATTERN = re.compile(r"\b[A-Z][a-z’]*,? [a-z“{]|[a-z]{2} [a-z]{2,}[.?]$")
LABEL_PATTERN = re.compile(r"^[A-Z][a-z]+[.?!]?$")
MARKUP_PATTERN = re.compile(r"<[^<>]*>|&\w+;|\b[Oo]urela\b")
SHOWN_ATTRIBUTE_PATTERN = re.compile(r'\b(?:alt|aria-label|placeholder|title)="([^"]*)"')
# Their arguments are for programmers and operators: OpenAPI, SQL, logs and internal errors.
TECHNICAL_CALLS = {
    "CheckConstraint",
    "ConnectionError",
    "Field",
    "Form",
    "Query",
    "RuntimeError",
}
TECHNICAL_FILES = {"__main__.py", "routes.py", "settings.py"}
# A marker for a string on that line that is a key, a header or stored data.
TECHNICAL_COMMENT = "# untranslated"


def list_placeholders(text):
    return {name for _, name, _, _ in Formatter().parse(text) if name} | set(
        re.findall(r"%\(\w+\)s|\n", text)
    )


def list_forms(value):
    return list(value) if isinstance(value, tuple | list) else [value]


@pytest.fixture(scope="module")
def source_messages():
    return {
        (message.context, list_forms(message.id)[0]) for message in extract_messages() if message.id
    }


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_catalog_translates_exactly_the_source_messages(source_messages, language):
    translated_messages = {
        (message.context, list_forms(message.id)[0])
        for message in read_catalog(language)
        if message.id and all(list_forms(message.string))
    }

    assert translated_messages == source_messages


@pytest.mark.parametrize("language", TRANSLATED_LANGUAGES)
def test_translations_have_the_placeholders_of_their_messages(language):
    mismatches = [
        translation
        for message in read_catalog(language)
        for translation in list_forms(message.string)
        if message.id
        and list_placeholders(translation) != list_placeholders(list_forms(message.id)[-1])
    ]

    assert mismatches == []


def find_python_strings(node):
    """Yield the string nodes that are not in a docstring, an OpenAPI object or an exempt call."""
    if isinstance(node, ast.Constant) and isinstance(node.value, str):
        yield node
    is_docstring = isinstance(node, ast.Expr) and isinstance(node.value, ast.Constant)
    call_name = getattr(node.func, "id", "") if isinstance(node, ast.Call) else ""
    is_openapi = isinstance(node, ast.Dict) and "'requestBody'" in map(
        ast.unparse, filter(None, node.keys)
    )
    if not is_docstring and not is_openapi and call_name not in {*KEYWORDS, *TECHNICAL_CALLS}:
        for child in ast.iter_child_nodes(node):
            yield from find_python_strings(child)


def test_python_has_no_text_outside_the_catalogs():
    texts = []
    for path in SOURCE_DIRECTORY.rglob("*.py"):
        source = path.read_text("utf-8")
        lines = source.splitlines()
        patterns = [SENTENCE_PATTERN, LABEL_PATTERN] if "web" in path.parts else [SENTENCE_PATTERN]
        texts += [
            f"{path.relative_to(SOURCE_DIRECTORY)}:{node.lineno} {node.value}"
            for node in find_python_strings(ast.parse(source))
            if path.name not in TECHNICAL_FILES
            and any(pattern.search(node.value) for pattern in patterns)
            and TECHNICAL_COMMENT not in lines[node.end_lineno - 1]
        ]

    assert texts == []


def find_template_constants(node):
    if isinstance(node, nodes.Const) and isinstance(node.value, str):
        yield node.value
    if not (isinstance(node, nodes.Call) and getattr(node.node, "name", "") in KEYWORDS):
        for child in node.iter_child_nodes():
            yield from find_template_constants(child)


def find_template_texts(source):
    template = Environment().parse(source)
    markup = "".join(node.data for node in template.find_all(nodes.TemplateData))
    shown_text = " ".join(
        [MARKUP_PATTERN.sub(" ", markup), *SHOWN_ATTRIBUTE_PATTERN.findall(markup)]
    )
    return re.findall(r"[^\W\d_]{2,}", shown_text) + [
        text
        for text in find_template_constants(template)
        if SENTENCE_PATTERN.search(text) or LABEL_PATTERN.search(text)
    ]


def test_templates_have_no_text_outside_the_catalogs():
    paths = [*SOURCE_DIRECTORY.rglob("*.html"), *SOURCE_DIRECTORY.rglob("*.txt")]

    texts = {str(path): find_template_texts(path.read_text("utf-8")) for path in paths}

    assert {name: found for name, found in texts.items() if found} == {}
