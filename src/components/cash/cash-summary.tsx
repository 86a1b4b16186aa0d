import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { HeadlineFigure } from '@/components/charts/headline-figure';
import { Card, GradientCard, Section } from '@/components/ui/card';
import { formatShortDate } from '@/components/ui/date-labels';
import { AmountLine } from '@/components/ui/detail-line';
import { Icon } from '@/components/ui/icon';
import { Column, Divider, Row } from '@/components/ui/layout';
import { Notice } from '@/components/ui/notice';
import { QueryView } from '@/components/ui/query-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADIUS, SPACING } from '@/constants/theme';
import { type CashBreakdown, getCashBreakdown, TRANSFER_KINDS } from '@/db/repositories/cash';
import { getPeriodRange } from '@/domain/dates';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';
import { createStyles } from '@/hooks/use-theme';

import { MOVEMENT_APPEARANCES } from './movement-row';

const SPANS = ['day', 'month', 'all'] as const;

function CashOnHandCard({ cashOnHand }: { cashOnHand: number }): ReactNode {
  const { t } = useTranslation('cash');
  const styles = useStyles();
  return (
    <GradientCard>
      <HeadlineFigure label={t('cashOnHand')} amount={cashOnHand} />
      <Row gap="sm" align="stretch">
        {TRANSFER_KINDS.map((kind) => (
          <Touchable key={kind} onPress={() => router.push(`/cash/new?kind=${kind}`)} style={styles.action}>
            <Icon name={MOVEMENT_APPEARANCES[kind].icon} color="onAccent" />
            <Text variant="label" color="onAccent" align="center">
              {t(`transfer.${kind}.action`)}
            </Text>
          </Touchable>
        ))}
      </Row>
    </GradientCard>
  );
}

function BreakdownLines({ startDate, startingCash, lines, cashOnHand }: CashBreakdown): ReactNode {
  const { t } = useTranslation('cash');
  const { today } = useShop();
  const startLabel = startDate
    ? t('breakdown.startOfDate', { date: formatShortDate(startDate, today) })
    : t('breakdown.openingCash');
  return (
    <>
      <AmountLine label={startLabel} amount={startingCash} />
      {lines.map(({ name, amount }) => (
        <AmountLine
          key={name}
          isSigned
          label={t(`breakdown.lines.${name}`)}
          amount={amount}
          color={amount > 0 ? 'positive' : 'negative'}
        />
      ))}
      <Divider />
      <AmountLine isTotal label={t('breakdown.total')} amount={cashOnHand} />
    </>
  );
}

export function CashSummary(): ReactNode {
  const { t } = useTranslation('cash');
  const { today } = useShop();
  const [span, setSpan] = useState<(typeof SPANS)[number]>('day');
  const startDate = span === 'all' ? null : getPeriodRange(today, span).startDate;
  const query = useLocalQuery(['cashBreakdown', startDate], (context) =>
    getCashBreakdown(context, startDate),
  );
  const options = SPANS.map((value) => ({ value, label: t(`breakdown.spans.${value}`) }));
  return (
    <QueryView query={query}>
      {(breakdown) => (
        <Column gap="lg">
          <CashOnHandCard cashOnHand={breakdown.cashOnHand} />
          {breakdown.cashOnHand < 0 && <Notice tone="warning" message={t('negative')} />}
          <Section title={t('breakdown.title')}>
            <Card>
              <SegmentedControl
                label={t('breakdown.span')}
                options={options}
                value={span}
                onChange={setSpan}
              />
              <BreakdownLines {...breakdown} />
            </Card>
          </Section>
        </Column>
      )}
    </QueryView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  action: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    padding: SPACING.sm,
    borderRadius: RADIUS.md,
    backgroundColor: colors.onAccentSurface,
  },
}));
