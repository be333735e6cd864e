from collections.abc import Mapping, Sequence
from datetime import datetime
from enum import StrEnum
from typing import Any, ClassVar, TypeVar
from uuid import UUID

from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import (
    CheckConstraint,
    ColumnElement,
    Connection,
    DateTime,
    Enum,
    Executable,
    MetaData,
    Row,
    Text,
    Uuid,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase

from tended.errors import ErrorCode, RequestError

AUTOCOMMIT_BIND = "autocommit"


class Model(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        list[UUID]: ARRAY(Uuid),
        StrEnum: Enum(
            StrEnum,
            native_enum=False,
            create_constraint=True,
            length=20,
            values_callable=lambda members: [member.value for member in members],
        ),
    }

    def apply_changes(self, changes: Mapping[str, Any]) -> None:
        for attribute_name, value in changes.items():
            setattr(self, attribute_name, value)


ModelT = TypeVar("ModelT", bound=Model)

db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})


def build_length_constraint(column_name: str, max_length: int) -> CheckConstraint:
    return CheckConstraint(
        f"char_length({column_name}) BETWEEN 1 AND {max_length}", name=f"{column_name}_length"
    )


def connect_autocommit() -> Connection:
    """Connect outside the request's transaction, for the paths that phones poll and log on.

    This saves the round trips of BEGIN and ROLLBACK, and the planning: psycopg discards its
    prepared statements at every ROLLBACK.
    """
    return db.engines[AUTOCOMMIT_BIND].connect()


def read_rows(statement: Executable, parameters: Mapping[str, Any]) -> Sequence[Row[Any]]:
    """Read committed rows outside the request's transaction."""
    with connect_autocommit() as connection:
        return connection.execute(statement, parameters).all()


def get_row(model: type[ModelT], row_id: UUID | str) -> ModelT:
    """Read the row's current values, even if the session holds an older copy, or raise 404."""
    row = db.session.get(model, row_id, populate_existing=True)
    if row is None:
        raise build_not_found_error(model, row_id)
    return row


def build_not_found_error(model: type[Model], row_id: UUID | str) -> RequestError:
    return RequestError(ErrorCode.NOT_FOUND, f"{model.__name__} id={row_id} not found")


def count_rows(model: type[Model], *conditions: ColumnElement[bool]) -> int:
    statement = select(func.count()).select_from(model).where(*conditions)
    return db.session.execute(statement).scalar_one()
