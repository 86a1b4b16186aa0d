"""Parses amounts, in digits and in words, into chhertum."""

import re
from dataclasses import dataclass

from tsideb.extraction.fields.digits import repair_digits
from tsideb.extraction.text_boxes import TextBox

CURRENCY = r"(?:(?<![a-z])(?:nu|btn|rs|inr|rm|myr)(?![a-z])|[₹$])"
AMOUNT_PATTERN = re.compile(
    rf"""
    (?:
        (?P<prefix>{CURRENCY}) [\s.,:]*
        | (?<![\d*/@.,]) (?<!\d[:-]) (?<![a-z](?=\d+(?![\d.,])))  # not inside a date, mask or code
        | (?<=\.\.)  # after a dot leader
    )
    (?P<number>
        # Commas and points are confused, so the digit count after a separator decides its meaning.
        (?P<whole> [1-9]\d{{0,2}} (?: (?:,\s?|\.) \d{{2,3}} ){{0,2}}? (?:,\s?|\.) \d{{3}} | \d{{1,8}} )
        (?: (?: [.,] | \s\. | \.\s(?=\d\d) | \s(?=\d\d$) ) (?P<fraction>\d{{1,2}}) )?
    )
    (?! \d | [.,:/-]\d | \s?% | @ | [x*]{{2}} )
    (?: \s? (?P<suffix> {CURRENCY}(?![\s.]*\d) | /- ) )?
    """,
    re.IGNORECASE | re.VERBOSE,
)
UNIT_WORDS = (
    "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen "
    "seventeen eighteen nineteen"
)
TENS_WORDS = "twenty thirty forty fifty sixty seventy eighty ninety"
NUMBER_BY_WORD = {word: index + 1 for index, word in enumerate(UNIT_WORDS.split())} | {
    word: 10 * (index + 2) for index, word in enumerate(TENS_WORDS.split())
}
MAX_AMOUNT_IN_WORDS = 999_999_999
SCALE_BY_WORD = {"thousand": 1_000, "lakh": 100_000, "crore": 10_000_000}
NUMBER_WORD_PATTERN = re.compile(
    "|".join(sorted([*NUMBER_BY_WORD, *SCALE_BY_WORD, "hundred"], key=len, reverse=True))
)


@dataclass(frozen=True)
class Amount:
    chhertum: int
    box: TextBox
    has_currency: bool
    has_fraction: bool


def find_amounts(box: TextBox) -> list[Amount]:
    """Return each number of `box` that can be money, in Indian or Western digit grouping."""
    return [
        Amount(
            chhertum=int(re.sub(r"\D", "", match["whole"]) + (match["fraction"] or "").ljust(2, "0")),
            box=box.slice_text(*match.span("number")),
            has_currency=bool(match["prefix"] or match["suffix"]),
            has_fraction=match["fraction"] is not None,
        )
        for match in AMOUNT_PATTERN.finditer(repair_digits(box.text))
    ]


def parse_amount_in_words(text: str) -> int | None:
    """Return the chhertum of a line such as "Rupees One Hundred Twenty Only"."""
    text = text.lower()
    if not re.search(r"rupee|ngultrum|only\W*$", text) or re.search(r"pais[ae]|chhe[rt]|cents", text):
        return None
    total = group = 0
    for word in NUMBER_WORD_PATTERN.findall(text):
        if word in SCALE_BY_WORD:
            total, group = total + group * SCALE_BY_WORD[word], 0
        else:
            group = group * 100 if word == "hundred" else group + NUMBER_BY_WORD[word]
    return (total + group) * 100 if 0 < total + group <= MAX_AMOUNT_IN_WORDS else None
