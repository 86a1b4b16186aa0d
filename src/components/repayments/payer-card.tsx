import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BALANCE_TONES, describeBalance, getBalanceState } from '@/components/customers/customer-labels';
import { Card } from '@/components/ui/card';
import { Chip } from '@/components/ui/chip';
import { Avatar, Icon, IconTile } from '@/components/ui/icon';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { SPACING, TOUCH_TARGET } from '@/constants/theme';
import type { CustomerAccount } from '@/db/repositories/customer-accounts';
import { useShop } from '@/hooks/use-shop';

interface PayerCardProps {
  account: CustomerAccount | null;
  onChangePayer: () => void;
  onPayInFull: () => void;
}

export function PayerCard({ account, onChangePayer, onPayInFull }: PayerCardProps): ReactNode {
  const { t } = useTranslation('customers');
  const { terms } = useShop();
  const hasDebt = account !== null && account.balance > 0;
  return (
    <Card gap="sm" align="center" style={styles.card}>
      <Touchable pressedScale={0.985} onPress={onChangePayer} style={styles.payer}>
        {account ? <Avatar name={account.name} /> : <IconTile name="person" />}
        <Column grow>
          <Text variant="strong" color={account ? 'text' : 'accent'} numberOfLines={1}>
            {account?.name ?? t('picker.title', terms)}
          </Text>
          {account && (
            <Text variant="footnote" color={BALANCE_TONES[getBalanceState(account.balance)]}>
              {describeBalance(account.balance)}
            </Text>
          )}
        </Column>
        {!hasDebt && <Icon name="chevron-down" size={18} color="muted" />}
      </Touchable>
      {hasDebt && <Chip isSelected label={t('repayment.payInFull')} onPress={onPayInFull} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  payer: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
