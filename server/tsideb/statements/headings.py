"""Recognises the role of a column by its heading."""

import re

from tsideb.statements.schemas import StatementColumns

MAX_HEADING_LENGTH = 60
TRANSACTION = r"(?:transaction|trans?|txn|trn)?"
AMOUNT = r"(?:amount|amt)"
NUMBER = r"(?:no|num|number|id)"
DESCRIPTION = r"(?:narrations?|narrative|particulars?|desc(?:ription)?|details?)"
# Within a role, an earlier pattern outranks a later one.
PATTERNS_BY_ROLE = {
    "date": (
        rf"{TRANSACTION}(?:date|dt)(?:(?:and)?time)?",
        r"(?:post|book|entry)\w*date",
        r"val(?:ue)?(?:date|dt)",
    ),
    "description": (
        rf"{TRANSACTION}{DESCRIPTION}{{1,2}}(?:remarks?)?",
        rf"{TRANSACTION}remarks?|memo",
    ),
    "reference": (
        rf"(?:journal|jrnl){NUMBER}?",
        rf"(?:rrn|utr){NUMBER}?",
        rf"(?:cheque|chq|{TRANSACTION})ref(?:erence)?{NUMBER}?|(?:transaction|tran|txn){NUMBER}",
    ),
    "credit": (rf"{AMOUNT}?(?:credit(?:s|ed)?|deposit(?:s|ed)?|cr){{1,2}}{AMOUNT}?(?:cr)?|(?:money|paid)in",),
    "debit": (
        rf"{AMOUNT}?(?:debit(?:s|ed)?|withdraw(?:als?|n)?|dr){{1,2}}{AMOUNT}?(?:dr)?|(?:money|paid)out",
    ),
    "amount": (rf"{TRANSACTION}{AMOUNT}(?:drcr|crdr)?",),
}
CURRENCY_PATTERN = re.compile(r"(?:(?<!money )(?<!paid )\bin )?\b(?:nu|btn|ngultrum|rs|inr|rupees)\b")


def match_headings(cells: list[str]) -> StatementColumns:
    """A role that two headings claim with the same rank stays unassigned."""
    headings = [_normalize_heading(cell) for cell in cells]
    return StatementColumns(
        **{role: _find_column(headings, patterns) for role, patterns in PATTERNS_BY_ROLE.items()}
    )


def count_headings(cells: list[str]) -> int:
    return len(match_headings(cells).model_dump(exclude_none=True))


def _find_column(headings: list[str], patterns: tuple[str, ...]) -> int | None:
    for pattern in patterns:
        if indexes := [index for index, heading in enumerate(headings) if re.fullmatch(pattern, heading)]:
            return indexes[0] if len(indexes) == 1 else None
    return None


def _normalize_heading(cell: str) -> str:
    return re.sub(r"[^a-z]", "", CURRENCY_PATTERN.sub("", cell[:MAX_HEADING_LENGTH].lower()))
