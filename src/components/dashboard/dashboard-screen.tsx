import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RetentionNotice } from '@/components/export/retention-notice';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Page } from '@/components/ui/page';
import { useReviewCount } from '@/hooks/use-review-count';
import { useShop } from '@/hooks/use-shop';

import { FiguresCard } from './figures-card';
import { FirstRunChecklist } from './first-run-checklist';
import { QuickActions } from './quick-actions';
import { TodayEntries } from './today-entries';
import { Widgets } from './widgets';

function ReviewAlert(): ReactNode {
  const { t } = useTranslation('dashboard');
  const reviewCount = useReviewCount();
  if (reviewCount === 0) return null;
  return (
    <RowGroup>
      <ItemRow
        icon="flag"
        tone="warning"
        title={t('review.title', { count: reviewCount })}
        onPress={() => router.push('/review')}
      />
    </RowGroup>
  );
}

export function DashboardScreen(): ReactNode {
  const { isOwner } = useShop();
  return (
    <Page>
      <FiguresCard />
      <QuickActions />
      <ReviewAlert />
      <RetentionNotice linksToExport />
      {isOwner && <FirstRunChecklist />}
      <Widgets />
      <TodayEntries />
    </Page>
  );
}
