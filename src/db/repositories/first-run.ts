import { inArray } from 'drizzle-orm';

import type { ReadContext } from '../context';
import { definePreparedQuery } from '../prepared-query';
import { customers, dailyTotals } from '../schema';
import { getShop } from './shop';

export type FirstRunStep = 'payeeAccount' | 'firstSale' | 'firstCustomer' | 'firstStaffMember';

const getAnySaleQuery = definePreparedQuery((database) =>
  database
    .select({ kind: dailyTotals.kind })
    .from(dailyTotals)
    .where(inArray(dailyTotals.kind, ['sale', 'credit_sale']))
    .limit(1),
);

const getAnyCustomerQuery = definePreparedQuery((database) =>
  database.select({ id: customers.id }).from(customers).limit(1),
);

export function getFirstRunProgress({ database }: ReadContext): Record<FirstRunStep, boolean> {
  const { settings, members } = getShop(database);
  return {
    payeeAccount: settings.payeeAccountEndings.length > 0,
    firstSale: getAnySaleQuery(database).get() !== undefined,
    firstCustomer: getAnyCustomerQuery(database).get() !== undefined,
    firstStaffMember: members.length > 1,
  };
}
