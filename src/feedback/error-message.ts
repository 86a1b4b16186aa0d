import { getErrorBody, isServerUnreachable } from '@/api/errors';
import type { ErrorCode } from '@/api/generated';
import { OverpaymentError } from '@/domain/entry-correction';
import { formatAmount } from '@/domain/money';
import { PermissionError } from '@/domain/permissions';
import { i18n } from '@/locales';
import { OtherBusinessError } from '@/runtime/account';

/** Returns the sentence that users see for `error`. */
export function getErrorMessage(error: unknown): string {
  if (error instanceof PermissionError) return i18n.t('errors.ownerOnly');
  if (error instanceof OtherBusinessError)
    return i18n.t('errors.otherBusiness', { name: error.businessName });
  if (error instanceof OverpaymentError)
    return i18n.t('errors.overpayment', { amount: formatAmount(error.excessAmount) });
  if (isServerUnreachable(error)) return i18n.t('errors.unreachable');
  const messagesByCode: Partial<Record<ErrorCode, string>> = i18n.t('apiErrors', { returnObjects: true });
  const code = getErrorBody(error)?.code;
  return (code && messagesByCode[code]) ?? i18n.t('errors.unknown');
}
