import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '@/components/ui/button';
import { DateRangeSheet } from '@/components/ui/date-range-sheet';
import { Column, Row } from '@/components/ui/layout';
import type { Option } from '@/components/ui/option';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { createPeriod, PERIOD_UNITS, type ReportPeriod, stepPeriod, toPeriod } from '@/domain/report-period';
import { useShop } from '@/hooks/use-shop';

import { formatPeriodLabel } from './period-labels';

interface PeriodSelectorProps {
  period: ReportPeriod;
  onChange: (period: ReportPeriod) => void;
}

export function PeriodSelector({ period, onChange }: PeriodSelectorProps): ReactNode {
  const { t } = useTranslation(['profit', 'common']);
  const { today } = useShop();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options: Option<ReportPeriod['unit']>[] = [
    ...PERIOD_UNITS.map((value) => ({ value, label: t(`common:periods.${value}`) })),
    { value: 'custom', label: t('period.custom') },
  ];
  return (
    <Column gap="xs">
      <SegmentedControl
        label={t('period.label')}
        options={options}
        value={period.unit}
        onChange={(unit) => (unit === 'custom' ? setIsSheetOpen(true) : onChange(createPeriod(today, unit)))}
      />
      <Row>
        <IconButton
          icon="chevron-back"
          label={t('period.previous')}
          onPress={() => onChange(stepPeriod(period, -1))}
        />
        <Button
          grow
          variant="plain"
          icon="calendar-outline"
          label={formatPeriodLabel(period, today)}
          onPress={() => setIsSheetOpen(true)}
        />
        <IconButton
          icon="chevron-forward"
          label={t('period.next')}
          disabled={period.range.endDate >= today}
          onPress={() => onChange(stepPeriod(period, 1))}
        />
      </Row>
      {isSheetOpen && (
        <DateRangeSheet
          value={period.range}
          onSelect={(range) => onChange(toPeriod(range))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Column>
  );
}
