import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useKeypadAmount } from '@/components/forms/use-keypad-amount';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { Keypad } from '@/components/ui/keypad';
import { KeypadDisplay } from '@/components/ui/keypad-display';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { formatAmount, formatAmountInput } from '@/domain/money';
import { computeSubtotal } from '@/domain/sale-draft';
import { computePercentDiscount } from '@/domain/sale-suggestions';

import type { SaleFormProps } from '../use-sale-form';

const DISCOUNT_PERCENTS = [1, 2, 5, 10, 20];

export function PlainAmountSheet({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  return (
    <Sheet title={t('items.enterAmount')} onClose={form.closeSheet}>
      <KeypadDisplay amount={form.draft.plainAmount} expression={form.expression} />
      <Keypad expression={form.expression} onChange={(expression) => form.updateDraft({ expression })} />
      <Button size="large" label={t('common:actions.done')} onPress={form.closeSheet} />
    </Sheet>
  );
}

export function DiscountSheet({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const { amount, expression, setExpression } = useKeypadAmount(form.draft.discount);
  const subtotal = computeSubtotal(form.draft);
  const isTooLarge = amount > 0 && amount >= subtotal;

  function applyDiscount(): void {
    form.updateDraft({ discount: amount });
    form.closeSheet();
  }

  return (
    <Sheet title={t('discount')} hasUnsavedInput={amount !== form.draft.discount} onClose={form.closeSheet}>
      <Column gap="xs">
        <KeypadDisplay
          amount={amount}
          expression={expression}
          hint={`${t('total')} ${formatAmount(subtotal - amount)}`}
          error={isTooLarge ? t('errors.discountTooLarge') : undefined}
        />
        <Row gap="sm" justify="center" wrap>
          {DISCOUNT_PERCENTS.map((percent) => (
            <Chip
              key={percent}
              label={t('percent', { percent })}
              onPress={() => setExpression(formatAmountInput(computePercentDiscount(subtotal, percent)))}
            />
          ))}
        </Row>
        <Keypad expression={expression} onChange={setExpression} />
      </Column>
      <Button size="large" label={t('common:actions.done')} disabled={isTooLarge} onPress={applyDiscount} />
    </Sheet>
  );
}
