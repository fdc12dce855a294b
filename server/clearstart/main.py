"""Production entry point: `uvicorn --factory clearstart.main:create_production_app`."""

import gc

from fastapi import FastAPI

from clearstart.app import create_app
from clearstart.mail import SmtpMailer
from clearstart.photo_store import S3PhotoStore
from clearstart.settings import S3Settings, Settings
from clearstart.task_queue import CeleryTaskQueue, create_celery_app

# At the default of 700, collections keep scanning the objects of requests that are still running.
ALLOCATIONS_PER_COLLECTION = 50_000


def create_production_app() -> FastAPI:
    settings = Settings()
    app = create_app(
        settings,
        photo_store=S3PhotoStore(S3Settings()),
        mailer=SmtpMailer(settings),
        task_queue=CeleryTaskQueue(create_celery_app(settings)),
    )
    # A full collection would otherwise stall a request while it scans every imported module.
    gc.freeze()
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
    return app
