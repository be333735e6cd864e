from alembic import context

from tended.database import db

# Celery's database broker creates and owns these tables.
BROKER_TABLE_PREFIX = "kombu_"


def is_application_object(name: str | None, object_type: str, _parent_names: object) -> bool:
    return not (object_type == "table" and str(name).startswith(BROKER_TABLE_PREFIX))


with db.engine.connect() as connection:
    context.configure(connection, target_metadata=db.metadata, include_name=is_application_object)
    with context.begin_transaction():
        context.run_migrations()
