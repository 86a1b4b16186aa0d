import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BALANCE_TONES, describeBalance, getBalanceState } from '@/components/customers/customer-labels';
import { Icon, IconTile } from '@/components/ui/icon';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type IconName, SPACING, type Tone, TOUCH_TARGET } from '@/constants/theme';

import type { SaleFormProps } from '../use-sale-form';

interface SummaryButtonProps {
  icon: IconName;
  tone: Tone;
  title: string;
  caption: string;
  onPress: () => void;
}

function SummaryButton({ icon, tone, title, caption, onPress }: SummaryButtonProps): ReactNode {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <IconTile name={icon} tone={tone} size={32} />
      <Column grow>
        <Row gap="xs">
          <Text variant="label" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          <Icon name="chevron-forward" size={13} color="muted" />
        </Row>
        <Text variant="caption" color="secondary" numberOfLines={1}>
          {caption}
        </Text>
      </Column>
    </Touchable>
  );
}

/** The sale's items and its customer's running tab, on one line above the payment method. */
export function SaleSummary({ form: { draft, customer, openSheet } }: SaleFormProps): ReactNode {
  const { t } = useTranslation('sales');
  return (
    <Row gap="sm">
      {(draft.lines.length > 0 || draft.discount > 0) && (
        <SummaryButton
          icon="basket"
          tone="accent"
          title={t('items.count', { count: draft.lines.length })}
          caption={draft.lines.map((line) => line.name).join(', ') || t('discount')}
          onPress={() => openSheet({ name: 'lines' })}
        />
      )}
      {customer && (
        <SummaryButton
          icon="person"
          tone={BALANCE_TONES[getBalanceState(customer.balance)]}
          title={customer.name}
          caption={describeBalance(customer.balance)}
          onPress={() => openSheet({ name: 'account' })}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flexShrink: 1 },
});
