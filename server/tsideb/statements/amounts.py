"""Parses the amounts of a statement into chhertum."""

import re
import unicodedata
from typing import Literal, NamedTuple

from tsideb.schemas import MAX_AMOUNT

Direction = Literal["credit", "debit"]

DIRECTION_BY_MARKER: dict[str, Direction] = {
    "c": "credit",
    "cr": "credit",
    "credit": "credit",
    "deposit": "credit",
    "d": "debit",
    "db": "debit",
    "dr": "debit",
    "debit": "debit",
    "withdrawal": "debit",
}
# The ngultrum is pegged to the Indian rupee at par.
CURRENCY_PATTERN = re.compile(r"(?:nu|btn|rs|inr|₹)\.?|/-$")
DASH_PATTERN = re.compile(r"[\u2010-\u2015\u2212]")
BLANK_PATTERN = re.compile(r"-*|nil|null|n/?a")
AMOUNT_PATTERN = re.compile(
    r"""
    (?: (?P<prefix>cr|dr)\.? | (?P<sign>[-+(]) )? \s*
    (?P<whole>
        \d{1,15} | (?=\.\d)
      | [1-9]\d{0,2} (?P<grouping>[,.'\u2019\ ]) (?:\d{2,3}(?P=grouping)){0,5} \d{3}
    )
    (?: (?!(?P=grouping)) [.,] (?P<fraction>\d{1,2}) (?:(?<=\d\d)0{2,})? )?
    \s* (?: \(?(?P<suffix>cr|dr)\.?\)? | (?P<trailing_sign>[-)]) )?
    """,
    re.VERBOSE,
)


class CellAmount(NamedTuple):
    chhertum: int
    # What the cell's own sign or Dr/Cr marker says.
    direction: Direction | None


def parse_amount(cell: str) -> CellAmount | None:
    """Return None for anything but an amount, and for "1.250", which has two readings."""
    match = AMOUNT_PATTERN.fullmatch(_normalize_cell(cell))
    if match is None or (match["grouping"] == "." and match["fraction"] is None):
        return None
    chhertum = int(re.sub(r"\D", "", match["whole"]) + (match["fraction"] or "").ljust(2, "0"))
    if chhertum > MAX_AMOUNT:
        return None
    if match["sign"] in ("-", "(") or match["trailing_sign"]:
        return CellAmount(chhertum, "debit")
    if match["sign"] == "+":
        return CellAmount(chhertum, "credit")
    return CellAmount(chhertum, DIRECTION_BY_MARKER.get(match["prefix"] or match["suffix"]))


def parse_direction(cell: str) -> Direction | None:
    return DIRECTION_BY_MARKER.get(_normalize_cell(cell).rstrip("."))


def is_blank_amount(cell: str) -> bool:
    return not cell or BLANK_PATTERN.fullmatch(_normalize_cell(cell)) is not None


def _normalize_cell(cell: str) -> str:
    text = unicodedata.normalize("NFKC", cell).lower()
    return CURRENCY_PATTERN.sub("", DASH_PATTERN.sub("-", text)).strip()
