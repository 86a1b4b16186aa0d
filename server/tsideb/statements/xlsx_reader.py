"""Reads the rows of the sheet that holds the statement in an XLSX workbook."""

from python_calamine import CalamineWorkbook, CellError, SheetTypeEnum, SheetVisibleEnum

from tsideb.errors import ApiError, ErrorCode
from tsideb.statements.layout import find_header_index
from tsideb.statements.limits import MAX_SHEET_COUNT, enforce_limit
from tsideb.statements.table import Row, build_rows
from tsideb.statements.xlsx_limits import build_checked_workbook


def read_xlsx_rows(data: bytes) -> list[Row]:
    try:
        return _select_sheet(_read_sheets(data))
    except ApiError:
        raise
    # A damaged archive raises anything from BadZipFile and zlib.error to ExpatError and CalamineError.
    except Exception as error:
        message = "file is not a readable XLSX workbook; download the statement again as CSV or XLSX"
        raise ApiError(ErrorCode.STATEMENT_MALFORMED, message) from error


def _read_sheets(data: bytes) -> dict[str, list[Row]]:
    with CalamineWorkbook.from_filelike(build_checked_workbook(data)) as workbook:
        enforce_limit(len(workbook.sheet_names), MAX_SHEET_COUNT, "sheets")
        return {
            sheet.name: _read_sheet(workbook, sheet.name)
            for sheet in workbook.sheets_metadata
            if sheet.typ == SheetTypeEnum.WorkSheet and sheet.visible == SheetVisibleEnum.Visible
        }


def _read_sheet(workbook: CalamineWorkbook, title: str) -> list[Row]:
    sheet = workbook.get_sheet_by_name(title, load_merged_cells=False)
    records = sheet.to_python(skip_empty_area=False, preserve_errors=True)
    return build_rows(list(map(_format_value, values)) for values in records)


def _select_sheet(rows_by_title: dict[str, list[Row]]) -> list[Row]:
    titles = [title for title, rows in rows_by_title.items() if find_header_index(rows) is not None]
    if len(titles) > 1:
        message = f"sheets {titles} each hold a statement; save each as a file of its own"
        raise ApiError(ErrorCode.STATEMENT_SHEETS_AMBIGUOUS, message)
    return rows_by_title[titles[0]] if titles else max(rows_by_title.values(), key=len, default=[])


def _format_value(value: object) -> str:
    if isinstance(value, float):
        # Excel keeps 15 significant digits; further ones are binary rounding error.
        return f"{value:.0f}" if value.is_integer() else f"{value:.15g}"
    return value.value if isinstance(value, CellError) else str(value)
