import pytest

from tests.support.chat import (
    create_channel,
    create_chat_member,
    get_channel,
    open_direct_chat,
    search_texts,
    send_message,
    try_send,
)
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


@pytest.fixture
def saved_message(ana, bia, channel_id):
    message = send_message(ana, channel_id)
    bia.put(f"/saved-messages/{message['id']}")
    return message


def test_message_saved_twice_is_listed_once(bia, saved_message):
    bia.put(f"/saved-messages/{saved_message['id']}")

    assert bia.get("/saved-messages").json()["items"] == [
        {"id": saved_message["id"], "message": saved_message, "channelName": "Bridal makers"}
    ]


def test_channel_lists_the_ids_of_saved_messages(bia, channel_id, saved_message):
    assert get_channel(bia, channel_id)["savedMessageIds"] == [saved_message["id"]]


def test_saved_message_is_not_listed_for_another_member(ana, saved_message):
    assert ana.get("/saved-messages").json()["items"] == []


def test_unsaved_message_leaves_the_list(ana, channel_id):
    path = f"/saved-messages/{send_message(ana, channel_id)['id']}"
    ana.put(path)

    ana.delete(path)

    assert ana.get("/saved-messages").json()["items"] == []


@pytest.fixture
def rita(client, database):
    return create_chat_member(client, database, "rita.m", display_name="Rita Conceição")


@pytest.mark.parametrize("query", ["linen apron", "apron rita", "@rita.m", "conceicao bridal"])
def test_search_matches_text_sender_and_channel_in_any_order(ana, rita, channel_id, query):
    send_message(rita, channel_id, "An apron in linen")
    send_message(ana, channel_id, "An apron in cotton")

    assert search_texts(ana, q=query) == ["An apron in linen"]


def test_search_finds_own_direct_message_by_the_peers_name(ana, rita):
    send_message(ana, open_direct_chat(ana, rita), "The veil is ready")

    assert search_texts(ana, q="veil rita") == ["The veil is ready"]


def test_files_are_found_by_sender(ana, rita, channel_id):
    send_message(rita, channel_id, "hers", attachmentId=upload_photo(rita)["id"])
    send_message(ana, channel_id, "mine", attachmentId=upload_photo(ana)["id"])

    assert search_texts(ana, q="rita", has="file") == ["hers"]


@pytest.mark.parametrize(
    ("query", "expected_usernames"),
    [("@rita.m", ["rita.m"]), ("conceicao ri", ["rita.m"]), ("ita", []), ("rita souza", [])],
)
def test_member_search_matches_word_prefixes_in_any_order(ana, rita, query, expected_usernames):
    members = ana.get("/members", params={"q": query}).json()["items"]

    assert [member["username"] for member in members] == expected_usernames
