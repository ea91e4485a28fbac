import pytest

from tests.support.pricing import create_product, create_supply
from tests.support.stock import record_count


@pytest.fixture
def linen(member):
    """10 m on hand, bought as 2 m for 30.00."""
    return record_count(member, create_supply(member), 10)


@pytest.fixture
def apron(member, linen):
    """Uncounted, and made of 1.5 m of linen."""
    return create_product(member, linen)
