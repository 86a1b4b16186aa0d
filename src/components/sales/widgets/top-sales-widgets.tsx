import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { type RankedBar, RankedBars } from '@/components/charts/ranked-bars';
import { Card, Section } from '@/components/ui/card';
import { QueryView } from '@/components/ui/query-view';
import type { ReadContext } from '@/db/context';
import { type BuyerTotal, listTopBuyers, listTopItems } from '@/db/repositories/sale-rankings';
import { addToDate, type DateRange } from '@/domain/dates';
import { formatQuantity } from '@/domain/line-items';
import { useLocalQuery } from '@/hooks/use-local-query';
import { useShop } from '@/hooks/use-shop';

/** A bar's detail never shrinks, so a longer note would leave no width for the name. */
const MAX_NOTE_LENGTH = 12;

interface RankingWidgetProps<Total> {
  name: 'topItems' | 'topBuyers';
  /** The length of the range that ends today. */
  dayCount: number;
  listTotals: (context: ReadContext, range: DateRange) => Total[];
  buildBar: (total: Total, totals: Total[]) => RankedBar;
}

function RankingWidget<Total>({
  name,
  dayCount,
  listTotals,
  buildBar,
}: RankingWidgetProps<Total>): ReactNode {
  const { t } = useTranslation('sales');
  const { terms, today } = useShop();
  const range = { startDate: addToDate(today, 1 - dayCount), endDate: today };
  const query = useLocalQuery([name, range], (context) => listTotals(context, range));
  if (query.isPending || query.data?.length === 0) return null;
  return (
    <Section title={t(`widgets.${name}`, { ...terms, dayCount })}>
      <Card>
        <QueryView query={query}>
          {(totals) => <RankedBars bars={totals.map((total) => buildBar(total, totals))} />}
        </QueryView>
      </Card>
    </Section>
  );
}

/** The business type's terms make this "Top services" at a service counter. */
export function TopItemsWidget(): ReactNode {
  const { t } = useTranslation('sales');
  const { terms } = useShop();
  return (
    <RankingWidget
      name="topItems"
      dayCount={7}
      listTotals={listTopItems}
      buildBar={({ subject, unit, quantity, amount }) => ({
        id: `${subject}\n${unit}`,
        label: subject,
        detail:
          unit === ''
            ? t('widgets.sold', { ...terms, quantity: formatQuantity(quantity) })
            : formatQuantity(quantity, unit),
        amount,
      })}
    />
  );
}

/** The note distinguishes buyers who share a name. */
function buildBuyerBar({ subject, name, note, amount }: BuyerTotal, totals: BuyerTotal[]): RankedBar {
  const isNameShared = totals.some((total) => total.name === name && total.subject !== subject);
  return {
    id: subject,
    label: name,
    detail: isNameShared ? note?.slice(0, MAX_NOTE_LENGTH) : undefined,
    amount,
    onPress: () => router.push(`/customers/${subject}`),
  };
}

export function TopBuyersWidget(): ReactNode {
  return <RankingWidget name="topBuyers" dayCount={30} listTotals={listTopBuyers} buildBar={buildBuyerBar} />;
}
