from tests.support.pricing import create_product, create_supply, get_pricing

PATH = "/me/pricing-defaults"
INITIAL_DEFAULTS = {
    "hourlyRate": "0.00",
    "overheadPct": "10",
    "marginPct": "50",
    "feePct": "0",
} | dict.fromkeys(["monthlyPay", "monthlyHours", "monthlyBills", "monthlySupplySpending"])
RATE = {"hourlyRate": "30.00", "overheadPct": "10"}


def test_update_changes_only_the_given_defaults(member):
    member.patch(PATH, json={"hourlyRate": "25"})
    member.patch(PATH, json={"feePct": "6.5"})

    assert member.get(PATH).json() == INITIAL_DEFAULTS | {"hourlyRate": "25.00", "feePct": "6.5"}


def test_update_leaves_defaults_of_other_members(member, other_member):
    member.patch(PATH, json={"hourlyRate": "25"})

    assert other_member.get(PATH).json() == INITIAL_DEFAULTS


def test_monthly_answers_are_kept(member):
    answers = {"monthlyPay": "3000.00", "monthlyHours": "140", "monthlyBills": "600.00"}

    member.patch(PATH, json=answers)

    assert member.get(PATH).json().items() >= answers.items()


def test_only_the_first_rate_of_a_product_becomes_the_default(member):
    create_product(member, hourlyRate="20")
    create_product(member, hourlyRate="35")

    assert member.get(PATH).json()["hourlyRate"] == "20.00"


def test_preview_gives_the_new_prices(member):
    create_product(member, create_supply(member))

    preview = member.get(f"{PATH}/preview", params=RATE).json()

    assert [item["newPrice"] for item in preview["items"]] == ["86.63"]


def test_preview_gives_the_average_change(member):
    create_product(member, create_supply(member))

    assert member.get(f"{PATH}/preview", params=RATE).json()["averageChangePct"] == "24"


def test_new_defaults_leave_the_products(member):
    apron = create_product(member, create_supply(member))

    member.patch(PATH, json=RATE)

    assert get_pricing(member, apron)["price"] == "70.13"


def test_applying_the_defaults_reprices_the_products(member):
    apron = create_product(member, create_supply(member))

    member.patch(PATH, json=RATE | {"appliesToProducts": True})

    assert get_pricing(member, apron)["price"] == "86.63"


def test_applying_the_defaults_leaves_the_products_of_other_members(member, other_member):
    apron = create_product(other_member)

    member.patch(PATH, json=RATE | {"appliesToProducts": True})

    assert other_member.get(f"/products/{apron['id']}").json() == apron
