INVALID_CHARACTERS = ["\0", "\ud800", "\udfff", "\r\n", "\uffff", "🎸"]
INVALID_VALUES = [
    *INVALID_CHARACTERS,
    *["", "a" * 5_000, "9" * 5_000],
    *[-1, 2**31, 2**64, 1.5, float("nan"), float("inf")],
    *[None, True, [], ["\ud800"], {"\ud800": "\0"}],
]


def generate_variants(value):
    """Yield copies of `value` in which it, or one value nested in it, is replaced."""
    yield from INVALID_VALUES
    if isinstance(value, str):
        yield from (value[:1] + character + value[1:] for character in INVALID_CHARACTERS)
    if isinstance(value, list):
        yield from ([variant] for variant in generate_variants(value[0]))
    if isinstance(value, dict):
        yield from generate_field_variants(value)


def generate_field_variants(fields):
    for name, value in fields.items():
        yield from (fields | {name: variant} for variant in generate_variants(value))
