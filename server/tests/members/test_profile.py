import pytest

from tests.support.uploads import post_upload, upload_photo


def test_update_changes_only_the_sent_fields(member):
    profile = member.patch("/me", json={"currency": "EUR"}).json()

    assert (profile["currency"], profile["displayName"]) == ("EUR", "Marina Costa")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("displayName", " "),
        ("displayName", None),
        ("displayName", "a\x00b"),
        ("displayName", "\u200b\u3164"),
        ("email", "marina@"),
        ("email", "marina@atelie.example\nBcc: other@atelie.example"),
        ("currency", "XYZ"),
        ("timeZone", "../etc/passwd"),
    ],
)
def test_update_refuses_an_invalid_value_at_its_field(member, field, value):
    response = member.patch("/me", json={field: value})

    assert list(response.json()["fields"]) == [field]


def test_display_name_is_stored_on_one_line(member):
    profile = member.patch("/me", json={"displayName": "Marina\n\u2028Costa\u202e"}).json()

    assert profile["displayName"] == "Marina Costa"


def test_avatar_is_visible_to_other_members(member, other_member):
    profile = member.patch("/me", json={"avatarId": upload_photo(member)["id"]}).json()

    assert other_member.get(profile["avatarUrl"]).status_code == 200


def test_avatar_cannot_be_another_members_upload(member, other_member):
    response = member.patch("/me", json={"avatarId": upload_photo(other_member)["id"]})

    assert response.json()["code"] == "upload_not_found"


def test_avatar_must_be_a_photo(member):
    document = post_upload(member, "notes.txt", b"notes").json()

    assert member.patch("/me", json={"avatarId": document["id"]}).json()["code"] == "not_an_image"


def test_currency_names_are_in_the_language_of_the_member(member):
    member.patch("/me", json={"language": "pt-BR"})

    currencies = member.get("/regions").json()["currencies"]

    assert {"code": "JPY", "name": "Iene japonês", "decimals": 0} in currencies
