"""Finds reference, journal and bill numbers."""

import re
from dataclasses import replace
from datetime import date

from tsideb.extraction.confidence import Candidate, add_evidence, rank_candidates
from tsideb.extraction.entries import Entry
from tsideb.extraction.fields.digits import repair_digits
from tsideb.extraction.text_boxes import TextBox
from tsideb.extraction.vocabulary import Role

SCREEN_EVIDENCE_BY_ROLE: dict[Role | None, float] = {"rrn": 0.9, "reference": 0.8, "bill_number": 0.6}
BILL_EVIDENCE_BY_ROLE: dict[Role | None, float] = {"bill_number": 0.8, "rrn": 0.5, "reference": 0.5}
REFERENCE_PATTERN = re.compile(r"\d{3,6}(?: \d{2,6}){1,5}(?![\w:/.-])|(?=[\w/-]*\d)[A-Za-z\d][\w/-]*")
WRAPPED_PART_PATTERN = re.compile(r"[A-Z]*\d[A-Z\d]*")
RRN_PATTERN = re.compile(r"(?<![\w+])\d{12}(?![\w@])")
MALFORMED_RRN_PATTERN = re.compile(r"\d{1,11}|\d{13}")
RRN_FORMAT_EVIDENCE = 0.7
DATED_RRN_EVIDENCE = 0.85
LOW_EVIDENCE = 0.35
MIN_REFERENCE_LENGTH = 4
MIN_WRAPPED_LINE_LENGTH = 8


def find_screen_references(entries: list[Entry], printed_dates: list[str]) -> list[Candidate[str]]:
    """Return the distinct references, a 12-digit RRN first. `printed_dates` are in ISO format."""
    candidates = _find_rrns_by_format(entries, printed_dates)
    for entry in entries:
        box = _read_reference(entry) if entry.role in SCREEN_EVIDENCE_BY_ROLE else None
        if box is None or len(box.text) < MIN_REFERENCE_LENGTH:
            continue
        value, evidence = box.text.replace(" ", ""), SCREEN_EVIDENCE_BY_ROLE[entry.role]
        if RRN_PATTERN.fullmatch(value):
            evidence = add_evidence(evidence, RRN_FORMAT_EVIDENCE)
        elif entry.role == "rrn" and MALFORMED_RRN_PATTERN.fullmatch(value):
            evidence = LOW_EVIDENCE
        candidates.append(Candidate(value, box, evidence))
    return rank_candidates(candidates)


def find_bill_numbers(entries: list[Entry]) -> list[Candidate[str]]:
    return rank_candidates(
        Candidate(box.text.replace(" ", ""), box, BILL_EVIDENCE_BY_ROLE[entry.role])
        for entry in entries
        if entry.role in BILL_EVIDENCE_BY_ROLE and (box := _read_reference(entry))
    )


def _find_rrns_by_format(entries: list[Entry], printed_dates: list[str]) -> list[Candidate[str]]:
    """Find an RRN whose label is unknown. It starts with the year's last digit and the day of the year."""
    prefixes = tuple(date.fromisoformat(value).strftime("%y%j")[1:] for value in printed_dates)
    candidates = []
    for entry in entries:
        for box in entry.values[1:] if entry.role else entry.values:
            for match in RRN_PATTERN.finditer(box.text):
                if match[0].startswith(prefixes):
                    candidates.append(Candidate(match[0], box.slice_text(*match.span()), DATED_RRN_EVIDENCE))
                elif entry.role is None:
                    candidates.append(Candidate(match[0], box.slice_text(*match.span()), LOW_EVIDENCE))
    return candidates


def _read_reference(entry: Entry) -> TextBox | None:
    if not entry.values:
        return None
    first_line, *later_lines = (replace(box, text=repair_digits(box.text)) for box in entry.values)
    is_whole_line = re.fullmatch(r"[A-Z]{0,4}[\d -]+", first_line.text)
    match = is_whole_line or REFERENCE_PATTERN.match(first_line.text)
    if match is None:
        return None
    box = first_line.slice_text(*match.span())
    if box.text != first_line.text or len(box.text) < MIN_WRAPPED_LINE_LENGTH:
        return box
    for line in later_lines:
        is_complete = entry.role == "rrn" and RRN_PATTERN.fullmatch(box.text.replace(" ", ""))
        is_beneath = line.center_y - box.center_y > box.height / 2 and line.left < box.right
        is_wrapped_part = WRAPPED_PART_PATTERN.fullmatch(line.text) and len(line.text) <= len(first_line.text)
        if is_complete or not is_beneath or not is_wrapped_part:
            break
        box = replace(box, text=box.text + line.text, scores=box.scores + line.scores)
    return box
