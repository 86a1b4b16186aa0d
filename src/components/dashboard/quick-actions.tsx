import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconTile } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { QuickActionName } from '@/constants/business-types';
import { type IconName, SPACING, type Tone } from '@/constants/theme';
import { useShop } from '@/hooks/use-shop';

const QUICK_ACTIONS: Record<
  QuickActionName,
  { path: string; icon: IconName; tone: Tone; isOwnerOnly?: boolean }
> = {
  addSale: { path: '/sales/new', icon: 'add-circle', tone: 'positive' },
  addExpense: { path: '/expenses/new', icon: 'remove-circle', tone: 'negative' },
  scanReceipt: { path: '/receipts/scan', icon: 'scan', tone: 'accent' },
  closeDay: { path: '/close-day', icon: 'moon', tone: 'warning', isOwnerOnly: true },
  takeAdvance: { path: '/repayments/new?isAdvance=true', icon: 'wallet', tone: 'warning' },
  collectPayment: { path: '/repayments/new', icon: 'wallet', tone: 'warning' },
};

export function QuickActions(): ReactNode {
  const { t } = useTranslation('dashboard');
  const { profile, isOwner, terms } = useShop();
  const actionNames = profile.quickActions.filter((name) => isOwner || !QUICK_ACTIONS[name].isOwnerOnly);
  return (
    <Row gap="sm" align="stretch" wrap>
      {actionNames.map((name) => {
        const { path, icon, tone } = QUICK_ACTIONS[name];
        return (
          <Touchable key={name} onPress={() => router.push(path)} style={styles.action}>
            <Card gap="sm" align="center" style={styles.card}>
              <IconTile name={icon} tone={tone} size={40} />
              <Text variant="label" grow>
                {t(`quickActions.${name}`, terms)}
              </Text>
            </Card>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexBasis: '40%' },
  card: { flexGrow: 1, flexDirection: 'row', padding: SPACING.sm },
});
