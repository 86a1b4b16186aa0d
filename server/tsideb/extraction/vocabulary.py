"""Loads vocabulary.toml and matches text against it, allowing for recognition errors."""

import re
import tomllib
from functools import cache, lru_cache
from importlib.resources import files
from typing import Literal

from pydantic import BaseModel
from rapidfuzz import process
from rapidfuzz.distance import Levenshtein

Role = Literal[
    "amount",
    "total",
    "other_amount",
    "rrn",
    "reference",
    "bill_number",
    "payer",
    "payee",
    "party_detail",
    "date",
    "other_date",
    "note",
    "other",
]

LETTER_HOMOGLYPHS = str.maketrans("01l", "oii")
MAX_KEYWORD_WORD_COUNT = 3
LABEL_CHARACTERS_PER_ERROR = 6
MIN_FUZZY_KEYWORD_LENGTH = 8


class LabelGroup(BaseModel):
    role: Role
    stems: list[str]
    suffixes: list[str]


class Vocabulary(BaseModel):
    suffixes: dict[str, tuple[str, ...]]
    labels: list[LabelGroup]
    keywords: dict[str, tuple[str, ...]]
    bill_rows: dict[str, tuple[str, ...]]


def normalize_phrase(text: str) -> str:
    return re.sub(r"[^a-z0-9#]", "", text.lower()).translate(LETTER_HOMOGLYPHS)


VOCABULARY = Vocabulary.model_validate(
    tomllib.loads(files("tsideb.extraction").joinpath("vocabulary.toml").read_text(encoding="utf-8"))
)
KEYWORDS = VOCABULARY.keywords
ROLE_BY_LABEL = {
    normalize_phrase(stem + suffix): group.role
    for group in VOCABULARY.labels
    for stem in group.stems
    for suffix_group in group.suffixes
    for suffix in VOCABULARY.suffixes[suffix_group]
}


def match_label(text: str) -> tuple[Role, int] | None:
    """Return the role of the label nearest to `text`, and the edit distance."""
    phrase = normalize_phrase(text)
    max_distance = min(len(text), len(phrase) + 1) // LABEL_CHARACTERS_PER_ERROR
    match = process.extractOne(
        phrase,
        _list_labels(len(phrase) - max_distance, len(phrase) + max_distance),
        scorer=Levenshtein.distance,
        score_cutoff=max_distance,
    )
    return (ROLE_BY_LABEL[match[0]], int(match[1])) if match else None


def count_keywords(text: str, keywords: tuple[str, ...]) -> int:
    """Return how many of `keywords` occur in `text` as whole words."""
    phrases = _list_phrases(text)
    long_phrases = [phrase for phrase in phrases if len(phrase) >= MIN_FUZZY_KEYWORD_LENGTH - 1]
    return sum(
        keyword in phrases or _has_near_match(keyword, long_phrases)
        for keyword in _normalize_keywords(keywords)
    )


def has_keyword(text: str, keywords: tuple[str, ...]) -> bool:
    return count_keywords(text, keywords) > 0


def _has_near_match(keyword: str, phrases: list[str]) -> bool:
    if not phrases or len(keyword) < MIN_FUZZY_KEYWORD_LENGTH:
        return False
    return process.extractOne(keyword, phrases, scorer=Levenshtein.distance, score_cutoff=1) is not None


@cache
def _list_labels(min_length: int, max_length: int) -> list[str]:
    return [label for label in ROLE_BY_LABEL if min_length <= len(label) <= max_length]


@cache
def _normalize_keywords(keywords: tuple[str, ...]) -> set[str]:
    return set(map(normalize_phrase, keywords))


@lru_cache(maxsize=1)
def _list_phrases(text: str) -> tuple[str, ...]:
    words = [
        normalize_phrase(word) for word in re.findall(r"[A-Za-z]+(?:[01][A-Za-z]+|[01](?![\d.,]))*", text)
    ]
    return tuple(
        "".join(words[start : start + word_count])
        for word_count in range(1, MAX_KEYWORD_WORD_COUNT + 1)
        for start in range(len(words) - word_count + 1)
    )
