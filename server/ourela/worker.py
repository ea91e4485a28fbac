"""The Celery application and the schedule of its jobs."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial

from celery import Celery
from starlette.datastructures import URL

import ourela.tables  # noqa: F401
from ourela.accounts.password_links import build_invitation_mail, build_reset_mail
from ourela.announcements.notices import send_post_notices
from ourela.auth.codes import delete_expired_codes
from ourela.auth.service import delete_expired_sessions
from ourela.core.database import dispose_engines, open_transaction
from ourela.core.events import close_redis
from ourela.core.logging import configure_logging
from ourela.core.rate_limits import delete_expired_counters
from ourela.core.settings import get_settings
from ourela.expenses.service import repeat_monthly_expenses
from ourela.mail.content import BuildContent
from ourela.mail.models import MailKind
from ourela.mail.tasks import delete_undelivered_mail, deliver_pending_mail
from ourela.mail.transport import SendMail, create_smtp_sender, set_sender
from ourela.memberships.importing.tasks import apply_queued_imports, delete_old_imports
from ourela.memberships.renewals import (
    build_lapse_mail,
    build_reminder_mail,
    process_paid_until_dates,
)
from ourela.notifications.mail import build_unread_mail, queue_unread_mail
from ourela.notifications.tasks import delete_old_notifications
from ourela.orders.tasks import remind_of_due_orders
from ourela.privacy.notices import build_deletion_mail
from ourela.privacy.tasks import erase_due_members
from ourela.quotes.tasks import remind_of_expiring_quotes
from ourela.uploads.tasks import delete_orphaned_files, delete_unreferenced_uploads

Job = Callable[[], Awaitable[None]]


async def delete_expired_rows() -> None:
    async with open_transaction() as session:
        await delete_expired_codes(session)
        await delete_expired_sessions(session)
        await delete_expired_counters(session)
        await delete_old_notifications(session)
        await delete_undelivered_mail(session)
        await delete_old_imports(session)


# Every job finds its work in PostgreSQL and is idempotent, so a missed run loses nothing.
SCHEDULE: dict[Job, timedelta] = {
    apply_queued_imports: timedelta(seconds=5),
    queue_unread_mail: timedelta(minutes=1),
    send_post_notices: timedelta(minutes=1),
    process_paid_until_dates: timedelta(hours=1),
    repeat_monthly_expenses: timedelta(minutes=10),
    remind_of_due_orders: timedelta(hours=1),
    remind_of_expiring_quotes: timedelta(hours=1),
    delete_expired_rows: timedelta(hours=1),
    delete_unreferenced_uploads: timedelta(hours=1),
    erase_due_members: timedelta(hours=1),
    delete_orphaned_files: timedelta(days=1),
}
MAIL_INTERVAL = timedelta(seconds=5)
MAIL_BUILDERS: dict[MailKind, BuildContent] = {
    MailKind.PASSWORD_RESET: build_reset_mail,
    MailKind.DELETION_NOTICE: build_deletion_mail,
    MailKind.INVITATION: build_invitation_mail,
    MailKind.LAPSE_NOTICE: build_lapse_mail,
    MailKind.RENEWAL_REMINDER: build_reminder_mail,
    MailKind.UNREAD_NOTIFICATIONS: build_unread_mail,
}


def run_job(job: Job) -> None:
    """Run `job` on a new event loop, and close the connections that belong to that loop."""

    async def run_and_disconnect() -> None:
        try:
            await job()
        finally:
            await close_redis()
            await dispose_engines()

    asyncio.run(run_and_disconnect())


def _schedule_job(celery_app: Celery, name: str, job: Job, interval: timedelta) -> None:
    def run_task() -> None:
        run_job(job)

    celery_app.task(name=name, shared=False)(run_task)
    celery_app.conf.beat_schedule[name] = {
        "task": name,
        "schedule": interval,
        "options": {"expires": interval.total_seconds()},
    }


def _build_broker_url(redis_url: str) -> str:
    """Celery verifies no certificate unless the URL asks for it, unlike the Redis client."""
    url = URL(redis_url)
    if url.scheme != "rediss":
        return redis_url
    return str(url.include_query_params(ssl_cert_reqs="required", ssl_check_hostname="true"))


def create_celery_app(*, send_mail: SendMail | None = None) -> Celery:
    """`send_mail` replaces SMTP. With neither, no mail is queued."""
    settings = get_settings()
    configure_logging()
    celery_app = Celery("ourela", broker=_build_broker_url(settings.redis_url))
    celery_app.conf.update(
        beat_schedule={},
        broker_connection_max_retries=None,
        broker_transport_options={"global_keyprefix": settings.redis_prefix},
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        worker_redirect_stdouts=False,
    )
    for job, interval in SCHEDULE.items():
        _schedule_job(celery_app, job.__name__, job, interval)
    send_mail = send_mail or create_smtp_sender(settings)
    set_sender(send_mail)
    if send_mail:
        deliver_mail = partial(deliver_pending_mail, send_mail, MAIL_BUILDERS)
        _schedule_job(celery_app, deliver_pending_mail.__name__, deliver_mail, MAIL_INTERVAL)
    return celery_app
