import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LONG_AMOUNT } from '@/components/ui/figure-tile';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { SPACING } from '@/constants/theme';
import { formatAmount, formatAmountDigits } from '@/domain/money';
import { createStyles } from '@/hooks/use-theme';

const AMOUNT_COLUMN_WIDTH = '30%';

export function LedgerHeadings(): ReactNode {
  const { t } = useTranslation('customers');
  const styles = useStyles();
  return (
    <Row aria-hidden style={styles.headings}>
      <Text variant="overline" color="muted" grow>
        {t('ledger.entries')}
      </Text>
      {[t('ledger.gave'), t('ledger.got')].map((heading) => (
        <Text key={heading} variant="overline" color="muted" align="right" style={styles.amountHeading}>
          {heading}
        </Text>
      ))}
    </Row>
  );
}

interface LedgerColumnsProps {
  /** A positive change goes in "You gave" and a negative one in "You got". */
  balanceChange: number;
  isVoided?: boolean;
  /** Shown beneath the amount. */
  status?: ReactNode;
  /** The content of the first column. */
  children: ReactNode;
}

export function LedgerColumns({ balanceChange, isVoided, status, children }: LedgerColumnsProps): ReactNode {
  const { t } = useTranslation('customers');
  const styles = useStyles();
  const isIncrease = balanceChange > 0;
  const color = isIncrease ? 'warning' : 'positive';
  const amount = (
    <>
      <Text
        accessibilityLabel={`${t(isIncrease ? 'ledger.gave' : 'ledger.got')} ${formatAmount(Math.abs(balanceChange))}`}
        variant={Math.abs(balanceChange) < LONG_AMOUNT ? 'strong' : 'caption'}
        color={isVoided ? 'muted' : color}
        style={[styles.amount, isVoided && styles.voidedAmount]}
      >
        {formatAmountDigits(balanceChange)}
      </Text>
      {status}
    </>
  );
  return (
    <Row align="stretch">
      <Column grow justify="center" style={styles.description}>
        {children}
      </Column>
      <Column style={[styles.gaveCell, isIncrease ? styles.filledCell : styles.emptyCell]}>
        {isIncrease && amount}
      </Column>
      <Column style={isIncrease ? styles.emptyCell : styles.filledCell}>{!isIncrease && amount}</Column>
    </Row>
  );
}

const useStyles = createStyles(({ colors }) => ({
  headings: { paddingTop: SPACING.md, paddingLeft: SPACING.md },
  amountHeading: { minWidth: AMOUNT_COLUMN_WIDTH, paddingRight: SPACING.sm },
  description: { minWidth: '40%', gap: 2, padding: SPACING.md, paddingRight: SPACING.xs },
  // A long amount widens its cell at the expense of the empty one, so that it is never truncated.
  filledCell: {
    minWidth: AMOUNT_COLUMN_WIDTH,
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
  },
  emptyCell: { width: AMOUNT_COLUMN_WIDTH, flexShrink: 1 },
  gaveCell: { backgroundColor: colors.inset },
  amount: { fontVariant: ['tabular-nums'] },
  voidedAmount: { textDecorationLine: 'line-through' },
}));
