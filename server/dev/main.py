"""Development entry point: `uvicorn --factory dev.main:create_development_app`."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from clearstart.app import create_app
from clearstart.mail import SmtpMailer
from clearstart.task_queue import CeleryTaskQueue, create_celery_app
from dev.photo_store import DirectoryPhotoStore
from dev.settings import DevelopmentSettings


def create_development_app() -> FastAPI:
    settings = DevelopmentSettings()
    app = create_app(
        settings,
        photo_store=DirectoryPhotoStore(settings.photo_directory),
        mailer=SmtpMailer(settings),
        task_queue=CeleryTaskQueue(create_celery_app(settings)),
    )
    # The phone preview runs in a browser, on another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|127\.0\.0\.1)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
    )
    return app
