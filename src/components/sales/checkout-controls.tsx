import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AmountText } from '@/components/ui/amount-text';
import { Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { computeTotal } from '@/domain/sale-draft';

import { PaymentControl } from './payment-control';
import type { SaleFormProps } from './use-sale-form';

/** The total and the payment method, for an entry screen without a keypad. `leading` replaces the label. */
export function CheckoutControls({ form, leading }: SaleFormProps & { leading?: ReactNode }): ReactNode {
  const { t } = useTranslation('sales');
  const total = computeTotal(form.draft);
  return (
    <>
      {form.error !== undefined && <Notice tone="negative" message={form.error} />}
      <Row role="group" aria-label={t('total')} gap="sm" justify="space-between" wrap>
        {leading ?? (
          <Text variant="strong" color="secondary">
            {t('total')}
          </Text>
        )}
        <AmountText
          aria-live="polite"
          amount={total}
          variant="title"
          color={total === 0 ? 'muted' : 'text'}
        />
      </Row>
      <PaymentControl form={form} />
    </>
  );
}
