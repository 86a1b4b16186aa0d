"""Turns ranked candidates into the published result."""

import numpy as np

from tsideb.extraction.confidence import Candidate, compute_confidence
from tsideb.extraction.field_extraction import FieldCandidates
from tsideb.extraction.schemas import AmountField, BoundingBox, ExtractedFields, Extraction, TextField
from tsideb.extraction.text_boxes import TextRegion

ImageSize = tuple[int, int]
"""Width and height in pixels."""


def build_extraction(candidates: FieldCandidates, image_size: ImageSize) -> Extraction:
    fields: dict[str, AmountField | TextField | None] = dict.fromkeys(ExtractedFields.model_fields)
    if candidates.amounts:
        fields["amount"] = _build_amount_field(candidates.amounts, image_size)
    for name, ranking in candidates.texts.items():
        if ranking:
            fields[name] = _build_text_field(ranking, image_size)
    return Extraction(
        kind=candidates.kind,
        payment_state=candidates.payment_state,
        fields=ExtractedFields.model_validate(fields),
    )


def _build_amount_field(ranking: list[Candidate[int]], image_size: ImageSize) -> AmountField:
    box = _build_bounding_box(ranking[0].box.region, image_size)
    return AmountField(value=ranking[0].value, confidence=compute_confidence(ranking), box=box)


def _build_text_field(ranking: list[Candidate[str]], image_size: ImageSize) -> TextField:
    box = _build_bounding_box(ranking[0].box.region, image_size)
    return TextField(value=ranking[0].value, confidence=compute_confidence(ranking), box=box)


def _build_bounding_box(region: TextRegion, image_size: ImageSize) -> BoundingBox:
    corners = np.clip(np.array(region.corners) / image_size, 0, 1).round(4)
    x, y = corners.min(axis=0).tolist()
    width, height = np.ptp(corners, axis=0).round(4).tolist()
    return BoundingBox(x=x, y=y, width=width, height=height)
