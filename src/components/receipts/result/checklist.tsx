import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type ColorName, type IconName, SPACING } from '@/constants/theme';
import type { Receipt } from '@/domain/records';
import { useShop } from '@/hooks/use-shop';

import { type CheckState, listChecks } from './checks';

const APPEARANCES: Record<CheckState, { icon: IconName; iconColor: ColorName; valueColor: ColorName }> = {
  passed: { icon: 'checkmark-circle', iconColor: 'positive', valueColor: 'secondary' },
  failed: { icon: 'close-circle', iconColor: 'negative', valueColor: 'negative' },
  unsure: { icon: 'help-circle', iconColor: 'warning', valueColor: 'warning' },
  skipped: { icon: 'remove-circle-outline', iconColor: 'muted', valueColor: 'muted' },
};

export function Checklist({ receipt }: { receipt: Receipt }): ReactNode {
  const { t } = useTranslation('receipts');
  const checks = listChecks(receipt, useShop().settings);
  if (checks.length === 0) return null;
  return (
    <Card role="region" aria-label={t('sections.checks')}>
      {checks.map(({ name, state, value }) => (
        <Row key={name} role="group" aria-label={t(`checks.names.${name}`)} gap="sm" align="flex-start">
          <View accessible role="img" aria-label={t(`checks.states.${state}`)}>
            <Icon name={APPEARANCES[state].icon} color={APPEARANCES[state].iconColor} />
          </View>
          <Row grow wrap justify="space-between" style={styles.texts}>
            <Text variant="strong">{t(`checks.names.${name}`)}</Text>
            <Text variant="footnote" color={APPEARANCES[state].valueColor} style={styles.value}>
              {value}
            </Text>
          </Row>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ texts: { columnGap: SPACING.sm }, value: { maxWidth: '100%' } });
