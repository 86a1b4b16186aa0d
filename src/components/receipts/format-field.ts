import { formatDate, formatTime, toLocalDate, toTimestamp } from '@/domain/dates';
import { formatAmount } from '@/domain/money';
import type { FieldName } from '@/domain/receipts/fields';
import { i18n } from '@/locales';

export function formatFieldValue(name: FieldName, value: string | null): string {
  if (value === null) return i18n.t('receipts:field.empty');
  switch (name) {
    case 'amount':
      return formatAmount(Number(value));
    case 'date':
      return formatDate(value);
    case 'time':
      return formatTime(toTimestamp(toLocalDate(0), value));
    case 'payeeAccountEnding':
      return `•••• ${value}`;
    default:
      return value;
  }
}
