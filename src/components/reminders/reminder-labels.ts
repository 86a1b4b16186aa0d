import { formatMessageFooter } from '@/components/documents/shop-details';
import type { Reminder } from '@/db/repositories/reminders';
import type { Shop } from '@/db/repositories/shop';
import { countDaysBetween, type LocalDate, toLocalDate } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import { i18n } from '@/locales';

export function describeLastSent({ lastSentAt }: Pick<Reminder, 'lastSentAt'>, today: LocalDate): string {
  if (lastSentAt === null) return i18n.t('customers:reminders.neverSent');
  return i18n.t('customers:reminders.lastSent', { count: countDaysBetween(toLocalDate(lastSentAt), today) });
}

export function formatReminderMessage(
  shop: Shop,
  { name, balance, overdueAmount }: Pick<Reminder, 'name' | 'balance' | 'overdueAmount'>,
): string {
  const key =
    overdueAmount < balance ? 'statements:reminder.partlyOverdue' : 'statements:reminder.fullyOverdue';
  const message = i18n.t(key, { name, balance: formatAmount(balance), overdue: formatAmount(overdueAmount) });
  return `${message}\n\n${formatMessageFooter(shop)}`;
}
