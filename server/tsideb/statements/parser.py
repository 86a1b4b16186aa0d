"""Parses a statement file."""

from tsideb.errors import ApiError, ErrorCode
from tsideb.statements.contents import read_contents
from tsideb.statements.csv_reader import read_csv_rows
from tsideb.statements.layout import build_preview, detect_columns, detect_layout
from tsideb.statements.limits import MAX_BYTE_COUNT, MAX_ROW_COUNT, enforce_limit
from tsideb.statements.schemas import ParsedStatement, StatementColumns
from tsideb.statements.table import Row
from tsideb.statements.xlsx_reader import read_xlsx_rows

ZIP_SIGNATURE = b"PK\x03\x04"
UNSUPPORTED_FORMAT_BY_SIGNATURE = {
    b"%PDF": "a PDF",
    b"\xd0\xcf\x11\xe0": "an XLS or password-protected workbook",
    b"\xff\xd8\xff": "a JPEG image",
    b"\x89PNG": "a PNG image",
}


def parse_statement_file(data: bytes, assigned_columns: StatementColumns | None = None) -> ParsedStatement:
    """Complete `assigned_columns` replace the detected ones. Raises ApiError for an unusable file."""
    layout = detect_layout(_read_rows(data))
    enforce_limit(len(layout.body_rows), MAX_ROW_COUNT, "rows")
    columns = (
        assigned_columns if assigned_columns and assigned_columns.is_complete else detect_columns(layout)
    )
    contents = read_contents(layout, columns) if columns.is_complete else None
    return ParsedStatement(columns=columns, preview=build_preview(layout), contents=contents)


def _read_rows(data: bytes) -> list[Row]:
    enforce_limit(len(data), MAX_BYTE_COUNT, "bytes")
    for signature, format_name in UNSUPPORTED_FORMAT_BY_SIGNATURE.items():
        if data.startswith(signature):
            message = f"statement is {format_name}; download it as CSV or XLSX"
            raise ApiError(ErrorCode.STATEMENT_FORMAT_UNSUPPORTED, message)
    return read_xlsx_rows(data) if data.startswith(ZIP_SIGNATURE) else read_csv_rows(data)
