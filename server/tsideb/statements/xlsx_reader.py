"""Reads the rows of the sheet that holds the statement in an XLSX workbook."""

from contextlib import closing
from io import BytesIO
from zipfile import ZipFile

from openpyxl import load_workbook

from tsideb.errors import ApiError, ErrorCode
from tsideb.statements.layout import find_header_index
from tsideb.statements.limits import (
    MAX_EXPANDED_BYTE_COUNT,
    MAX_LEADING_ROW_COUNT,
    MAX_ROW_COUNT,
    MAX_SHEET_COUNT,
    enforce_limit,
)
from tsideb.statements.table import Row, build_rows

# Parsing time follows the number of XML tags. A cell has up to six, so this admits ten full columns.
MAX_TAG_COUNT = 64 * MAX_ROW_COUNT


def read_xlsx_rows(data: bytes) -> list[Row]:
    try:
        _check_expanded_size(data)
        rows_by_title = _read_sheets(data)
    except ApiError:
        raise
    # openpyxl has no error type of its own: a damaged part raises anything from KeyError to zlib.error.
    except Exception as error:
        message = "file is not a readable XLSX workbook; download the statement again as CSV or XLSX"
        raise ApiError(ErrorCode.STATEMENT_MALFORMED, message) from error
    rows = _select_sheet(rows_by_title)
    column_count = max((len(row.cells) for row in rows), default=0)
    return [Row(number, cells + [""] * (column_count - len(cells))) for number, cells in rows]


def _check_expanded_size(data: bytes) -> None:
    """Refuse an oversized workbook before any XML is parsed."""
    with ZipFile(BytesIO(data)) as archive:
        members = archive.infolist()
        enforce_limit(sum(member.file_size for member in members), MAX_EXPANDED_BYTE_COUNT, "expanded bytes")
        tag_count = 0
        for member in members:
            with archive.open(member) as stream:
                content = stream.read(member.file_size + 1)
            tag_count += content.count(b"<")
            enforce_limit(content.count(b"</row>") - MAX_LEADING_ROW_COUNT, MAX_ROW_COUNT, "rows")
            enforce_limit(tag_count, MAX_TAG_COUNT, "XML tags")


def _read_sheets(data: bytes) -> dict[str, list[Row]]:
    rows_by_title = {}
    with closing(load_workbook(BytesIO(data), read_only=True, data_only=True, keep_links=False)) as workbook:
        enforce_limit(len(workbook.worksheets), MAX_SHEET_COUNT, "sheets")
        for sheet in workbook.worksheets:
            if sheet.sheet_state == "visible":
                # Report generators often declare a wrong size, at which openpyxl would stop reading.
                sheet.reset_dimensions()
                records = ([_format_value(value) for value in values] for values in sheet.values)
                rows_by_title[sheet.title] = build_rows(records)
    return rows_by_title


def _select_sheet(rows_by_title: dict[str, list[Row]]) -> list[Row]:
    titles = [title for title, rows in rows_by_title.items() if find_header_index(rows) is not None]
    if len(titles) > 1:
        message = f"sheets {titles} each hold a statement; save each as a file of its own"
        raise ApiError(ErrorCode.STATEMENT_SHEETS_AMBIGUOUS, message)
    return rows_by_title[titles[0]] if titles else max(rows_by_title.values(), key=len, default=[])


def _format_value(value: object) -> str:
    # Excel keeps 15 significant digits; further ones are binary rounding error.
    if isinstance(value, float):
        return f"{value:.15g}"
    return "" if value is None else str(value)
