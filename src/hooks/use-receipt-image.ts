import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Receipt } from '@/domain/records';
import type { LocalFile } from '@/platform/services';
import { loadReceiptImage } from '@/sync/image-download';

import { useRuntime } from './use-runtime';

/** A receipt syncs before its image, and the network may be down, so a failed download is repeated. */
const RETRY_INTERVAL_MS = 5000;

export function useReceiptImage(receipt: Pick<Receipt, 'id' | 'imageId'>): UseQueryResult<LocalFile | null> {
  const runtime = useRuntime();
  return useQuery({
    queryKey: ['receiptImage', receipt.imageId],
    queryFn: () => loadReceiptImage(runtime, runtime.getClient('device'), receipt),
    staleTime: Infinity,
    refetchInterval: ({ state }) => state.status === 'error' && RETRY_INTERVAL_MS * state.errorUpdateCount,
  });
}
