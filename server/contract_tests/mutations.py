"""Variants of a valid request that differ from it in one value.

A wholly generated request nearly always fails on an unknown id or on its first invalid field.
"""

import re

# Values that overflow or escape a parser, and that a short random run rarely generates.
EXTREME_NUMBERS = ["NaN", "-Infinity", "1e999999", "1e-999999", "²", 10**400, -(2**63), 1e308]
EXTREME_DATES = ["0001-01-01", "9999-12-31", "0001-01-01T00:00+23:59", "9999-12-31T23:59-23:59"]
EXTREME_TEXTS = ["a\0b", "\u200b", "²٣", "\ufdfa" * 30, "a:* & !(%_\\'", "9" * 99, "9" * 5000]
# JSON can carry this string, but neither a URL nor PostgreSQL can.
LONE_SURROGATE = "\ud800"


def insert_generated_values(valid, generated):
    """Yield `valid` with one node, at any depth, replaced by the same node of `generated`."""
    if isinstance(valid, dict) and isinstance(generated, dict):
        for key, value in generated.items():
            for child in insert_generated_values(valid.get(key), value):
                yield valid | {key: child}
    elif isinstance(valid, list) and isinstance(generated, list) and generated:
        for child in insert_generated_values(valid[0], generated[0]):
            yield [child, *valid[1:]]
    yield generated


def list_extreme_values(valid_scalar):
    if isinstance(valid_scalar, int | float):
        return EXTREME_NUMBERS
    return EXTREME_DATES if re.match(r"\d{4}-\d\d-\d\d", str(valid_scalar)) else EXTREME_TEXTS


def replace_each_scalar(valid, list_replacements):
    """Yield `valid` with one scalar replaced. Of a list, only the first item is varied."""
    if isinstance(valid, dict):
        for key, value in valid.items():
            for child in replace_each_scalar(value, list_replacements):
                yield valid | {key: child}
    elif isinstance(valid, list):
        for child in replace_each_scalar(valid[0], list_replacements):
            yield [child, *valid[1:]]
    else:
        yield from list_replacements(valid)
