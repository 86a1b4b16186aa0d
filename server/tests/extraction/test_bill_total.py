import pytest

from tests.extraction.pages import REVIEW_THRESHOLD, extract_bill


def extract_total(*rows):
    return extract_bill("\n".join(f"{label:30}{value}" for label, value in rows)).fields.amount


def test_total_wins_over_subtotal_tax_cash_and_change():
    total = extract_total(
        ("Sub Total", "700.00"),
        ("GST 5%", "35.00"),
        ("Total", "735.00"),
        ("Cash", "1,000.00"),
        ("Change", "265.00"),
    )

    assert total.value == 73_500


@pytest.mark.parametrize("label", ["Grand Total", "Net Amount", "Amount Payable", "Balance Due"])
def test_final_total_wins_over_an_earlier_total(label):
    assert extract_total(("Total", "800.00"), (label, "Nu. 760/-")).value == 76_000


@pytest.mark.parametrize("label", ["Total", ""])
def test_total_after_rounding_wins(label):
    assert extract_total(("Total", "734.60"), ("Round Off", "0.40"), (label, "735.00")).value == 73_500


def test_unprinted_rounded_total_follows_from_cash_and_change():
    total = extract_total(("Total", "734.60"), ("Round Off", "0.40"), ("Cash", "800.00"), ("Change", "65.00"))

    assert total.value == 73_500


def test_remainder_after_an_advance_is_not_the_total():
    assert extract_total(("Total", "4,500"), ("Advance", "1,000"), ("Balance Due", "3,500")).value == 450_000


@pytest.mark.parametrize("label", ["Total Qty", "Total Savings", "Total GST", "Total Discount"])
def test_other_sum_is_not_the_total(label):
    assert extract_total(("Total", "735.00"), (label, "35.00")).value == 73_500


def test_total_of_the_tax_summary_is_not_the_total():
    assert (
        extract_total(("Total", "735.00"), ("GST Summary", ""), ("Total", "700.00   35.00")).value == 73_500
    )


def test_total_beneath_its_label_is_found():
    assert extract_total(("Grand Total", ""), ("", "Rs. 735"), ("Cash", "800.00")).value == 73_500


def test_misread_total_label_is_matched():
    assert extract_total(("Tatal", "735.00"), ("Cash", "800.00")).value == 73_500


def test_total_that_contradicts_cash_and_change_needs_review():
    total = extract_total(
        ("Sub Total", "85.20"), ("Net Total", "35.20"), ("Cash", "100.20"), ("Change", "15.00")
    )

    assert total.confidence < REVIEW_THRESHOLD


def test_bill_without_a_total_label_needs_review():
    assert extract_total(("Rice", "450.00"), ("Oil", "300.00")).confidence < REVIEW_THRESHOLD
