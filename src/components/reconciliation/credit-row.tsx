import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ItemRow } from '@/components/ui/item-row';
import { Column, Row } from '@/components/ui/layout';
import { SPACING } from '@/constants/theme';
import { formatAmount } from '@/domain/money';
import { describeCredit } from '@/domain/reconciliation/credits';
import type { UnrecordedCredit } from '@/domain/reconciliation/result';

interface CreditRowProps extends UnrecordedCredit<unknown> {
  onRecord: () => void;
  onOpen: () => void;
}

/** A credit that may already be in the books has no Record button, so that one tap cannot count it twice. */
export function CreditRow({
  credit,
  candidates,
  differingPaymentId,
  onRecord,
  onOpen,
}: CreditRowProps): ReactNode {
  const { t } = useTranslation('reconciliation');

  function getAction(): ButtonProps {
    if (differingPaymentId !== null) {
      const openEntry = (): void => router.push(`/transactions/${differingPaymentId}`);
      return { variant: 'danger', label: t('credit.correct'), onPress: openEntry };
    }
    if (candidates.length > 0) return { variant: 'warning', label: t('credit.match'), onPress: onOpen };
    return { variant: 'secondary', label: t('credit.record'), onPress: onRecord };
  }

  return (
    <Row style={styles.row}>
      <Column grow>
        <ItemRow
          title={formatAmount(credit.amount)}
          caption={differingPaymentId === null ? describeCredit(credit) : t('credit.differs')}
          trailing={null}
          onPress={onOpen}
        />
      </Column>
      <Button {...getAction()} />
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: SPACING.md } });
