from datetime import date

import pytest

from tests.statements.support import (
    CREDIT_LINE,
    EXPECTED_CREDITS,
    HEADER,
    add_part,
    build_csv,
    build_xlsx,
    get_refusal,
    read_credits,
    replace_sheet_xml,
)
from tsideb.statements.parser import parse_statement_file

SHEET = [["Statement"], [], HEADER.split(","), [date(2027, 1, 5), "Karma", None, 750]]


@pytest.mark.parametrize("cell", [date(2027, 1, 5), "05/01/2027", 46392])
def test_xlsx_date_may_be_typed_text_or_a_serial_number(cell):
    data = build_xlsx([HEADER.split(","), [cell, "Karma", None, 749.9999999999999]])

    assert read_credits(data) == EXPECTED_CREDITS


def test_xlsx_error_cell_is_listed_with_its_row_number():
    data = build_xlsx([[], HEADER.split(","), ["05/01/2027", "Karma", 0, "#VALUE!"]])

    [row] = parse_statement_file(data).contents.unreadable_rows

    assert (row.row_number, row.text) == (3, "05/01/2027 | Karma | 0 | #VALUE!")


def test_formatted_empty_row_at_the_end_of_the_sheet_is_ignored():
    row = b'<row r="1048576"><c r="E1048576" s="1"/></row>'

    assert (
        read_credits(replace_sheet_xml(build_xlsx(SHEET), b"</sheetData>", row + b"</sheetData>"))
        == EXPECTED_CREDITS
    )


def test_statement_is_found_behind_a_cover_sheet():
    assert read_credits(build_xlsx([["Notes"]] * 9, SHEET)) == EXPECTED_CREDITS


def test_rows_beyond_the_declared_sheet_size_are_read():
    data = replace_sheet_xml(build_xlsx(SHEET), b"A1:E4", b"A1:A1")

    assert read_credits(data) == EXPECTED_CREDITS


def test_two_statement_sheets_are_refused_by_name():
    refusal = get_refusal(build_xlsx(SHEET, SHEET))

    assert refusal.code == "statement_sheets_ambiguous"
    assert "['Sheet', 'Sheet1']" in refusal.message


def test_month_first_dates_are_refused_with_the_row_and_value():
    refusal = get_refusal(build_csv(HEADER, "01/05/2027,Karma,,750,", "01/14/2027,Sonam,,200,"))

    assert refusal.code == "statement_dates_ambiguous"
    assert refusal.message.startswith("row 3: date '01/14/2027' is month first")


@pytest.mark.parametrize(
    ("data", "expected_code"),
    [
        pytest.param(b"%PDF-1.7", "statement_format_unsupported", id="pdf"),
        pytest.param(b"\xd0\xcf\x11\xe0\xa1\xb1", "statement_format_unsupported", id="xls"),
        pytest.param(HEADER.encode("utf-16"), "statement_not_utf8", id="utf-16"),
        pytest.param(HEADER.encode("utf-16-le"), "statement_not_utf8", id="utf-16 without BOM"),
        pytest.param("Café".encode("cp1252"), "statement_not_utf8", id="cp1252"),
        pytest.param(b"", "statement_empty", id="empty"),
        pytest.param(b"Name,Phone\nKarma,17123456", "statement_empty", id="other table"),
        pytest.param(b"PK\x03\x04truncated", "statement_malformed", id="truncated xlsx"),
        pytest.param(
            build_csv(HEADER, '04/01/2027,"Sonam,,200,', CREDIT_LINE),
            "statement_malformed",
            id="unclosed quote",
        ),
        pytest.param(b"," * 100, "statement_too_large", id="101 columns"),
    ],
)
def test_unusable_file_is_refused(data, expected_code):
    assert get_refusal(data).code == expected_code


def test_more_than_12_sheets_are_refused():
    assert get_refusal(build_xlsx(SHEET, *[[]] * 12)).code == "statement_too_large"


def test_more_than_50000_rows_are_refused():
    assert get_refusal(build_csv(HEADER, *[CREDIT_LINE] * 50_001)).code == "statement_too_large"


@pytest.mark.parametrize(
    ("xml", "repeat_count", "expected_limit"),
    [
        (b" ", 41 * 1024 * 1024, "41943040 expanded bytes"),
        (b"<row></row>", 51_000, "50000 rows"),
        (b"<row/>", 3_300_000, "3200000 XML tags"),
        (b'<row r="999999999"/>', 1, "1048576 rows"),
        (b'<row r="9"><c r="XFD9"/></row>', 1, "100 columns"),
        (b'<row r="900000"><c r="CV900000"><v>1</v></c></row>', 1, "2000000 cells"),
        (b'<row r="900000"/><row><c/><c/><c><v>1</v></c></row>', 1, "2000000 cells"),
    ],
)
def test_small_workbook_that_expands_past_a_limit_is_refused(xml, repeat_count, expected_limit):
    data = replace_sheet_xml(build_xlsx(SHEET), b"</sheetData>", xml * repeat_count + b"</sheetData>")

    assert f"more than {expected_limit}" in get_refusal(data).message


def test_long_shared_string_in_many_cells_is_refused():
    rows = b'<row><c t="s"><v>0</v></c></row>' * 1000
    data = replace_sheet_xml(build_xlsx(SHEET), b"</sheetData>", rows + b"</sheetData>")
    data = add_part(data, "xl/sharedStrings.xml", f"<sst><si><t>{'a' * 600_000}</t></si></sst>")

    assert "bytes of shared strings" in get_refusal(data).message


def test_xml_entity_declaration_is_refused():
    data = replace_sheet_xml(build_xlsx(SHEET), b"<worksheet", b'<!DOCTYPE x [<!ENTITY a "b">]><worksheet')

    assert get_refusal(data).code == "statement_malformed"
