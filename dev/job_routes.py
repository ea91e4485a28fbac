"""A route that lets end-to-end tests run a job of the worker now."""

from fastapi import APIRouter

from dev.mail import write_mail_file
from ourela.mail.tasks import deliver_pending_mail
from ourela.worker import MAIL_BUILDERS, SCHEDULE

router = APIRouter(prefix="/dev/jobs", include_in_schema=False)


@router.post("/{name}", status_code=204)
async def run_job(name: str) -> None:
    """Also delivers the mail that the job queues."""
    await {job.__name__: job for job in SCHEDULE}[name]()
    await deliver_pending_mail(write_mail_file, MAIL_BUILDERS)
