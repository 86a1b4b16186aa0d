import { debounce } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { formatDayTime } from '@/components/ui/date-labels';
import { Icon } from '@/components/ui/icon';
import { ItemRow } from '@/components/ui/item-row';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { type IconName, SPACING } from '@/constants/theme';
import type { ReviewGroup } from '@/domain/held-records';
import { useShop } from '@/hooks/use-shop';

const ICONS: Record<ReviewGroup['kind'], IconName> = {
  credit_limit_exceeded: 'trending-up',
  receipt_field_override: 'create',
  mistake_report: 'flag',
  till_sale_conflict: 'git-compare',
  till_credit_sale: 'person-add',
  revoked_device_record: 'phone-portrait',
};

const MIN_TAP_INTERVAL_MS = 400;

/** Shared by all cards: a decided card leaves the list, so the second tap of a double tap would decide the next. */
const runFirstTap = debounce((onPress: () => void) => onPress(), MIN_TAP_INTERVAL_MS, { edges: ['leading'] });

export function MissingTargetRow(): ReactNode {
  const { t } = useTranslation('review');
  return <ItemRow icon="help" tone="neutral" title={t('missingTarget')} />;
}

export interface ItemCardProps {
  item: ReviewGroup;
}

interface ReviewCardProps extends ItemCardProps {
  message: string;
  /** The main one comes last. */
  buttons: Pick<ButtonProps, 'label' | 'onPress'>[];
  /** The record that the item is about. */
  children: ReactNode;
}

export function ReviewCard({ item, message, buttons, children }: ReviewCardProps): ReactNode {
  const { t } = useTranslation('review');
  const { today } = useShop();
  const title = t(`titles.${item.kind}`);
  return (
    <Card role="region" aria-label={title} isFlush>
      <Column gap="xs" style={styles.section}>
        <Row gap="sm">
          <Icon name={ICONS[item.kind]} size={16} color="warning" />
          <Text variant="caption" color="muted" grow>
            {formatDayTime(item.createdAt, today)}
          </Text>
        </Row>
        <Text role="heading" variant="subtitle">
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
      </Column>
      <Divider />
      {children}
      <Row gap="sm" align="stretch" style={[styles.section, styles.buttons]}>
        {buttons.map(({ label, onPress }, index) =>
          index === buttons.length - 1 ? (
            <Button key={label} grow variant="secondary" label={label} onPress={() => runFirstTap(onPress)} />
          ) : (
            <Button key={label} grow variant="outline" label={label} onPress={onPress} />
          ),
        )}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ section: { padding: SPACING.lg }, buttons: { paddingTop: SPACING.xs } });
