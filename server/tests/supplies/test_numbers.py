from decimal import Decimal

import pytest

from ourela.core.errors import RuleError
from ourela.pricing.spreadsheets.numbers import parse_decimal_input
from ourela.pricing.spreadsheets.service import get_decimal_mark
from tests.support.cases import load_cases

CASES = load_cases("number-input.json")


def parse_case(case):
    return parse_decimal_input(case["text"], get_decimal_mark(case["locale"]))


@pytest.mark.parametrize("case", [case for case in CASES if "expected" in case], ids=str)
def test_parse_returns_expected_value(case):
    assert parse_case(case) == Decimal(case["expected"])


@pytest.mark.parametrize("case", [case for case in CASES if "expectedError" in case], ids=str)
def test_parse_raises_expected_error(case):
    with pytest.raises(RuleError) as raised:
        parse_case(case)

    assert raised.value.code == case["expectedError"]


@pytest.mark.parametrize(
    ("locale", "expected_mark"),
    [("en-DE", ","), ("en-BR", "."), ("pt-JP", ","), ("zh-Hans-US", ".")],
)
def test_any_language_and_region_has_a_decimal_mark(locale, expected_mark):
    assert get_decimal_mark(locale) == expected_mark
