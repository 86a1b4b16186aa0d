"""Finds the total of a paper bill from its labels and its arithmetic."""

import re
from dataclasses import dataclass, replace
from itertools import product

from tsideb.extraction.confidence import Candidate, add_evidence, rank_candidates
from tsideb.extraction.fields.money import Amount, find_amounts, parse_amount_in_words
from tsideb.extraction.layout import Page, Row, join_text
from tsideb.extraction.vocabulary import KEYWORDS, VOCABULARY, has_keyword

EVIDENCE_BY_ROLE = {
    "final_total": 0.8,
    "total": 0.6,
    "cashless": 0.4,
    "amount": 0.35,
    "subtotal": 0.25,
    "tendered": 0.2,
    None: 0.04,
}
TOTAL_ROLES = ("final_total", "total", "subtotal", "amount")
ADJUSTMENT_SIGNS = {"charge": (0, 1), "tax": (0, 1), "discount": (0, -1), "rounding": (1, -1)}
MAX_ADJUSTMENT_COUNT = 6
MAX_ROUNDING_CHHERTUM = 99
ARITHMETIC_EVIDENCE = 0.7
SUPERSEDED_FACTOR = 0.5
TAX_SUMMARY_FACTOR = 0.3


@dataclass(frozen=True)
class BillLine:
    role: str | None
    amount: Amount
    evidence: float


def find_bill_total(page: Page) -> list[Candidate[int]]:
    lines = _parse_lines(page)
    adjustments = _find_adjusted_totals(lines)
    amounts_in_words = {parse_amount_in_words(join_text(row)) for row in page.rows}
    confirmations = [_compute_net_payments(lines), set(adjustments.values()), amounts_in_words]
    printed_amounts = [
        Candidate(line.amount.chhertum, line.amount.box, line.evidence)
        for line in reversed(lines)
        if line.evidence and line.amount.chhertum
    ]
    candidates = []
    for candidate in rank_candidates(printed_amounts):
        for confirmed_values in confirmations:
            if candidate.value in confirmed_values:
                evidence = add_evidence(candidate.evidence, ARITHMETIC_EVIDENCE)
                candidate = replace(candidate, evidence=evidence, is_corroborated=True)
        if candidate.value in adjustments:
            candidate = replace(candidate, evidence=candidate.evidence * SUPERSEDED_FACTOR)
        candidates.append(candidate)
    return rank_candidates(candidates)


def _parse_lines(page: Page) -> list[BillLine]:
    lines: list[BillLine] = []
    is_in_tax_summary = False
    role_above = None
    for row in page.rows:
        text = join_text(row)
        if has_keyword(text, KEYWORDS["tax_summary"]):
            is_in_tax_summary = any(line.role in TOTAL_ROLES for line in lines)
        role = next(
            (role for role, phrases in VOCABULARY.bill_rows.items() if has_keyword(text, phrases)), None
        )
        if role is None and not re.search(r"[A-Za-z]{4}", text):
            role = role_above
        amount = _find_row_amount(row, role)
        role_above = None if amount or len(row) > 2 else role
        if amount:
            factor = TAX_SUMMARY_FACTOR if is_in_tax_summary and role != "final_total" else 1
            lines.append(BillLine(role, amount, factor * EVIDENCE_BY_ROLE.get(role, 0)))
    return lines


def _find_row_amount(row: Row, role: str | None) -> Amount | None:
    """Return the rightmost amount. A bare integer counts only at the end of a labelled row."""
    amounts = [amount for box in row for amount in find_amounts(box)]
    if formatted_amounts := [amount for amount in amounts if amount.has_fraction or amount.has_currency]:
        return formatted_amounts[-1]
    if role and amounts and row[-1].text.rstrip().endswith(amounts[-1].box.text):
        return amounts[-1]
    return None


def _compute_net_payments(lines: list[BillLine]) -> set[int]:
    payments = [line.amount.chhertum for line in lines if line.role in ("tendered", "cashless")]
    changes = [line.amount.chhertum for line in lines if line.role == "change"]
    return {payment - change for payment, change in product(payments, changes)}


def _find_adjusted_totals(lines: list[BillLine]) -> dict[int, int]:
    """Map each total to a later amount that equals it after the taxes, discounts and rounding between them."""
    adjusted_totals = {}
    for start, line in enumerate(lines):
        if line.role not in TOTAL_ROLES:
            continue
        total = line.amount.chhertum
        reachable_totals = {total}
        for later_line in lines[start + 1 : start + MAX_ADJUSTMENT_COUNT + 2]:
            value = later_line.amount.chhertum
            if later_line.role in ADJUSTMENT_SIGNS:
                signs = ADJUSTMENT_SIGNS[later_line.role]
                reachable_totals = {
                    reached + sign * value for reached, sign in product(reachable_totals, signs)
                }
            elif value != total and value in reachable_totals and later_line.evidence:
                adjusted_totals[total] = value
    return adjusted_totals
