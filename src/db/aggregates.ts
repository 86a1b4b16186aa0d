import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/** Sums to a number, and to 0 over no rows; Drizzle's own `sum` gives a string or null. */
export function sumOrZero(expression: SQLWrapper): SQL<number> {
  return sql<number>`coalesce(sum(${expression}), 0)`;
}
