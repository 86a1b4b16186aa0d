"""Collects the ranked candidates for every field of a page."""

from dataclasses import dataclass
from datetime import date

from tsideb.extraction.confidence import Candidate, compute_confidence
from tsideb.extraction.entries import Entry, find_entries
from tsideb.extraction.fields.bill_total import find_bill_total
from tsideb.extraction.fields.classification import classify_receipt, find_bill_state, find_payment_state
from tsideb.extraction.fields.dates import find_date
from tsideb.extraction.fields.parties import find_heading_name, find_party_name, find_payee_account_ending
from tsideb.extraction.fields.references import find_bill_numbers, find_screen_references
from tsideb.extraction.fields.screen_amount import find_screen_amount
from tsideb.extraction.fields.times import find_time
from tsideb.extraction.layout import Page
from tsideb.extraction.schemas import PaymentState, ReceiptKind
from tsideb.extraction.system_text import remove_boilerplate, remove_system_text
from tsideb.extraction.text_boxes import TextRegion, get_lowest_score

HIGH_CONFIDENCE = 0.7
HIGH_SCORE = 0.97

TextCandidates = dict[str, list[Candidate[str]]]
"""Keyed by the field names of ExtractedFields."""


@dataclass(frozen=True)
class FieldCandidates:
    kind: ReceiptKind
    payment_state: PaymentState | None
    amounts: list[Candidate[int]]
    texts: TextCandidates

    def is_high_confidence_bill(self) -> bool:
        dates = self.texts["date"]
        if self.kind != "paper" or not self.amounts or not dates:
            return False
        return min(compute_confidence(self.amounts), compute_confidence(dates)) >= HIGH_CONFIDENCE

    def list_text_regions(self) -> list[TextRegion]:
        return [ranking[0].box.region for ranking in self.texts.values() if ranking]

    def list_low_confidence_regions(self) -> list[TextRegion]:
        """An uncorroborated amount is always included, because a lost decimal point lowers no score."""
        best_candidates: list[Candidate[int] | Candidate[str]] = [*self.amounts[:1]]
        for ranking in self.texts.values():
            best_candidates += [
                candidate for candidate in ranking[:1] if get_lowest_score(candidate.box) < HIGH_SCORE
            ]
        return [candidate.box.region for candidate in best_candidates if not candidate.is_corroborated]


def extract_fields(page: Page, today: date) -> FieldCandidates:
    if classify_receipt(page) == "paper":
        return _extract_bill_fields(page, today)
    return _extract_screen_fields(remove_boilerplate(remove_system_text(page)), today)


def _extract_bill_fields(page: Page, today: date) -> FieldCandidates:
    entries = find_entries(page)
    texts = _find_timestamp(entries, today) | {"reference": find_bill_numbers(entries)[:1]}
    return FieldCandidates("paper", find_bill_state(page), find_bill_total(page), texts)


def _extract_screen_fields(page: Page, today: date) -> FieldCandidates:
    entries = find_entries(page)
    timestamp = _find_timestamp(entries, today)
    references = find_screen_references(entries, [candidate.value for candidate in timestamp["date"]])
    texts = timestamp | {
        "reference": references[:1],
        "secondary_reference": references[1:2],
        "sender": find_party_name(entries, "payer"),
        "payee_account_ending": find_payee_account_ending(entries),
        "payee_name": find_party_name(entries, "payee") or find_heading_name(entries),
    }
    amounts = find_screen_amount(entries, page.line_height)
    return FieldCandidates("screenshot", find_payment_state(page, entries), amounts, texts)


def _find_timestamp(entries: list[Entry], today: date) -> TextCandidates:
    dates = find_date(entries, today)
    return {"date": dates, "time": find_time(entries, dates[0].box if dates else None)}
