"""Finds the date of a payment or a bill."""

import calendar
import re
from collections.abc import Iterator
from dataclasses import replace
from datetime import date, timedelta

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from tsideb.extraction.confidence import Candidate, add_evidence, rank_candidates
from tsideb.extraction.entries import Entry
from tsideb.extraction.fields.digits import repair_digits
from tsideb.extraction.text_boxes import TextBox, get_lowest_score
from tsideb.extraction.vocabulary import normalize_phrase

DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
MONTH_NAME = r"(?P<month>[a-z][a-z01][a-z]{1,7}|0ct[a-z]*|ju1)"
# The space between a date and its time is often lost.
YEAR = r"(?P<year>20\d\d|\d\d(?=\d\d:\d\d)|\d\d(?![\d:]|[.-]\d(?!\d:)))"
EVIDENCE_BY_PATTERN = {
    rf"(?<!\d){DAY}[\s./-]*{MONTH_NAME}[\s.,/'-]*{YEAR}": 0.8,
    rf"(?<![a-z]){MONTH_NAME}[\s.]*{DAY}[\s,.']+{YEAR}": 0.8,
    r"(?<!\d)(?P<year>20\d\d)(?P<mark>[./-]) ?(?P<month>\d\d?)(?P=mark) ?(?P<day>\d\d?)": 0.75,
    r"(?P<day>\d\d?) ?[./-] ?(?P<month>\d\d?) ?[./-] ?(?P<year>20\d\d)": 0.75,
    rf"(?<![\d/.-])(?P<day>\d\d?)(?P<mark>[./-])(?P<month>\d\d?)(?P=mark){YEAR}": 0.6,
    r"(?<![\w/-])(?P<day>\d\d)[ /17]?(?P<month>\d\d)[ /17]?(?P<year>20\d\d)(?![\w/-])": 0.2,
    r"(?<![\w/-])(?P<year>20\d\d)(?P<month>\d\d)(?P<day>\d\d)(?![\w/-])": 0.2,
    rf"(?<![\d.,:]){DAY} ?{MONTH_NAME}\b": 0.15,
    rf"\b{MONTH_NAME} {DAY}\b": 0.15,
}
MONTH_BY_NAME = {
    normalize_phrase(name): month
    for month in range(1, 13)
    for name in (calendar.month_name[month], calendar.month_abbr[month])
} | {"sept": 9}
LABEL_EVIDENCE = 0.6
TIME_EVIDENCE = 0.4
MIN_COMPLETE_DATE_EVIDENCE = 0.5
MIN_LEGIBLE_SCORE = 0.6
ILLEGIBLE_FACTOR = 0.7
MAX_YEARS_AHEAD = 5
MIN_YEAR = 2010
MIN_FUZZY_MONTH_LENGTH = 6


def find_date(entries: list[Entry], today: date) -> list[Candidate[str]]:
    """Numeric dates are read day first. `today` completes a date that has no year."""
    candidates = []
    for box, is_labelled in list_timestamp_values(entries):
        for value, date_box, evidence in _parse_dates(box, today):
            is_complete = evidence >= MIN_COMPLETE_DATE_EVIDENCE
            if is_complete and is_labelled:
                evidence = add_evidence(evidence, LABEL_EVIDENCE)
            if is_complete and re.search(r"\d:\d\d", box.text):
                evidence = add_evidence(evidence, TIME_EVIDENCE)
            if get_lowest_score(date_box) < MIN_LEGIBLE_SCORE:
                evidence *= ILLEGIBLE_FACTOR
            candidates.append(Candidate(value.isoformat(), date_box, evidence))
    return rank_candidates(candidates)


def list_timestamp_values(entries: list[Entry]) -> list[tuple[TextBox, bool]]:
    """Return each text that may hold the date or time, and whether it is labelled as such."""
    return [
        (box, entry.role == "date")
        for entry in entries
        for box in (entry.values[1:] if entry.role in ("note", "other_date") else entry.values)
    ]


def _parse_dates(box: TextBox, today: date) -> Iterator[tuple[date, TextBox, float]]:
    text = repair_digits(box.text)
    for pattern, evidence in EVIDENCE_BY_PATTERN.items():
        for match in re.finditer(pattern, text, re.IGNORECASE):
            if value := _build_date(match, today):
                yield value, _ignore_letter_scores(box.slice_text(*match.span())), evidence
                text = text.replace(match[0], "|" * len(match[0]))


def _ignore_letter_scores(box: TextBox) -> TextBox:
    """The letters spell a month, so a low score only means that their case is uncertain."""
    pairs = zip(box.text, box.scores, strict=True)
    return replace(box, scores=tuple(1 if character.isalpha() else score for character, score in pairs))


def _build_date(match: re.Match[str], today: date) -> date | None:
    day, month = int(match["day"]), _parse_month(match["month"])
    if month > 12:
        day, month = month, day
    # The payer's clock may be in a zone that is already a day ahead.
    latest = today + timedelta(days=1)
    year = latest.year - ((month, day) > (latest.month, latest.day))
    if "year" in match.groupdict():
        year = 2000 + int(match["year"]) % 100
    try:
        return date(year, month, day) if MIN_YEAR <= year <= today.year + MAX_YEARS_AHEAD else None
    except ValueError:
        return None


def _parse_month(text: str) -> int:
    """Return 0 where `text` is no month."""
    if text.isdigit():
        return int(text)
    max_distance = int(len(text) >= MIN_FUZZY_MONTH_LENGTH)
    match = process.extractOne(
        normalize_phrase(text), MONTH_BY_NAME.keys(), scorer=Levenshtein.distance, score_cutoff=max_distance
    )
    return MONTH_BY_NAME[match[0]] if match else 0
