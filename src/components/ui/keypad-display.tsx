import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TYPOGRAPHY } from '@/constants/theme';
import { formatExpression, hasOperator } from '@/domain/keypad-expression';

import { AmountText } from './amount-text';
import { Column } from './layout';
import { Text } from './text';

interface KeypadDisplayProps {
  amount: number;
  expression: string;
  /** Shown beneath the amount when there is neither an error nor a calculation. */
  hint?: string;
  error?: string;
}

/** The large amount above a `Keypad`. It takes the page's spare height. */
export function KeypadDisplay({ amount, expression, hint, error }: KeypadDisplayProps): ReactNode {
  const { t } = useTranslation();
  const isExpressionShown = hasOperator(expression) || expression.endsWith('.');
  return (
    <Column role="group" aria-label={t('fields.amount')} justify="center" style={styles.display}>
      <AmountText
        aria-live="polite"
        amount={amount}
        variant="jumbo"
        align="center"
        color={amount === 0 ? 'muted' : 'text'}
      />
      <Text
        role={error ? 'alert' : undefined}
        variant="label"
        align="center"
        color={error ? 'negative' : 'muted'}
        numberOfLines={isExpressionShown && !error ? 1 : 2}
        ellipsizeMode="head"
        style={styles.caption}
      >
        {error ?? (isExpressionShown ? formatExpression(expression) : hint)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  display: { flexGrow: 1 },
  caption: { minHeight: TYPOGRAPHY.label.lineHeight },
});
