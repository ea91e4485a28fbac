from tests.support.members import create_member
from tests.support.sales import create_quote, get_date
from tests.support.uploads import upload_photo


def test_name_defaults_to_display_name(member):
    assert member.get("/me/atelier").json()["name"] == "Marina Costa"


def test_update_keeps_omitted_fields(member):
    member.patch("/me/atelier", json={"name": "Ateliê Marina"})

    atelier = member.patch("/me/atelier", json={"contact": "555 0100"}).json()

    assert atelier["name"] == "Ateliê Marina"


def test_update_needs_no_module(client, database):
    member = create_member(client, database, modules=[])

    assert member.patch("/me/atelier", json={"name": "Trama"}).status_code == 200


def test_update_rejects_another_members_logo(member, other_member):
    response = member.patch("/me/atelier", json={"logoId": upload_photo(other_member)["id"]})

    assert response.json()["code"] == "upload_not_found"


def test_new_quote_takes_default_notes(member):
    member.patch("/me/atelier", json={"defaultNotes": "Hand wash."})

    assert create_quote(member)["notes"] == "Hand wash."


def test_new_quote_takes_default_validity(member):
    member.patch("/me/atelier", json={"defaultValidityDays": 30})

    assert create_quote(member)["validUntil"] == get_date(30)
