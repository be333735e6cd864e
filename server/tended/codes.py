"""Codes that people type: Crockford base32, which has no ambiguous characters."""

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
NORMALIZATION_TABLE = str.maketrans("OIL", "011", " -")


def encode_code(random_bytes: bytes) -> str:
    """Map each byte to one character. The result is uniform, since 32 divides 256."""
    return "".join(ALPHABET[byte % len(ALPHABET)] for byte in random_bytes)


def normalize_code(typed_code: str) -> str:
    return typed_code.upper().translate(NORMALIZATION_TABLE)


def format_code(code: str) -> str:
    middle_index = len(code) // 2
    return f"{code[:middle_index]}-{code[middle_index:]}"
