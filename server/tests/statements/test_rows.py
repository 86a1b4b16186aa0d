from datetime import date

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tests.statements.support import CREDIT_LINE, EXPECTED_CREDITS, HEADER, build_csv, read_credits
from tsideb.statements.parser import parse_statement_file


@pytest.mark.parametrize(
    "line",
    [
        ",,,,",
        HEADER,
        "01/01/2027,Opening Balance,,10000.00,10000.00",
        "01/01/2027,BALANCE B/F,,10000.00,",
        "Closing balance as on 31 Jan 2027,,,,10750.00",
        "Total,,0.00,750.00,",
        "31/01/2027,Grand Total:,0.00,750.00,",
        "This is a computer generated statement.",
        "STATEMENT SUMMARY :-\nOpening Balance,,Debits,Credits,Closing Bal\n45000,,0,750,45750",
    ],
)
def test_row_without_a_transaction_is_skipped(line):
    assert read_credits(build_csv("Account,200124821", "", HEADER, CREDIT_LINE, line)) == EXPECTED_CREDITS


def test_credit_after_a_summary_table_is_read():
    assert read_credits(build_csv(HEADER, "Account Summary", ",,0,750,", CREDIT_LINE)) == EXPECTED_CREDITS


def test_payer_named_like_a_total_is_a_credit():
    data = build_csv(HEADER, "05/01/2027,Total Solutions,,750,")

    assert read_credits(data) == [("2027-01-05", 75000, "Total Solutions")]


def test_identical_rows_stay_two():
    assert read_credits(build_csv(HEADER, CREDIT_LINE, CREDIT_LINE)) == EXPECTED_CREDITS * 2


@pytest.mark.parametrize(
    "text", ["05/01/2027,Karma,,750,\n,RRN 7005,,,", '05/01/2027,"Karma\nRRN 7005",,750,']
)
def test_wrapped_description_is_joined(text):
    assert read_credits(build_csv(HEADER, text)) == [("2027-01-05", 75000, "Karma RRN 7005")]


def test_reversal_in_the_credit_column_is_no_credit():
    assert read_credits(build_csv(HEADER, "05/01/2027,Reversal,,-750.00,")) == []


@pytest.mark.parametrize(
    ("line", "expected_code"),
    [
        ("31/02/2027,Sonam,,200.00,", "invalid_date"),
        (",Sonam,,200.00,", "invalid_date"),
        ("06/01/2027 Sonam 200", "invalid_date"),
        ("Sonam 200.00", "invalid_date"),
        ("06/01/2027,Sonam,,#VALUE!,", "invalid_amount"),
        ("06/01/2027,Sonam,,,10950.00", "invalid_amount"),
        ("06/01/2027,Sonam,200.00,10950.00", "unknown_direction"),
        ("06/01/2027,ATM, Thimphu,200.00,,10550.00", "extra_cells"),
    ],
)
def test_unreadable_row_is_listed_with_its_number(line, expected_code):
    contents = parse_statement_file(build_csv(HEADER, "", line, CREDIT_LINE)).contents

    assert [(row.row_number, row.code) for row in contents.unreadable_rows] == [(3, expected_code)]
    assert len(contents.credits) == 1


def test_amount_without_its_direction_is_listed():
    data = build_csv("Date,Details,Amount,Dr/Cr", "05/01/2027,Karma,750,Cr", "06/01/2027,Sonam,200,")

    [row] = parse_statement_file(data).contents.unreadable_rows

    assert (row.code, row.text) == ("unknown_direction", "06/01/2027 | Sonam | 200")


@pytest.mark.parametrize(
    ("title", "start_day", "end_day"),
    [
        ("Statement", 5, 8),
        ("Period: 01-Jan-2027 to 31/01/2027", 1, 31),
        ("Printed 02/02/2027,Period: 01/01/2027 to 31/01/2027", 1, 31),
        ("Start Date:,1 Jan 2027\nEnd Date:,31 Jan 2027", 1, 31),
        ("Period: 06/01/2027 to 31/01/2027", 5, 8),
        ("Opened 01/01/2027,Printed 31/01/2027", 5, 8),
    ],
)
def test_period_is_the_stated_one_or_else_spans_credits_and_debits(title, start_day, end_day):
    period = parse_statement_file(
        build_csv(title, HEADER, "08/01/2027,ATM,200,,", CREDIT_LINE)
    ).contents.period

    assert (period.start_date, period.end_date) == (date(2027, 1, start_day), date(2027, 1, end_day))


@settings(derandomize=True, deadline=None, database=None)
@given(st.text("123456789.,' eNu", min_size=1, max_size=12))
def test_row_with_any_deposit_text_is_a_credit_or_is_listed(cell):
    contents = parse_statement_file(build_csv(HEADER, f'05/01/2027,Karma,,"{cell}",')).contents

    assert len(contents.credits) + len(contents.unreadable_rows) == 1
