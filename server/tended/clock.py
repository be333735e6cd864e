from datetime import UTC, datetime


def get_current_time() -> datetime:
    """Return the current UTC time at the API's precision, so stored and sent values are equal."""
    return truncate_to_milliseconds(datetime.now(UTC))


def truncate_to_milliseconds(value: datetime) -> datetime:
    return value.replace(microsecond=value.microsecond // 1000 * 1000)
