/** The sheets in which one amount is typed on the keypad. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useKeypadAmount } from '@/components/forms/use-keypad-amount';
import { Button } from '@/components/ui/button';
import { Chip, ChipScroller } from '@/components/ui/chip';
import { FigureTile } from '@/components/ui/figure-tile';
import { Keypad } from '@/components/ui/keypad';
import { KeypadDisplay } from '@/components/ui/keypad-display';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { formatAmount, formatAmountInput } from '@/domain/money';
import { computeSubtotal, sumByMethod } from '@/domain/sale-draft';
import { computePercentDiscount, suggestTenderedAmounts } from '@/domain/sale-suggestions';
import { useShop } from '@/hooks/use-shop';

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
    <Sheet title={t('discount')} onClose={form.closeSheet}>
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

export function ChangeSheet({ form }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  const { terms } = useShop();
  const { amount: tenderedAmount, expression, setExpression } = useKeypadAmount();
  const cashDue = sumByMethod(form.payments, 'cash');
  const changeDue = tenderedAmount === 0 ? 0 : tenderedAmount - cashDue;
  return (
    <Sheet title={t('change.title')} onClose={form.closeSheet}>
      <Column gap="xs">
        <KeypadDisplay amount={tenderedAmount} expression={expression} />
        <Row gap="sm">
          <FigureTile label={t('change.due')} amount={cashDue} />
          <FigureTile
            label={t(changeDue < 0 ? 'change.shortfall' : 'change.change')}
            amount={Math.abs(changeDue)}
            color={changeDue < 0 ? 'negative' : 'positive'}
          />
        </Row>
        <ChipScroller>
          {suggestTenderedAmounts(cashDue).map((amount) => (
            <Chip
              key={amount}
              label={formatAmount(amount)}
              isSelected={amount === tenderedAmount}
              onPress={() => setExpression(formatAmountInput(amount))}
            />
          ))}
        </ChipScroller>
        <Keypad expression={expression} onChange={setExpression} />
      </Column>
      <Button
        size="large"
        label={t('save', terms)}
        disabled={changeDue < 0}
        onPress={() => form.submitSale(changeDue)}
      />
    </Sheet>
  );
}
