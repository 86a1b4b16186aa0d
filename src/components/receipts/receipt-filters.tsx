import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipScroller } from '@/components/ui/chip';
import { formatRangeLabel } from '@/components/ui/date-labels';
import { DateRangeSheet } from '@/components/ui/date-range-sheet';
import { ContentColumn, Row } from '@/components/ui/layout';
import { SearchField } from '@/components/ui/text-field';
import { countReceiptsByStatus, MAX_RECEIPT_COUNT, type ReceiptFilter } from '@/db/repositories/receipt-list';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

function formatCount(receiptCount: number): string {
  return receiptCount < MAX_RECEIPT_COUNT ? String(receiptCount) : `${MAX_RECEIPT_COUNT - 1}+`;
}

interface ReceiptFiltersProps {
  filter: ReceiptFilter;
  onChange: (filter: ReceiptFilter) => void;
}

export function ReceiptFilters({ filter, onChange }: ReceiptFiltersProps): ReactNode {
  const { t } = useTranslation('receipts');
  const { isOwner, today } = useShop();
  const [isRangeSheetOpen, setIsRangeSheetOpen] = useState(false);
  const { range, searchText } = filter;
  const counts =
    useLocalQuery(['receiptCounts', range], (context) => countReceiptsByStatus(context, range)).data ?? [];
  const shownCounts = counts.filter(
    ({ status, receiptCount }) => receiptCount > 0 || status === null || status === filter.status,
  );

  return (
    <ContentColumn gap="xs">
      <SearchField
        placeholder={t('list.search')}
        value={searchText}
        onChangeText={(text) => onChange({ ...filter, searchText: text })}
      />
      <ChipScroller>
        {isOwner && (
          <Chip
            icon="calendar-outline"
            label={formatRangeLabel(range, today)}
            isSelected={range !== null}
            onPress={() => setIsRangeSheetOpen(true)}
          />
        )}
        <Row role="radiogroup" aria-label={t('sections.status')} gap="sm">
          {shownCounts.map(({ status, receiptCount }) => {
            const name = status === null ? t('list.all') : t(`statuses.${status}`);
            return (
              <Chip
                key={name}
                role="radio"
                label={searchText === '' ? `${name} · ${formatCount(receiptCount)}` : name}
                isSelected={status === filter.status}
                onPress={() => onChange({ ...filter, status })}
              />
            );
          })}
        </Row>
      </ChipScroller>
      {isRangeSheetOpen && (
        <DateRangeSheet
          value={range}
          onSelect={(selectedRange) => onChange({ ...filter, range: selectedRange })}
          onSelectAll={() => onChange({ ...filter, range: null })}
          onClose={() => setIsRangeSheetOpen(false)}
        />
      )}
    </ContentColumn>
  );
}
