import json
import subprocess
import sys
from io import BytesIO
from pathlib import Path

import pytest

from tests.statements.support import CREDIT_LINE, SAMPLE_PATH, build_csv
from tests.support.clients import get_error


def upload_statement(device, data, **columns):
    return device.post(
        "/statements/parse", data={"statement": (BytesIO(data), "a.csv")}, query_string=columns
    )


def run_python(*arguments):
    return subprocess.run([sys.executable, *arguments], capture_output=True, text=True, check=False)


def test_route_returns_the_credits_of_the_assigned_columns(device):
    response = upload_statement(device, build_csv(CREDIT_LINE), date=0, reference=1, credit=3)

    assert response.json["contents"] == {
        "period": {"startDate": "2027-01-05", "endDate": "2027-01-05"},
        "credits": [{"date": "2027-01-05", "amount": 75000, "description": "", "reference": "Karma"}],
        "unreadableRows": [],
    }


def test_route_stores_no_record_and_no_file(environment, device):
    media_directory = Path(environment["MEDIA_URL"])
    cursor, paths = device.get_cursor(), set(media_directory.rglob("*"))

    assert upload_statement(device, SAMPLE_PATH.read_bytes()).status_code == 200

    assert (device.get_cursor(), set(media_directory.rglob("*"))) == (cursor, paths)


@pytest.mark.parametrize("byte_count", [10 * 1024 * 1024 + 1, 11 * 1024 * 1024])
def test_route_refuses_a_file_over_10_megabytes(device, byte_count):
    assert get_error(upload_statement(device, bytes(byte_count))) == (413, "statement_too_large")


def test_command_prints_one_json_line_for_each_credit():
    result = run_python("-m", "tsideb.statements", SAMPLE_PATH)

    assert [json.loads(line) for line in result.stdout.splitlines()] == [
        {"date": "2027-01-05", "amount": 75000, "description": "MBOB/700514482913/Karma Wangmo"},
        {"date": "2027-01-08", "amount": 12500050, "description": "IMPS 700811220456, Sonam Dorji"},
        {"date": "2027-01-14", "amount": 128000, "description": "QR ཀརྨ་རྡོ་རྗེ"},
    ]


def test_command_names_an_ambiguous_column(tmp_path):
    path = tmp_path / "statement.csv"
    path.write_bytes(build_csv("Date,Amount", "05/01/2027,750"))

    result = run_python("-m", "tsideb.statements", path)

    assert (result.returncode, result.stdout) == (1, "")
    assert "the credit column is ambiguous among {0: 'Date', 1: 'Amount'}" in result.stderr


def test_command_imports_neither_flask_nor_the_database():
    script = "import sys, tsideb.statements.__main__; print({'flask', 'sqlalchemy'} & sys.modules.keys())"

    assert run_python("-c", script).stdout == "set()\n"
