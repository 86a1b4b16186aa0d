"""Decodes untrusted image bytes within fixed limits."""

from io import BytesIO

from PIL import Image, ImageOps

MAX_BYTE_COUNT = 15 * 1024 * 1024
MAX_PIXEL_COUNT = 50_000_000
SUPPORTED_FORMATS = ("JPEG", "PNG", "WEBP")


class InvalidImageError(ValueError):
    """The bytes are not a complete image in a supported format."""


class ImageTooLargeError(ValueError):
    """The image exceeds MAX_BYTE_COUNT or MAX_PIXEL_COUNT."""


def load_image(data: bytes) -> Image.Image:
    """Return the RGB image with its EXIF orientation applied. The limits are checked before decoding."""
    if len(data) > MAX_BYTE_COUNT:
        raise ImageTooLargeError(f"image must be at most {MAX_BYTE_COUNT} bytes, got {len(data)}")
    image = _read_header(data)
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise ImageTooLargeError(
            f"image must have at most {MAX_PIXEL_COUNT} pixels, got {image.width}x{image.height}"
        )
    try:
        ImageOps.exif_transpose(image, in_place=True)
        return _convert_to_rgb(image)
    except (OSError, SyntaxError, ValueError, IndexError) as error:
        raise InvalidImageError(f"image data cannot be decoded: {error}") from error


def _read_header(data: bytes) -> Image.Image:
    try:
        return Image.open(BytesIO(data), formats=SUPPORTED_FORMATS)
    except Image.DecompressionBombError as error:
        raise ImageTooLargeError(f"image must have at most {MAX_PIXEL_COUNT} pixels") from error
    except (OSError, ValueError) as error:
        raise InvalidImageError(f"image format must be one of {', '.join(SUPPORTED_FORMATS)}") from error


def _convert_to_rgb(image: Image.Image) -> Image.Image:
    if not image.has_transparency_data:
        return image if image.mode == "RGB" else image.convert("RGB")
    # Dropping the alpha channel would leave dark text on a black background.
    foreground = image if image.mode == "RGBA" else image.convert("RGBA")
    background = Image.new("RGB", image.size, "white")
    background.paste(foreground, mask=foreground)
    return background
