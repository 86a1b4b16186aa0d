/** A search first finds the dates that can match in the daily projections, then reads only those dates. */
import { and, between, desc, eq, exists, gte, inArray, lt, or, type SQL, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { type LocalDate, toLocalDate } from '@/domain/dates';
import type { EntryFilter } from '@/domain/entry-filter';
import { type KindTotals, sumKindTotals } from '@/domain/kind-totals';
import { MAX_LENGTH } from '@/domain/limits';
import { parseAmount } from '@/domain/money';
import { getVisibleSince } from '@/domain/permissions';

import { isAmong } from '../bulk';
import { containsText, isWithinDates } from '../conditions';
import type { ReadContext } from '../context';
import type { Database } from '../database';
import { PAGE_SIZE, type ResultPage } from '../paging';
import { formatTag } from '../projections/daily-search-terms';
import { customers, dailySearchTerms, dailyTotals, transactions } from '../schema';
import { type Entry, listEntries } from './entries';

/** Bounds the work of one page, which can therefore be short or empty and still have a `nextCursor`. */
const MAX_PAGE_DATE_COUNT = 7;
/** A name that this many customers share occurs on most dates, so it is not worth excluding any. */
const COMMON_NAME_CUSTOMER_COUNT = 100;

export interface ListedEntry extends Entry {
  /** Of all the matching entries on this entry's date. */
  dayTotals: KindTotals;
}

function matchesClassification(
  table: typeof transactions | typeof dailyTotals,
  { kind, method, category }: EntryFilter,
): SQL | undefined {
  return and(
    kind && inArray(table.kind, kind === 'sale' ? ['sale', 'credit_sale'] : [kind]),
    method && eq(table.method, method),
    category ? eq(table.category, category) : undefined,
  );
}

/** The test of the raw JSON comes first, because it spares parsing the items of most rows. */
function hasItemNamed(search: string): SQL | undefined {
  const { items } = transactions;
  return and(
    containsText(items, JSON.stringify(search).slice(1, -1)),
    sql`exists (select 1 from json_each(${items}) where ${containsText(sql`value ->> '$.name'`, search)})`,
  );
}

function matchesSearch(search: string): SQL | undefined {
  const { category, note, reference, billNumber } = transactions;
  const amount = parseAmount(search);
  return or(
    amount === null ? undefined : eq(transactions.amount, amount),
    ...[category, note, reference, billNumber, customers.name].map((column) => containsText(column, search)),
    hasItemNamed(search),
  );
}

function matchesEntry(filter: EntryFilter): SQL | undefined {
  const { search, customerId, memberId, source, voided } = filter;
  return and(
    matchesClassification(transactions, filter),
    customerId ? eq(transactions.customerId, customerId) : undefined,
    memberId ? and(eq(transactions.createdBy, memberId), eq(transactions.source, 'app')) : undefined,
    source && eq(transactions.source, source),
    voided && eq(transactions.voided, voided === 'only'),
    search ? matchesSearch(search) : undefined,
  );
}

function hasTag(value: string | number | null | undefined): SQL | undefined {
  return value ? containsText(dailySearchTerms.tags, formatTag(value)) : undefined;
}

function hasCustomerEntry(database: Database, customerIds: string[]): SQL {
  const rows = database
    .select({ occurredAt: transactions.occurredAt })
    .from(transactions)
    .where(isAmong(transactions.customerId, customerIds))
    .all();
  return isAmong(dailySearchTerms.date, uniq(rows.map((row) => toLocalDate(row.occurredAt))));
}

function hasSearchTerm(database: Database, search: string): SQL | undefined {
  const customerIds = database
    .select({ id: customers.id })
    .from(customers)
    .where(containsText(customers.name, search))
    .limit(COMMON_NAME_CUSTOMER_COUNT)
    .all()
    .map((customer) => customer.id);
  if (customerIds.length === COMMON_NAME_CUSTOMER_COUNT) return undefined;
  return or(
    hasCustomerEntry(database, customerIds),
    hasTag(parseAmount(search)),
    containsText(dailySearchTerms.texts, search),
  );
}

/** `dailyTotals` leaves out voided entries, so a date with one can match any classification. */
function hasClassification(database: Database, filter: EntryFilter): SQL | undefined {
  const totals = database
    .select({ date: dailyTotals.date })
    .from(dailyTotals)
    .where(and(eq(dailyTotals.date, dailySearchTerms.date), matchesClassification(dailyTotals, filter)));
  return or(exists(totals), hasTag('voided'));
}

function listCandidateDates(
  { database, actor, now }: ReadContext,
  filter: EntryFilter,
  cursor: LocalDate | null,
): LocalDate[] {
  const { search, range, customerId, memberId, source, voided } = filter;
  const { date } = dailySearchTerms;
  const isCandidate = and(
    gte(date, toLocalDate(getVisibleSince(actor, now))),
    cursor === null ? undefined : lt(date, cursor),
    range && between(date, range.startDate, range.endDate),
    customerId ? hasCustomerEntry(database, [customerId]) : undefined,
    hasTag(memberId),
    hasTag(source),
    voided === 'only' ? hasTag('voided') : undefined,
    search ? hasSearchTerm(database, search) : undefined,
    hasClassification(database, filter),
  );
  return database
    .select({ date })
    .from(dailySearchTerms)
    .where(isCandidate)
    .orderBy(desc(date))
    .limit(MAX_PAGE_DATE_COUNT)
    .all()
    .map((row) => row.date);
}

/** Returns whole days of matching entries, newest first. `cursor` is the last date that was read. */
export function searchEntries(
  context: ReadContext,
  typedFilter: EntryFilter,
  cursor: LocalDate | null,
): ResultPage<ListedEntry, LocalDate> {
  const filter = { ...typedFilter, search: typedFilter.search?.trim().slice(0, MAX_LENGTH.note) };
  const dates = listCandidateDates(context, filter, cursor);
  const items: ListedEntry[] = [];
  for (const date of dates) {
    const isOnDate = isWithinDates(transactions.occurredAt, { startDate: date, endDate: date });
    const entries = listEntries(context, and(isOnDate, matchesEntry(filter)));
    const dayTotals = sumKindTotals(entries);
    items.push(...entries.map((entry) => ({ ...entry, dayTotals })));
    if (items.length >= PAGE_SIZE) return { items, nextCursor: date };
  }
  return { items, nextCursor: dates[MAX_PAGE_DATE_COUNT - 1] ?? null };
}
