import { compact } from 'es-toolkit';

import type { Database } from '@/db/database';
import { findRecord } from '@/db/record-store';
import { formatDate, formatDateTime } from '@/domain/dates';
import type { HeldRecord } from '@/domain/held-records';
import { formatAmount } from '@/domain/money';
import { formatPhone } from '@/domain/phone';
import { i18n } from '@/locales';

const t = i18n.getFixedT(null, 'review', 'held');

function listFacts(database: Database, { entity, data }: HeldRecord): (string | false | null | undefined)[] {
  switch (entity) {
    case 'transaction':
      return [
        data.customerId && findRecord(database, 'customer', data.customerId)?.name,
        i18n.t(`methods.${data.method}`),
        formatDateTime(data.occurredAt),
        data.voidReason ?? data.note,
      ];
    case 'customer':
      return [
        data.phoneE164 && formatPhone(data.phoneE164),
        data.creditLimit !== null && t('creditLimit', { amount: formatAmount(data.creditLimit) }),
        data.openingBalance !== 0 && t('openingBalance', { amount: formatAmount(data.openingBalance) }),
      ];
    case 'receipt':
      return [
        data.extractedAmount !== null && formatAmount(data.extractedAmount),
        formatDateTime(data.createdAt),
      ];
    case 'payable':
      return [t('dueDate', { date: formatDate(data.dueDate) }), data.cancelReason ?? data.note];
    case 'catalogItem':
      return [formatAmount(data.price)];
    case 'business':
      return [data.name, t('openingCash', { amount: formatAmount(data.openingCash) })];
    case 'settings':
      return [
        ...data.payeeAccountEndings.map((ending) => t('account', { ending })),
        data.paymentInstructions,
      ];
    case 'cashMovement':
    case 'reviewItem':
      return [formatDateTime(data.updatedAt), data.note];
    default:
      return [formatDateTime(data.updatedAt)];
  }
}

/** Returns what the owner needs to know about a held record, beyond its title. */
export function describeHeldRecord(database: Database, held: HeldRecord): string {
  return compact(listFacts(database, held)).join(' · ');
}
