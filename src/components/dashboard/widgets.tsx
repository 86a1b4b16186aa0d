import type { ComponentType, ReactNode } from 'react';

import { DueThisWeekWidget } from '@/components/payables/due-this-week-widget';
import { PayablesDueWidget } from '@/components/payables/payables-due-widget';
import type { WidgetName } from '@/constants/business-types';
import { useShop } from '@/hooks/use-shop';

/** A widget that shows history or other members is the owner's. One with nothing to show renders nothing. */
const WIDGETS: Partial<Record<WidgetName, { Widget: ComponentType; isForStaff?: boolean }>> = {
  payablesDue: { Widget: PayablesDueWidget },
  dueThisWeek: { Widget: DueThisWeekWidget },
};

export function Widgets(): ReactNode {
  const { profile, isOwner } = useShop();
  return profile.widgets.map((name) => {
    const widget = WIDGETS[name];
    return widget && (isOwner || widget.isForStaff) && <widget.Widget key={name} />;
  });
}
