"""Finds the amount that a payment screen says was paid."""

import re
from collections.abc import Iterator
from dataclasses import replace

import numpy as np

from tsideb.extraction.confidence import Candidate, add_evidence, rank_candidates
from tsideb.extraction.entries import Entry
from tsideb.extraction.fields.money import Amount, find_amounts, parse_amount_in_words
from tsideb.extraction.text_boxes import TextBox
from tsideb.extraction.vocabulary import KEYWORDS, Role, has_keyword

EVIDENCE_BY_ROLE: dict[Role | None, float] = {"amount": 0.85, "total": 0.3}
EXCLUDED_ROLES = ("other_amount", "note")
NUMERIC_ROLES = ("rrn", "reference", "bill_number", "date", "other_date", "other", "party_detail")
CURRENCY_EVIDENCE = 0.4
OWN_LINE_EVIDENCE = 0.3
SEPARATOR_EVIDENCE = 0.15
WORDS_EVIDENCE = 0.5
SOLE_AMOUNT_EVIDENCE = 0.25
RELATIVE_HEIGHTS = (1.15, 2.0)
HEIGHT_EVIDENCES = (0.0, 0.75)
MAX_CURRENCY_LENGTH = 4
MISREAD_RUPEE_PATTERN = re.compile(r"[23789][1-9]")
MIN_LEADING_DIGIT_SCORE = 0.75


def find_screen_amount(entries: list[Entry], line_height: float) -> list[Candidate[int]]:
    candidates: list[Candidate[int]] = []
    for entry in entries:
        for index, box in enumerate(entry.values):
            # Lines after the first may be unlabelled text that merely follows the value.
            role = entry.role if index == 0 or not re.search(r"\d|\w{4}", entry.values[0].text) else None
            is_unlabelled_balance = role is None and has_keyword(box.text, KEYWORDS["other_amount"])
            if role not in EXCLUDED_ROLES and not is_unlabelled_balance:
                candidates += _list_candidates(box, role, line_height)
    ranking = rank_candidates(candidates)
    if len(ranking) == 1 and ranking[0].evidence >= CURRENCY_EVIDENCE:
        return [replace(ranking[0], evidence=add_evidence(ranking[0].evidence, SOLE_AMOUNT_EVIDENCE))]
    return ranking


def _list_candidates(box: TextBox, role: Role | None, line_height: float) -> Iterator[Candidate[int]]:
    if chhertum := parse_amount_in_words(box.text):
        yield Candidate(chhertum, box, WORDS_EVIDENCE)
    for amount in find_amounts(box):
        evidence = _compute_evidence(amount, box, role, line_height)
        if amount.chhertum and evidence:
            candidate = Candidate(amount.chhertum, amount.box, evidence)
            if not amount.has_currency:
                yield from _drop_misread_rupee_sign(candidate)
            yield candidate


def _compute_evidence(amount: Amount, box: TextBox, role: Role | None, line_height: float) -> float:
    if role in NUMERIC_ROLES and not (amount.has_currency or amount.has_fraction):
        return 0
    evidence = EVIDENCE_BY_ROLE.get(role, 0)
    if amount.has_currency:
        evidence = add_evidence(evidence, CURRENCY_EVIDENCE)
    if re.search(r"[.,]", amount.box.text):
        evidence = add_evidence(evidence, SEPARATOR_EVIDENCE)
    if _is_alone_in_box(amount, box):
        height_evidence = float(np.interp(box.height / line_height, RELATIVE_HEIGHTS, HEIGHT_EVIDENCES))
        evidence = add_evidence(evidence, add_evidence(OWN_LINE_EVIDENCE, height_evidence))
    return evidence


def _is_alone_in_box(amount: Amount, box: TextBox) -> bool:
    """Allow a currency, or one character that may be a misread rupee sign, but no account mask."""
    other_characters = re.findall(r"[A-Za-z\d*]", box.text.replace(amount.box.text, "", 1))
    max_length = MAX_CURRENCY_LENGTH if amount.has_currency else 1
    return len(other_characters) <= max_length and "*" not in other_characters


def _drop_misread_rupee_sign(candidate: Candidate[int]) -> Iterator[Candidate[int]]:
    """Yield an alternative without the leading digit, where that digit may be a rupee sign."""
    box = candidate.box
    if MISREAD_RUPEE_PATTERN.match(box.text) and box.scores[0] < MIN_LEADING_DIGIT_SCORE:
        for amount in find_amounts(box.slice_text(1)):
            yield replace(candidate, value=amount.chhertum, box=amount.box)
