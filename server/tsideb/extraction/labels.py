"""Splits text boxes into labels and the text between them."""

import re
from dataclasses import dataclass, replace

from tsideb.extraction.text_boxes import TextBox
from tsideb.extraction.vocabulary import Role, match_label, normalize_phrase

WORD_PATTERN = re.compile(
    r"[A-Z][a-z]+(?=[A-Z]{3})|[A-Za-z]+?(?=X{3})|[A-Za-z]+(?:[01](?![\d.,])[A-Za-z]*)*|#|\d+"
)
SEPARATOR_PATTERN = re.compile(r"[\s:;.,#)=|-]*")
VALUE_START_PATTERN = re.compile(r"[\s.)]*(?:[:#]|[\s-]*(?:[A-Z]*\d|[X*₹]{2}|₹|(?:nu|rs|btn|inr)\b))", re.I)
CURRENCY_WORDS = ("nu", "rs", "btn", "inr")
LABEL_ENDINGS = ("to", "from", "by", "name", "remarks", "purpose", "narration")
"""Words that end a label whatever follows them."""
MAX_LABEL_WORD_COUNT = 5
MAX_WRAP_DISTANCE = 1.45
"""The distance between the centres of a label's two lines, in line heights."""


@dataclass(frozen=True)
class Segment:
    box: TextBox
    role: Role | None = None
    """None for text that is not a label."""
    is_mid_line: bool = False


def split_labels(boxes: list[TextBox]) -> list[Segment]:
    """Return the segments of `boxes` in reading order. A label that wraps becomes one segment."""
    segments: list[Segment] = []
    remaining_boxes = list(boxes)
    while remaining_boxes:
        box = remaining_boxes.pop(0)
        if segments and _is_note_value(box, segments[-1]):
            segments.append(Segment(box))
        elif wrapped_label := _pop_wrapped_label(box, remaining_boxes):
            segments.append(wrapped_label)
        else:
            segments += _split_box(box)
    return segments


def _is_note_value(box: TextBox, previous: Segment) -> bool:
    """Distinguish "Remarks | Amount 5000" from the column headings "Purpose | Date"."""
    is_beside = abs(box.center_y - previous.box.center_y) < previous.box.height / 2
    return previous.role == "note" and is_beside and any(map(str.isdigit, box.text))


def _pop_wrapped_label(box: TextBox, remaining_boxes: list[TextBox]) -> Segment | None:
    """Return the label that `box` starts, and remove its second line from `remaining_boxes`."""
    for other in remaining_boxes:
        if wrapped_label := _join_wrapped_label(box, other):
            remaining_boxes.remove(other)
            return wrapped_label
    return None


def _join_wrapped_label(upper: TextBox, lower: TextBox) -> Segment | None:
    distance = lower.center_y - upper.center_y
    height = max(upper.height, lower.height)
    if distance > MAX_WRAP_DISTANCE * height or abs(lower.left - upper.left) > height:
        return None
    text = f"{upper.text} {lower.text}"
    match = match_label(text)
    # With more tolerance, "To Account" above "Date" would match "To Account Name".
    max_edit_distance = 0 if match_label(lower.text) or len(lower.text) == 1 else 1
    if match is None or match[1] > max_edit_distance or re.search(r"\d|:.*\w", text):
        return None
    box = replace(
        upper,
        text=text,
        scores=(*upper.scores, 1, *lower.scores),
        right=max(upper.right, lower.right),
        center_y=upper.center_y + distance / 2,
        height=height + distance,
    )
    return Segment(box, match[0])


def _split_box(box: TextBox) -> list[Segment]:
    words = list(WORD_PATTERN.finditer(box.text))
    segments: list[Segment] = []
    offset = 0
    for index, word in enumerate(words):
        if word.start() < offset or word[0].isdigit():
            continue
        label = _match_label_at(box.text, words[index : index + MAX_LABEL_WORD_COUNT], is_mid_line=index > 0)
        if label is None:
            continue
        role, end = label
        segments += _build_text_segment(box, offset, word.start())
        segments.append(Segment(box.slice_text(word.start(), end), role, is_mid_line=index > 0))
        offset = end
        if role == "note":
            break
    return segments + _build_text_segment(box, offset, len(box.text))


def _match_label_at(text: str, words: list[re.Match[str]], is_mid_line: bool) -> tuple[Role, int] | None:
    """Return the role and end offset of the longest label that starts at `words[0]`."""
    matches: list[tuple[int, Role, int]] = []
    for word in words:
        phrase, rest = text[words[0].start() : word.end()], text[word.end() :]
        is_currency = word[0].lower() in CURRENCY_WORDS and re.match(r"[\s.]*\d", rest)
        if word[0].isdigit() or is_currency or ":" in phrase:
            break
        match = match_label(phrase)
        if match and _is_label_position(word[0], rest, is_mid_line, is_exact=match[1] == 0):
            matches.append((len(normalize_phrase(phrase)) - 2 * match[1], match[0], word.end()))
    return max(matches)[1:] if matches else None


def _is_label_position(last_word: str, rest: str, is_mid_line: bool, is_exact: bool) -> bool:
    """Distinguish a label from the same word inside a name or a sentence, such as "Time Out Cafe"."""
    if is_exact and last_word.lower() in LABEL_ENDINGS:
        return True
    if SEPARATOR_PATTERN.fullmatch(rest):
        return not is_mid_line or (is_exact and (":" in rest or last_word.lower() in ("id", "no")))
    return (is_exact or not is_mid_line) and VALUE_START_PATTERN.match(rest) is not None


def _build_text_segment(box: TextBox, start: int, end: int) -> list[Segment]:
    text = box.text[start:end]
    if not re.search(r"[A-Za-z\d]", text):
        return []
    separator_length = len(text) - len(SEPARATOR_PATTERN.sub("", text, count=1))
    return [Segment(box.slice_text(start + separator_length, start + len(text.rstrip())))]
