import type { UseQueryResult } from '@tanstack/react-query';

import { type CustomerAccount, findCustomerAccount } from '@/db/repositories/customer-accounts';
import { useLocalQuery } from '@/hooks/use-local-query';

/** The data is null when `customerId` is null or unknown. */
export function useCustomerAccount(customerId: string | null): UseQueryResult<CustomerAccount | null> {
  return useLocalQuery(['customerAccount', customerId], (context) =>
    customerId === null ? null : findCustomerAccount(context, customerId),
  );
}
