import pytest

from tests.support.chat import (
    list_notifications,
    list_texts,
    open_direct_chat,
    send_message,
    try_send,
)
from tests.support.uploads import upload_photo


@pytest.fixture
def message(ana, bia):
    """A direct message from ana to bia, with a photo."""
    return send_message(
        ana, open_direct_chat(ana, bia), "rude", attachmentId=upload_photo(ana)["id"]
    )


@pytest.fixture
def report_id(bia, moderator, message):
    body = {"messageId": message["id"], "reason": "harassment"}
    return bia.post("/reports", json=body).json()["id"]


def list_reports(moderator):
    return moderator.get("/reports").json()["items"]


def list_logged_actions(moderator):
    return [entry["action"] for entry in moderator.get("/moderation-actions").json()["items"]]


def resolve_report(moderator, report_id, action, **fields):
    return moderator.post(f"/reports/{report_id}/resolve", json={"action": action, **fields})


def test_report_notifies_moderators(moderator, report_id):
    assert [item["path"] for item in list_notifications(moderator)] == ["/moderation"]


def test_report_keeps_copy_after_edit_and_deletion(ana, moderator, message, report_id):
    ana.patch(f"/messages/{message['id']}", json={"text": "kind"})
    ana.delete(f"/messages/{message['id']}")

    [report] = list_reports(moderator)
    assert report["messageText"] == "rude"
    assert moderator.get(report["attachment"]["url"]).status_code == 200


def test_repeated_report_is_queued_once(bia, moderator, message, report_id):
    bia.post("/reports", json={"messageId": message["id"], "reason": "harassment"})

    assert [report["id"] for report in list_reports(moderator)] == [report_id]


@pytest.mark.parametrize("action", ["remove", "mute", "dismiss"])
def test_resolution_discards_the_copy(moderator, message, report_id, action):
    resolve_report(moderator, report_id, action)

    assert list_reports(moderator) == list_notifications(moderator) == []
    assert moderator.get(message["attachment"]["url"]).status_code == 404


@pytest.mark.parametrize("action", ["remove", "mute", "dismiss"])
def test_resolution_is_logged_once(moderator, report_id, action):
    resolve_report(moderator, report_id, action)

    assert len(list_logged_actions(moderator)) == 1


@pytest.mark.parametrize("actions", [("remove", "mute"), ("mute", "remove")])
def test_kept_report_takes_both_actions_in_either_order(moderator, report_id, actions):
    for action in actions:
        resolve_report(moderator, report_id, action, keepOpen=True)

    assert sorted(list_logged_actions(moderator)) == ["member.muted", "message.removed"]


def test_kept_report_closes_after_both_actions(moderator, report_id):
    for action in ("mute", "remove"):
        resolve_report(moderator, report_id, action, keepOpen=True)

    assert list_reports(moderator) == []


@pytest.mark.parametrize("second_action", ["remove", "dismiss"])
def test_repeating_or_closing_a_kept_report_logs_nothing(moderator, report_id, second_action):
    resolve_report(moderator, report_id, "remove", keepOpen=True)

    resolve_report(moderator, report_id, second_action, keepOpen=True)

    assert list_logged_actions(moderator) == ["message.removed"]


def test_repeated_removal_is_logged_once(ana, moderator, channel_id):
    path = f"/messages/{send_message(ana, channel_id)['id']}"

    for _ in range(2):
        moderator.delete(path)

    assert list_logged_actions(moderator) == ["message.removed"]


def test_report_shows_the_current_mute(ana, moderator, report_id):
    mute = moderator.put(f"/mutes/{ana.id}", json={"duration": "week"}).json()

    assert list_reports(moderator)[0]["mutedUntil"] == mute["mutedUntil"]


@pytest.mark.parametrize(("action", "expected_text"), [("remove", None), ("dismiss", "rude")])
def test_only_remove_action_removes_the_message(
    bia, moderator, message, report_id, action, expected_text
):
    resolve_report(moderator, report_id, action)

    assert list_texts(bia, message["channelId"]) == [expected_text]


def test_mute_resolution_mutes_the_sender(ana, moderator, message, report_id):
    resolve_report(moderator, report_id, "mute")

    assert try_send(ana, message["channelId"])["code"] == "muted"


def test_second_resolution_is_rejected(moderator, report_id):
    resolve_report(moderator, report_id, "dismiss")

    assert resolve_report(moderator, report_id, "remove").json()["code"] == "report_resolved"


def test_member_report_has_no_message_to_remove(ana, bia, moderator):
    report_id = bia.post("/reports", json={"memberId": str(ana.id), "note": "Spam"}).json()["id"]

    assert resolve_report(moderator, report_id, "remove").status_code == 422
    assert list_reports(moderator)[0]["reportedMember"]["displayName"] == "Ana"


def test_moderator_does_not_handle_report_about_themselves(ana, moderator):
    report_id = ana.post("/reports", json={"memberId": str(moderator.id)}).json()["id"]

    assert list_reports(moderator) == []
    assert resolve_report(moderator, report_id, "dismiss").status_code == 422


def test_report_needs_a_subject(ana):
    assert ana.post("/reports", json={"reason": "spam"}).status_code == 422
