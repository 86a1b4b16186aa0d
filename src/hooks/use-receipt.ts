import type { UseQueryResult } from '@tanstack/react-query';

import { findReceipt } from '@/db/repositories/receipt-list';
import type { Receipt } from '@/domain/records';

import { useLocalQuery } from './use-local-query';

export function useReceipt(id: string): UseQueryResult<Receipt | null> {
  return useLocalQuery(['receipt', id], (context) => findReceipt(context, id));
}
