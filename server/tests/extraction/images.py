"""Draws and encodes test images."""

from io import BytesIO

from PIL import ExifTags, Image, ImageDraw

SCREEN_ROWS = [
    ("Payment Successful", ""),
    ("Amount", "Nu. 1,750.50"),
    ("RRN", "700914482913"),
    ("From Account", "XXXXX1234"),
    ("To Account", "XXXXX4821"),
    ("Date", "09 Jan 2026"),
    ("Time", "02:05 PM"),
]
ROW_PITCH = 50


def draw_rows(rows=SCREEN_ROWS, background="white", foreground="black"):
    image = Image.new("RGB", (600, ROW_PITCH * (len(rows) + 1)), background)
    draw = ImageDraw.Draw(image)
    for row_number, (label, value) in enumerate(rows, start=1):
        draw.text((30, ROW_PITCH * row_number), label, foreground, font_size=26, anchor="lm")
        draw.text((570, ROW_PITCH * row_number), value, foreground, font_size=26, anchor="rm")
    return image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def encode_with_exif_rotation(image):
    """Store the pixels sideways, with the EXIF orientation that displays them upright."""
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    return encode_image(image.rotate(90, expand=True), exif=exif)
