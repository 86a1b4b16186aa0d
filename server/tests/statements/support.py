from io import BytesIO
from pathlib import Path
from zipfile import ZIP_DEFLATED, ZipFile

import pytest
from openpyxl import Workbook

from tsideb.errors import ApiError
from tsideb.statements.parser import parse_statement_file

SAMPLE_PATH = Path(__file__).parent / "fixtures" / "deposit-columns.csv"
HEADER = "Date,Narration,Withdrawal,Deposit,Balance"
CREDIT_LINE = "05/01/2027,Karma,,750.00,10750.00"
EXPECTED_CREDITS = [("2027-01-05", 75000, "Karma")]


def build_csv(*lines):
    return "\n".join(lines).encode()


def build_xlsx(*sheets):
    workbook, stream = Workbook(), BytesIO()
    workbook.remove(workbook.active)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    workbook.save(stream)
    return stream.getvalue()


def replace_sheet_xml(data, old, new):
    stream = BytesIO()
    with ZipFile(BytesIO(data)) as source, ZipFile(stream, "w", ZIP_DEFLATED) as target:
        for name in source.namelist():
            content = source.read(name)
            target.writestr(name, content.replace(old, new) if "worksheets/" in name else content)
    return stream.getvalue()


def add_part(data, name, content):
    stream = BytesIO(data)
    with ZipFile(stream, "a", ZIP_DEFLATED) as archive:
        archive.writestr(name, content)
    return stream.getvalue()


def read_credits(data, columns=None):
    """Return the credits of a statement that has no unreadable row."""
    contents = parse_statement_file(data, columns).contents
    assert contents.unreadable_rows == []
    return [(credit.date.isoformat(), credit.amount, credit.description) for credit in contents.credits]


def get_refusal(data):
    with pytest.raises(ApiError) as error:
        parse_statement_file(data)
    return error.value.body
