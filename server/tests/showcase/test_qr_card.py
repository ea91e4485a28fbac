import segno
from bs4 import BeautifulSoup

from tests.support.showcase import PAGE_PATH, save_showcase


def test_code_holds_the_public_address(member):
    save_showcase(member)
    expected_code = segno.make_qr(f"http://testserver{PAGE_PATH}", error="Q")

    card = BeautifulSoup(member.get("/showcase/qr-card").text, "html.parser")

    code_source = card.select_one(".qr-card-code")["src"]
    assert code_source == expected_code.svg_data_uri(scale=10, light="white")


def test_unpublished_showcase_has_no_card(member):
    save_showcase(member, is_published="")

    assert member.get("/showcase/qr-card").json()["code"] == "showcase_unpublished"
