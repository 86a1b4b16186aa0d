"""Finds the date of a payment or a bill."""

import calendar
import re
from collections.abc import Iterator
from datetime import date, timedelta

from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

from tsideb.extraction.confidence import Candidate, add_evidence, rank_candidates
from tsideb.extraction.entries import Entry
from tsideb.extraction.fields.digits import repair_digits
from tsideb.extraction.text_boxes import TextBox
from tsideb.extraction.vocabulary import normalize_phrase

DAY = r"(?P<day>\d{1,2})(?:st|nd|rd|th)?"
MONTH_NAME = r"(?P<month>[a-z][a-z01][a-z]{1,7}|0ct[a-z]*|ju1)"
# The space between a date and its time is often lost.
YEAR = r"(?P<year>20\d\d|\d\d(?=\d\d:\d\d)|\d\d(?![\d:]|\.\d))"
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
MIN_YEAR = 2010
MIN_FUZZY_MONTH_LENGTH = 6


def find_date(entries: list[Entry], today: date) -> list[Candidate[str]]:
    """Numeric dates are read day first. `today` completes a date that has no year."""
    candidates = []
    for entry in entries:
        for box in entry.values[entry.role in ("note", "other_date") :]:
            for value, date_box, evidence in _parse_dates(box, today):
                if evidence >= MIN_COMPLETE_DATE_EVIDENCE:
                    evidence = add_evidence(evidence, LABEL_EVIDENCE * (entry.role == "date"))
                    evidence = add_evidence(evidence, TIME_EVIDENCE * bool(re.search(r"\d:\d\d", box.text)))
                candidates.append(Candidate(value.isoformat(), date_box, evidence))
    return rank_candidates(candidates)


def _parse_dates(box: TextBox, today: date) -> Iterator[tuple[date, TextBox, float]]:
    text = repair_digits(box.text)
    for pattern, evidence in EVIDENCE_BY_PATTERN.items():
        for match in re.finditer(pattern, text, re.IGNORECASE):
            if value := _build_date(match, today):
                yield value, box.slice_text(*match.span()), evidence
                text = text.replace(match[0], "|" * len(match[0]))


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
        return date(year, month, day) if MIN_YEAR <= year <= today.year + 5 else None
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
