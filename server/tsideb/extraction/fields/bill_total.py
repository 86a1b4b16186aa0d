"""Finds the total of a paper bill from its labels and its arithmetic."""

from collections.abc import Iterator
from dataclasses import replace
from itertools import pairwise, product

from tsideb.extraction.confidence import Candidate, add_evidence, rank_candidates
from tsideb.extraction.fields.bill_lines import TOTAL_ROLES, BillLine, parse_bill_lines
from tsideb.extraction.fields.money import parse_amount_in_words
from tsideb.extraction.layout import Page, join_text

EVIDENCE_BY_ROLE = {
    "final_total": 0.85,
    "total": 0.6,
    "cashless": 0.4,
    "amount": 0.35,
    "subtotal": 0.25,
    "tendered": 0.2,
    "tax": 0.03,
    "charge": 0.03,
    None: 0.04,
}
# A tax or discount may already be part of the total, and the sign of a rounding is often lost.
ADJUSTMENT_SIGNS = {
    "charge": (0, 1),
    "tax": (0, 1),
    "discount": (0, -1),
    "rounding": (1, -1),
    None: (0, 1, -1),
}
MAX_ADJUSTMENT_COUNT = 7
RESULT_ROLES = ("final_total", "total", "amount", "cashless", "tendered")
ARITHMETIC_EVIDENCE = 0.7
SUPERSEDED_FACTOR = 0.5
TAX_SUMMARY_FACTOR = 0.3


def find_bill_total(page: Page) -> list[Candidate[int]]:
    lines = parse_bill_lines(page)
    adjusted_totals = _find_adjusted_totals(lines)
    net_payments = _compute_net_payments(lines)
    amounts_in_words = [amount for row in page.rows if (amount := parse_amount_in_words(join_text(row)))]
    superseded_totals = set(adjusted_totals) | (_find_intermediate_totals(lines) - net_payments)
    candidates = []
    for candidate in _list_printed_amounts(lines) + _list_unprinted_totals(lines, net_payments):
        for confirmed_values in (net_payments, set(adjusted_totals.values()), set(amounts_in_words[:1])):
            if candidate.value in confirmed_values:
                evidence = add_evidence(candidate.evidence, ARITHMETIC_EVIDENCE)
                candidate = replace(candidate, evidence=evidence, is_corroborated=True)
        if candidate.value in superseded_totals:
            candidate = replace(candidate, evidence=candidate.evidence * SUPERSEDED_FACTOR)
        candidates.append(candidate)
    return rank_candidates(candidates)


def _list_printed_amounts(lines: list[BillLine]) -> list[Candidate[int]]:
    """Of two amounts with equal evidence, the later one ranks first."""
    candidates = []
    for line in reversed(lines):
        if line.role in EVIDENCE_BY_ROLE and line.amount.chhertum:
            factor = TAX_SUMMARY_FACTOR if line.is_in_tax_summary and line.role != "final_total" else 1
            candidates.append(
                Candidate(line.amount.chhertum, line.amount.box, factor * EVIDENCE_BY_ROLE[line.role])
            )
    return rank_candidates(candidates)


def _list_unprinted_totals(lines: list[BillLine], net_payments: set[int]) -> list[Candidate[int]]:
    """Return a rounded total that only the cash and the change reveal."""
    unprinted_payments = net_payments - {line.amount.chhertum for line in lines}
    return [
        Candidate(payment, total.amount.box, EVIDENCE_BY_ROLE["final_total"])
        for total, rounding in pairwise(lines)
        if total.role in TOTAL_ROLES and rounding.role == "rounding"
        for payment in unprinted_payments
        if abs(payment - total.amount.chhertum) == rounding.amount.chhertum
    ]


def _compute_net_payments(lines: list[BillLine]) -> set[int]:
    """Return payment minus change. Without change, a payment counts only if another line repeats it."""
    values = [line.amount.chhertum for line in lines]
    payments = [line.amount.chhertum for line in lines if line.role in ("tendered", "cashless")]
    payments += [
        line.amount.chhertum for line, after in pairwise(lines) if (line.role, after.role) == (None, "change")
    ]
    changes = [line.amount.chhertum for line in lines if line.role == "change"]
    return {
        payment - change
        for payment, change in product(payments, changes)
        if change or values.count(payment) > 1
    }


def _find_intermediate_totals(lines: list[BillLine]) -> set[int]:
    """Return the amounts that are printed only above the first final total."""
    index = next(
        (index for index, line in enumerate(lines) if line.role == "final_total" and line.amount.chhertum), 0
    )
    return {line.amount.chhertum for line in lines[:index]} - {line.amount.chhertum for line in lines[index:]}


def _find_adjusted_totals(lines: list[BillLine]) -> dict[int, int]:
    """Map a total to a later amount that equals it after the taxes, discounts and rounding in between."""
    adjusted_totals = {}
    for start, line in enumerate(lines):
        if line.role in TOTAL_ROLES:
            for value in _follow_adjustments(line.amount.chhertum, lines[start + 1 :]):
                adjusted_totals[line.amount.chhertum] = value
    return adjusted_totals


def _follow_adjustments(total: int, later_lines: list[BillLine]) -> Iterator[int]:
    reachable_totals = {total}
    previous_role = None
    for line in later_lines[: MAX_ADJUSTMENT_COUNT + 1]:
        value = line.amount.chhertum
        if line.is_in_tax_summary or line.role == "change":
            return
        is_result = line.role in RESULT_ROLES or previous_role == "rounding"
        if is_result and value != total and value in reachable_totals:
            yield value
        signs = ADJUSTMENT_SIGNS.get(line.role, (0,))
        reachable_totals = {reached + sign * value for reached, sign in product(reachable_totals, signs)}
        reachable_totals.discard(0)
        previous_role = line.role
