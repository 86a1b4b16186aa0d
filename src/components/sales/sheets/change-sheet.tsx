import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useKeypadAmount } from '@/components/forms/use-keypad-amount';
import { AmountText } from '@/components/ui/amount-text';
import { Button } from '@/components/ui/button';
import { Chip, ChipScroller } from '@/components/ui/chip';
import { Keypad } from '@/components/ui/keypad';
import { KeypadDisplay } from '@/components/ui/keypad-display';
import { Column, Row } from '@/components/ui/layout';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { RADIUS, SPACING } from '@/constants/theme';
import { formatAmount, formatAmountInput } from '@/domain/money';
import { sumByMethod } from '@/domain/sale-draft';
import { suggestTenderedAmounts } from '@/domain/sale-suggestions';
import { useShop } from '@/hooks/use-shop';
import { useTheme } from '@/hooks/use-theme';

import type { SaleFormProps } from '../use-sale-form';

/** `changeDue` is negative when the cash tendered is too little. */
function ChangeBanner({ changeDue }: { changeDue: number }): ReactNode {
  const { t } = useTranslation('sales');
  const { colors } = useTheme();
  const tone = changeDue < 0 ? 'warning' : 'positive';
  const label = t(changeDue < 0 ? 'change.shortfall' : 'change.changeDue');
  return (
    <Row
      role="group"
      aria-label={label}
      gap="sm"
      style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}
    >
      <Text variant="label" color={tone} grow>
        {label}
      </Text>
      <AmountText amount={Math.abs(changeDue)} variant="title" color={tone} />
    </Row>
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
      <Column gap="sm">
        <KeypadDisplay
          amount={tenderedAmount}
          expression={expression}
          hint={t('change.cashDue', { amount: formatAmount(cashDue) })}
        />
        <ChangeBanner changeDue={changeDue} />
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
        <Button
          size="large"
          label={t('save', terms)}
          disabled={changeDue < 0}
          onPress={() => form.submitSale(changeDue)}
        />
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm, borderRadius: RADIUS.md },
});
