"""Command line: prints one JSON line for each credit, and each unreadable row on standard error."""

import argparse
import json
import sys
from pathlib import Path

from tsideb.errors import ApiError
from tsideb.statements.limits import MAX_BYTE_COUNT, MAX_COLUMN_COUNT
from tsideb.statements.parser import parse_statement_file
from tsideb.statements.schemas import StatementColumns, StatementContents


def parse_arguments() -> tuple[Path, StatementColumns]:
    parser = argparse.ArgumentParser(prog="python -m tsideb.statements", description=__doc__)
    parser.add_argument("statement_path", metavar="FILE", type=Path)
    for role in StatementColumns.model_fields:
        description = f"zero-based index of the {role} column"
        parser.add_argument(
            f"--{role}", metavar="INDEX", type=int, choices=range(MAX_COLUMN_COUNT), help=description
        )
    arguments = parser.parse_args()
    columns = StatementColumns.model_validate(vars(arguments))
    if columns != StatementColumns() and not columns.is_complete:
        parser.error("column options must include --date, and --credit or --amount")
    return arguments.statement_path, columns


def read_statement(statement_path: Path, columns: StatementColumns) -> StatementContents:
    try:
        with statement_path.open("rb") as stream:
            statement = parse_statement_file(stream.read(MAX_BYTE_COUNT + 1), columns)
    except (OSError, ApiError) as error:
        sys.exit(f"error: {error}")
    if statement.contents is None:
        role = "date" if statement.columns.date is None else "credit"
        headings = dict(enumerate(column.heading for column in statement.preview))
        sys.exit(f"error: the {role} column is ambiguous among {headings}; pass --date INDEX --credit INDEX")
    return statement.contents


def main() -> None:
    contents = read_statement(*parse_arguments())
    for credit in contents.credits:
        print(json.dumps(credit.model_dump(mode="json", exclude={"reference"})))
    for row in contents.unreadable_rows:
        print(f"row {row.row_number}: {row.code}: {row.text}", file=sys.stderr)


if __name__ == "__main__":
    main()
