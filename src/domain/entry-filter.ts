import { type DateRange, formatDate } from './dates';
import {
  PAYMENT_METHODS,
  type PaymentMethod,
  type Transaction,
  TRANSACTION_KINDS,
  type TransactionKind,
} from './records';

export const FILTER_SOURCES: Transaction['source'][] = ['app', 'till'];
export const VOIDED_FILTERS = ['only', 'hidden'] as const;

export interface EntryFilter {
  /** A part of a customer's name, item, category, note, reference or bill number, or an exact amount. */
  search?: string;
  range?: DateRange;
  /** `sale` includes credit sales. */
  kind?: TransactionKind;
  method?: PaymentMethod;
  category?: string;
  customerId?: string;
  /** The author. A till sale has none. */
  memberId?: string;
  source?: Transaction['source'];
  voided?: (typeof VOIDED_FILTERS)[number];
}

export type EntryFilterParameters = Partial<
  Record<Exclude<keyof EntryFilter, 'range'> | keyof DateRange, string>
>;

function parseRange({ startDate = '', endDate = startDate }: EntryFilterParameters): DateRange | undefined {
  const isValid = [startDate, endDate].every(
    (date) => /^\d{4}-/.test(date) && formatDate(date, 'YYYY-MM-DD') === date,
  );
  return isValid ? { startDate, endDate } : undefined;
}

/** Reads a link's query parameters, and ignores each invalid one. */
export function parseEntryFilter(parameters: EntryFilterParameters): EntryFilter {
  const { search, category, customerId, memberId } = parameters;
  return {
    search,
    category,
    customerId,
    memberId,
    range: parseRange(parameters),
    kind: TRANSACTION_KINDS.find((kind) => kind === parameters.kind),
    method: PAYMENT_METHODS.find((method) => method === parameters.method),
    source: FILTER_SOURCES.find((source) => source === parameters.source),
    voided: VOIDED_FILTERS.find((voided) => voided === parameters.voided),
  };
}
