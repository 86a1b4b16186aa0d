"""Recognised text with its geometry, as the stages pass it on."""

from dataclasses import dataclass, replace

Point = tuple[float, float]


@dataclass(frozen=True)
class Reading:
    text: str
    scores: tuple[float, ...]
    """One score in 0..1 for each character of `text`."""


@dataclass(frozen=True)
class TextRegion:
    corners: tuple[Point, ...]
    """Image pixels, clockwise from the top left corner of the text as it is read."""
    reading: Reading


@dataclass(frozen=True)
class TextBox:
    """A region, or a part of one, in page coordinates, where every line is horizontal."""

    text: str
    scores: tuple[float, ...]
    left: float
    right: float
    center_y: float
    height: float
    region: TextRegion

    @property
    def center_x(self) -> float:
        return (self.left + self.right) / 2

    def slice_text(self, start: int, end: int | None = None) -> "TextBox":
        """Return the box of `text[start:end]`, assuming that all characters are equally wide."""
        text = self.text[start:end]
        character_width = (self.right - self.left) / max(len(self.text), 1)
        left = self.left + start * character_width
        right = left + len(text) * character_width
        return replace(self, text=text, scores=self.scores[start:end], left=left, right=right)
