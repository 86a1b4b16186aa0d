"""The confirmation screen of a fictional banking app."""

from dataclasses import dataclass
from datetime import datetime

from PIL import Image, ImageDraw

from samples.fonts import load_font

WIDTH, HEIGHT = 1080, 2160
CENTER_X = WIDTH // 2
CARD_MARGIN, TEXT_MARGIN = 56, 116
BACKGROUND_COLOR, DIVIDER_COLOR = "#F1F4F8", "#E2E7EE"
TEXT_COLOR, LABEL_COLOR = "#141B26", "#5B6676"
SUCCESS_COLOR, FAILURE_COLOR = "#15924F", "#D22F2F"


@dataclass(frozen=True)
class Payment:
    amount_ngultrum: int
    sender_name: str
    sender_account_ending: str
    brand_color: str
    payee_name: str = "Dema Tshongkhang"
    payee_account_ending: str = "4821"
    is_successful: bool = True


def render_status_icon(is_successful: bool) -> Image.Image:
    """Draws at four times the final size, because Pillow does not antialias shapes."""
    icon = Image.new("RGB", (720, 720), "white")
    draw = ImageDraw.Draw(icon)
    draw.circle((360, 360), 356, SUCCESS_COLOR if is_successful else FAILURE_COLOR)
    check_strokes = [((210, 370), (315, 475)), ((315, 475), (515, 260))]
    cross_strokes = [((240, 240), (480, 480)), ((480, 240), (240, 480))]
    for stroke in check_strokes if is_successful else cross_strokes:
        draw.line(stroke, "white", 60)
        for point in stroke:
            draw.circle(point, 29, "white")
    return icon.reduce(4)


def draw_header(draw: ImageDraw.ImageDraw, brand_color: str, paid_at: datetime) -> None:
    draw.rectangle((0, 0, WIDTH, 560), brand_color)
    draw.text((64, 60), f"{paid_at:%H:%M}", "white", load_font(38, "SemiBold"), "lm")
    for index in range(4):
        left = 860 + index * 15
        draw.rounded_rectangle((left, 64 - index * 7, left + 9, 76), 2, "white")
    draw.rounded_rectangle((944, 44, 1012, 76), 9, outline="white", width=3)
    draw.rounded_rectangle((950, 50, 994, 70), 4, "white")
    draw.text((CENTER_X, 210), "Fund Transfer", "white", load_font(52, "SemiBold"), "mm")


def draw_detail_rows(draw: ImageDraw.ImageDraw, rows: dict[str, str]) -> None:
    for index, (label, value) in enumerate(rows.items()):
        top = 930 + index * 124
        draw.line((TEXT_MARGIN, top, WIDTH - TEXT_MARGIN, top), DIVIDER_COLOR, 2)
        draw.text((TEXT_MARGIN, top + 62), label, LABEL_COLOR, load_font(40), "lm")
        draw.text((WIDTH - TEXT_MARGIN, top + 62), value, TEXT_COLOR, load_font(42, "Medium"), "rm")


def render_payment_screen(payment: Payment, reference: str, paid_at: datetime) -> Image.Image:
    image = Image.new("RGB", (WIDTH, HEIGHT), BACKGROUND_COLOR)
    draw = ImageDraw.Draw(image)
    draw_header(draw, payment.brand_color, paid_at)
    draw.rounded_rectangle((CARD_MARGIN, 320, WIDTH - CARD_MARGIN, 1830), 44, "white")

    icon = render_status_icon(payment.is_successful)
    image.paste(icon, (CENTER_X - icon.width // 2, 392))
    status = "Transaction Successful" if payment.is_successful else "Transaction Failed"
    draw.text((CENTER_X, 655), status, TEXT_COLOR, load_font(52, "SemiBold"), "mm")
    draw.text(
        (CENTER_X, 790), f"Nu. {payment.amount_ngultrum:,.2f}", TEXT_COLOR, load_font(104, "Bold"), "mm"
    )
    draw_detail_rows(
        draw,
        {
            "RRN": reference,
            "From": payment.sender_name,
            "From A/c": f"10XXX{payment.sender_account_ending}",
            "To": payment.payee_name,
            "To A/c": f"20XXX{payment.payee_account_ending}",
            "Date": f"{paid_at:%d %b %Y}",
            "Time": f"{paid_at:%I:%M:%S %p}",
        },
    )

    draw.rounded_rectangle((CARD_MARGIN, 1900, WIDTH - CARD_MARGIN, 2040), 36, payment.brand_color)
    draw.text((CENTER_X, 1970), "Close", "white", load_font(46, "SemiBold"), "mm")
    draw.rounded_rectangle((CENTER_X - 150, 2118, CENTER_X + 150, 2130), 6, TEXT_COLOR)
    return image
