"""The Celery application and the schedule of its jobs."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta
from functools import partial

from celery import Celery

import ourela.tables  # noqa: F401
from ourela.auth.codes import delete_expired_codes
from ourela.auth.service import delete_expired_sessions
from ourela.core.database import dispose_engines, open_transaction
from ourela.core.events import close_redis
from ourela.core.logging import configure_logging
from ourela.core.rate_limits import delete_expired_counters
from ourela.core.settings import get_settings
from ourela.mail.tasks import delete_undelivered_mail, deliver_pending_mail
from ourela.mail.transport import SendMail, create_smtp_sender
from ourela.notifications.tasks import delete_old_notifications, mail_unread_notifications
from ourela.orders.tasks import remind_of_due_orders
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


# Every job finds its work in PostgreSQL and is idempotent, so a missed run loses nothing.
SCHEDULE: dict[Job, timedelta] = {
    mail_unread_notifications: timedelta(minutes=1),
    remind_of_due_orders: timedelta(hours=1),
    remind_of_expiring_quotes: timedelta(hours=1),
    delete_expired_rows: timedelta(hours=1),
    delete_unreferenced_uploads: timedelta(hours=1),
    erase_due_members: timedelta(hours=1),
    delete_orphaned_files: timedelta(days=1),
}
MAIL_INTERVAL = timedelta(seconds=5)


async def _run_job(job: Job) -> None:
    try:
        await job()
    finally:
        # Connections belong to this run's event loop.
        await close_redis()
        await dispose_engines()


def _schedule_job(celery_app: Celery, name: str, job: Job, interval: timedelta) -> None:
    def run_task() -> None:
        asyncio.run(_run_job(job))

    celery_app.task(name=name, shared=False)(run_task)
    celery_app.conf.beat_schedule[name] = {
        "task": name,
        "schedule": interval,
        "options": {"expires": interval.total_seconds()},
    }


def create_celery_app(*, send_mail: SendMail | None = None) -> Celery:
    """`send_mail` replaces SMTP. With neither, mail stays in the outbox."""
    settings = get_settings()
    configure_logging()
    celery_app = Celery("ourela", broker=settings.redis_url)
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
    if send_mail := send_mail or create_smtp_sender(settings):
        deliver_mail = partial(deliver_pending_mail, send_mail)
        _schedule_job(celery_app, deliver_pending_mail.__name__, deliver_mail, MAIL_INTERVAL)
    return celery_app
