"""Writes the sample images and `index.json`. `dev/seed/sample-sale.ts` lists the same amounts."""

import json
from argparse import ArgumentParser
from datetime import datetime
from pathlib import Path
from zoneinfo import ZoneInfo

from samples.paper_bill import render_paper_bill
from samples.payment_screen import Payment, render_payment_screen

PAYMENT_SAMPLES = [
    ("matching-payment.png", "Matching payment", Payment(750, "Karma Wangmo", "3157", "#17498F")),
    ("wrong-amount.png", "Wrong amount", Payment(570, "Sonam Dorji", "6604", "#0E6B6B")),
    (
        "wrong-account.png",
        "Wrong account",
        Payment(
            750, "Jigme Thinley", "2278", "#53389E", payee_name="Tashi Phuntsho", payee_account_ending="9035"
        ),
    ),
    (
        "failed-payment.png",
        "Failed payment",
        Payment(750, "Namgay Tenzin", "7419", "#17498F", is_successful=False),
    ),
    ("new-payment.png", "New payment", Payment(1280, "Kezang Yuden", "5562", "#8A3B12")),
]
PAPER_BILL_FILE_NAME = "paper-bill.jpg"


def build_rrn(paid_at: datetime, serial: str, sample_index: int) -> str:
    """An RRN has 12 digits and starts with the year's last digit and the day of the year."""
    return f"{paid_at.year % 10}{paid_at:%j}{serial}{11 * (sample_index + 1)}"


def write_samples(output_directory: Path, now: datetime, rrn_serial: str) -> None:
    output_directory.mkdir(parents=True, exist_ok=True)
    entries = []
    for index, (file_name, title, payment) in enumerate(PAYMENT_SAMPLES):
        rrn = build_rrn(now, rrn_serial, index)
        render_payment_screen(payment, rrn, now).save(output_directory / file_name)
        entries.append({"fileName": file_name, "title": title})
    render_paper_bill(now).save(output_directory / PAPER_BILL_FILE_NAME, quality=88)
    entries.append({"fileName": PAPER_BILL_FILE_NAME, "title": "Paper bill"})
    (output_directory / "index.json").write_text(json.dumps(entries, indent=2))


if __name__ == "__main__":
    parser = ArgumentParser(description=__doc__)
    parser.add_argument("output_directory", type=Path)
    parser.add_argument("rrn_serial", nargs="?", help="six digits of each RRN; by default the time of day")
    arguments = parser.parse_args()
    now = datetime.now(ZoneInfo("Asia/Thimphu"))
    write_samples(arguments.output_directory, now, arguments.rrn_serial or f"{now:%H%M%S}")
