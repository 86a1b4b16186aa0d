"""Collects the ranked candidates for every field of a page."""

from dataclasses import dataclass
from datetime import date

from tsideb.extraction.confidence import Candidate
from tsideb.extraction.entries import Entry, find_entries
from tsideb.extraction.fields.bill_total import find_bill_total
from tsideb.extraction.fields.classification import classify_receipt, find_payment_state
from tsideb.extraction.fields.dates import find_date
from tsideb.extraction.fields.parties import find_party_name, find_payee_account_ending
from tsideb.extraction.fields.references import find_bill_numbers, find_screen_references
from tsideb.extraction.fields.screen_amount import find_screen_amount
from tsideb.extraction.fields.times import find_time
from tsideb.extraction.layout import Page
from tsideb.extraction.schemas import PaymentState, ReceiptKind
from tsideb.extraction.system_text import remove_system_text
from tsideb.extraction.text_boxes import TextRegion
from tsideb.extraction.vocabulary import KEYWORDS, has_keyword

TextCandidates = dict[str, list[Candidate[str]]]
"""Keyed by the field names of ExtractedFields."""


@dataclass(frozen=True)
class FieldCandidates:
    kind: ReceiptKind
    payment_state: PaymentState | None
    amounts: list[Candidate[int]]
    texts: TextCandidates

    def list_regions(self) -> list[TextRegion]:
        """Return the regions of each field's winner and best rival."""
        text_boxes = [candidate.box for ranking in self.texts.values() for candidate in ranking[:2]]
        return [box.region for box in text_boxes + [candidate.box for candidate in self.amounts[:2]]]


def extract_fields(page: Page, today: date) -> FieldCandidates:
    if classify_receipt(page) == "paper":
        return _extract_bill_fields(page, today)
    return _extract_screen_fields(remove_system_text(page), today)


def _extract_bill_fields(page: Page, today: date) -> FieldCandidates:
    entries = find_entries(page)
    texts = _find_timestamp(entries, today) | {"reference": find_bill_numbers(entries)[:1]}
    return FieldCandidates("paper", None, find_bill_total(page), texts)


def _extract_screen_fields(page: Page, today: date) -> FieldCandidates:
    page = Page([[box for box in row if not has_keyword(box.text, KEYWORDS["aside"])] for row in page.rows])
    entries = find_entries(page)
    references = find_screen_references(entries)
    texts = _find_timestamp(entries, today) | {
        "reference": references[:1],
        "secondary_reference": references[1:2],
        "sender": find_party_name(entries, "payer"),
        "payee_account_ending": find_payee_account_ending(entries),
        "payee_name": find_party_name(entries, "payee"),
    }
    amounts = find_screen_amount(entries, page.line_height)
    return FieldCandidates("screenshot", find_payment_state(page, entries), amounts, texts)


def _find_timestamp(entries: list[Entry], today: date) -> TextCandidates:
    dates = find_date(entries, today)
    return {"date": dates, "time": find_time(entries, dates[0].box if dates else None)}
