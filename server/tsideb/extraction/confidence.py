"""Ranks the candidates for a field and says how far the winner can be trusted."""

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
# A rival with nearly as much evidence as the winner halves the confidence.
RIVAL_EVIDENCE_SHARES = (0.65, 0.95)
RIVAL_FACTORS = (1.0, 0.5)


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
    """Return the confidence of the first candidate, from its weakest character, evidence and best rival."""
    winner, *rivals = ranked_candidates
    character_confidence = float(
        np.interp(get_lowest_score(winner.box), CHARACTER_SCORES, CHARACTER_CONFIDENCES)
    )
    if winner.is_corroborated:
        character_confidence = add_evidence(character_confidence, 0.7)
    rival_share = rivals[0].evidence / winner.evidence if rivals else 0
    rival_factor = float(np.interp(rival_share, RIVAL_EVIDENCE_SHARES, RIVAL_FACTORS))
    return round(
        min(character_confidence, add_evidence(winner.evidence, winner.evidence**2)) * rival_factor, 2
    )
