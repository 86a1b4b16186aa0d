import pytest

from tests.extraction.pages import extract_page


@pytest.mark.parametrize(
    ("account", "expected"),
    [
        ("10XXXXX57", "57"),
        ("*****821", "821"),
        ("7777 XXXX 4821", "4821"),
        ("XXXX154821", "4821"),
        ("200124821", "4821"),
        ("T Bank - 4821", "4821"),
        ("Norbu Shop (XXXX4821)", "4821"),
    ],
)
def test_account_ending_is_at_most_four_visible_digits(account, expected):
    assert extract_page(f"To    {account}").fields.payee_account_ending.value == expected


@pytest.mark.parametrize("text", ["17835020", "+917974193567", "******5754@kotak"])
def test_phone_number_or_upi_address_is_no_account(text):
    assert extract_page(f"Paid to\nNorbu Shop\n{text}").fields.payee_account_ending is None


def test_payer_account_is_never_the_payee_account():
    assert extract_page("Paid to\nNorbu Shop\nDebited from\nXXXXXX1234").fields.payee_account_ending is None


@pytest.mark.parametrize(
    ("page_text", "expected"),
    [
        ("Beneficiary name\nSANGAY SALON", "SANGAY SALON"),
        ("Payee Acc. No.: XXXXX2951, M/s.\nSANGAY SALON, Bank of Bhutan Ltd.", "SANGAY SALON"),
        ("To:\n8 ELEVEN MAR", "8 ELEVEN MAR"),
        ("To: Success Store", "Success Store"),
        ("Norbu General Sh...\nUPI ID: norbu@ptys", "Norbu General Sh"),
    ],
)
def test_payee_name_is_found(page_text, expected):
    assert extract_page(page_text).fields.payee_name.value == expected


@pytest.mark.parametrize("text", ["Bank of Bhutan Ltd.", "Share"])
def test_bank_or_button_is_no_payee_name(text):
    assert extract_page(f"To\nXXXX4821\n{text}").fields.payee_name is None


def test_sender_excludes_the_bank():
    assert extract_page("From: KARMA DORJI (HDFC Bank)").fields.sender.value == "KARMA DORJI"


def test_masked_account_is_no_sender():
    assert extract_page("From A/c    XXXXX1234").fields.sender is None
