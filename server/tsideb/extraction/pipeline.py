"""Runs the extraction stages on one image."""

import re
from functools import cache

from dateutil import parser
from rapidocr import RapidOCR
from rapidocr.utils.output import RapidOCROutput

from tsideb.extraction.image_loading import load_image
from tsideb.extraction.schemas import AmountField, ExtractedFields, Extraction, PaymentState, TextField

PATTERN_CONFIDENCE = 0.7
STATE_PATTERNS: dict[PaymentState, str] = {
    "failed": "fail|unsuccess|declin",
    "pending": "pending|processing",
    "success": "success|completed",
}


@cache
def _get_engine() -> RapidOCR:
    return RapidOCR(
        params={
            "Global.log_level": "error",
            "Global.use_cls": False,
            "Global.max_side_len": 1280,
            "Det.limit_side_len": 320,
            "Rec.rec_batch_num": 1,
            "EngineConfig.onnxruntime.intra_op_num_threads": 1,
        }
    )


def load_models() -> None:
    _get_engine()


def _find_field(pattern: str, text: str, date_format: str | None = None) -> TextField | None:
    match = re.search(pattern, text, re.IGNORECASE)
    if match is None:
        return None
    try:
        value = parser.parse(match[1], dayfirst=True).strftime(date_format) if date_format else match[1]
    except ValueError:
        return None
    return TextField(value=value, confidence=PATTERN_CONFIDENCE, box=None)


def extract_receipt(data: bytes) -> Extraction:
    output = _get_engine()(load_image(data))
    text = "\n".join(output.txts or ()) if isinstance(output, RapidOCROutput) else ""
    state = next((state for state, pattern in STATE_PATTERNS.items() if re.search(pattern, text, re.I)), None)
    amount_pattern = r"Nu\.?\s*(\d[\d,]*(?:\.\d+)?)" if state else r"(?s).*total\D{0,15}(\d[\d,]*\.\d\d)"
    amount = _find_field(amount_pattern, text)
    chhertum = round(float(amount.value.replace(",", "")) * 100) if amount else 0
    fields = ExtractedFields(
        amount=AmountField(value=chhertum, confidence=PATTERN_CONFIDENCE, box=None) if chhertum else None,
        date=_find_field(r"(\d\d?[ /-](?:\d\d|[a-z]{3,9})[ /-]20\d\d)", text, "%Y-%m-%d"),
        time=_find_field(r"20\d\d\D+(\d\d?:\d\d(?::\d\d)?(?: ?[AP]M)?)", text, "%H:%M"),
        reference=_find_field(r"(?:RRN|Ref|Jrn|UTR)\D{0,15}(\d[\d-]{4,})", text),
        secondary_reference=None,
        sender=None,
        payee_account_ending=_find_field(r"(?s)\b(?:To|Payee)\b.*?[X*]{2} ?(\d{2,4})", text),
        payee_name=None,
    )
    return Extraction(kind="screenshot" if state else "paper", payment_state=state, fields=fields)
