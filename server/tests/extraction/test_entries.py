import pytest

from tests.extraction.pages import build_regions
from tsideb.extraction.entries import find_entries
from tsideb.extraction.layout import analyze_layout, join_text


def list_entries(page_text):
    entries = find_entries(analyze_layout(build_regions(page_text)))
    return [(entry.role, join_text(entry.values)) for entry in entries]


@pytest.mark.parametrize("page_text", ["Amount: 750", "Amount          : 750", "Amount\n750"])
def test_value_is_found_after_beside_or_beneath_its_label(page_text):
    assert list_entries(page_text) == [("amount", "750")]


def test_columns_keep_their_own_values():
    entries = list_entries("""
        From:               To:
        KARMA DORJI         XXXX4821
        XXXX1234            NORBU SHOP
    """)

    assert entries == [("payer", "KARMA DORJI XXXX1234"), ("payee", "XXXX4821 NORBU SHOP")]


def test_wrapped_label_is_joined():
    assert list_entries("Digital Receipt     482913\nNo") == [("reference", "482913")]


@pytest.mark.parametrize(
    ("label", "expected_role"), [("Jrni. No", "reference"), ("RRN0", "rrn"), ("Beneficiaty Acc No", "payee")]
)
def test_misread_label_is_matched(label, expected_role):
    assert list_entries(f"{label}    482913") == [(expected_role, "482913")]


def test_label_word_inside_a_name_is_no_label():
    assert list_entries("Paid to\nTime Out Cafe") == [("payee", "Time Out Cafe")]


def test_label_at_the_end_of_a_sentence_line_takes_the_next_line():
    entries = list_entries("Your money has been moved over to\nNorbu Shop")

    assert entries[-1] == ("payee", "Norbu Shop")


def test_generic_account_label_belongs_to_the_party_above():
    entries = list_entries("Recipient details\n\nAccount No      XXXX4821")

    assert entries[-1] == ("payee", "XXXX4821")


def test_value_of_an_unknown_label_does_not_join_the_row_above():
    entries = list_entries("""
        Pay To              Norbu Shop
        Funding pocket      XXXX1234
    """)

    assert entries[0] == ("payee", "Norbu Shop")


def test_labels_of_adjacent_rows_are_not_joined():
    entries = list_entries("To Account      XXXX4821\nDate            09 Jan 2026")

    assert entries == [("payee", "XXXX4821"), ("date", "09 Jan 2026")]


@pytest.mark.parametrize("page_text", ["Beneficiary: Nima", "Beneficiary\nNima"])
def test_name_that_resembles_a_label_suffix_stays_a_value(page_text):
    assert list_entries(page_text) == [("payee", "Nima")]
