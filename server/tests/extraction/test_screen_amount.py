import pytest

from tests.extraction.pages import REVIEW_THRESHOLD, build_box, build_region, extract_page, extract_regions
from tsideb.extraction.fields.money import find_amounts, parse_amount_in_words


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Nu. 1,25,000.00", 12_500_000),
        ("125,000.00 BTN", 12_500_000),
        ("Nu.10.0", 1000),
        ("Rs. 450/-", 45_000),
        ("₹5", 500),
        ("Nu. 132.972", 13_297_200),
        ("Nu. 1O5.5O", 10_550),
        ("88 17", 8817),
    ],
)
def test_amount_is_parsed_into_chhertum(text, expected):
    assert [amount.chhertum for amount in find_amounts(build_box(text))] == [expected]


@pytest.mark.parametrize("text", ["09/01/2027", "2027.01.09", "14:05", "5%", "XXXX4821", "700914482913"])
def test_other_number_is_no_amount(text):
    assert find_amounts(build_box(text)) == []


def test_amount_in_words_is_parsed():
    assert (
        parse_amount_in_words("Rupees One Lakh Sixty Two Thousand Four Hundred Nineteen Only") == 16_241_900
    )


def test_large_number_without_label_or_currency_is_the_amount():
    assert (
        extract_page("Paid to\nNorbu Shop\n+91 98765 43210\n\n^550\n\nCompleted").fields.amount.value
        == 55_000
    )


def test_amount_wins_over_a_total_with_a_fee():
    extraction = extract_page("""
        Payment Successful
        Amount          Nu. 500.00
        Fee             Nu. 5.00
        Total Amount    Nu. 505.00
    """)

    assert extraction.fields.amount.value == 50_000


@pytest.mark.parametrize(
    "text",
    [
        "Available Balance\n^Nu. 12,000.00",
        "Your balance now stands at Nu. 12,000.00",
        "Service Charge    Nu. 5.00",
        "Remarks    Amount Nu. 5,000",
        "^Get ₹500 cashback",
    ],
)
def test_balance_fee_remark_or_advertisement_is_never_the_amount(text):
    assert extract_page(f"Payment Successful\n\n{text}").fields.amount is None


def test_amount_in_a_notification_is_ignored():
    extraction = extract_page("Messages now\nYou paid Nu. 9,000.00\n\n\nPayment Successful\nNu. 750.00")

    assert extraction.fields.amount.value == 75_000


def test_uncertain_leading_digit_is_dropped_as_a_rupee_sign_for_review():
    region = build_region("7500", scores=(0.4, 1.0, 1.0, 1.0))

    amount = extract_regions([build_region("Amount", center_y=-28), region]).fields.amount

    assert amount.value == 50_000
    assert amount.confidence < REVIEW_THRESHOLD


def test_two_labelled_amounts_need_review():
    extraction = extract_page("Amount    Nu. 750.00\nAmount    Nu. 570.00")

    assert extraction.fields.amount.confidence < REVIEW_THRESHOLD


@pytest.mark.parametrize("text", ["Nu. 1,000,000,000,000,000,000", f"Rupees One {'Hundred ' * 10}Only"])
def test_number_too_large_to_store_is_no_amount(text):
    assert extract_page(f"Payment Successful\n{text}").fields.amount is None
