"""Tells a paper bill from a payment screen, and reads the payment's state."""

from tsideb.extraction.entries import Entry
from tsideb.extraction.layout import Page, join_text
from tsideb.extraction.schemas import PaymentState, ReceiptKind
from tsideb.extraction.vocabulary import KEYWORDS, count_keywords, has_keyword

# In order of precedence: any sign of failure outweighs a word of success.
STATE_BY_KEYWORD_GROUP: dict[str, PaymentState] = {
    "failed": "failed",
    "pending": "pending",
    "success": "success",
    "implied_pending": "pending",
    "implied_success": "success",
}


def classify_receipt(page: Page) -> ReceiptKind:
    text = join_text(page.boxes)
    is_bill = count_keywords(text, KEYWORDS["bill"]) > count_keywords(text, KEYWORDS["screen"])
    return "paper" if is_bill else "screenshot"


def find_payment_state(page: Page, entries: list[Entry]) -> PaymentState | None:
    notes = [entry.values[0] for entry in entries if entry.role == "note" and entry.values]
    fee_labels = [
        entry.label
        for entry in entries
        if entry.role == "other_amount" and entry.label and not entry.is_mid_line
    ]
    ignored_regions = {box.region for box in notes + fee_labels}
    text = join_text([box for box in page.boxes if box.region not in ignored_regions])
    for group, state in STATE_BY_KEYWORD_GROUP.items():
        if has_keyword(text, KEYWORDS[group]):
            return state
    return None
