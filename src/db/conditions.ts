import { between, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { type DateRange, toTimestampRange } from '@/domain/dates';

export function isWithinDates(timestamp: SQLWrapper, range: DateRange): SQL {
  const { start, end } = toTimestampRange(range);
  return sql`(${timestamp} >= ${start} and ${timestamp} < ${end})`;
}

/** For a prepared query, which takes the fields of a `DateRange` as its placeholder values. */
export function isInPlaceholderRange(date: SQLWrapper): SQL {
  return between(date, sql.placeholder('startDate'), sql.placeholder('endDate'));
}

/** Ignores the case of ASCII letters, and treats the wildcards in `text` as plain characters. */
export function containsText(expression: SQLWrapper, text: string): SQL {
  return sql`${expression} like ${`%${text.replace(/[!%_]/g, '!$&')}%`} escape '!'`;
}
