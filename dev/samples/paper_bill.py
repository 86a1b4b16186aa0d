"""A supplier's printed bill, as photographed on a counter."""

from datetime import datetime

from PIL import Image, ImageDraw, ImageFilter, ImageOps

from samples.fonts import load_font

PHOTO_SIZE = (1200, 1600)
PAPER_WIDTH, PAPER_HEIGHT = 900, 1320
LEFT, CENTER_X, RIGHT = 64, PAPER_WIDTH // 2, PAPER_WIDTH - 64
PAPER_COLOR, TEXT_COLOR = "#FBF9F3", "#26262B"
# The x coordinate and text anchor of the item, quantity, rate and amount columns.
COLUMNS = [(LEFT, "lm"), (490, "rm"), (655, "rm"), (RIGHT, "rm")]
# Name, quantity and unit price in ngultrum; the total is 2,340.
LINE_ITEMS = [
    ("Rice, 25 kg", 1, 1250),
    ("Wai Wai noodles", 1, 510),
    ("Mineral water", 2, 190),
    ("Matches", 4, 50),
]


def draw_divider(draw: ImageDraw.ImageDraw, y: int) -> None:
    for x in range(LEFT, RIGHT, 20):
        draw.line((x, y, x + 11, y), TEXT_COLOR, 2)


def draw_heading(draw: ImageDraw.ImageDraw, issued_at: datetime) -> None:
    draw.text((CENTER_X, 110), "NORBU WHOLESALE", TEXT_COLOR, load_font(56, "Bold"), "mm")
    draw.text((CENTER_X, 180), "Gaki Lam, Phuentsholing", TEXT_COLOR, load_font(32), "mm")
    draw.text((CENTER_X, 270), "CASH MEMO", TEXT_COLOR, load_font(38, "SemiBold"), "mm")
    draw.text((LEFT, 360), f"Bill No: {issued_at:1%j%H%M}", TEXT_COLOR, load_font(34), "lm")
    draw.text((LEFT, 420), f"Date: {issued_at:%d %b %Y}", TEXT_COLOR, load_font(34), "lm")
    draw.text((RIGHT, 420), f"Time: {issued_at:%H:%M}", TEXT_COLOR, load_font(34), "rm")


def draw_line_items(draw: ImageDraw.ImageDraw) -> None:
    draw_divider(draw, 480)
    for title, (x, anchor) in zip(["Item", "Qty", "Rate", "Amount"], COLUMNS, strict=True):
        draw.text((x, 528), title, TEXT_COLOR, load_font(32, "SemiBold"), anchor)
    draw_divider(draw, 576)
    for index, (name, quantity, unit_price) in enumerate(LINE_ITEMS):
        cells = [name, str(quantity), f"{unit_price:,.2f}", f"{quantity * unit_price:,.2f}"]
        for cell, (x, anchor) in zip(cells, COLUMNS, strict=True):
            draw.text((x, 640 + index * 76), cell, TEXT_COLOR, load_font(32), anchor)
    draw_divider(draw, 932)


def render_paper(issued_at: datetime) -> Image.Image:
    paper = Image.new("RGBA", (PAPER_WIDTH, PAPER_HEIGHT), PAPER_COLOR)
    draw = ImageDraw.Draw(paper)
    draw_heading(draw, issued_at)
    draw_line_items(draw)
    total = sum(quantity * unit_price for _, quantity, unit_price in LINE_ITEMS)
    draw.text((LEFT, 1004), "Grand Total", TEXT_COLOR, load_font(46, "Bold"), "lm")
    draw.text((RIGHT, 1004), f"Nu. {total:,.2f}", TEXT_COLOR, load_font(46, "Bold"), "rm")
    draw_divider(draw, 1076)
    draw.text((CENTER_X, 1190), "Kadrinchhe la. Please visit again.", TEXT_COLOR, load_font(32), "mm")
    return paper


def render_paper_bill(issued_at: datetime) -> Image.Image:
    photo = ImageOps.colorize(Image.linear_gradient("L").resize(PHOTO_SIZE), "#9A7350", "#5F4129")
    # The transparent border lets the rotation antialias the paper's edges.
    paper = ImageOps.expand(render_paper(issued_at), 60).rotate(1.2, Image.Resampling.BICUBIC)
    left, top = (photo.width - paper.width) // 2, (photo.height - paper.height) // 2
    shadow_mask = paper.getchannel("A").filter(ImageFilter.GaussianBlur(16))
    photo.paste("#35231A", (left + 8, top + 14), shadow_mask)
    photo.paste(paper, (left, top), paper)
    return photo
