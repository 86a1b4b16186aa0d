"""The route that parses a bank statement."""

from flask import Response
from flask_openapi3.models.file import FileStorage
from werkzeug.exceptions import RequestEntityTooLarge

from tsideb.auth.access import Access
from tsideb.error_handlers import build_error_response
from tsideb.routing import MULTIPART_OVERHEAD_BYTES, FeatureBlueprint
from tsideb.schemas import ParameterModel
from tsideb.statements.limits import MAX_BYTE_COUNT, build_size_error
from tsideb.statements.parser import parse_statement_file
from tsideb.statements.schemas import ParsedStatement, StatementColumns
from tsideb.threads import run_in_thread

blueprint = FeatureBlueprint("statements", __name__)


class StatementUpload(ParameterModel):
    statement: FileStorage


@blueprint.add_operation(
    "POST",
    "/statements/parse",
    Access.DEVICE,
    ParsedStatement,
    max_body_bytes=MAX_BYTE_COUNT + MULTIPART_OVERHEAD_BYTES,
)
def parse_statement(query: StatementColumns, form: StatementUpload) -> ParsedStatement:
    """Return the credits of a CSV or XLSX bank statement, without storing it."""
    data = form.statement.read()
    return run_in_thread(lambda: parse_statement_file(data, query))


@blueprint.errorhandler(RequestEntityTooLarge)
def handle_oversized_statement(_error: RequestEntityTooLarge) -> Response:
    return build_error_response(build_size_error(MAX_BYTE_COUNT, "bytes"))
