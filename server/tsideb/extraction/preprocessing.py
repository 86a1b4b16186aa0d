"""Prepares the pixels that the models see."""

import math
from dataclasses import dataclass

import cv2
import numpy as np
from cv2.typing import MatLike
from PIL import Image

from tsideb.extraction.ocr_engine import LINE_HEIGHT, Corners

MAX_WORKING_PIXEL_COUNT = 7_000_000
MAX_WORKING_SIDE_LENGTH = 8000
MAX_LINE_WIDTH = 1600
CONTRAST_WINDOW_SIZE = 25
TARGET_CONTRAST = 160
MAX_CONTRAST_GAIN = 4


@dataclass(frozen=True)
class CropStyle:
    width_scale: float = 1.0
    """Recognition time is proportional to the width of the crop."""
    margin_x: float = 0.1
    margin_y: float = 0.0
    """Margins are fractions of the line's height."""
    blur_sigma: float = 0.0
    """Pixels of the crop. A slight blur removes moiré."""


def preprocess_image(image: Image.Image) -> MatLike:
    """Return greyscale pixels, at most MAX_WORKING_PIXEL_COUNT of them."""
    area_factor = math.sqrt(image.width * image.height / MAX_WORKING_PIXEL_COUNT)
    reduction_factor = math.ceil(max(area_factor, max(image.size) / MAX_WORKING_SIDE_LENGTH))
    return np.asarray(image.convert("L").reduce(reduction_factor))


def raise_local_contrast(pixels: MatLike) -> MatLike:
    """Amplify small differences from the local background, as under glare or in faded print."""
    window = np.ones((CONTRAST_WINDOW_SIZE, CONTRAST_WINDOW_SIZE), np.uint8)
    contrast = cv2.blur(cv2.morphologyEx(pixels, cv2.MORPH_GRADIENT, window), window.shape)
    gain = np.clip(TARGET_CONTRAST / np.maximum(contrast, 1), 1, MAX_CONTRAST_GAIN)
    background = cv2.medianBlur(pixels, CONTRAST_WINDOW_SIZE).astype(np.float32)
    return np.asarray(np.clip(background + (pixels - background) * gain, 0, 255), np.uint8)


def measure_line(corners: Corners) -> tuple[float, float]:
    """Return the width and the height of a line."""
    return max(math.dist(corners[0], corners[1]), 1), max(math.dist(corners[0], corners[3]), 1)


def crop_line(pixels: MatLike, corners: Corners, style: CropStyle) -> MatLike:
    """Return one upright line at the recognition model's height, with its contrast stretched."""
    width, height = measure_line(corners)
    left, top = style.margin_x * height, style.margin_y * height
    target = np.array([(left, top), (left + width, top), (left, top + height)], np.float32)
    transform = cv2.getAffineTransform(corners[[0, 1, 3]].astype(np.float32), target)
    size = (math.ceil(width + 2 * left), math.ceil(height + 2 * top))
    line = cv2.warpAffine(pixels, transform, size, flags=cv2.INTER_CUBIC, borderMode=cv2.BORDER_REPLICATE)
    line_width = min(math.ceil(LINE_HEIGHT * style.width_scale * size[0] / size[1]), MAX_LINE_WIDTH)
    interpolation = cv2.INTER_AREA if size[1] > LINE_HEIGHT else cv2.INTER_CUBIC
    line = cv2.resize(line, (line_width, LINE_HEIGHT), interpolation=interpolation)
    if style.blur_sigma:
        line = cv2.GaussianBlur(line, (0, 0), style.blur_sigma)
    return cv2.normalize(line, line, 0, 255, cv2.NORM_MINMAX)
