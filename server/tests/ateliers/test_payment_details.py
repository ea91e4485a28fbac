from decimal import Decimal

import pytest

from ourela.ateliers.pix import build_br_code

RANDOM_KEY = "123e4567-e12b-12d1-a456-426655440000"


def patch_atelier(member, **fields):
    return member.patch("/me/atelier", json=fields)


def test_br_code_matches_the_central_bank_example():
    code = build_br_code(key=RANDOM_KEY, name="Fulano de Tal", city="BRASILIA", amount=None)

    assert code == (
        f"00020126580014br.gov.bcb.pix0136{RANDOM_KEY}5204000053039865802BR"
        "5913Fulano de Tal6008BRASILIA62070503***63041D3D"
    )


@pytest.mark.parametrize(
    ("arguments", "expected_field"),
    [
        ({"amount": Decimal(2000)}, "54072000.00"),
        ({"name": "Ateliê Marina Costa & Filhas Ltda"}, "5925Atelie Marina Costa Filha60"),
        ({"city": "São José dos Campos"}, "6015Sao Jose dos Ca62"),
        ({"city": None}, "6006BRASIL62"),
        ({"key": "390.533.447-05"}, "011139053344705"),
    ],
)
def test_br_code_encodes_field(arguments, expected_field):
    defaults = {"key": RANDOM_KEY, "name": "Marina", "city": "Recife", "amount": None}

    assert expected_field in build_br_code(**defaults | arguments)


@pytest.mark.parametrize(
    ("text", "expected_key"),
    [
        (RANDOM_KEY.upper(), RANDOM_KEY),
        ("Marina@Atelie.example", "marina@atelie.example"),
        ("39053344705", "390.533.447-05"),
        ("11222333000181", "11.222.333/0001-81"),
        ("(11) 98765-4321", "+5511987654321"),
        ("119.876.543-74", "119.876.543-74"),
        ("", None),
    ],
)
def test_pix_key_is_normalized(member, text, expected_key):
    assert patch_atelier(member, pixKey=text).json()["pixKey"] == expected_key


@pytest.mark.parametrize("text", ["my bank", "390.533.447-06", "ateliê@mail.example"])
def test_invalid_pix_key_is_refused(member, text):
    assert "pixKey" in patch_atelier(member, pixKey=text).json()["fields"]


def test_pix_key_that_is_both_cpf_and_phone_is_refused_with_both_readings(member):
    message = patch_atelier(member, pixKey="11987654374").json()["fields"]["pixKey"]

    assert message == "Write 119.876.543-74 for a CPF, or +5511987654374 for a phone."


def test_payment_link_without_a_scheme_gets_https(member):
    atelier = patch_atelier(member, paymentUrl="pay.example/marina").json()

    assert atelier["paymentUrl"] == "https://pay.example/marina"


@pytest.mark.parametrize("text", ["javascript:alert(1)", "ftp://pay.example", "ask me", "paypal"])
def test_payment_link_must_be_a_web_address(member, text):
    assert "paymentUrl" in patch_atelier(member, paymentUrl=text).json()["fields"]
