import re

from ourela.mail.tasks import deliver_pending_mail
from ourela.worker import MAIL_BUILDERS


def deliver_mail(client):
    """Run the delivery job, and return a `(recipient, content)` pair for each mail."""
    sent_mail = []

    async def record_mail(recipient, content):
        sent_mail.append((recipient, content))

    client.portal.call(deliver_pending_mail, record_mail, MAIL_BUILDERS)
    return sent_mail


def find_link(text):
    return re.search(r"http://testserver/set-password\?code=[\w-]+", text)[0]
