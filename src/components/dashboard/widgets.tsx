import type { ComponentType, ReactNode } from 'react';

import { AdvancesHeldWidget } from '@/components/customers/advances-held-widget';
import { AgeingWidget } from '@/components/customers/ageing-widget';
import { DueThisWeekWidget } from '@/components/payables/due-this-week-widget';
import { PayablesDueWidget } from '@/components/payables/payables-due-widget';
import { MethodSplitWidget } from '@/components/profit/method-split-widget';
import { ProfitWidget } from '@/components/profit/profit-widget';
import { TopBuyersWidget, TopItemsWidget } from '@/components/sales/widgets/top-sales-widgets';
import { WorkerTakingsWidget } from '@/components/sales/widgets/worker-takings-widget';
import type { WidgetName } from '@/constants/business-types';
import { useShop } from '@/hooks/use-shop';

/** A widget that shows history or other members is the owner's. One with nothing to show renders nothing. */
const WIDGETS: Record<WidgetName, { Widget: ComponentType; isForStaff?: boolean }> = {
  profit: { Widget: ProfitWidget },
  methodSplit: { Widget: MethodSplitWidget, isForStaff: true },
  topItems: { Widget: TopItemsWidget },
  topServices: { Widget: TopItemsWidget },
  takingsByWorker: { Widget: WorkerTakingsWidget },
  topBuyers: { Widget: TopBuyersWidget },
  payablesDue: { Widget: PayablesDueWidget },
  ageing: { Widget: AgeingWidget },
  advancesHeld: { Widget: AdvancesHeldWidget, isForStaff: true },
  dueThisWeek: { Widget: DueThisWeekWidget },
};

export function Widgets(): ReactNode {
  const { profile, isOwner } = useShop();
  return profile.widgets.map((name) => {
    const { Widget, isForStaff } = WIDGETS[name];
    return (isOwner || isForStaff) && <Widget key={name} />;
  });
}
