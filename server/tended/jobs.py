from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

TASK_INTERVALS = {
    "tended.auth.tasks.send_overdue_sign_in_mails": timedelta(minutes=1),
    "tended.apple.tasks.revoke_apple_grants": timedelta(hours=1),
    "tended.guests.tasks.prune_unused_guest_links": timedelta(hours=1),
    "tended.imports.tasks.prune_unfinished_imports": timedelta(hours=1),
    "tended.imports.tasks.resume_stalled_imports": timedelta(minutes=1),
    "tended.photos.tasks.prune_detached_photos": timedelta(hours=1),
    "tended.pruning.prune_expired_rows": timedelta(hours=1),
    "tended.pruning.prune_broker_messages": timedelta(hours=1),
}


def create_celery_app(app: Flask) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery_app: Celery = Celery(app.name, task_cls=AppContextTask)
    celery_app.conf.update(
        broker_url=app.config["CELERY_BROKER_URL"],
        broker_connection_max_retries=None,
        task_ignore_result=True,
        imports=["tended.guests.tasks", "tended.photos.tasks", "tended.pruning"],
        beat_schedule={
            task_name: {"task": task_name, "schedule": interval}
            for task_name, interval in TASK_INTERVALS.items()
        },
    )
    celery_app.set_default()
    return celery_app
