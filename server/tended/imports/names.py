"""Names as people type them."""

import re
import unicodedata
from functools import lru_cache

from tended import limits

LABEL_WITH_UNIT = re.compile(rf"(.+) \(([^()]{{1,{limits.UNIT_MAX_LENGTH}}})\)", re.DOTALL)


@lru_cache(maxsize=4096)
def fold_name(name: str) -> str:
    """Return the key under which the spellings of one name are equal."""
    return " ".join(unicodedata.normalize("NFKC", name).casefold().split()).rstrip(".")


def fold_keyword(text: str) -> str:
    """Reduce text to ASCII letters and digits, for comparison with a fixed list of words."""
    return re.sub(r"[^a-z0-9]", "", unicodedata.normalize("NFKD", text).casefold())


def split_label(label: str) -> tuple[str, str | None]:
    """Split `Bottle (ml)` into name and unit."""
    match = LABEL_WITH_UNIT.fullmatch(label)
    return (match[1], match[2]) if match else (label, None)


def join_label(name: str, unit: str | None) -> str:
    return f"{name} ({unit})" if unit else name
