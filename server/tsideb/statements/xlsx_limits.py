"""Measures a workbook before calamine loads it.

calamine allocates a sheet's whole bounding rectangle and copies a shared string into each cell that
references it, so a file of 5 kB can require gigabytes.
"""

from functools import lru_cache
from io import BytesIO
from string import ascii_uppercase, digits
from xml.parsers import expat
from zipfile import ZipFile

from tsideb.statements.limits import (
    MAX_COLUMN_COUNT,
    MAX_LEADING_ROW_COUNT,
    MAX_ROW_COUNT,
    MAX_ROW_NUMBER,
    enforce_limit,
)

# A workbook of MAX_ROW_COUNT rows and ten columns expands to about 30 MB.
MAX_EXPANDED_BYTE_COUNT = 40 * 1024 * 1024
# Parsing time follows the number of XML tags. A cell has up to six, so this admits ten full columns.
MAX_TAG_COUNT = 64 * MAX_ROW_COUNT
MAX_CELL_COUNT = 40 * MAX_ROW_COUNT
# Compared with an upper bound: the longest shared string times the number of references to any.
MAX_SHARED_STRING_BYTE_COUNT = 512 * 1024 * 1024


class PartScanner:
    """Measures one XML part: a sheet's cells, or the table of shared strings."""

    def __init__(self) -> None:
        self.height = self.width = 0
        self.string_reference_count = self.max_string_byte_count = 0
        self._row_number = self._cell_row_number = 1
        self._column_number = self._string_offset = 0
        self._parser = expat.ParserCreate()
        self._parser.StartElementHandler = self._start_element
        self._parser.EndElementHandler = self._end_element
        self._parser.StartDoctypeDeclHandler = _refuse_doctype

    def scan_part(self, content: bytes) -> None:
        self._parser.Parse(content, True)

    def _start_element(self, name: str, attributes: dict[str, str]) -> None:
        match name.rpartition(":")[2]:
            case "c":
                self._start_cell(attributes)
            case "v" | "is":
                self.height = max(self.height, self._cell_row_number)
                self.width = max(self.width, self._column_number)
            case "row":
                self._row_number = int(attributes.get("r", self._row_number))
                enforce_limit(self._row_number, MAX_ROW_NUMBER, "rows")

    def _start_cell(self, attributes: dict[str, str]) -> None:
        if address := attributes.get("r"):
            letters = address.rstrip(digits)
            self._cell_row_number = int(address.removeprefix(letters))
            self._column_number = _parse_column_number(letters)
        else:
            self._cell_row_number = self._row_number
            self._column_number += 1
        if attributes.get("t") == "s":
            self.string_reference_count += 1

    def _end_element(self, name: str) -> None:
        match name.rpartition(":")[2]:
            case "row":
                self._row_number += 1
                self._column_number = 0
            case "si":
                offset = self._parser.CurrentByteIndex
                self.max_string_byte_count = max(self.max_string_byte_count, offset - self._string_offset)
                self._string_offset = offset


def build_checked_workbook(data: bytes) -> BytesIO:
    """Return a copy with only the XML parts, so that calamine reads nothing that was not measured."""
    content_by_name = _read_xml_parts(data)
    _check_tag_counts(list(content_by_name.values()))
    _check_cell_sizes(list(content_by_name.values()))
    stream = BytesIO()
    with ZipFile(stream, "w") as archive:
        for name, content in content_by_name.items():
            archive.writestr(name, content)
    stream.seek(0)
    return stream


def _read_xml_parts(data: bytes) -> dict[str, bytes]:
    content_by_name = {}
    with ZipFile(BytesIO(data)) as archive:
        members = [member for member in archive.infolist() if member.filename.endswith((".xml", ".rels"))]
        enforce_limit(sum(member.file_size for member in members), MAX_EXPANDED_BYTE_COUNT, "expanded bytes")
        for member in members:
            with archive.open(member) as stream:
                content_by_name[member.filename] = stream.read(member.file_size + 1)
    return content_by_name


def _check_tag_counts(parts: list[bytes]) -> None:
    """Refuse a long statement before any XML is parsed."""
    for content in parts:
        enforce_limit(content.count(b"</row>") - MAX_LEADING_ROW_COUNT, MAX_ROW_COUNT, "rows")
    enforce_limit(sum(content.count(b"<") for content in parts), MAX_TAG_COUNT, "XML tags")


def _check_cell_sizes(parts: list[bytes]) -> None:
    cell_count = reference_count = max_string_byte_count = 0
    for content in filter(None, parts):
        scanner = PartScanner()
        scanner.scan_part(content)
        cell_count += scanner.height * scanner.width
        reference_count += scanner.string_reference_count
        max_string_byte_count = max(max_string_byte_count, scanner.max_string_byte_count)
    enforce_limit(cell_count, MAX_CELL_COUNT, "cells")
    enforce_limit(
        reference_count * max_string_byte_count, MAX_SHARED_STRING_BYTE_COUNT, "bytes of shared strings"
    )


@lru_cache
def _parse_column_number(letters: str) -> int:
    """Return 1 for A and 27 for AA."""
    number = 0
    for letter in letters.upper():
        number = number * len(ascii_uppercase) + ascii_uppercase.index(letter) + 1
        enforce_limit(number, MAX_COLUMN_COUNT, "columns")
    return number


def _refuse_doctype(*_declaration: object) -> None:
    raise ValueError("a workbook part must not have a DOCTYPE, which can declare entities")
