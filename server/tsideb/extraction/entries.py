"""Pairs each label with the text beside or beneath it."""

from dataclasses import dataclass, field

from tsideb.extraction.labels import split_labels
from tsideb.extraction.layout import Page
from tsideb.extraction.text_boxes import TextBox
from tsideb.extraction.vocabulary import Role

# Distances are in line heights.
BESIDE_TOLERANCE = 0.3
MAX_FIRST_VALUE_GAP = 2.2
MAX_NEXT_VALUE_GAP = 1.2
MAX_INDENT = 2.5

HORIZONTAL_DISTANCE_WEIGHT = 0.1
"""Small, so that a label in the same row wins over a nearer one in the next row."""
MAX_INITIALS_LENGTH = 3
"""The initials in an avatar beside a name are not an unknown label."""


@dataclass(eq=False)
class Entry:
    """A label with its values in reading order, or a single text that has no label."""

    role: Role | None
    label: TextBox | None
    values: list[TextBox] = field(default_factory=list)
    is_mid_line: bool = False


def find_entries(page: Page) -> list[Entry]:
    """Assign every text of `page` to exactly one entry."""
    segments = split_labels(page.boxes)
    labels = {
        segment.box: Entry(segment.role, segment.box, is_mid_line=segment.is_mid_line)
        for segment in segments
        if segment.role
    }
    entry_by_box: dict[TextBox, Entry] = {}
    for box in (segment.box for segment in segments):
        entry = labels.get(box)
        if entry is None:
            entry = (
                _find_entry_beside(box, labels) or _find_entry_above(box, entry_by_box) or Entry(None, None)
            )
            entry.values.append(box)
        entry_by_box[box] = entry
    entries = list(dict.fromkeys(entry_by_box.values()))
    _resolve_party_details(entries)
    return entries


def _find_entry_beside(box: TextBox, labels: dict[TextBox, Entry]) -> Entry | None:
    def measure_distance(label: TextBox) -> float:
        return abs(label.center_y - box.center_y) + HORIZONTAL_DISTANCE_WEIGHT * (box.left - label.left)

    labels_at_left = [
        label
        for label in labels
        if label.center_x < box.left
        and label.right < box.left + box.height
        and abs(label.center_y - box.center_y) < label.height / 2 + BESIDE_TOLERANCE * box.height
    ]
    return labels[min(labels_at_left, key=measure_distance)] if labels_at_left else None


def _find_entry_above(box: TextBox, entry_by_box: dict[TextBox, Entry]) -> Entry | None:
    def measure_indent(other: TextBox) -> float:
        return max(box.left - other.right, other.left - box.right, 0)

    def measure_gap(other: TextBox) -> float:
        return box.center_y - other.center_y - (box.height + other.height) / 2

    boxes_above = [
        other
        for other in reversed(entry_by_box)
        if box.center_y - other.center_y > box.height / 2 and measure_indent(other) < MAX_INDENT * box.height
    ]
    if not boxes_above or _follows_unknown_label(box, entry_by_box):
        return None
    nearest = min(boxes_above, key=lambda other: measure_gap(other) + 2 * measure_indent(other))
    line_end = next(other for other in reversed(entry_by_box) if other.region is nearest.region)
    if entry_by_box[nearest].values:
        # A sentence continues from the end of the line above.
        nearest = line_end
    entry = entry_by_box[nearest]
    if nearest == entry.label and entry.values and entry.values[0].left > box.right:
        # In a table, text in the column of labels is an unknown label.
        return None
    max_gap = MAX_FIRST_VALUE_GAP if nearest == entry.label else MAX_NEXT_VALUE_GAP
    return entry if entry.label and measure_gap(nearest) < max_gap * max(box.height, nearest.height) else None


def _follows_unknown_label(box: TextBox, entry_by_box: dict[TextBox, Entry]) -> bool:
    previous = next(reversed(entry_by_box))
    is_beside = abs(previous.center_y - box.center_y) < box.height / 2
    return is_beside and entry_by_box[previous].role is None and len(previous.text) > MAX_INITIALS_LENGTH


def _resolve_party_details(entries: list[Entry]) -> None:
    party_role: Role | None = None
    for entry in entries:
        if entry.role in ("payer", "payee"):
            party_role = entry.role
        elif entry.role == "party_detail" and party_role and not entry.is_mid_line:
            entry.role = party_role
        elif entry.role not in (None, "other"):
            party_role = None
