"""Recognised text with its geometry, shared by the stages."""

import math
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

    @property
    def height(self) -> float:
        return max(math.dist(self.corners[0], self.corners[3]), 1)

    @property
    def aspect_ratio(self) -> float:
        return math.dist(self.corners[0], self.corners[1]) / self.height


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


def get_lowest_score(text: Reading | TextBox) -> float:
    """Return the lowest score of a letter or digit, or 0 if there is none."""
    pairs = zip(text.text, text.scores, strict=True)
    return min((score for character, score in pairs if character.isalnum()), default=0)
