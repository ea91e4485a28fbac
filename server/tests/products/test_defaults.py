PATH = "/me/pricing-defaults"
INITIAL_DEFAULTS = {"hourlyRate": "0.00", "overheadPct": "10", "marginPct": "50", "feePct": "0"}


def test_update_changes_only_the_given_defaults(member):
    member.patch(PATH, json={"hourlyRate": "25"})
    member.patch(PATH, json={"feePct": "6.5"})

    assert member.get(PATH).json() == INITIAL_DEFAULTS | {"hourlyRate": "25.00", "feePct": "6.5"}


def test_update_leaves_defaults_of_other_members(member, other_member):
    member.patch(PATH, json={"hourlyRate": "25"})

    assert other_member.get(PATH).json() == INITIAL_DEFAULTS
