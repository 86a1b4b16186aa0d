import pytest
from PIL import Image

from tests.extraction.images import draw_rows, encode_image, encode_with_exif_rotation
from tsideb.extraction.image_loading import ImageTooLargeError, InvalidImageError, load_image


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_supported_format_loads_as_rgb(image_format):
    image = load_image(encode_image(Image.new("L", (30, 20)), image_format))

    assert (image.mode, image.size) == ("RGB", (30, 20))


def test_exif_orientation_is_applied():
    assert load_image(encode_with_exif_rotation(Image.new("RGB", (30, 20)))).size == (30, 20)


def test_transparent_pixels_become_white():
    image = load_image(encode_image(Image.new("RGBA", (4, 4), (0, 0, 0, 0)), "PNG"))

    assert image.getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize("data", [b"", b"%PDF-1.7"])
def test_non_image_is_rejected(data):
    with pytest.raises(InvalidImageError, match="JPEG, PNG, WEBP"):
        load_image(data)


def test_unsupported_format_is_rejected():
    with pytest.raises(InvalidImageError, match="JPEG, PNG, WEBP"):
        load_image(encode_image(Image.new("L", (4, 4)), "TIFF"))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "WEBP"])
def test_truncated_image_is_rejected(image_format):
    data = encode_image(draw_rows(), image_format)

    with pytest.raises(InvalidImageError):
        load_image(data[: len(data) // 2])


def test_data_over_15_megabytes_is_rejected():
    with pytest.raises(ImageTooLargeError, match="got 15728641"):
        load_image(bytes(15 * 1024 * 1024 + 1))


def test_image_over_50_megapixels_is_rejected_from_its_header():
    header = encode_image(Image.new("1", (10_000, 5_001)), "PNG")[:100]

    with pytest.raises(ImageTooLargeError, match="10000x5001"):
        load_image(header)
