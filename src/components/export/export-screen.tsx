import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '@/components/ui/card';
import { formatRangeLabel } from '@/components/ui/date-labels';
import { DateRangeSheet } from '@/components/ui/date-range-sheet';
import { Icon } from '@/components/ui/icon';
import { ItemRow, RowGroup } from '@/components/ui/item-row';
import { Page } from '@/components/ui/page';
import { PickerField } from '@/components/ui/picker-field';
import { QueryView } from '@/components/ui/query-view';
import type { IconName } from '@/constants/theme';
import type { DateRange } from '@/domain/dates';
import { countTableRows, type TableName } from '@/export/tables';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

import { ExportStatus } from './export-status';
import { RetentionNotice } from './retention-notice';
import { useExport } from './use-export';

const TABLE_ICONS: Record<TableName, IconName> = {
  transactions: 'swap-vertical',
  customers: 'people',
  payables: 'cube',
  receipts: 'receipt',
  cashMovements: 'cash',
  auditLog: 'time',
};

export function ExportScreen(): ReactNode {
  const { t } = useTranslation('dataExport');
  const { today, terms } = useShop();
  const [range, setRange] = useState<DateRange | null>(null);
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const controls = useExport(range);
  const rowCountsQuery = useLocalQuery(['exportRowCounts', range], (context) =>
    countTableRows(context, range),
  );
  const shareIcon = (
    <Icon name="share-outline" color={controls.state?.status === 'running' ? 'muted' : 'accent'} />
  );

  return (
    <Page title={t('title')} caption={t('caption')} footer={controls.state && <ExportStatus {...controls} />}>
      <RetentionNotice />
      <PickerField
        label={t('dates')}
        icon="calendar-outline"
        valueText={formatRangeLabel(range, today)}
        onPress={() => setIsChoosingRange(true)}
      />
      <RowGroup>
        <ItemRow
          icon="archive"
          title={t('archive.title')}
          caption={t('archive.caption')}
          trailing={shareIcon}
          onPress={() => controls.startExport('archive')}
        />
      </RowGroup>
      <Section title={t('spreadsheets')}>
        <QueryView query={rowCountsQuery}>
          {(rowCounts) => (
            <RowGroup>
              {rowCounts.map(({ name, count }) => (
                <ItemRow
                  key={name}
                  icon={TABLE_ICONS[name]}
                  tone="neutral"
                  title={t(`tables.${name}`, terms)}
                  caption={t(name === 'customers' ? 'balanceCount' : 'rowCount', { count })}
                  trailing={shareIcon}
                  onPress={() => controls.startExport(name)}
                />
              ))}
            </RowGroup>
          )}
        </QueryView>
      </Section>
      {isChoosingRange && (
        <DateRangeSheet
          value={range}
          onSelect={setRange}
          onSelectAll={() => setRange(null)}
          onClose={() => setIsChoosingRange(false)}
        />
      )}
    </Page>
  );
}
