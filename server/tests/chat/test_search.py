import pytest

from tests.support.chat import create_channel, get_channel, search_texts, send_message, try_send
from tests.support.uploads import post_upload, upload_photo


@pytest.mark.parametrize("query", ["algodao", "ALGODÃO", "%", "d'água", "a\\b", "%(x)s", ":tag"])
def test_search_matches_literally_ignoring_case_and_accents(ana, channel_id, query):
    text = "Algodão 100% d'água a\\b %(x)s :tag"
    send_message(ana, channel_id, text)
    send_message(ana, channel_id, "Linen")

    assert search_texts(ana, q=query) == [text]


def test_search_treats_sql_as_text(ana, channel_id):
    send_message(ana, channel_id, "Linen")

    assert search_texts(ana, q="\\' OR true --") == []


def test_search_can_be_limited_to_one_channel(database, ana, channel_id):
    send_message(ana, channel_id, "tulle here")
    send_message(ana, create_channel(database, "Suppliers"), "tulle there")

    assert search_texts(ana, q="tulle") == ["tulle there", "tulle here"]
    assert search_texts(ana, q="tulle", channelId=channel_id) == ["tulle here"]


def test_search_pages_with_cursor(ana, channel_id):
    for number in range(3):
        send_message(ana, channel_id, f"tulle {number}")
    cursor = ana.get("/messages?q=tulle&limit=2").json()["nextCursor"]

    assert search_texts(ana, q="tulle", cursor=cursor) == ["tulle 0"]


@pytest.mark.parametrize(
    ("parameters", "expected_texts"),
    [
        ({"has": "file"}, ["document", "photo"]),
        ({"has": "photo"}, ["photo"]),
        ({"has": "document"}, ["document"]),
        ({"has": "file", "q": "coracao"}, ["document"]),
    ],
)
def test_files_are_filtered_by_kind_and_name(ana, bia, channel_id, parameters, expected_texts):
    document = post_upload(ana, "molde-coração.pdf", b"%PDF-1.7").json()
    send_message(ana, channel_id, "photo", attachmentId=upload_photo(ana)["id"])
    send_message(ana, channel_id, "document", attachmentId=document["id"])
    send_message(ana, channel_id, "text only")

    assert search_texts(bia, **parameters) == expected_texts


def test_upload_is_attached_to_one_message_only(ana, channel_id):
    upload_id = upload_photo(ana)["id"]
    send_message(ana, channel_id, attachmentId=upload_id)

    assert try_send(ana, channel_id, attachmentId=upload_id)["code"] == "upload_in_use"


def test_saved_message_is_listed_for_its_member_only(ana, bia, channel_id):
    message = send_message(ana, channel_id)

    for _ in range(2):
        bia.put(f"/saved-messages/{message['id']}")

    [result] = bia.get("/saved-messages").json()["items"]
    assert (result["message"], result["channelName"]) == (message, "Bridal makers")
    assert get_channel(bia, channel_id)["savedMessageIds"] == [message["id"]]
    assert ana.get("/saved-messages").json()["items"] == []


def test_unsaved_message_leaves_the_list(ana, channel_id):
    path = f"/saved-messages/{send_message(ana, channel_id)['id']}"
    ana.put(path)

    ana.delete(path)

    assert ana.get("/saved-messages").json()["items"] == []
