"""Ranks the candidates for a field and computes the confidence of the best one."""

from collections.abc import Iterable
from dataclasses import dataclass, replace
from typing import Generic, TypeVar

import numpy as np

from tsideb.extraction.text_boxes import TextBox, get_lowest_score

Value = TypeVar("Value", int, str)

# The model is overconfident: a misread character rarely scores under 0.5.
CHARACTER_SCORES = (0.0, 0.5, 0.8, 0.95, 1.0)
CHARACTER_CONFIDENCES = (0.0, 0.25, 0.6, 0.92, 0.99)
REPETITION_WEIGHT = 0.5
# An alternative with nearly as much evidence as the best candidate halves the confidence.
ALTERNATIVE_EVIDENCE_RATIOS = (0.65, 0.95)
ALTERNATIVE_FACTORS = (1.0, 0.5)


@dataclass(frozen=True)
class Candidate(Generic[Value]):
    value: Value
    box: TextBox
    evidence: float
    """0..1: how strongly label, position and format suggest that `value` is the field."""
    is_corroborated: bool = False
    """Whether other text of the image confirms the characters, by repeating them or by arithmetic."""


def add_evidence(evidence: float, additional_evidence: float) -> float:
    """Combine two independent probabilities."""
    return 1 - (1 - evidence) * (1 - additional_evidence)


def rank_candidates(candidates: Iterable[Candidate[Value]]) -> list[Candidate[Value]]:
    """Merge candidates of equal value and sort them by evidence, strongest first."""
    candidate_by_value: dict[Value, Candidate[Value]] = {}
    for candidate in sorted(candidates, key=lambda candidate: -candidate.evidence):
        strongest = candidate_by_value.setdefault(candidate.value, candidate)
        if strongest.box.region is not candidate.box.region:
            evidence = add_evidence(strongest.evidence, REPETITION_WEIGHT * candidate.evidence)
            candidate_by_value[candidate.value] = replace(strongest, evidence=evidence, is_corroborated=True)
    return sorted(candidate_by_value.values(), key=lambda candidate: -candidate.evidence)


def compute_confidence(ranked_candidates: list[Candidate[Value]]) -> float:
    """Score the first candidate by its lowest character score, its evidence and the best alternative."""
    best_candidate, *alternatives = ranked_candidates
    character_confidence = float(
        np.interp(get_lowest_score(best_candidate.box), CHARACTER_SCORES, CHARACTER_CONFIDENCES)
    )
    if best_candidate.is_corroborated:
        character_confidence = add_evidence(character_confidence, 0.7)
    evidence_ratio = alternatives[0].evidence / best_candidate.evidence if alternatives else 0
    alternative_factor = float(np.interp(evidence_ratio, ALTERNATIVE_EVIDENCE_RATIOS, ALTERNATIVE_FACTORS))
    evidence_confidence = add_evidence(best_candidate.evidence, best_candidate.evidence**2)
    return round(min(character_confidence, evidence_confidence) * alternative_factor, 2)
