import os
import socket
import subprocess
import sys
from datetime import timedelta
from email import message_from_bytes, policy

import pytest
import time_machine
from aiosmtpd.controller import Controller
from sqlmodel import select

from ourela.core.clock import get_now
from ourela.core.settings import Settings
from ourela.mail.content import MailContent
from ourela.mail.models import OutgoingMail
from ourela.mail.tasks import deliver_pending_mail
from ourela.mail.transport import create_smtp_sender
from ourela.worker import MAIL_BUILDERS
from tests.support.databases import SERVER_DIRECTORY
from tests.support.members import SAME_ORIGIN_HEADERS, update_member
from tests.support.processes import wait_until
from tests.support.tls import create_certificate


class Inbox:
    def __init__(self):
        self.messages = []
        self.recipients = []
        self.is_refusing = False

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if self.is_refusing:
            return "451 Try again later"
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        self.recipients += envelope.rcpt_tos
        return "250 OK"


@pytest.fixture
def inbox(monkeypatch, tmp_path):
    """A loopback SMTP server that requires STARTTLS, and that the settings point to."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
    inbox = Inbox()
    controller = Controller(
        inbox,
        hostname="127.0.0.1",
        port=port,
        tls_context=create_certificate(tmp_path),
        require_starttls=True,
    )
    controller.start()
    monkeypatch.setenv("SMTP_HOST", "127.0.0.1")
    monkeypatch.setenv("SMTP_PORT", str(port))
    monkeypatch.setenv("SSL_CERT_FILE", str(tmp_path / "authority.pem"))
    monkeypatch.setenv("SMTP_SENDER", "hello@makers.example")
    yield inbox
    controller.stop()


@pytest.fixture(autouse=True)
def queued_mail(client, database, member):
    update_member(database, member, email="marina@atelie.example")
    client.post("/forgot-password", data={"username": "marina"}, headers=SAME_ORIGIN_HEADERS)


@pytest.fixture
def start_command():
    processes = []

    def start_process(*arguments):
        command = [sys.executable, "-m", "ourela", *arguments]
        processes.append(subprocess.Popen(command, cwd=SERVER_DIRECTORY, env=os.environ))

    yield start_process
    for process in processes:
        process.terminate()
    for process in processes:
        process.wait(timeout=30)


@pytest.mark.slow
def test_worker_delivers_mail_that_was_queued_while_it_was_stopped(inbox, start_command, tmp_path):
    start_command("worker", "--concurrency=1")
    start_command("schedule", f"--state-file={tmp_path / 'schedule'}")

    wait_until(lambda: inbox.messages)

    assert "/set-password?code=" in inbox.messages[0].get_body().get_content()


def test_long_unsubscribe_link_stays_on_one_header_line(inbox, run_async):
    url = f"https://makers.example/unsubscribe/{'a' * 90}"

    content = MailContent("Subject", "Body", unsubscribe_url=url)
    run_async(create_smtp_sender(Settings()), "marina@atelie.example", content)

    assert dict(inbox.messages[0].raw_items())["List-Unsubscribe"] == f"<{url}>"


def test_refused_mail_is_kept_with_its_error(database, inbox, run_async):
    inbox.is_refusing = True

    run_async(deliver_pending_mail, create_smtp_sender(Settings()), MAIL_BUILDERS)

    assert "451" in database.exec(select(OutgoingMail)).one().last_error


def test_refused_mail_is_delivered_once_when_the_server_recovers(inbox, run_async):
    send_mail = create_smtp_sender(Settings())
    inbox.is_refusing = True
    run_async(deliver_pending_mail, send_mail, MAIL_BUILDERS)
    inbox.is_refusing = False

    with time_machine.travel(get_now() + timedelta(minutes=2)):
        run_async(deliver_pending_mail, send_mail, MAIL_BUILDERS)
        run_async(deliver_pending_mail, send_mail, MAIL_BUILDERS)

    assert len(inbox.messages) == 1


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [("inês@exemplo.pt", "inês@exemplo.pt"), ("ana@ateliê.pt", "ana@xn--ateli-lsa.pt")],
)
def test_mail_reaches_a_non_ascii_address(
    database, member, inbox, run_async, email, expected_recipient
):
    update_member(database, member, email=email)

    run_async(deliver_pending_mail, create_smtp_sender(Settings()), MAIL_BUILDERS)

    assert inbox.recipients == [expected_recipient]


def test_mail_is_not_sent_to_a_server_with_an_untrusted_certificate(inbox, run_async, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")

    run_async(deliver_pending_mail, create_smtp_sender(Settings()), MAIL_BUILDERS)

    assert inbox.messages == []
