import { and, eq, notExists, sql } from 'drizzle-orm';
import { compact, groupBy, keyBy, uniq } from 'es-toolkit';

import { toLocalDate } from '@/domain/dates';
import type { Transaction } from '@/domain/records';

import { defineBulkInsert, isAmong } from '../bulk';
import { isWithinDates } from '../conditions';
import type { Database } from '../database';
import { definePreparedQuery } from '../prepared-query';
import { dailySearchTerms, transactions } from '../schema';
import type { RecordDiff } from './record-diff';

const TERM_SEPARATOR = '\n';

const insertTerms = defineBulkInsert(dailySearchTerms);
const getDeleteQuery = definePreparedQuery((database) =>
  database
    .delete(dailySearchTerms)
    .where(isAmong(dailySearchTerms.date, sql.placeholder('dates')))
    .returning(),
);

/** The brackets keep a tag from matching a part of another. */
export function formatTag(value: string | number): string {
  return `<${value}>`;
}

function listTexts({ category, note, reference, billNumber, items }: Transaction): string[] {
  return compact([category, note, reference, billNumber, ...items.map((item) => item.name)]);
}

function listTags({ amount, createdBy, source, voided }: Transaction): string[] {
  return compact([amount, createdBy, source, voided && 'voided']).map(formatTag);
}

function mergeTerms(storedTerms: string | undefined, terms: string[]): string {
  return uniq([...(storedTerms?.split(TERM_SEPARATOR) ?? []), ...terms]).join(TERM_SEPARATOR);
}

function addTerms(database: Database, added: Transaction[]): void {
  const addedByDate = groupBy(added, (transaction) => toLocalDate(transaction.occurredAt));
  const dates = JSON.stringify(Object.keys(addedByDate));
  const storedRows = keyBy(getDeleteQuery(database).all({ dates }), (row) => row.date);
  const rows = Object.entries(addedByDate).map(([date, records]) => ({
    date,
    tags: mergeTerms(storedRows[date]?.tags, records.flatMap(listTags)),
    texts: mergeTerms(storedRows[date]?.texts, records.flatMap(listTexts)),
  }));
  insertTerms(database, rows);
}

function deleteEmptiedDates(database: Database, removed: Transaction[]): void {
  for (const date of uniq(removed.map((transaction) => toLocalDate(transaction.occurredAt)))) {
    const remaining = database
      .select({ id: transactions.id })
      .from(transactions)
      .where(isWithinDates(transactions.occurredAt, { startDate: date, endDate: date }));
    database
      .delete(dailySearchTerms)
      .where(and(eq(dailySearchTerms.date, date), notExists(remaining)))
      .run();
  }
}

/** An edit keeps the previous version's terms: a stale term only makes a search read one more day. */
export function updateDailySearchTerms(
  database: Database,
  { added, removed }: RecordDiff<Transaction>,
): void {
  if (added.length > 0) addTerms(database, added);
  deleteEmptiedDates(database, removed);
}
