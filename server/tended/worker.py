"""Entry point of the worker and the scheduler: `celery --app tended.worker worker` or `beat`."""

from tended import create_app

app = create_app().extensions["celery"]
