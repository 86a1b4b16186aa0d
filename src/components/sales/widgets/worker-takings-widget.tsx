import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type RankedBar, RankedBars } from '@/components/charts/ranked-bars';
import { Card, Section } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { listWorkerTakings, type SaleTotal } from '@/db/repositories/sale-rankings';
import { getPeriodRange } from '@/domain/dates';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

const PERIODS = [
  { unit: 'day', rangeName: 'today' },
  { unit: 'week', rangeName: 'thisWeek' },
  { unit: 'month', rangeName: 'thisMonth' },
] as const;

export function WorkerTakingsWidget(): ReactNode {
  const { t } = useTranslation(['sales', 'common']);
  const { members, today } = useShop();
  const [selectedUnit, setSelectedUnit] = useState<(typeof PERIODS)[number]['unit']>('day');
  const range = getPeriodRange(today, selectedUnit);
  const query = useLocalQuery(['workerTakings', range], (context) => listWorkerTakings(context, range));
  const options = PERIODS.map(({ unit, rangeName }) => ({
    value: unit,
    label: t(`common:ranges.${rangeName}`),
  }));

  const buildBar = ({ subject, saleCount, amount }: SaleTotal): RankedBar => ({
    id: subject,
    label: members.find(({ id }) => id === subject)?.name ?? t('widgets.noWorker'),
    detail: t('widgets.saleCount', { count: saleCount }),
    amount,
  });

  return (
    <Section title={t('widgets.takingsByWorker')}>
      <Card>
        <SegmentedControl
          label={t('widgets.period')}
          options={options}
          value={selectedUnit}
          onChange={setSelectedUnit}
        />
        <QueryView query={query}>
          {(totals) =>
            totals.length === 0 ? (
              <Text color="muted" align="center">
                {t('widgets.noTakings')}
              </Text>
            ) : (
              <RankedBars bars={totals.map(buildBar)} />
            )
          }
        </QueryView>
      </Card>
    </Section>
  );
}
