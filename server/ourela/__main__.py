"""The command line: `python -m ourela --help`."""

import asyncio
import json
import sys
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

import ourela.tables  # noqa: F401
from ourela.auth.hashing import MIN_PASSWORD_LENGTH, hash_password
from ourela.core.database import dispose_engines, open_transaction
from ourela.core.errors import DomainError
from ourela.core.openapi import build_openapi_document
from ourela.core.server_options import UVICORN_OPTIONS
from ourela.core.settings import get_settings
from ourela.main import create_app
from ourela.members.models import Role
from ourela.members.service import create_member
from ourela.plans.queries import find_plan_by_name
from ourela.plans.service import get_or_create_full_plan
from ourela.privacy.erased_members import get_list_path, request_repeated_erasures
from ourela.privacy.tasks import erase_due_members
from ourela.worker import create_celery_app, run_job

cli = typer.Typer(add_completion=False, pretty_exceptions_enable=False)


@cli.command("serve")
def serve_api(host: str = "127.0.0.1", port: int = 8000, workers: int = 1) -> None:
    """Serve the API, the socket and the web pages."""
    get_settings()
    uvicorn.run("ourela.main:app", host=host, port=port, workers=workers, **UVICORN_OPTIONS)


@cli.command("worker")
def run_worker(concurrency: int = 2) -> None:
    """Run jobs."""
    create_celery_app().worker_main(["--quiet", "worker", f"--concurrency={concurrency}"])


@cli.command("schedule")
def run_schedule(state_file: Path = Path("celerybeat-schedule")) -> None:
    """Enqueue jobs on their schedule. Run one of these in a deployment."""
    create_celery_app().start(["--quiet", "beat", f"--schedule={state_file}"])


@cli.command("openapi")
def print_openapi_document() -> None:
    """Print the OpenAPI document."""
    print(json.dumps(build_openapi_document(create_app()), indent=2, ensure_ascii=False))


def _read_password() -> str:
    if sys.stdin.isatty():
        return str(typer.prompt("Password", hide_input=True, confirmation_prompt=True))
    return sys.stdin.readline().rstrip("\r\n")


async def _store_member(username: str, password: str, role: Role, plan_name: str | None) -> str:
    try:
        async with open_transaction() as session:
            if plan_name is None:
                plan = await get_or_create_full_plan(session)
            elif named_plan := await find_plan_by_name(session, plan_name):
                plan = named_plan
            else:
                raise typer.BadParameter(f"no plan has name={plan_name!r}", param_hint="--plan")
            member = await create_member(
                session,
                username=username,
                plan_id=plan.id,
                role=role,
                password_hash=await hash_password(password),
            )
            return f"Created username={member.username} role={role} plan={plan.name}"
    finally:
        await dispose_engines()


@cli.command("create-member")
def create_member_command(
    username: str,
    role: Role = Role.MEMBER,
    plan: Annotated[str | None, typer.Option(help="Default: a plan with every module.")] = None,
) -> None:
    """Create a member. The password is read from a prompt or from standard input."""
    password = _read_password()
    if len(password) < MIN_PASSWORD_LENGTH:
        raise typer.BadParameter(f"password must have at least {MIN_PASSWORD_LENGTH} characters")
    try:
        print(asyncio.run(_store_member(username, password, role, plan)))
    except DomainError as error:
        raise typer.BadParameter(f"{error}: {error.message}", param_hint="USERNAME") from error


async def _repeat_erasures() -> None:
    member_count = await request_repeated_erasures()
    await erase_due_members()
    print(f"Erased member_count={member_count} listed in path={get_list_path()}")


@cli.command("repeat-erasures")
def repeat_erasures_command() -> None:
    """After a restore, erase the members who were erased since the backup was made."""
    run_job(_repeat_erasures)


if __name__ == "__main__":
    cli()
