import { FlashList } from '@shopify/flash-list';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { goBack } from '@/components/navigation/go-back';
import { EmptyState } from '@/components/ui/empty-state';
import { ContentColumn } from '@/components/ui/layout';
import { Page } from '@/components/ui/page';
import { QueryView } from '@/components/ui/query-view';
import { SPACING } from '@/constants/theme';
import { listUnresolvedReviewItems } from '@/db/repositories/review-items';
import type { ReviewGroup } from '@/domain/held-records';
import { useLocalQuery } from '@/hooks/use-local-query';

import { CreditLimitCard, MistakeReportCard, TillConflictCard, TillCreditSaleCard } from './entry-cards';
import { FieldOverrideCard } from './field-override-card';
import { HeldRecordCard } from './held-record-card';
import type { ItemCardProps } from './review-card';

const CARDS: Record<ReviewGroup['kind'], ComponentType<ItemCardProps>> = {
  credit_limit_exceeded: CreditLimitCard,
  receipt_field_override: FieldOverrideCard,
  mistake_report: MistakeReportCard,
  till_sale_conflict: TillConflictCard,
  till_credit_sale: TillCreditSaleCard,
  revoked_device_record: HeldRecordCard,
};

function renderCard({ item }: ItemCardProps): ReactElement {
  const ItemCard = CARDS[item.kind];
  // The key keeps a recycled cell from taking the next item's decision for a double tap.
  return (
    <ContentColumn style={styles.cell}>
      <ItemCard key={item.id} item={item} />
    </ContentColumn>
  );
}

export function ReviewScreen(): ReactNode {
  const { t } = useTranslation(['review', 'common']);
  const query = useLocalQuery(['reviewItems'], listUnresolvedReviewItems);
  const items = query.data ?? [];
  const emptyState = (
    <EmptyState
      icon="checkmark-done"
      tone="positive"
      title={t('emptyTitle')}
      message={t('emptyMessage')}
      action={{ label: t('common:actions.done'), variant: 'outline', onPress: goBack }}
    />
  );
  return (
    <Page
      title={t('title')}
      caption={items.length > 0 ? t('count', { count: items.length }) : null}
      isScrollable={false}
    >
      <FlashList
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={renderCard}
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={
          <ContentColumn>
            <QueryView query={query}>{() => emptyState}</QueryView>
          </ContentColumn>
        }
      />
    </Page>
  );
}

const styles = StyleSheet.create({ cell: { paddingTop: SPACING.xs, paddingBottom: SPACING.md } });
