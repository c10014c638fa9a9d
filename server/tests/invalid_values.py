import re

UUID_PATTERN = re.compile(r"[0-9a-f-]{36}")
INVALID_CHARACTERS = ["\0", "\ud800", "\udfff", "\r\n", "\uffff", "🎸"]
INVALID_VALUES = [
    *INVALID_CHARACTERS,
    *["", "a" * 5_000, "9" * 5_000],
    *[-1, 2**31, 2**64, 1.5, float("nan"), float("inf")],
    *[None, True, [], ["\ud800"], {"\ud800": "\0"}],
]


def insert_invalid_characters(text):
    return [text[:1] + character + text[1:] for character in INVALID_CHARACTERS]


def generate_variants(value):
    """Yield copies of `value` in which it, or one value nested in it, is replaced."""
    yield from INVALID_VALUES
    if isinstance(value, str):
        yield from insert_invalid_characters(value)
    if isinstance(value, list):
        yield from ([variant] for variant in generate_variants(value[0]))
    if isinstance(value, dict):
        yield from generate_field_variants(value)


def generate_field_variants(fields):
    for name, value in fields.items():
        yield from (fields | {name: variant} for variant in generate_variants(value))


def generate_parameter_variants(parameters):
    """In a URL all `INVALID_VALUES` are text, which the UUID parser rejects alike."""
    for name, value in parameters.items():
        is_uuid = UUID_PATTERN.fullmatch(str(value))
        variants = ["", *insert_invalid_characters(value)] if is_uuid else generate_variants(value)
        yield from (parameters | {name: variant} for variant in variants)
