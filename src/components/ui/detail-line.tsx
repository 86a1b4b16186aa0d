import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/theme';

import { AmountText } from './amount-text';
import { Row } from './layout';
import { Text } from './text';

/** A label with its value at the right, for use inside a card. */
export function DetailLine({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <Row role="group" aria-label={label} gap="lg" align="flex-start">
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="strong" align="right" grow selectable>
        {value}
      </Text>
    </Row>
  );
}

interface AmountLineProps {
  label: string;
  amount: number;
  color?: ColorName;
  isSigned?: boolean;
  isTotal?: boolean;
}

export function AmountLine({ label, isTotal, ...amountProps }: AmountLineProps): ReactNode {
  return (
    <Row role="group" aria-label={label} gap="lg">
      <Text variant={isTotal ? 'strong' : 'body'} color={isTotal ? 'text' : 'secondary'} grow>
        {label}
      </Text>
      <AmountText variant={isTotal ? 'subtitle' : 'strong'} {...amountProps} />
    </Row>
  );
}

const styles = StyleSheet.create({ label: { maxWidth: '50%' } });
