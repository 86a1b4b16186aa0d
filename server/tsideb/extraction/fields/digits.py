"""Repairs digits that were recognised as similar letters."""

import re

DIGIT_HOMOGLYPHS = str.maketrans("OoIl", "0011")
NUMBER_PATTERN = re.compile(r"(?<![A-Za-z\d])(?=[OoIl.,]*\d)[\dOoIl][\dOoIl.,]*(?![A-Za-z\d])")


def repair_digits(text: str) -> str:
    """Replace O and I in words that otherwise hold only digits. The length of `text` is kept."""
    return NUMBER_PATTERN.sub(lambda match: match[0].translate(DIGIT_HOMOGLYPHS), text)
