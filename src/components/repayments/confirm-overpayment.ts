import type { CustomerAccount } from '@/db/repositories/customer-accounts';
import { formatAmount } from '@/domain/money';
import { requestConfirmation } from '@/feedback/prompts';
import { i18n } from '@/locales';

export function confirmOverpayment({ name, balance }: CustomerAccount, amount: number): Promise<boolean> {
  return requestConfirmation({
    title: i18n.t('customers:overpayment.title'),
    message: i18n.t(
      balance > 0 ? 'customers:overpayment.message' : 'customers:overpayment.messageWithoutDebt',
      {
        name,
        balance: formatAmount(balance),
        excess: formatAmount(amount - Math.max(balance, 0)),
      },
    ),
    confirmLabel: i18n.t('customers:overpayment.confirm'),
    cancelLabel: i18n.t('customers:overpayment.cancel'),
  });
}
