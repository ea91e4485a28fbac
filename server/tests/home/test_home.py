import pytest

from ourela.plans.models import Module
from tests.support.members import create_member
from tests.support.notifications import send_notification
from tests.support.pricing import create_product
from tests.support.sales import create_order, create_quote, get_date


@pytest.mark.parametrize(
    ("module", "count_name"),
    [("pricing", "productCount"), ("quotes", "openCount"), ("orders", "dueThisWeekCount")],
)
def test_home_has_the_count_of_each_module(member, module, count_name):
    create_product(member)
    create_quote(member)
    create_order(member, dueDate=get_date())

    assert member.get("/home").json()[module][count_name] == 1


def test_home_omits_locked_modules(client, database):
    member = create_member(client, database, modules=[Module.QUOTES])

    home = member.get("/home").json()

    assert [module for module in Module if home.get(module)] == [Module.QUOTES]


def test_home_reports_an_unread_notification(member):
    send_notification(member)

    assert member.get("/home").json()["hasUnreadNotifications"] is True
