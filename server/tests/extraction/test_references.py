import pytest

from tests.extraction.pages import REVIEW_THRESHOLD, extract_bill, extract_page


@pytest.mark.parametrize(
    ("page_text", "expected"),
    [
        ("Jrnl. No : 482-915306", "482-915306"),
        ("UPI Ref No: 7009 1448 2913", "700914482913"),
        ("RRNO: 7OO914482913", "700914482913"),
        ("Reference No.: FT26309XK2LP", "FT26309XK2LP"),
        ("Txn ID: 700914482913. Fee Nu. 2.00", "700914482913"),
    ],
)
def test_reference_is_parsed(page_text, expected):
    assert extract_page(page_text).fields.reference.value == expected


def test_rrn_is_the_reference_and_the_other_number_is_secondary():
    fields = extract_page("Reference No: 085MFTR260065983\nRRN: 700914482913").fields

    assert (fields.reference.value, fields.secondary_reference.value) == ("700914482913", "085MFTR260065983")


def test_repeated_reference_is_not_also_secondary():
    fields = extract_page("Digital Receipt No: 700914482913\nRR Number: 700914482913").fields

    assert fields.secondary_reference is None


def test_wrapped_reference_is_joined():
    extraction = extract_page("""
        Transaction ID    209465985289915
                                     4367
    """)

    assert extraction.fields.reference.value == "2094659852899154367"


def test_rrn_with_a_missing_digit_needs_review():
    assert extract_page("RRN: 70091448291").fields.reference.confidence < REVIEW_THRESHOLD


@pytest.mark.parametrize(("printed_date", "is_confident"), [("09 Jan 2027", True), ("10 Jan 2027", False)])
def test_rrn_with_an_unknown_label_is_confident_only_if_it_encodes_the_date(printed_date, is_confident):
    reference = extract_page(f"{printed_date}\nSwitch trace     700914482913").fields.reference

    assert (reference.confidence >= REVIEW_THRESHOLD) is is_confident


def test_bill_number_is_the_reference_of_a_paper_bill():
    assert extract_bill("Bill No: S/26/510 Date: 09/01/2027").fields.reference.value == "S/26/510"
