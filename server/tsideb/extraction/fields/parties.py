"""Finds the names of payer and payee, and the payee's account ending."""

import re
from itertools import pairwise, takewhile

from tsideb.extraction.confidence import Candidate, rank_candidates
from tsideb.extraction.entries import Entry
from tsideb.extraction.fields.digits import DIGIT_HOMOGLYPHS
from tsideb.extraction.text_boxes import TextBox
from tsideb.extraction.vocabulary import KEYWORDS, VOCABULARY, Role, has_keyword

# The last group of digits, unless it is part of a UPI address.
ACCOUNT_END = r"(?![\w*]|[\s-]+[X*\d]{2}|\S*\s?@)"
ACCOUNT_PATTERN = re.compile(
    r"""
    (?:
        (?: [Xx]{2} | \dX | \* | \.{3} ) [\s-]*  # a mask
        | (?i: ending (?:\sin|\swith)? | bank | ltd\.? ) [\s(-]+
        | (?<![\w+]) (?= \d{9}\b | \d{11,18}\b ) (?! 91[6-9]\d{9}\b | 975\d{8}\b )  # not a phone number
    )
    (?P<digits> [\dOIl]* \d [\dOIl]* )
    """
    + ACCOUNT_END,
    re.VERBOSE,
)
LABELLED_ACCOUNT_PATTERN = re.compile(r"(?P<digits>\d{2,})" + ACCOUNT_END)
NAME_PATTERN = re.compile(
    r"""
    (?: ^ | (?<=,) | (?<=[\d,-]\s) )  # at the start, or after an account number
    (?: M/[sS]\.?\s? )?+
    (?P<name> (?:\d{1,2}\s)? [A-Za-z] [A-Za-z.&'\s]+ ) (?![\w@/])
    """,
    re.VERBOSE,
)
NAME_END_PATTERN = re.compile(r" (?:with|on|via|at|is|was|has|for)\b.*|[. ]+$")
ADDRESS_PATTERN = re.compile(r"\S*\s?@.*|\S*[X*x]{3}\S*")
ACCOUNT_KEYWORDS = KEYWORDS["bank"] + VOCABULARY.suffixes["account"]
INTERFACE_KEYWORDS = KEYWORDS["action"] + KEYWORDS["failed"] + KEYWORDS["pending"] + KEYWORDS["success"]
LABEL_EVIDENCE = 0.9
MID_LINE_LABEL_EVIDENCE = 0.55
HEADING_EVIDENCE = 0.55
MIN_NAME_LENGTH = 3
MAX_LOWERCASE_WORD_COUNT = 2
MIN_ENDING_LENGTH = 2
MAX_ENDING_LENGTH = 4
MAX_PARTY_LINE_COUNT = 4


def find_party_name(entries: list[Entry], role: Role) -> list[Candidate[str]]:
    """Return at most one name, because a screen may show both a nickname and the account holder's name."""
    candidates = [
        Candidate(" ".join(name.text.split()), name, _get_evidence(entry))
        for entry in entries
        if entry.role == role
        for index, box in enumerate(entry.values[:MAX_PARTY_LINE_COUNT])
        if (name := _find_name(box)) and not _is_interface_text(name.text, is_first_line=index == 0)
    ]
    return rank_candidates(candidates)[:1]


def find_heading_name(entries: list[Entry]) -> list[Candidate[str]]:
    """Return the unlabelled name above the first UPI address, which is how some screens show the payee."""
    for entry, next_entry in pairwise(takewhile(lambda entry: entry.role != "payer", entries)):
        is_above_address = entry.role is None and next_entry.values and "@" in next_entry.values[0].text
        if is_above_address and (name := _find_name(entry.values[0])):
            return [Candidate(name.text, name, HEADING_EVIDENCE)]
    return []


def find_payee_account_ending(entries: list[Entry]) -> list[Candidate[str]]:
    candidates = []
    for entry in entries:
        if entry.role == "payee" and (box := _find_account_ending(entry)):
            candidates.append(Candidate(box.text.translate(DIGIT_HOMOGLYPHS), box, _get_evidence(entry)))
    return rank_candidates(candidates)


def _get_evidence(entry: Entry) -> float:
    return MID_LINE_LABEL_EVIDENCE if entry.is_mid_line else LABEL_EVIDENCE


def _is_interface_text(text: str, is_first_line: bool) -> bool:
    """Distinguish a button or a sentence from a name. The line next to the label may be "Success Store"."""
    words = text.split()
    if is_first_line and len(words) > 1:
        return False
    return has_keyword(text, INTERFACE_KEYWORDS) or sum(map(str.islower, words)) > MAX_LOWERCASE_WORD_COUNT


def _find_name(box: TextBox) -> TextBox | None:
    match = NAME_PATTERN.search(ADDRESS_PATTERN.sub(lambda address: "0" * len(address[0]), box.text))
    name = NAME_END_PATTERN.sub("", match["name"]) if match else ""
    if match is None or len(name) < MIN_NAME_LENGTH or has_keyword(name, ACCOUNT_KEYWORDS):
        return None
    return box.slice_text(match.start("name"), match.start("name") + len(name))


def _find_account_ending(entry: Entry) -> TextBox | None:
    is_account_label = entry.label and has_keyword(entry.label.text, VOCABULARY.suffixes["account"])
    for index, box in enumerate(entry.values[:MAX_PARTY_LINE_COUNT]):
        match = ACCOUNT_PATTERN.search(box.text)
        # A faint mask is often not recognised, which leaves only the trailing digits.
        if match is None and index == 0 and (is_account_label or re.fullmatch(r"[ .]*\d{4}", box.text)):
            match = LABELLED_ACCOUNT_PATTERN.search(box.text)
        if match and len(match["digits"]) >= MIN_ENDING_LENGTH:
            start, end = match.span("digits")
            return box.slice_text(max(start, end - MAX_ENDING_LENGTH), end)
    return None
