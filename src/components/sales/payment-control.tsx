import { omitBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { MethodControl } from '@/components/transactions/method-control';
import { Badge } from '@/components/ui/badge';
import { Column, Row } from '@/components/ui/layout';
import type { Tone } from '@/constants/theme';
import { formatAmount } from '@/domain/money';
import { MONEY_METHODS, PAYMENT_METHODS, type PaymentMethod } from '@/domain/records';
import { computeDraftAdvance, sumByMethod, sumPartPayments } from '@/domain/sale-draft';

import type { SaleFormProps } from './use-sale-form';

/** Renders nothing while the selected method pays the whole total. */
function PaymentBreakdown({ form: { draft, payments, customer } }: SaleFormProps): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const creditAmount = sumByMethod(payments, 'credit');
  const advanceUsed = computeDraftAdvance(draft, customer?.balance ?? 0);
  if (advanceUsed === 0 && sumPartPayments(draft) === 0) return null;

  const renderPart = (name: string, amount: number, tone: Tone): ReactNode =>
    amount > 0 && <Badge key={name} tone={tone} label={`${name} ${formatAmount(amount)}`} />;
  return (
    <Row role="group" aria-label={t('payment.splitTitle')} gap="xs" justify="center" wrap>
      {renderPart(t('payment.advance'), advanceUsed, 'positive')}
      {MONEY_METHODS.map((method) =>
        renderPart(t(`common:methods.${method}`), sumByMethod(payments, method), 'accent'),
      )}
      {renderPart(t('common:methods.credit'), creditAmount - advanceUsed, 'warning')}
    </Row>
  );
}

export function PaymentControl({ form }: SaleFormProps): ReactNode {
  function selectMethod(method: PaymentMethod): void {
    const partPayments = omitBy(form.draft.partPayments, (_, partMethod) => partMethod === method);
    form.setPayment({ method, partPayments });
  }

  return (
    <Column gap="sm">
      <PaymentBreakdown form={form} />
      <MethodControl methods={PAYMENT_METHODS} value={form.draft.method} onChange={selectMethod} />
    </Column>
  );
}
