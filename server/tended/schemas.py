"""Base classes and field types that the schemas of all domains share."""

from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any, TypeVar

from pydantic import (
    AfterValidator,
    AwareDatetime,
    BaseModel,
    ConfigDict,
    PlainSerializer,
    StringConstraints,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic.json_schema import SkipJsonSchema

from tended.clock import truncate_to_milliseconds

T = TypeVar("T")

TIMESTAMP_YEARS = range(1970, 9000)


def simplify_json_schema(schema: dict[str, Any]) -> None:
    """Drop titles and defaults: openapi-typescript makes a property with a default required."""
    for property_schema in schema["properties"].values():
        property_schema.pop("title", None)
        property_schema.pop("default", None)


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        populate_by_name=True,
        from_attributes=True,
        json_schema_extra=simplify_json_schema,
    )


class QueryModel(ApiModel):
    """Base of query strings and forms, whose JSON schema flask-openapi3 reads on every request."""

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]  # `cache` erases the signature.
        return super().model_json_schema(*args, **kwargs)


def require_not_null(value: T | None) -> T:
    if value is None:
        raise ValueError("field may be omitted but not null")
    return value


def require_unique_items(items: list[T]) -> list[T]:
    if len(set(items)) != len(items):
        raise ValueError("items are not unique")
    return items


def normalize_timestamp(value: datetime) -> datetime:
    if value.year not in TIMESTAMP_YEARS:
        raise ValueError(f"year={value.year} is outside {TIMESTAMP_YEARS}")
    return truncate_to_milliseconds(value.astimezone(UTC))


def format_timestamp(value: datetime) -> str:
    return value.astimezone(UTC).isoformat(timespec="milliseconds").replace("+00:00", "Z")


StorableText = Annotated[str, StringConstraints(pattern=r"^[^\x00]*$")]
Name = Annotated[StorableText, StringConstraints(strip_whitespace=True, min_length=1)]
Omittable = Annotated[T | SkipJsonSchema[None], AfterValidator(require_not_null)]
"""A PATCH field that may be left out but not set to null."""
UniqueList = Annotated[list[T], AfterValidator(require_unique_items)]
InputTimestamp = Annotated[AwareDatetime, AfterValidator(normalize_timestamp)]
Timestamp = Annotated[
    datetime,
    PlainSerializer(format_timestamp, when_used="json"),
    WithJsonSchema({"type": "string", "format": "date-time"}),
]
"""A response timestamp. Its width is fixed, so that clients can order timestamps as strings."""
