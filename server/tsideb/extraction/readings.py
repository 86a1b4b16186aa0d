"""Normalises the model's output and merges several readings of one line."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import replace
from statistics import fmean

from rapidfuzz.distance import Editops, Levenshtein

from tsideb.extraction.text_boxes import Reading

ASCII_EQUIVALENTS = str.maketrans("•●∙・\u00d7\u2013\u2014\u2212\u2018\u2019…", "****X---''.")
HOMOGLYPHS = str.maketrans("oil,", "011.")
NUMBER_PART_PATTERN = re.compile(r"\d|(?<=\d)\.\d\d?\b")
MIN_USEFUL_SCORE = 0.4
"""A character with a lower mean score counts against its reading."""


def normalize_reading(reading: Reading) -> Reading:
    """Map the text to ASCII and the rupee sign, character for character."""
    text = reading.text.translate(ASCII_EQUIVALENTS)
    text = "".join(unicodedata.normalize("NFKD", character)[0] for character in text)
    # The model often reads the rupee sign as a similar kana, ideograph or currency sign.
    text = re.sub(r"(?<!\S)(?:[^\W\x00-\x7f]|[¥€£])(?= ?\d)", "₹", text)
    return replace(reading, text=re.sub(r"[^ -~₹]", " ", text))


def merge_readings(readings: Sequence[Reading]) -> Reading:
    """Return the reading that the others support best, with each score averaged over all readings."""

    def measure_support(reading: Reading) -> float:
        return sum(score - MIN_USEFUL_SCORE for other in readings for score in _align_scores(reading, other))

    best_reading = max(readings, key=measure_support)
    scores = [
        map(min, _align_scores(best_reading, other), _limit_scores_at_gaps(best_reading, other))
        for other in readings
    ]
    return Reading(best_reading.text, tuple(map(fmean, zip(*scores, strict=True))))


def _align_scores(reading: Reading, other: Reading) -> list[float]:
    """Return the score that `other` gives each character of `reading`, 0 where they differ."""
    scores = [0.0] * len(reading.text)
    for block in _list_edits(reading, other).as_matching_blocks():
        scores[block.a : block.a + block.size] = other.scores[block.b : block.b + block.size]
    return scores


def _limit_scores_at_gaps(reading: Reading, other: Reading) -> list[float]:
    """Return an upper limit for each score: low next to a digit or decimal point that only `other` has."""
    limits = [1.0] * len(reading.text)
    for edit in _list_edits(reading, other):
        if edit.tag == "insert" and NUMBER_PART_PATTERN.match(other.text, edit.dest_pos):
            for index in (edit.src_pos - 1, edit.src_pos):
                if reading.text[index : index + 1].isdigit():
                    limits[index] = 1 - other.scores[edit.dest_pos]
    return limits


def _list_edits(reading: Reading, other: Reading) -> Editops:
    text = reading.text.lower().translate(HOMOGLYPHS)
    other_text = other.text.lower().translate(HOMOGLYPHS)
    return Levenshtein.editops(text, other_text)
