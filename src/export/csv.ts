import { strToU8 } from 'fflate';
import Papa from 'papaparse';

export type CsvValue = string | number | null | undefined;

/** Without it, Excel reads UTF-8 in the computer's legacy encoding and garbles Dzongkha. */
const BYTE_ORDER_MARK = '\uFEFF';
const LINE_END = '\r\n';

const FORMULA_START = String.raw`\s*[=+\-@]|[\t\r]`;
/** Excel would round "700914482913", drop the zeros of "0042" and turn "3-4" into a date. */
const NUMERIC_TEXT = String.raw`\d[\d.,/e-]*$`;
const ISO_DATE = String.raw`\d{4}-\d\d-\d\d$`;
const ESCAPED_TEXT_PATTERN = new RegExp(`^(?!${ISO_DATE})(?:${FORMULA_START}|${NUMERIC_TEXT})`, 'i');

/** Text is always quoted, so that a spreadsheet that splits at semicolons finds no formula inside it. */
function formatRows(rows: CsvValue[][]): string {
  const quotes = (value: CsvValue): boolean => typeof value === 'string';
  return Papa.unparse(rows, { quotes, newline: LINE_END, escapeFormulae: ESCAPED_TEXT_PATTERN }) + LINE_END;
}

export function encodeCsvHeader(headings: string[]): Uint8Array {
  return strToU8(BYTE_ORDER_MARK + formatRows([headings]));
}

/** A string that a spreadsheet would evaluate or convert gets a leading apostrophe. Numbers stay numbers. */
export function encodeCsvRows(rows: CsvValue[][]): Uint8Array {
  return strToU8(rows.length === 0 ? '' : formatRows(rows));
}
