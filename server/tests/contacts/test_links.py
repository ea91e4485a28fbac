import pytest

from ourela.contacts.links import find_public_links
from ourela.contacts.regions import find_region
from tests.support.cases import load_cases
from tests.support.members import update_member
from tests.support.showcase import list_quote_requests, save_showcase, send_quote_request


@pytest.mark.parametrize("case", load_cases("contacts.json"), ids=lambda case: case["contact"])
def test_public_contact_gives_the_expected_links(case):
    links = find_public_links(case["contact"], case["region"])

    assert [link.url for link in links] == case["expected"]


@pytest.mark.parametrize(
    ("time_zone", "locale", "expected_region"),
    [("America/Sao_Paulo", "en-US", "BR"), ("Asia/Kolkata", "en", "IN"), ("UTC", "pt-PT", "PT")],
)
def test_region_follows_the_time_zone_then_the_locale(time_zone, locale, expected_region):
    assert find_region(time_zone=time_zone, locale=locale) == expected_region


@pytest.mark.parametrize(
    ("contact", "expected_urls"),
    [
        (
            "11 90000-0123",
            ["https://wa.me/5511900000123", "tel:+5511900000123", "sms:+5511900000123"],
        ),
        ("(11) 3123-4567", ["tel:+551131234567"]),
        ("CEP 01310-100", []),
    ],
)
def test_client_links_depend_on_the_kind_of_number(database, member, contact, expected_urls):
    update_member(database, member, time_zone="America/Sao_Paulo")

    links = member.post("/contact-links", json={"contact": contact}).json()["items"]

    assert [link["url"] for link in links] == expected_urls


def test_request_form_accepts_a_number_in_the_members_region(client, database, member):
    update_member(database, member, time_zone="Europe/Berlin")
    save_showcase(member)

    send_quote_request(client, client_contact="04321 / 555 012")

    assert len(list_quote_requests(member)) == 1


def test_contact_button_shows_its_number(client, database, member):
    update_member(database, member, time_zone="Europe/London")
    save_showcase(member, contact="+44 (0)20 7946 0123")

    page = client.get(f"{member.get('/showcase').json()['url']}/contact")

    assert '<span class="small">020 7946 0123</span>' in page.text
