"""A stored notification as text in the reader's language."""

from collections.abc import Callable
from datetime import date

from ourela.core.dates import format_date
from ourela.core.i18n import LANGUAGES, LanguageChoice, _, lazy_gettext, ngettext, use_reader
from ourela.notifications.models import Kind, Notification
from ourela.notifications.schemas import NotificationResponse, StoredNotification

# Each function takes the notification's parameters.
_TITLE_BUILDERS: dict[Kind, Callable[..., str]] = {
    Kind.LITERAL: lambda title: title,
    Kind.MESSAGE: lambda sender, channel: (
        _("{sender} in {channel}", sender=sender, channel=channel) if channel else sender
    ),
    Kind.MENTION: lambda sender, channel: (
        _("{sender} mentioned you in {channel}", sender=sender, channel=channel)
        if channel
        else _("{sender} mentioned you", sender=sender)
    ),
    Kind.REPLY: lambda sender, channel: (
        _("{sender} replied to you in {channel}", sender=sender, channel=channel)
        if channel
        else _("{sender} replied to you", sender=sender)
    ),
    Kind.REPORT: lambda: _("New report"),
    Kind.MEMBERSHIP_ENDS: lambda paid_until: _(
        "Your membership runs until {date}", date=format_date(date.fromisoformat(paid_until))
    ),
    Kind.EVENT_STARTS: lambda: _("An event starts soon"),
    Kind.EVENT_MOVED: lambda: _("An event has a new time"),
    Kind.EVENT_CANCELLED: lambda: _("An event is cancelled"),
    Kind.NEW_LESSON: lambda course: _("New lesson in {course}", course=course),
    Kind.NEW_LESSONS: lambda count: ngettext("{count} new lesson", "{count} new lessons", count),
    Kind.QUOTE_REQUEST: lambda client: _("{client} asked for a quote", client=client),
    Kind.QUOTE_ACCEPTED: lambda client: _("{client} accepted your quote", client=client),
    Kind.QUOTE_DECLINED: lambda client: _("{client} declined your quote", client=client),
    Kind.QUOTE_EXPIRES_TODAY: lambda: _("A quote expires today"),
    Kind.QUOTE_EXPIRES_TOMORROW: lambda: _("A quote expires tomorrow"),
    Kind.ORDER_DUE_TODAY: lambda: _("An order is due today"),
    Kind.ORDER_DUE_TOMORROW: lambda: _("An order is due tomorrow"),
    Kind.APPOINTMENT_TODAY: lambda: _("You are meeting a client today"),
    Kind.APPOINTMENT_TOMORROW: lambda: _("You are meeting a client tomorrow"),
    Kind.INSTALMENT_DUE_TODAY: lambda: _("An instalment is due today"),
    Kind.INSTALMENT_DUE_TOMORROW: lambda: _("An instalment is due tomorrow"),
}
# The body of a notification that quotes no text, by its `subject` parameter.
_SUBJECT_BODIES = {
    "photo": lazy_gettext("Photo"),
    "video": lazy_gettext("Video"),
    "voice": lazy_gettext("Voice message"),
    "reported_message": lazy_gettext("A message is waiting for your review."),
    "reported_member": lazy_gettext("A member is waiting for your review."),
}


def format_notification(notification: Notification | StoredNotification) -> NotificationResponse:
    parameters = dict(notification.parameters)
    subject_body = _SUBJECT_BODIES.get(str(parameters.pop("subject", None)), "")
    return NotificationResponse(
        id=notification.id,
        category=notification.category,
        title=_TITLE_BUILDERS[notification.kind](**parameters),
        body=notification.body or str(subject_body),
        path=notification.path,
        created_at=notification.created_at,
        read_at=notification.read_at,
    )


def format_in_every_language(
    notification: Notification | StoredNotification,
) -> dict[str, NotificationResponse]:
    responses = {}
    for language in LANGUAGES:
        with use_reader(LanguageChoice(language, language)):
            responses[language] = format_notification(notification)
    return responses
