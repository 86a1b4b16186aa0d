import pytest

from tests.statements.support import CREDIT_LINE, EXPECTED_CREDITS, HEADER, build_csv, read_credits
from tsideb.statements.parser import parse_statement_file
from tsideb.statements.schemas import StatementColumns

LINES_BY_LAYOUT = {
    "deposit": [HEADER, CREDIT_LINE, "06/01/2027,ATM,200.00,,10550.00"],
    "journal": ["Tran Date,Particulars,Journal No,Debit,Credit", "05-Jan-27,Karma,48291,0.00,750"],
    "decorated headings": [
        "\ufeff TXN. DATE ,NARRATION,Debit (Nu.),Credit Amount in Nu",
        "5/1/27,Karma,-,750",
    ],
    "rupee headings": ["Date,Remarks,Withdrawals (Rs.),Deposit Amount (INR )", "05/01/2027,Karma,0.0,750.0"],
    "abbreviated description": ["Post Date,Transaction Desc,Debit,Credit", "05/01/2027,Karma,,750"],
    "combined description": ["Trn Dt,Description/Narration,Debit,Credit", "05/01/2027,Karma,,750"],
    "value date": ["Value Date,Date,Remarks,Narration,Credit", "07/01/2027,05/01/2027,Other,Karma,750"],
    "direction column": ["Date,Details,Amount,Dr/Cr", "05/01/2027,Karma,750,CR", "06/01/2027,ATM,200,Dr."],
    "balance direction": [
        "Date,Details,Type,Amount,Balance,Dr/Cr",
        "05/01/2027,Karma,C,750,950,Cr",
        "06/01/2027,ATM,D,200,750,Cr",
    ],
    "direction suffix": ["Date,Details,Amount", "05/01/2027,Karma,750.00 Cr", "06/01/2027,ATM,200.00(Dr)"],
    "signed amount": ["Date,Details,Amount", "05/01/2027,Karma,750", "06/01/2027,ATM,-200"],
}


@pytest.mark.parametrize("layout", LINES_BY_LAYOUT)
def test_layouts_give_the_same_credits(layout):
    assert read_credits(build_csv(*LINES_BY_LAYOUT[layout])) == EXPECTED_CREDITS


def test_utr_column_outranks_the_transaction_id_as_reference():
    statement = parse_statement_file(
        build_csv("Tran Id,Date,UTR Number,Credit", "S1,05/01/2027,700514482913,750")
    )

    assert statement.contents.credits[0].reference == "700514482913"


@pytest.mark.parametrize("delimiter", [";", "\t", "|"])
def test_delimiter_is_found_despite_commas_in_titles_and_amounts(delimiter):
    row = delimiter.join(["05/01/2027", "Karma", "", "750.00", "1,10,750.00"])

    data = build_csv("Bank, Norzin Lam, Thimphu, Bhutan", HEADER.replace(",", delimiter), row)

    assert read_credits(data) == EXPECTED_CREDITS


@pytest.mark.parametrize("line_end", ["\r\n", "\r"])
def test_line_ends_give_the_same_credits(line_end):
    assert read_credits(f"{HEADER}{line_end}{CREDIT_LINE}{line_end}".encode()) == EXPECTED_CREDITS


def test_unknown_headings_give_a_preview_without_contents():
    statement = parse_statement_file(build_csv("Statement", "Day,Payer,Received", "05/01/2027,Karma,750"))

    assert statement.contents is None
    assert [(column.heading, column.samples) for column in statement.preview] == [
        ("Day", ["05/01/2027"]),
        ("Payer", ["Karma"]),
        ("Received", ["750"]),
    ]


@pytest.mark.parametrize("header", ["Date,Narration,Amount,Balance", "Date,Narration,Credit,Credit"])
def test_ambiguous_money_column_is_left_for_the_owner(header):
    statement = parse_statement_file(build_csv(header, "05/01/2027,Karma,750,950"))

    assert (statement.columns, statement.contents) == (StatementColumns(date=0, description=1), None)


def test_assigned_columns_read_the_first_row_of_a_file_without_a_header():
    columns = StatementColumns(date=0, description=1, credit=3)

    assert read_credits(build_csv(CREDIT_LINE, "06/01/2027,ATM,200.00,,1.00"), columns) == EXPECTED_CREDITS
