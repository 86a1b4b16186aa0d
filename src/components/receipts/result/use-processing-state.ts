import type { ReceiptDetails } from '@/db/repositories/receipt-details';
import { useDeviceState, useIsOnline } from '@/hooks/use-runtime';

export type ProcessingState =
  'reading' | 'offline' | 'uploadFailed' | 'extractionFailed' | 'refused' | 'otherDevice';

/** Returns why the receipt is still processing, and null when it has another status. */
export function useProcessingState({ receipt, upload }: ReceiptDetails): ProcessingState | null {
  const isOnline = useIsOnline();
  const isOwnScan = useDeviceState((state) => state.deviceId === receipt.deviceId);
  if (receipt.status !== 'processing') return null;
  if (!isOnline) return 'offline';
  if (upload?.failureCount === 0) return 'reading';
  if (!isOwnScan) return 'otherDevice';
  if (upload?.stage === 'refused') return 'refused';
  return upload?.stage === 'upload' ? 'uploadFailed' : 'extractionFailed';
}
