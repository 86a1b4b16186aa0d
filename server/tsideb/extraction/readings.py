"""Normalises the model's output and merges several readings of one line."""

import re
import unicodedata
from collections.abc import Sequence
from dataclasses import replace
from statistics import fmean

from rapidfuzz.distance import Levenshtein

from tsideb.extraction.text_boxes import Reading

ASCII_EQUIVALENTS = str.maketrans("•●∙・\u00d7\u2013\u2014\u2212\u2018\u2019…", "****X---''.")
LOOK_ALIKE_CHARACTERS = str.maketrans("oil,", "011.")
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
    merged_readings = []
    for reading in readings:
        aligned_scores = [_align_scores(reading, other) for other in readings]
        merged_readings.append(Reading(reading.text, tuple(map(fmean, zip(*aligned_scores, strict=True)))))
    return max(merged_readings, key=lambda merged: sum(score - MIN_USEFUL_SCORE for score in merged.scores))


def _align_scores(reading: Reading, other: Reading) -> list[float]:
    """Return the score that `other` gives each character of `reading`, 0 where they differ."""
    text, other_text = (each.text.lower().translate(LOOK_ALIKE_CHARACTERS) for each in (reading, other))
    scores = [0.0] * len(text)
    opcodes = Levenshtein.opcodes(text, other_text)
    for block in opcodes.as_matching_blocks():
        scores[block.a : block.a + block.size] = other.scores[block.b : block.b + block.size]
    for edit in opcodes.as_editops():
        # A digit or decimal point that only `other` has lowers the score of the neighbouring character.
        if scores and edit.tag == "insert" and re.match(r"\d|\.\d\d?\b", other.text[edit.dest_pos :]):
            index = min(edit.src_pos, len(scores) - 1)
            if text[index - 1 : index].isdigit():
                scores[index - 1] = 1 - other.scores[edit.dest_pos]
            elif other.text[edit.dest_pos].isdigit():
                scores[index] = 1 - other.scores[edit.dest_pos]
    return scores
