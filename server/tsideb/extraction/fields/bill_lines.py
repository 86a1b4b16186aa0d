"""Reduces the rows of a paper bill to a role and an amount each."""

import re
from dataclasses import dataclass

from rapidfuzz.distance import Levenshtein

from tsideb.extraction.fields.money import Amount, find_amounts
from tsideb.extraction.layout import Page, Row, join_text
from tsideb.extraction.vocabulary import KEYWORDS, VOCABULARY, has_keyword, normalize_phrase

TOTAL_ROLES = ("final_total", "total", "subtotal", "amount")
MAX_HEADING_BOX_COUNT = 2
"""A row with more boxes and no amount is a table's header, which does not label the row beneath it."""


@dataclass(frozen=True)
class BillLine:
    role: str | None
    """A key of `bill_rows` in vocabulary.toml."""
    amount: Amount
    is_in_tax_summary: bool


def parse_bill_lines(page: Page) -> list[BillLine]:
    lines: list[BillLine] = []
    is_in_tax_summary = False
    role_above = None
    for row in page.rows:
        text = join_text(row)
        if has_keyword(text, KEYWORDS["tax_summary"]):
            is_in_tax_summary = any(line.role in TOTAL_ROLES for line in lines)
        role = _find_role(join_text(_get_last_column(row))) or _find_role(text)
        if role == "due":
            # After a part payment, the amount due is only the remainder.
            role = "ignored" if lines and lines[-1].role == "tendered" else "final_total"
        if role is None and not re.search(r"[A-Za-z]{4}", text):
            role = role_above
        amount = _find_row_amount(row, role)
        role_above = None if amount or len(row) > MAX_HEADING_BOX_COUNT else role
        if amount:
            lines.append(BillLine(role, amount, is_in_tax_summary))
    return lines


def _get_last_column(row: Row) -> Row:
    """Return "Total | 6.85" of a row such as "Total Qty | 3 | Total | 6.85"."""
    starts = [index + 1 for index, box in enumerate(row[:-1]) if re.search(r"\d\s*$", box.text)]
    return row[max(starts, default=0) :]


def _find_role(text: str) -> str | None:
    text = re.sub(r"[A-Za-z]{4,}!?", _correct_spelling, re.sub(r"(?i)total", " total ", text))
    return next((role for role, phrases in VOCABULARY.bill_rows.items() if has_keyword(text, phrases)), None)


def _correct_spelling(word: re.Match[str]) -> str:
    for expected_word in KEYWORDS["bill_spelling"]:
        if Levenshtein.distance(normalize_phrase(word[0]), normalize_phrase(expected_word)) <= 1:
            return expected_word
    return word[0]


def _find_row_amount(row: Row, role: str | None) -> Amount | None:
    """Return the rightmost amount. A bare integer counts only at the end of a labelled row."""
    amounts = [amount for box in row for amount in find_amounts(box)]
    if formatted_amounts := [amount for amount in amounts if amount.has_fraction or amount.has_currency]:
        return formatted_amounts[-1]
    if role and amounts and row[-1].text.rstrip().endswith(amounts[-1].box.text):
        return amounts[-1]
    return None
