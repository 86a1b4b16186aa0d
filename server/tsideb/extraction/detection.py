"""Finds the lines of text and their reading direction, at the lowest resolution that separates them."""

import cmath
import math
from statistics import median

import cv2
import numpy as np
from cv2.typing import MatLike
from numpy.typing import NDArray

from tsideb.extraction.ocr_engine import Corners, detect_lines, is_upside_down, recognize_line
from tsideb.extraction.preprocessing import CropStyle, crop_line, measure_line, raise_local_contrast

WHOLE_IMAGE_PIXEL_COUNTS = (260_000, 900_000)
MIN_LINE_COUNT = 5
MAX_ZOOMED_PIXEL_COUNT = 560_000
MAX_SCALE = 2
MAX_SINGLE_PASS_ANGLE = math.radians(3)
MAX_SIDE_LENGTH = 2400
MODEL_STRIDE = 32
# Line heights in pixels of the detection model's input.
MIN_LINE_HEIGHT = 8
MIN_SINGLE_PASS_LINE_HEIGHT = 14
TARGET_LINE_HEIGHT = 22
ZOOM_MARGIN_LINE_COUNT = 3
ORIENTATION_SAMPLE_COUNT = 7
ORIENTATION_CROP_WIDTH = 192
LEGIBILITY_DIFFERENCE_THRESHOLD = 7
MIN_DIRECTIONAL_ASPECT_RATIO = 2


def detect_text(pixels: MatLike) -> list[Corners]:
    """Return each line's corners, clockwise from the top left corner of the text as it is read."""
    lines, scale = _detect_on_whole_image(pixels)
    if not lines:
        return []
    angle, line_height = _estimate_angle(lines), _estimate_line_height(lines)
    if line_height * scale < MIN_SINGLE_PASS_LINE_HEIGHT or abs(angle) > MAX_SINGLE_PASS_ANGLE:
        lines = _detect_zoomed(pixels, lines, angle, line_height) or lines
        angle = _estimate_angle(lines)
    if _is_page_upside_down(pixels, [_order_corners(line, angle) for line in lines]):
        angle += math.pi
    return [_order_corners(line, angle) for line in lines]


def _detect_on_whole_image(pixels: MatLike) -> tuple[list[Corners], float]:
    """Return the lines and the scale at which they were found."""
    for pixel_count in WHOLE_IMAGE_PIXEL_COUNTS:
        scale = min(math.sqrt(pixel_count / pixels.size), MAX_SCALE)
        lines = _detect_at_scale(pixels, scale)
        if len(lines) >= MIN_LINE_COUNT and _estimate_line_height(lines) * scale >= MIN_LINE_HEIGHT:
            break
    return lines, scale


def _estimate_line_height(lines: list[Corners]) -> float:
    return median(min(measure_line(line)) for line in lines)


def _detect_at_scale(pixels: MatLike, scale: float) -> list[Corners]:
    size = np.array(pixels.shape[::-1])
    scaled_size = np.clip(np.round(size * scale / MODEL_STRIDE) * MODEL_STRIDE, MODEL_STRIDE, MAX_SIDE_LENGTH)
    scaled = cv2.resize(pixels, scaled_size.astype(int).tolist(), interpolation=cv2.INTER_AREA)
    return [(line + 0.5) * size / scaled_size for line in detect_lines(raise_local_contrast(scaled))]


def _detect_zoomed(pixels: MatLike, lines: list[Corners], angle: float, line_height: float) -> list[Corners]:
    """Detect again on an upright crop of the area that `lines` cover."""
    rotation = _build_rotation(angle)
    points = np.concatenate(lines) @ rotation
    margin = ZOOM_MARGIN_LINE_COUNT * line_height
    origin = points.min(axis=0) - margin
    size = (points.max(axis=0) + margin - origin).astype(int).tolist()
    transform = np.column_stack([rotation.T, -origin])
    text_area = cv2.warpAffine(pixels, transform, size, borderMode=cv2.BORDER_REPLICATE)
    scale = min(TARGET_LINE_HEIGHT / line_height, math.sqrt(MAX_ZOOMED_PIXEL_COUNT / text_area.size))
    return [(line + origin) @ rotation.T for line in _detect_at_scale(text_area, scale)]


def _estimate_angle(lines: list[Corners]) -> float:
    """Return the direction of the long edges in radians, modulo pi."""
    edges = [max(complex(*line[1] - line[0]), complex(*line[3] - line[0]), key=abs) for line in lines]
    # Squaring doubles each angle, so that opposite directions add up instead of cancelling.
    return cmath.phase(sum(edge**2 for edge in edges)) / 2


def _build_rotation(angle: float) -> NDArray[np.float64]:
    """Return the matrix for which `points @ matrix` makes text at `angle` horizontal."""
    return np.array([[math.cos(angle), -math.sin(angle)], [math.sin(angle), math.cos(angle)]])


def _order_corners(line: Corners, angle: float) -> Corners:
    rotation = _build_rotation(angle)
    upright = line @ rotation
    ordered = np.roll(line, -int(upright.sum(axis=1).argmin()), axis=0)
    width, height = measure_line(ordered)
    if width >= MIN_DIRECTIONAL_ASPECT_RATIO * height:
        return ordered
    (left, top), (right, bottom) = upright.min(axis=0), upright.max(axis=0)
    return np.array([(left, top), (right, top), (right, bottom), (left, bottom)], np.float64) @ rotation.T


def _is_page_upside_down(pixels: MatLike, lines: list[Corners]) -> bool:
    """Classify the longest lines; unless all are upright, compare recognition scores both ways up."""
    longest_lines = sorted(lines, key=measure_line, reverse=True)[:ORIENTATION_SAMPLE_COUNT]
    crops = [crop_line(pixels, line, CropStyle())[:, :ORIENTATION_CROP_WIDTH] for line in longest_lines]
    votes = {is_upside_down(crop) for crop in crops}
    if len(crops) == ORIENTATION_SAMPLE_COUNT and votes == {False}:
        return False
    legibility_difference = 0.0
    for crop in crops:
        rotated_crop = cv2.rotate(crop, cv2.ROTATE_180)
        legibility_difference += _measure_legibility(rotated_crop) - _measure_legibility(crop)
        if abs(legibility_difference) > LEGIBILITY_DIFFERENCE_THRESHOLD:
            break
    return legibility_difference > 0


def _measure_legibility(crop: MatLike) -> float:
    """Return roughly the number of characters that are recognised with certainty."""
    return sum(score**8 for score in recognize_line(crop).scores)
