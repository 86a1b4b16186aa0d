"""The app's bundled font."""

from pathlib import Path
from typing import Literal

from PIL import ImageFont

FONT_DIRECTORY = Path(__file__).parents[2] / "assets" / "fonts"

FontWeight = Literal["Regular", "Medium", "SemiBold", "Bold"]


def load_font(size: int, weight: FontWeight = "Regular") -> ImageFont.FreeTypeFont:
    return ImageFont.truetype(FONT_DIRECTORY / f"Inter-{weight}.ttf", size)
