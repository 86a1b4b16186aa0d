import { inArray } from 'drizzle-orm';

import type { ReadContext } from '../context';
import { customers, dailyTotals } from '../schema';
import { getShop } from './shop';

export type FirstRunStep = 'payeeAccount' | 'firstSale' | 'firstCustomer' | 'firstStaffMember';

export function getFirstRunProgress({ database }: ReadContext): Record<FirstRunStep, boolean> {
  const { settings, members } = getShop(database);
  const firstSaleTotal = database
    .select()
    .from(dailyTotals)
    .where(inArray(dailyTotals.kind, ['sale', 'credit_sale']))
    .limit(1)
    .get();
  return {
    payeeAccount: settings.payeeAccountEndings.length > 0,
    firstSale: firstSaleTotal !== undefined,
    firstCustomer: database.select().from(customers).limit(1).get() !== undefined,
    firstStaffMember: members.length > 1,
  };
}
