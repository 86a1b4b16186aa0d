import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HeadlineFigure } from '@/components/charts/headline-figure';
import { IconButton } from '@/components/ui/button';
import { GradientCard } from '@/components/ui/card';
import { FigureTile } from '@/components/ui/figure-tile';
import { Column, Row } from '@/components/ui/layout';
import { QueryView } from '@/components/ui/query-view';
import { Text } from '@/components/ui/text';
import { getTodayFigures, type TodayFigures } from '@/db/repositories/totals';
import { formatDate } from '@/domain/dates';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useRuntime } from '@/hooks/use-runtime';
import { useShop } from '@/hooks/use-shop';
import { lockPinSession } from '@/runtime/pin-session';

function ShopHeading(): ReactNode {
  const { t } = useTranslation('dashboard');
  const runtime = useRuntime();
  const { business, member, today } = useShop();
  return (
    <Row gap="md">
      <Column grow>
        <Text role="heading" variant="subtitle" color="onAccent" numberOfLines={2}>
          {business.name}
        </Text>
        <Text variant="footnote" color="onAccentMuted" numberOfLines={1}>
          {`${formatDate(today, 'ddd, D MMM')} · ${member.name}`}
        </Text>
      </Column>
      <IconButton
        icon="lock-closed-outline"
        color="onAccent"
        background="onAccentSurface"
        label={t('lock')}
        onPress={() => lockPinSession(runtime)}
      />
    </Row>
  );
}

function Figures({ revenue, expenses, cashOnHand, creditOutstanding }: TodayFigures): ReactNode {
  const { t } = useTranslation('dashboard');
  const { isOwner } = useShop();
  return (
    <GradientCard>
      <ShopHeading />
      <HeadlineFigure label={t('figures.revenue')} amount={revenue} />
      <Column gap="sm">
        <Row gap="sm">
          <FigureTile isOnAccent label={t('figures.expenses')} amount={expenses} />
          {isOwner && (
            <FigureTile
              isOnAccent
              label={t('figures.profit')}
              amount={revenue - expenses}
              onPress={() => router.push('/profit?unit=day')}
            />
          )}
        </Row>
        <Row gap="sm">
          <FigureTile
            isOnAccent
            label={t('figures.cashOnHand')}
            amount={cashOnHand}
            onPress={isOwner ? () => router.push('/cash') : undefined}
          />
          <FigureTile
            isOnAccent
            label={t('figures.creditOutstanding')}
            amount={creditOutstanding}
            onPress={() => router.push('/customers')}
          />
        </Row>
      </Column>
    </GradientCard>
  );
}

export function FiguresCard(): ReactNode {
  const query = useLocalQuery(['todayFigures'], getTodayFigures);
  return <QueryView query={query}>{(figures) => <Figures {...figures} />}</QueryView>;
}
