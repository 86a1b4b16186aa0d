import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCustomerAccount } from '@/components/customers/use-customer-account';
import { BalanceCard } from '@/components/ledger/balance-card';
import { goBack } from '@/components/navigation/go-back';
import { AmountText } from '@/components/ui/amount-text';
import { Button } from '@/components/ui/button';
import { IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { Text } from '@/components/ui/text';
import type { Transaction } from '@/domain/records';

export function RepaymentSaved({ repayment }: { repayment: Transaction }): ReactNode {
  const { t } = useTranslation(['customers', 'common']);
  const { id, customerId, amount, method } = repayment;
  const { data: account } = useCustomerAccount(customerId);

  const footer = (
    <>
      {method === 'bank' && (
        <Button
          size="large"
          variant="secondary"
          icon="scan"
          label={t('repayment.verifyReceipt')}
          onPress={() => router.replace(`/receipts/scan?transactionId=${id}`)}
        />
      )}
      <Row gap="sm" align="stretch">
        <Button
          size="large"
          grow
          icon="paper-plane"
          label={t('sendUpdate')}
          onPress={() => router.replace(`/customers/${customerId}/statement?share=image`)}
        />
        <Button size="large" grow variant="outline" label={t('common:actions.done')} onPress={goBack} />
      </Row>
    </>
  );

  return (
    <Page title={t('repayment.saved')} footer={footer}>
      <Column gap="md" align="center" justify="center" style={styles.summary}>
        <IconTile name="checkmark-circle" tone="positive" size={88} />
        <AmountText amount={amount} variant="display" />
        <Text color="secondary" align="center">
          {account && t('repayment.received', { method: t(`common:methods.${method}`), name: account.name })}
        </Text>
      </Column>
      {account && <BalanceCard account={account} />}
    </Page>
  );
}

const styles = StyleSheet.create({ summary: { flexGrow: 1 } });
