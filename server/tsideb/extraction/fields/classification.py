"""Distinguishes a paper bill from a payment screen, and reads the payment's state."""

from tsideb.extraction.entries import Entry
from tsideb.extraction.layout import Page, join_text
from tsideb.extraction.schemas import PaymentState, ReceiptKind
from tsideb.extraction.text_boxes import TextBox
from tsideb.extraction.vocabulary import KEYWORDS, count_keywords, has_keyword

SCREEN_STATE_BONUS = 2


def classify_receipt(page: Page) -> ReceiptKind:
    text = join_text(page.boxes)
    screen_score = count_keywords(text, KEYWORDS["screen"])
    if has_keyword(text, KEYWORDS["screen_state"]):
        screen_score += SCREEN_STATE_BONUS
    return "paper" if count_keywords(text, KEYWORDS["bill"]) > screen_score else "screenshot"


def find_payment_state(page: Page, entries: list[Entry]) -> PaymentState | None:
    """The first rule that matches wins. Only a named success outweighs "failed" in a remark or a name."""
    full_text = join_text(page.boxes)
    state_text = join_text([box for entry in entries for box in _list_state_boxes(entry)])
    rules: list[tuple[PaymentState, str, str]] = [
        ("failed", state_text, "failed"),
        ("pending", state_text, "pending"),
        ("success", state_text, "success"),
        ("failed", full_text, "failed"),
        ("pending", full_text, "pending"),
        ("pending", state_text, "implied_pending"),
        ("success", state_text, "implied_success"),
    ]
    return next((state for state, text, group in rules if has_keyword(text, KEYWORDS[group])), None)


def find_bill_state(page: Page) -> PaymentState | None:
    """A bill has no state unless it names a failure, as a card terminal's slip may."""
    text = join_text(page.boxes)
    if has_keyword(text, KEYWORDS["bill_failed"]):
        return "failed"
    return "pending" if has_keyword(text, KEYWORDS["bill_pending"]) else None


def _has_separate_value(entry: Entry) -> bool:
    """Distinguish "To: Agro Processing" from the sentence "Payment to Karma processing"."""
    if entry.label is None or not entry.values or has_keyword(entry.values[0].text, KEYWORDS["failed"]):
        return False
    return not entry.is_mid_line and (
        entry.values[0].region is not entry.label.region or ":" in entry.label.region.reading.text
    )


def _list_state_boxes(entry: Entry) -> list[TextBox]:
    """Exclude what only resembles a state: "Processing fee", a remark, a shop called "Success Store"."""
    if entry.label is None or (entry.role == "other_amount" and not entry.is_mid_line):
        return entry.values
    is_name = entry.role in ("payer", "payee") and _has_separate_value(entry)
    return [entry.label, *(entry.values[1:] if entry.role == "note" or is_name else entry.values)]
