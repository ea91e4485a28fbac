"""The development entry point of the server and its worker: `python -m dev.server --help`."""

import os
from pathlib import Path

import typer
import uvicorn
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev import chat_routes, job_routes, member_routes
from dev.mail import write_mail_file
from dev.web_view_bridge import add_web_view_bridge
from ourela.core.server_options import UVICORN_OPTIONS
from ourela.main import create_app
from ourela.worker import create_celery_app

SOURCE_DIRECTORY = Path(__file__).parents[1] / "server" / "ourela"

cli = typer.Typer(add_completion=False)


def create_development_app() -> FastAPI:
    app = create_app(send_mail=write_mail_file)
    add_web_view_bridge(app)
    # The browser preview is served from another port. A phone needs no CORS.
    app.add_middleware(
        CORSMiddleware, allow_origins=["*"], allow_methods=["*"], allow_headers=["*"]
    )
    return app


@cli.command("api")
def serve_api(port: int) -> None:
    """Serve on every interface, so that a phone on the same network can connect."""
    uvicorn.run(
        "dev.server:create_development_app",
        factory=True,
        host="0.0.0.0",
        port=port,
        reload=True,
        reload_dirs=[str(SOURCE_DIRECTORY)],
        reload_includes=["*.html", "*.css"],
        **UVICORN_OPTIONS,
    )


@cli.command("test-api")
def serve_test_api(port: int) -> None:
    """Serve on the loopback interface, with the routes that create test members."""
    app = create_development_app()
    app.include_router(member_routes.router)
    app.include_router(chat_routes.router)
    app.include_router(job_routes.router)
    uvicorn.run(app, port=port, **UVICORN_OPTIONS)


@cli.command("worker")
def run_worker() -> None:
    """Run the jobs and their schedule."""
    state_file = Path(os.environ["MAIL_DIRECTORY"]).with_name("schedule")
    create_celery_app(send_mail=write_mail_file).worker_main(
        ["--quiet", "worker", "--concurrency=1", "--beat", f"--schedule={state_file}"]
    )


if __name__ == "__main__":
    cli()
