import re

from sqlalchemy import ColumnElement, and_, or_, true

from ourela.core.search import build_search_condition
from ourela.sales.models import Sale
from ourela.sales.service import format_sale_number


def _pad_quote_number(word: str) -> str:
    return re.sub(r"^#([1-9][0-9]*)$", lambda match: format_sale_number(int(match[1])), word)


def build_sale_search_condition(model: type[Sale], query: str) -> ColumnElement[bool]:
    """Match every word of `query`. `#3` also matches the quote number `#0003`."""
    spellings = [sorted({word, _pad_quote_number(word)}) for word in query.split()]
    conditions = [
        or_(*(build_search_condition(model.search_text, word) for word in words))
        for words in spellings
    ]
    return and_(true(), *conditions)
