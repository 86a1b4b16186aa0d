/** Customers with their balances, read from the summaries, so that no query here touches a transaction. */
import { and, asc, desc, eq, getTableColumns, gt, lt, ne, or, type SQL, sql } from 'drizzle-orm';

import { toLocalDate } from '@/domain/dates';
import { MAX_LENGTH } from '@/domain/limits';
import { toPhoneSearchDigits } from '@/domain/phone';
import type { Customer } from '@/domain/records';
import { normalizeSearchText } from '@/domain/search-text';

import type { ReadContext } from '../context';
import { isAfterCursor, PAGE_SIZE, type PageCursor, type ResultPage, toResultPage } from '../paging';
import { customers, customerSummaries as summaries } from '../schema';

export const CUSTOMER_FILTERS = ['all', 'owes', 'overdue', 'advance', 'settled', 'archived'] as const;
export type CustomerFilter = (typeof CUSTOMER_FILTERS)[number];

export const CUSTOMER_SORTS = ['balance', 'name', 'recent', 'oldestDebt'] as const;
export type CustomerSort = (typeof CUSTOMER_SORTS)[number];

export interface CustomerQuery {
  search: string;
  filter: CustomerFilter;
  sort: CustomerSort;
}

type Summary = typeof summaries.$inferSelect;

/** `balance` is negative for an advance. */
export type CustomerAccount = Customer & Omit<Summary, 'customerId' | 'searchText'>;

const SORT_ORDERS = {
  balance: { key: 'balance', direction: 'desc' },
  name: { key: 'sortName', direction: 'asc' },
  recent: { key: 'lastActivityAt', direction: 'desc' },
  oldestDebt: { key: 'oldestDebtAt', direction: 'asc' },
} as const satisfies Record<CustomerSort, { key: keyof Summary; direction: string }>;

const LARGEST_ADVANCE_ORDER = { key: 'balance', direction: 'asc' } as const;

export function selectCustomerAccounts(
  { database }: ReadContext,
  condition: SQL | undefined,
  order: SQL[] = [],
): CustomerAccount[] {
  const { balance, sortName, lastActivityAt, oldestDebtAt, earliestDueDate } = summaries;
  return database
    .select({
      ...getTableColumns(customers),
      balance,
      sortName,
      lastActivityAt,
      oldestDebtAt,
      earliestDueDate,
    })
    .from(summaries)
    .crossJoin(customers)
    .where(and(eq(customers.id, summaries.customerId), condition))
    .orderBy(...order)
    .limit(PAGE_SIZE)
    .all();
}

/** An archived customer stays listed while the balance is not zero, and a search always finds one. */
function matchesFilter({ filter, search }: CustomerQuery, now: number): SQL | undefined {
  const isListed =
    search.trim() === '' ? or(eq(summaries.archived, false), ne(summaries.balance, 0)) : undefined;
  const conditions: Record<CustomerFilter, SQL | undefined> = {
    all: isListed,
    owes: gt(summaries.balance, 0),
    overdue: lt(summaries.earliestDueDate, toLocalDate(now)),
    advance: lt(summaries.balance, 0),
    settled: and(eq(summaries.balance, 0), isListed),
    archived: eq(summaries.archived, true),
  };
  return conditions[filter];
}

function matchesSearch(search: string): SQL | undefined {
  const text = normalizeSearchText(search.slice(0, MAX_LENGTH.note));
  if (text === '') return undefined;
  const containsTerm = (term: string): SQL => sql`instr(${summaries.searchText}, ${term}) > 0`;
  const phoneDigits = toPhoneSearchDigits(text);
  // The groups of a phone number must match in order; words can match in any order.
  if (phoneDigits !== null) return or(containsTerm(phoneDigits), containsTerm(text));
  return and(...text.split(' ').map(containsTerm));
}

export function listCustomerAccounts(
  context: ReadContext,
  query: CustomerQuery,
  cursor: PageCursor | null,
): ResultPage<CustomerAccount> {
  const { key, direction } =
    query.filter === 'advance' && query.sort === 'balance' ? LARGEST_ADVANCE_ORDER : SORT_ORDERS[query.sort];
  const condition = and(
    matchesFilter(query, context.now),
    matchesSearch(query.search),
    isAfterCursor([summaries[key], summaries.customerId], cursor, direction),
  );
  const order = [summaries[key], summaries.customerId].map(direction === 'asc' ? asc : desc);
  return toResultPage(selectCustomerAccounts(context, condition, order), (account) => account[key]);
}

export function findCustomerAccount(context: ReadContext, customerId: string): CustomerAccount | null {
  return selectCustomerAccounts(context, eq(summaries.customerId, customerId))[0] ?? null;
}
