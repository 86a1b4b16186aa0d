"""Finds the time of a payment or a bill."""

import re

from tsideb.extraction.confidence import Candidate, add_evidence, rank_candidates
from tsideb.extraction.entries import Entry
from tsideb.extraction.fields.dates import list_timestamp_values
from tsideb.extraction.fields.digits import repair_digits
from tsideb.extraction.text_boxes import TextBox

TIME_PATTERN = re.compile(
    r"""
    (?: (?<![\d:]) | (?<=20\d\d) | (?<=[./-]\d\d)(?=\d\d:) )  # the space after a date may be lost
    (?P<time>
        (?P<hour> [01]?\d | 2[0-3] )
        (?: \s?:\s? | \.(?= \d\d (?:[.:]\d\d)? \s?[ap]m | \d\d: ) )
        (?P<minute> [0-5]\d )
    )
    (?: \s?[:.]?\s?[0-5]\d )? \s* (?: (?P<period>[ap])\.?m )?
    """,
    re.IGNORECASE | re.VERBOSE,
)
FORMAT_EVIDENCE = 0.35
LABEL_EVIDENCE = 0.7
NEAR_DATE_EVIDENCE = 0.7
MAX_DATE_DISTANCE = 2.2
"""Line heights."""


def find_time(entries: list[Entry], date_box: TextBox | None) -> list[Candidate[str]]:
    candidates = []
    values = list_timestamp_values(entries)
    for index, (box, is_labelled) in enumerate(values):
        evidence = add_evidence(FORMAT_EVIDENCE, LABEL_EVIDENCE) if is_labelled else FORMAT_EVIDENCE
        if date_box and abs(box.center_y - date_box.center_y) < MAX_DATE_DISTANCE * box.height:
            evidence = add_evidence(evidence, NEAR_DATE_EVIDENCE)
        next_text = values[index + 1][0].text if index + 1 < len(values) else ""
        wrapped_period = re.match(r"[ap]m\b", next_text, re.IGNORECASE)
        text = repair_digits(box.text) + (wrapped_period[0] if wrapped_period else "")
        for match in TIME_PATTERN.finditer(text):
            candidates.append(Candidate(_format_time(match), box.slice_text(*match.span("time")), evidence))
    return rank_candidates(candidates)


def _format_time(match: re.Match[str]) -> str:
    hour = int(match["hour"])
    if match["period"] and hour <= 12:
        hour = hour % 12 + (12 if match["period"].lower() == "p" else 0)
    return f"{hour:02}:{match['minute']}"
