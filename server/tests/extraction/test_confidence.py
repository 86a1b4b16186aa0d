from tests.extraction.pages import REVIEW_THRESHOLD, build_box
from tsideb.extraction.confidence import Candidate, compute_confidence, rank_candidates


def build_candidate(value=750, evidence=0.9, lowest_score=1.0):
    return Candidate(value, build_box(str(value), scores=(1.0, lowest_score, 1.0)), evidence)


def test_clear_labelled_value_is_confident():
    assert compute_confidence([build_candidate()]) == 0.98


def test_one_uncertain_digit_needs_review():
    assert compute_confidence([build_candidate(lowest_score=0.75)]) < REVIEW_THRESHOLD


def test_weak_evidence_needs_review():
    assert compute_confidence([build_candidate(evidence=0.4)]) < REVIEW_THRESHOLD


def test_equal_alternative_halves_the_confidence():
    assert compute_confidence([build_candidate(750), build_candidate(570)]) == 0.49


def test_weak_alternative_leaves_the_confidence_unchanged():
    assert compute_confidence([build_candidate(750), build_candidate(570, evidence=0.3)]) == 0.98


def test_repetition_corroborates_an_uncertain_digit():
    ranking = rank_candidates([build_candidate(lowest_score=0.75), build_candidate(lowest_score=0.75)])

    assert compute_confidence(ranking) >= REVIEW_THRESHOLD


def test_repeated_value_ranks_first():
    ranking = rank_candidates([build_candidate(value, evidence=0.5) for value in (570, 750, 750)])

    assert [candidate.value for candidate in ranking] == [750, 570]
