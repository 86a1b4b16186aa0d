import numpy as np
from PIL import Image

from tsideb.extraction.preprocessing import CropStyle, crop_line, preprocess_image, raise_local_contrast

LINE_CORNERS = np.array([(10, 40), (90, 40), (90, 60), (10, 60)], np.float64)


def build_faint_stroke():
    pixels = np.full((100, 100), 240, np.uint8)
    pixels[45:55, 49:52] = 220
    return pixels


def test_screenshot_keeps_its_resolution():
    assert preprocess_image(Image.new("RGB", (1080, 2400))).shape == (2400, 1080)


def test_large_photo_is_reduced():
    assert preprocess_image(Image.new("RGB", (4000, 3000))).shape == (1500, 2000)


def test_faint_stroke_is_darkened_against_an_unchanged_background():
    pixels = raise_local_contrast(build_faint_stroke())

    assert (pixels[50, 50], pixels[50, 60]) == (160, 240)


def test_crop_is_48_pixels_high_and_scaled_in_width():
    crop = crop_line(build_faint_stroke(), LINE_CORNERS, CropStyle(width_scale=0.5, margin_x=0))

    assert crop.shape == (48, 96)


def test_crop_has_full_contrast():
    crop = crop_line(build_faint_stroke(), LINE_CORNERS, CropStyle())

    assert (crop.min(), crop.max()) == (0, 255)
