from datetime import date

import pytest

from tsideb.statements.amounts import parse_amount
from tsideb.statements.dates import parse_date


@pytest.mark.parametrize(
    "cell",
    [
        "05/01/2027",
        "5-1-27",
        "05.01.2027",
        "05-JAN-2027",
        "05Jan27",
        "5th January, 2027",
        "Tue, 5 Jan 2027",
        "Jan 5, 2027",
        "2027-01-05",
        "2027-01-05T14:05:00+06:00",
        "05/01/2027 2:05 PM",
        "20270105",
        "05012027",
    ],
)
def test_date_spellings_give_the_same_date(cell):
    assert parse_date(cell) == date(2027, 1, 5)


@pytest.mark.parametrize("cell", ["", "31/02/2027", "01/13/2027", "05/01", "5 Janx 2027", "750.00"])
def test_invalid_or_incomplete_date_is_not_guessed(cell):
    assert parse_date(cell) is None


@pytest.mark.parametrize(
    "cell",
    [
        "125000.5",
        "125,000.50",
        "1,25,000.50",
        "Nu. 1,25,000.50",
        "NU.125000.50",
        "125000.50 BTN",
        "Rs. 1,25,000.50",
        "INR 125000.50",
        "₹1,25,000.50",
        "125 000,50",
        "125.000,50",
        "125000.5000",
        "125000.50/-",
    ],
)
def test_amount_spellings_give_the_same_chhertum(cell):
    assert parse_amount(cell) == (12_500_050, None)


@pytest.mark.parametrize(
    "cell", ["-750", "\u2212750", "750.00-", "(750.00)", "750 DR", "Dr. 750", "-Nu. 750"]
)
def test_sign_or_marker_makes_a_debit(cell):
    assert parse_amount(cell) == (75000, "debit")


@pytest.mark.parametrize(
    "cell", ["", "1.250", "1,2,3", "7.5E+02", "NaN", "about 750", "100000000", "9" * 500]
)
def test_ambiguous_or_oversized_amount_is_not_guessed(cell):
    assert parse_amount(cell) is None
