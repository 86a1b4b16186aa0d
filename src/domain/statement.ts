import { sumBy } from 'es-toolkit';

import type { DateRange, LocalDate } from './dates';
import type { Customer, Transaction } from './records';

export const RECENT_LINE_COUNT = 10;

/** An image or text with more lines is illegible in a chat. A PDF has no limit. */
export const MAX_MESSAGE_LINE_COUNT = 20;

/** `recent` is the last `RECENT_LINE_COUNT` entries. */
export type StatementScope = 'recent' | 'all' | DateRange;

/** Holds no note or reference, so that no form of a statement can show one. */
export interface StatementLine extends Pick<Transaction, 'id' | 'kind' | 'method' | 'billNumber'> {
  date: LocalDate;
  itemNames: string[];
  /** The rest of the sale was paid at the counter. */
  isSplitPayment: boolean;
  /** Null when the entry has no due date of its own, or is paid. */
  dueDate: LocalDate | null;
  balanceChange: number;
  /** The balance after this line. */
  balance: number;
}

/** The model behind the image, the text and the PDF. `broughtForward` plus every line is `closingBalance`. */
export interface Statement {
  customer: Pick<Customer, 'name' | 'phoneE164'>;
  /** Null for the scope `recent`, and for `all` without entries. */
  startDate: LocalDate | null;
  endDate: LocalDate;
  broughtForward: number;
  /** How many lines `truncateStatement` moved into `broughtForward`. */
  omittedLineCount: number;
  /** Oldest first. */
  lines: StatementLine[];
  closingBalance: number;
  /** 0 when the statement ends before today. */
  overdueAmount: number;
}

export function sumBalanceChanges(lines: StatementLine[]): number {
  return sumBy(lines, (line) => line.balanceChange);
}

/** Keeps the newest `MAX_MESSAGE_LINE_COUNT` lines and adds the others to `broughtForward`. */
export function truncateStatement(statement: Statement): Statement {
  const omittedLines = statement.lines.slice(0, -MAX_MESSAGE_LINE_COUNT);
  return {
    ...statement,
    broughtForward: statement.broughtForward + sumBalanceChanges(omittedLines),
    omittedLineCount: statement.omittedLineCount + omittedLines.length,
    lines: statement.lines.slice(omittedLines.length),
  };
}
