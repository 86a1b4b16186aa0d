import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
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

/** A credit that may already be in the books opens its choices, so that one tap cannot count it twice. */
export function CreditRow({ credit, candidates, onRecord, onOpen }: CreditRowProps): ReactNode {
  const { t } = useTranslation('reconciliation');
  return (
    <Row style={styles.row}>
      <Column grow>
        <ItemRow
          title={formatAmount(credit.amount)}
          caption={describeCredit(credit)}
          trailing={null}
          onPress={onOpen}
        />
      </Column>
      {candidates.length > 0 ? (
        <Button variant="warning" label={t('credit.match')} onPress={onOpen} />
      ) : (
        <Button variant="secondary" label={t('credit.record')} onPress={onRecord} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingRight: SPACING.md } });
