import { and, inArray, max } from 'drizzle-orm';

import { type LocalDate, toLocalDate } from '@/domain/dates';
import { assertOwner } from '@/domain/permissions';

import { sumOrZero } from '../aggregates';
import { isAmong } from '../bulk';
import type { ReadContext, WriteContext } from '../context';
import type { PageCursor, ResultPage } from '../paging';
import { auditEntries, openDebts } from '../schema';
import { addAuditEntry } from './audit-entries';
import { type CustomerAccount, listCustomerAccounts } from './customer-accounts';
import { isOverdueDebt } from './receivables';

export interface Reminder extends CustomerAccount {
  overdueAmount: number;
  /** When any device last sent this customer a reminder or an update. */
  lastSentAt: number | null;
}

function mapOverdueAmounts(context: ReadContext, customerIds: string[]): Map<string, number> {
  const rows = context.database
    .select({ customerId: openDebts.customerId, amount: sumOrZero(openDebts.remainingAmount) })
    .from(openDebts)
    .where(and(isAmong(openDebts.customerId, customerIds), isOverdueDebt(context)))
    .groupBy(openDebts.customerId)
    .all();
  return new Map(rows.map((row) => [row.customerId, row.amount]));
}

function mapLastSentTimes({ database }: ReadContext, customerIds: string[]): Map<string, number | null> {
  const { targetId, action, at } = auditEntries;
  const rows = database
    .select({ customerId: targetId, sentAt: max(at) })
    .from(auditEntries)
    .where(
      and(
        isAmong(targetId, customerIds),
        inArray(action, ['customer.reminder_sent', 'customer.update_sent']),
      ),
    )
    .groupBy(targetId)
    .all();
  return new Map(rows.map((row) => [row.customerId, row.sentAt]));
}

/** Lists the overdue customers, oldest debt first. */
export function listReminders(context: ReadContext, cursor: PageCursor | null): ResultPage<Reminder> {
  assertOwner(context.actor);
  const page = listCustomerAccounts(context, { search: '', filter: 'overdue', sort: 'oldestDebt' }, cursor);
  const customerIds = page.items.map((account) => account.id);
  const overdueAmounts = mapOverdueAmounts(context, customerIds);
  const lastSentTimes = mapLastSentTimes(context, customerIds);
  const items = page.items.map((account) => ({
    ...account,
    overdueAmount: overdueAmounts.get(account.id) ?? 0,
    lastSentAt: lastSentTimes.get(account.id) ?? null,
  }));
  return { ...page, items };
}

export function isSentOn({ lastSentAt }: Reminder, date: LocalDate): boolean {
  return lastSentAt !== null && toLocalDate(lastSentAt) === date;
}

/** Returns the first overdue customer after `previous` who has not been sent anything today. */
export function findNextReminder(context: ReadContext, previous: Reminder | null): Reminder | null {
  let cursor: PageCursor | null = previous && { sortValue: previous.oldestDebtAt, id: previous.id };
  do {
    const page = listReminders(context, cursor);
    const reminder = page.items.find((item) => !isSentOn(item, toLocalDate(context.now)));
    if (reminder) return reminder;
    cursor = page.nextCursor;
  } while (cursor !== null);
  return null;
}

export function recordReminderSent(context: WriteContext, customerId: string): void {
  addAuditEntry(context, 'customer.reminder_sent', customerId);
}

export function recordUpdateSent(context: WriteContext, customerId: string): void {
  addAuditEntry(context, 'customer.update_sent', customerId);
}
